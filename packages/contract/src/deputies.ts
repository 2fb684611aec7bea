// A deputy looks after a person's deliveries when the owner can't. That person is their ward.
import * as z from 'zod';
import { byId, emailSchema, idSchema, instantSchema, sealedSchema } from './fields';
import type { Route } from './route';
import { onTrustedPage, trustSchema } from './trusted';

export const MAX_DEPUTIES = 2;
/** How long the owner and the other deputy have to stop a change of address. */
export const CHANGE_WAIT_DAYS = 7;

/** Epochs and counters are seconds since 1970, so that one made after a restore still follows those that were lost. */
export const serialSchema = z.int().min(0);
export const serialAfter = (last: number, now: Date) => Math.max(last + 1, Math.floor(now.getTime() / 1000));

/** A deputy's word, which the courier and the owner's app check and the server cannot make. */
export const provedChangeSchema = z.object({
  /** A ward, or the deputy themselves. */
  subjectId: idSchema,
  epoch: serialSchema,
  counter: serialSchema,
  address: emailSchema,
  /** The address is a carer's or, for a deputy, a successor's. */
  forAnother: z.boolean(),
  proof: sealedSchema(43),
});

/** `offered`: a deputy's role has waited, and moves when it is accepted at the new address. */
export const CHANGE_STAGES = ['waiting', 'offered', 'done'] as const;

export const addressChangeSchema = provedChangeSchema.extend({
  id: idSchema,
  /** Who asked for it. */
  deputyId: idSchema,
  stage: z.enum(CHANGE_STAGES),
  /** When it took effect or, while it waits, the earliest that it can. */
  effectiveAt: instantSchema,
});

export const deputyRowSchema = z.object({
  id: idSchema,
  /** Where the role is now. */
  address: z.string(),
  /** The one that its envelope holds. */
  epoch: serialSchema,
  courierKeyId: z.string(),
  trust: trustSchema,
  /** Of the role itself: the last that took effect, and any that is under way. */
  changes: z.array(addressChangeSchema),
});

export const deputyEnvelopeSchema = z.object({
  address: emailSchema,
  epoch: serialSchema,
  courierKeyId: z.string().max(64),
  envelope: sealedSchema(16_384),
});

/** What a save of a person says about deputies. */
export const deputyEditSchema = z.object({
  /** The person's. A later one ends every change that a deputy has made to their address. */
  epoch: serialSchema,
  /** The changes to this person's address that the owner has seen. Any other makes the save stale. */
  seenChangeIds: z.array(idSchema).max(2),
  deputies: z
    .array(
      z.object({
        id: idSchema,
        personId: idSchema,
        /** The ward's name and epoch, under the deputy's secret. */
        encWard: sealedSchema(),
        /** Only for a deputy who looks after nobody yet. */
        sealing: deputyEnvelopeSchema.optional(),
      }),
    )
    .max(MAX_DEPUTIES),
  /** If this person is a deputy and their address changes, their own envelopes. */
  ownEnvelopes: z.array(z.object({ id: idSchema, sealing: deputyEnvelopeSchema })).max(100),
});

export const TROUBLES = ['failed', 'unopened', 'expired'] as const;

const shownChangeSchema = addressChangeSchema.pick({
  id: true,
  address: true,
  forAnother: true,
  stage: true,
  effectiveAt: true,
});

const wardViewSchema = z.object({
  personId: idSchema,
  encWard: z.string(),
  address: z.string(),
  inCare: z.boolean(),
  timeZone: z.string(),
  nextCounter: serialSchema,
  nextDueAt: instantSchema.nullable(),
  /** Something waits for them that has no date yet. */
  hasUndated: z.boolean(),
  troubles: z.array(z.object({ deliveryId: idSchema, kind: z.enum(TROUBLES), since: instantSchema })),
  change: shownChangeSchema.nullable(),
  /** The other deputy's role, if it is about to move. */
  otherDeputyChange: shownChangeSchema.nullable(),
});

/** Nothing here tells of contents, or of a package that is meant for the deputy. */
const deputyPageSchema = z.object({
  appointments: z.array(
    z.object({
      id: idSchema,
      epoch: serialSchema,
      nextCounter: serialSchema,
      change: shownChangeSchema.nullable(),
      wards: z.array(wardViewSchema),
    }),
  ),
  /** Roles that wait to be accepted at the reader's address. They give no powers until then. */
  offers: z.array(
    z.object({
      changeId: idSchema,
      from: z.string(),
      wards: z.array(wardViewSchema.pick({ personId: true, encWard: true })),
    }),
  ),
});

export type ProvedChange = z.infer<typeof provedChangeSchema>;
export type AddressChangeRow = z.infer<typeof addressChangeSchema>;
export type ShownChange = z.infer<typeof shownChangeSchema>;
export type DeputyRow = z.infer<typeof deputyRowSchema>;
export type DeputyEnvelope = z.infer<typeof deputyEnvelopeSchema>;
export type DeputyEdit = z.infer<typeof deputyEditSchema>;
export type WardView = z.infer<typeof wardViewSchema>;
export type DeputyPage = z.infer<typeof deputyPageSchema>;

const asDeputy = { ...onTrustedPage, response: deputyPageSchema } as const;

export const deputyRoutes = {
  removeDeputy: {
    method: 'DELETE',
    path: '/people/:id/deputies/:deputyId',
    access: 'owner',
    summary:
      'End a deputy’s powers over one person at once, with any change of theirs that is still waiting.',
    params: byId.extend({ deputyId: idSchema }),
  },
  resealDeputy: {
    method: 'PUT',
    path: '/deputies/:id/envelope',
    access: 'owner',
    summary: 'Seal a deputy’s envelope to the courier’s present key.',
    params: byId,
    body: deputyEnvelopeSchema.pick({ courierKeyId: true, envelope: true }),
  },
  stopAddressChange: {
    method: 'DELETE',
    path: '/address-changes/:id',
    access: 'owner',
    summary: 'Stop a deputy’s change of address that has not taken effect.',
    params: byId,
  },

  getDeputyPage: {
    ...asDeputy,
    method: 'GET',
    path: '/v/:token/wards',
    summary: 'Whom a deputy looks after, what is coming, and what has failed or lies unopened.',
  },
  askForAddressChange: {
    ...asDeputy,
    method: 'POST',
    path: '/v/:token/changes',
    summary: 'Give a ward, or the deputy’s own role, a new address. It takes effect after 7 days.',
    body: provedChangeSchema.extend({ deputyId: idSchema }),
  },
  stopChangeAsDeputy: {
    ...asDeputy,
    method: 'DELETE',
    path: '/v/:token/changes/:changeId',
    summary: 'Stop one’s own change of address or the other deputy’s, or turn down an offered role.',
    params: onTrustedPage.params.extend({ changeId: idSchema }),
  },
  acceptDeputyOffer: {
    ...asDeputy,
    method: 'POST',
    path: '/v/:token/offers',
    summary: 'Take over a deputy’s role that was moved to this address.',
    body: z.object({ changeId: idSchema }),
  },
  resendAsDeputy: {
    ...asDeputy,
    method: 'POST',
    path: '/v/:token/resends',
    summary: 'Have a link that failed or lies unopened mailed to its recipient again.',
    body: z.object({ deliveryId: idSchema }),
  },
} as const satisfies Record<string, Route>;
