import { birthDateSchema, timeZoneSchema } from '@sealpost/conditions';
import * as z from 'zod';
import { madeCopySchema } from './copy-fields';
import { byId, emailSchema, idSchema, instantSchema, revisionSchema, sealedSchema } from './fields';
import { MAX_PACKAGE_RECIPIENTS, MAX_PACKAGES, PACKAGE_BODY_BYTES } from './limits';
import {
  consentSchema,
  deliverySealingSchema,
  packageFieldsSchema,
  packageRowSchema,
  sealingSchema,
} from './packages';
import type { Route } from './route';
import { sealedLengthOf, TEXT_LIMITS } from './text';
import { addressChangeSchema, deputyEditSchema, deputyRowSchema } from './deputies';
import { trustSchema } from './trusted';

const personFieldsSchema = z.object({
  /** The name, and the address that envelopes are made from. */
  encRecord: sealedSchema(sealedLengthOf(2 * TEXT_LIMITS.name)),
  /** A person has either an address or someone, with an address, whom their mail goes care of. */
  email: emailSchema.nullable(),
  careOfId: idSchema.nullable(),
  birthDate: birthDateSchema.nullable(),
  timeZone: timeZoneSchema,
  isVerifier: z.boolean(),
});

export const personRowSchema = personFieldsSchema.extend({
  id: idSchema,
  revision: revisionSchema,
  /** The email that tells a verifier they were named. */
  invitation: z.enum(['none', 'pending', 'sent', 'failed']),
  /** They have asked for no more mail from this sender. */
  mailStopped: z.boolean(),
  /** When the owner last saved this person, if that is known. */
  checkedAt: instantSchema.optional(),
  /** The latest sealed copy that was made for them. */
  sealedCopy: madeCopySchema.nullish(),
  /** Set if their address holds a role. */
  trust: trustSchema.optional(),
  deputies: z.array(deputyRowSchema).optional(),
  /** What deputies have changed about their address: one in force, and one under way. */
  addressChanges: z.array(addressChangeSchema).optional(),
  createdAt: instantSchema,
});

/** What is sealed again when a person's name or address changes. */
const resealsSchema = z.object({
  reseals: z
    .array(
      z.object({
        packageId: idSchema,
        revision: revisionSchema,
        /** An edit of the package that goes with the change, such as to a name or a clock that follows the person. */
        fields: packageFieldsSchema.optional(),
        sealing: sealingSchema.optional(),
      }),
    )
    .max(MAX_PACKAGES),
  resends: z
    .array(z.object({ deliveryId: idSchema, sealing: deliverySealingSchema }))
    .max(MAX_PACKAGE_RECIPIENTS)
    .default([]),
});

export type Reseals = z.infer<typeof resealsSchema>;
export type PersonFields = z.infer<typeof personFieldsSchema>;
export type PersonRow = z.infer<typeof personRowSchema>;

/** Where a person's mail goes. */
export function addressOf(
  person: Pick<PersonFields, 'email' | 'careOfId'>,
  find: (id: string) => Pick<PersonFields, 'email'> | undefined,
): string | null {
  return person.email ?? (person.careOfId === null ? null : (find(person.careOfId)?.email ?? null));
}

export const peopleRoutes = {
  savePerson: {
    method: 'PUT',
    path: '/people/:id',
    addsData: true,
    access: 'owner',
    summary:
      'Create (revision 0) or edit a person. A changed address must bring a new sealing of every package that holds one ' +
      'and unsent delivery that goes to them or to someone in their care, and revokes the links sent to the old one.',
    params: byId,
    body: resealsSchema.extend({
      revision: revisionSchema,
      fields: personFieldsSchema,
      /** The sealings that were sent ahead, and how many packages and deliveries they were for. */
      staged: z.object({ id: idSchema, count: z.int32().min(1) }).optional(),
      /** Left out, their deputies stay as they are. A new person has none. */
      deputies: deputyEditSchema.optional(),
      sendAtOnce: consentSchema,
    }),
    maxBodyBytes: PACKAGE_BODY_BYTES,
    response: z.object({ person: personRowSchema, packages: z.array(packageRowSchema) }),
    longList: 'packages',
  },
  stageReseals: {
    method: 'POST',
    path: '/reseals/:id',
    addsData: true,
    access: 'owner',
    summary:
      'Send ahead some of the sealings for a change to a person, under an id of your choosing. They change nothing ' +
      'until the person is saved with that id, and are dropped after a day.',
    params: byId,
    body: resealsSchema,
    maxBodyBytes: PACKAGE_BODY_BYTES,
  },
  deletePerson: {
    method: 'DELETE',
    path: '/people/:id',
    access: 'owner',
    summary:
      'Delete a person and end their links. Refused while a live package, or someone in their care, needs them.',
    params: byId,
  },
} as const satisfies Record<string, Route>;
