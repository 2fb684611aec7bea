// Copies that need no server: when each was made, and bringing a vault in from one.
import * as z from 'zod';
import { madeCopySchema, moveSchema } from './copy-fields';
import { deliverySchema, END_REASONS, EVENT_KINDS, FAIL_REASONS, mailingSchema } from './deliveries';
import { confirmedEventSchema } from './events';
import { byId, distinctIds, emailSchema, idSchema, instantSchema, sealedSchema } from './fields';
import { MAX_PACKAGE_ITEMS, MAX_PACKAGE_RECIPIENTS, PACKAGE_BODY_BYTES } from './limits';
import { packageFieldsSchema, packageRowSchema } from './packages';
import type { Route } from './route';
import { sealedLengthOf, TEXT_LIMITS } from './text';

export { type MadeCopy, type Move, MOVE_STAGES } from './copy-fields';

/** How much history a vault can bring: its deliveries, and the items that its sends held. */
export const MAX_PAST_DELIVERIES = 50_000;
export const MAX_PAST_ITEMS = 50_000;
/** Of one delivery, the latest. */
export const MAX_PAST_MAILINGS = 10;

const momentSchema = instantSchema.refine((at) => at >= '1970', 'That is too long ago.');
const occurrenceSchema = z.int().min(0).max(1_000_000);

const pastItemsSchema = z
  .array(z.object({ id: idSchema, encTitle: sealedSchema(sealedLengthOf(TEXT_LIMITS.title)) }))
  .max(MAX_PACKAGE_ITEMS);

const pastEventSchema = z.object({
  kind: z.enum(EVENT_KINDS),
  reason: z.enum([...FAIL_REASONS, ...END_REASONS]).nullable(),
  firstAt: momentSchema.nullable(),
  lastAt: momentSchema.nullable(),
  times: z.int32().min(1),
});

/** A line of Activity from another server. It has no link and no envelope, so nothing can be mailed for it. */
const pastDeliverySchema = z.object({
  id: idSchema,
  recipientId: idSchema.nullable(),
  address: emailSchema,
  occurrence: occurrenceSchema,
  itemCount: z.int().min(0).max(MAX_PACKAGE_ITEMS),
  createdAt: momentSchema,
  sentAt: momentSchema.nullable(),
  openedAt: momentSchema.nullable(),
  history: z
    .array(mailingSchema.extend({ address: emailSchema, events: z.array(pastEventSchema).max(24) }))
    .min(1)
    .max(MAX_PAST_MAILINGS),
});

/** How far a package had got. Nothing here can say that its owner is dead or silent, or that it is active. */
const pastProgressSchema = z.object({
  state: z.enum(['draft', 'paused', 'delivered', 'cancelled']),
  deleted: z.boolean(),
  createdAt: momentSchema,
  activatedAt: momentSchema.nullable(),
  evaluatedUntil: momentSchema.nullable(),
  onceSent: z.boolean(),
  manualAt: momentSchema.nullable(),
  /** Only those whose hold was seen out. */
  events: z
    .array(
      confirmedEventSchema.extend({
        confirmedAt: momentSchema,
        holdEndsAt: momentSchema,
        isMet: z.literal(true),
      }),
    )
    .max(10),
  occurrence: occurrenceSchema,
  sentItemIds: distinctIds(10 * MAX_PACKAGE_ITEMS),
});

const pastSendSchema = z.object({ occurrence: occurrenceSchema, items: pastItemsSchema });

const pastSchema = z.object({
  sends: z.array(pastSendSchema).max(1000),
  deliveries: z.array(pastDeliverySchema).max(1000),
});

const firstDatesSchema = z.object({
  items: z.array(z.object({ id: idSchema, createdAt: momentSchema })).max(MAX_PACKAGE_ITEMS),
  people: z
    .array(z.object({ id: idSchema, createdAt: momentSchema, checkedAt: momentSchema.nullable() }))
    .max(MAX_PACKAGE_RECIPIENTS),
});

export const historySchema = z.object({
  deliveries: z.array(deliverySchema),
  /** All that each send held, under the titles that it had then. */
  sends: z.array(pastSendSchema.extend({ packageId: idSchema })),
});

export type History = z.infer<typeof historySchema>;
export type Past = z.infer<typeof pastSchema>;
export type PastProgress = z.infer<typeof pastProgressSchema>;
export type FirstDates = z.infer<typeof firstDatesSchema>;

export const movingRoutes = {
  listHistory: {
    method: 'GET',
    path: '/history',
    access: 'signedIn',
    summary: 'The delivery log for a copy of the vault: 500 a page, with every item that each send held.',
    query: z.object({ cursor: z.string().max(200).optional() }),
    response: historySchema.extend({ nextCursor: z.string().nullable() }),
  },
  noteVaultCopy: {
    method: 'PUT',
    path: '/account/copy',
    access: 'owner',
    summary:
      'Note that a copy of the whole vault was saved, so that every device can tell when it is out of date.',
    body: madeCopySchema,
  },
  noteSealedCopy: {
    method: 'PUT',
    path: '/people/:id/copy',
    access: 'owner',
    summary: 'Note that a sealed copy was saved for this person.',
    params: byId,
    body: madeCopySchema,
  },
  saveMove: {
    method: 'PUT',
    path: '/move',
    access: 'owner',
    summary:
      'Begin to bring a vault in, or take that to a later stage. An account takes one vault, and only while it has no people or packages.',
    body: moveSchema.extend({ dates: firstDatesSchema.optional() }),
    maxBodyBytes: PACKAGE_BODY_BYTES,
  },
  bringPackage: {
    method: 'PUT',
    path: '/move/packages/:id',
    addsData: true,
    access: 'owner',
    summary:
      'Store a package as another server left it. It holds no keys, and mails nobody, until it is resumed. Safe to repeat.',
    params: byId,
    body: z.object({ fields: packageFieldsSchema, progress: pastProgressSchema }),
    maxBodyBytes: PACKAGE_BODY_BYTES,
    response: packageRowSchema,
  },
  bringHistory: {
    method: 'POST',
    path: '/move/packages/:id/history',
    addsData: true,
    access: 'owner',
    summary: 'Add to Activity some of what another server sent of a package. Safe to repeat.',
    params: byId,
    body: pastSchema,
    maxBodyBytes: PACKAGE_BODY_BYTES,
  },
} as const satisfies Record<string, Route>;
