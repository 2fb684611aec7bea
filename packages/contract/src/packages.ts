import { CONDITION_LIMITS, conditionsOfKind, conditionTreeSchema } from '@sealpost/conditions';
import * as z from 'zod';
import {
  byId,
  distinctIds,
  emailSchema,
  idSchema,
  instantSchema,
  revisionSchema,
  sealedSchema,
} from './fields';
import { MAX_PACKAGE_ITEMS, MAX_PACKAGE_RECIPIENTS, MAX_PACKAGES, PACKAGE_BODY_BYTES } from './limits';
import { PACKAGE_STATES } from './package-states';
import type { Route } from './route';
import { sealedLengthOf, TEXT_LIMITS } from './text';
import { confirmedEventSchema } from './events';

/** What each send of a repeating package holds. */
export const REPEAT_CONTENTS = ['everything', 'new', 'next', 'planned'] as const;
export type RepeatContents = (typeof REPEAT_CONTENTS)[number];

/** By item id, the occasion that it is planned for: "age-5", or the year, month or day in which the repeat falls. */
export const tiesSchema = z
  .record(idSchema, z.string().regex(/^(age-\d{1,3}|\d{4}(-\d\d){0,2})$/, 'That is not an occasion.'))
  .refine((ties) => Object.keys(ties).length <= MAX_PACKAGE_ITEMS, 'Too many items are planned.');
export type Ties = z.infer<typeof tiesSchema>;

export const packageFieldsSchema = z.object({
  /** The owner's own record: name, note, greeting, and the lists below where the server cannot add to them. */
  encRecord: sealedSchema(512 * 1024),
  // JSON writes control characters and broken ones as \u escapes, and a database takes neither kind.
  conditionTree: conditionTreeSchema
    .refine(
      (tree) => !JSON.stringify(tree).includes('\\u'),
      'A condition holds a character that is not text.',
    )
    .refine(
      (tree) => conditionsOfKind(tree, 'event').every(({ params }) => params.name === undefined),
      'An event’s name is private, and belongs in the package’s record.',
    ),
  /** In the order in which recipients see them. */
  itemIds: distinctIds(MAX_PACKAGE_ITEMS),
  recipientIds: distinctIds(MAX_PACKAGE_RECIPIENTS),
  repeatContents: z.enum(REPEAT_CONTENTS),
  /** Read only where `repeatContents` is `planned`. An edit of such a package must bring it. */
  ties: tiesSchema.optional(),
  keyCards: z.boolean(),
});

const recipientSealingSchema = z.object({
  recipientId: idSchema,
  /** Where the envelope sends the link. If the server has another address for the person, the edit is stale. */
  address: emailSchema,
  wrappedPackageKey: sealedSchema(),
  encName: sealedSchema(sealedLengthOf(TEXT_LIMITS.title + TEXT_LIMITS.name)),
  envelope: sealedSchema(sealedLengthOf(TEXT_LIMITS.greeting + 3 * TEXT_LIMITS.name)),
});

const confirmerSealingSchema = recipientSealingSchema.pick({ address: true, envelope: true }).extend({
  personId: idSchema,
  encNames: sealedSchema(sealedLengthOf(CONDITION_LIMITS.conditions * 2 * CONDITION_LIMITS.eventName)),
});

/** All that a send needs while the owner is away. It lists exactly the package's items and recipients. */
export const sealingSchema = z.object({
  courierKeyId: z.string().max(128),
  /** The package key and link secret, under the master key. */
  wrappedKeys: sealedSchema(),
  encNote: sealedSchema(sealedLengthOf(TEXT_LIMITS.note)),
  items: z.array(z.object({ itemId: idSchema, wrappedItemKey: sealedSchema() })).max(MAX_PACKAGE_ITEMS),
  recipients: z.array(recipientSealingSchema).max(MAX_PACKAGE_RECIPIENTS),
  /** One for each person who can confirm one of its events. */
  confirmers: z
    .array(confirmerSealingSchema)
    .max(CONDITION_LIMITS.confirmers * CONDITION_LIMITS.conditions)
    .optional(),
});

/** A new link secret and envelope for one delivery, whose contents stay under the package key that they had. */
export const deliverySealingSchema = recipientSealingSchema
  .omit({ recipientId: true })
  .extend({ courierKeyId: sealingSchema.shape.courierKeyId, keyCards: z.boolean() });

/** How many of a package's deliveries no mail server has taken, by how they stand. */
const unsentSchema = z.object({
  sending: z.int(),
  /** Held, or being tried again. */
  delayed: z.int(),
  failed: z.int(),
  /** Ended before any mail of theirs went. */
  ended: z.int(),
});

export const packageRowSchema = packageFieldsSchema.extend({
  id: idSchema,
  revision: revisionSchema,
  state: z.enum(PACKAGE_STATES),
  /** Null unless the package can go by itself: a draft, one that awaits a tap and one that is done hold no keys. */
  wrappedKeys: sealedSchema().nullable(),
  courierKeyId: z.string().nullable(),
  activatedAt: instantSchema.nullable(),
  evaluatedUntil: instantSchema.nullable(),
  onceSent: z.boolean(),
  manualAt: instantSchema.nullable(),
  /** When the wait after a confirmed death began, moved later by any outage. */
  quorumAt: instantSchema.nullable(),
  /** That wait is over, and the owner had their chance to cancel. */
  deathConfirmed: z.boolean().default(false),
  events: z.array(confirmedEventSchema).default([]),
  /** When its silence condition was met. Any word from the owner clears it. */
  silentAt: instantSchema.nullable().default(null),
  /** How many times it has been sent. */
  occurrence: z.int(),
  /** The items that have gone out at least once. */
  sentItemIds: z.array(idSchema),
  /** It came from a copy and has not been resumed yet. Until then it holds no keys, and nobody is asked about it. */
  movedIn: z.boolean().optional(),
  /** Absent when every delivery has been mailed. `delivered` says only that nothing more falls due. */
  unsent: unsentSchema.optional(),
  /** A deleted package keeps only its record, so that Activity can still name it. */
  deleted: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/** The owner has been told that this change sends at once, and to whom. */
export const consentSchema = z.boolean().default(false);

const atRevision = z.object({ revision: revisionSchema });

export type PackageFields = z.infer<typeof packageFieldsSchema>;
export type Unsent = z.infer<typeof unsentSchema>;
export type PackageRow = z.infer<typeof packageRowSchema>;
export type DeliverySealing = z.infer<typeof deliverySealingSchema>;
export type Sealing = z.infer<typeof sealingSchema>;

const change = { access: 'owner', params: byId, response: packageRowSchema } as const;

export const packageRoutes = {
  savePackage: {
    ...change,
    method: 'PUT',
    path: '/packages/:id',
    addsData: true,
    summary:
      'Create a draft (revision 0) or edit a package. Once activated, every edit brings a new sealing, unless the package then awaits a tap.',
    body: atRevision.extend({
      fields: packageFieldsSchema,
      sealing: sealingSchema.optional(),
      /** New drafts that are made with this edit, or not at all. */
      copies: z
        .array(z.object({ id: idSchema, fields: packageFieldsSchema }))
        .max(MAX_PACKAGES)
        .default([]),
      sendAtOnce: consentSchema,
    }),
    maxBodyBytes: PACKAGE_BODY_BYTES,
  },
  activatePackage: {
    ...change,
    method: 'POST',
    path: '/packages/:id/activate',
    addsData: true,
    summary: 'Activate a draft. It brings a sealing, unless it cannot go without a tap.',
    body: atRevision.extend({ sealing: sealingSchema.optional(), sendAtOnce: consentSchema }),
    maxBodyBytes: PACKAGE_BODY_BYTES,
  },
  resealPackage: {
    ...change,
    method: 'PUT',
    path: '/packages/:id/sealing',
    summary: 'Seal an activated package again, as for a new courier key.',
    body: atRevision.extend({ sealing: sealingSchema }),
    maxBodyBytes: PACKAGE_BODY_BYTES,
  },
  pausePackage: {
    ...change,
    method: 'POST',
    path: '/packages/:id/pause',
    summary: 'Hold back every send.',
    body: atRevision,
  },
  resumePackage: {
    ...change,
    method: 'POST',
    path: '/packages/:id/resume',
    summary:
      'Resume. Repeats that fell in the pause are skipped; a one-time send that fell due needs consent. One that came from a copy brings its sealing.',
    body: atRevision.extend({ sealing: sealingSchema.optional(), sendAtOnce: consentSchema }),
    maxBodyBytes: PACKAGE_BODY_BYTES,
  },
  approvePackage: {
    ...change,
    method: 'POST',
    path: '/packages/:id/approval',
    summary:
      'Make the Manual condition true. A package that could not go without that brings its sealing now.',
    body: atRevision.extend({ sealing: sealingSchema.optional(), sendAtOnce: consentSchema }),
    maxBodyBytes: PACKAGE_BODY_BYTES,
  },
  withdrawApproval: {
    ...change,
    method: 'POST',
    path: '/packages/:id/approval/withdraw',
    summary: 'Take back an early tap on Send now.',
    body: atRevision,
  },
  sendPackageToday: {
    ...change,
    method: 'POST',
    path: '/packages/:id/send',
    summary:
      'Send now instead of waiting. On a repeating package this is one extra send, and on a planner its next filled occasion.',
    body: atRevision,
  },
  previewPackage: {
    method: 'POST',
    path: '/packages/:id/preview',
    addsData: true,
    access: 'owner',
    summary:
      'Mail the owner what one recipient will get, sealed under throwaway keys and the preview’s words, which take a key card’s place. The package is unchanged.',
    params: byId,
    body: atRevision.extend({
      sealing: sealingSchema.extend({ recipients: z.array(recipientSealingSchema).length(1) }),
    }),
    maxBodyBytes: PACKAGE_BODY_BYTES,
  },
  deletePackage: {
    ...change,
    method: 'DELETE',
    path: '/packages/:id',
    summary: 'Cancel a package, drop its sealing and end its links.',
  },
} as const satisfies Record<string, Route>;
