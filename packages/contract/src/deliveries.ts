import * as z from 'zod';
import { byId, idSchema, instantSchema } from './fields';
import { deliverySealingSchema } from './packages';
import { Refusal } from './refusal';
import type { Route } from './route';

export const DELIVERY_STATUSES = ['pending', 'sent', 'opened', 'failed', 'expired', 'revoked'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

export const FAIL_REASONS = [
  'address_refused',
  'address_deferred',
  'mail_server_down',
  'mail_stopped',
  /** The courier found the envelope damaged, or made out to another address. */
  'envelope_unusable',
  /** The delivery is held until a missing or damaged item is whole again. */
  'item_damaged',
] as const;
export type FailReason = (typeof FAIL_REASONS)[number];

export const END_REASONS = [
  'revoked',
  'address_changed',
  'person_deleted',
  'items_deleted',
  'package_deleted',
  /** A restored backup brought back an item that had been deleted. */
  'restored',
  /** It was made on another server, before the vault moved here. */
  'moved',
] as const;
export type EndReason = (typeof END_REASONS)[number];

/** In the order in which those of one instant happen. */
export const EVENT_KINDS = [
  'failed',
  'mailed',
  'reminded',
  'code_entered',
  'opened',
  'expired',
  'renewal_asked',
  'renewed',
  'ended',
] as const;

/** What happens again is counted and not listed again, so nobody with a link can make a history long. */
const eventSchema = z.object({
  kind: z.enum(EVENT_KINDS),
  /** Why it failed or ended. */
  reason: z.enum([...FAIL_REASONS, ...END_REASONS]).nullable(),
  /** Null where release 0.1.0 kept no time. */
  firstAt: instantSchema.nullable(),
  lastAt: instantSchema.nullable(),
  times: z.int(),
});

/** A delivery as it was made out to one address under one secret, and all that became of that. */
export const mailingSchema = z.object({
  /** `unknown`: release 0.1.0 had overwritten whatever came before. */
  cause: z.enum(['release', 'resend', 'new_address', 'unknown']),
  address: z.string(),
  /** The adult whose address that was, if it was for someone in their care. Release 0.1.0 kept none. */
  careOfId: idSchema.nullable(),
  /** Whether its links need a key card. Null if release 0.1.0 had dropped that. */
  keyCard: z.boolean().nullable(),
  events: z.array(eventSchema),
});

/** An item under the title that it had when it was sent. The item's own key opens that. */
const sentItemSchema = z.object({ id: idSchema, encTitle: z.string() });

/** How many of its items a delivery names in the log. */
export const LISTED_ITEMS = 3;

export const deliverySchema = z.object({
  id: idSchema,
  packageId: idSchema,
  /** Null once that person has been deleted. */
  recipientId: idSchema.nullable(),
  address: z.string(),
  occurrence: z.int(),
  status: z.enum(DELIVERY_STATUSES),
  failReason: z.enum(FAIL_REASONS).nullable(),
  itemCount: z.int(),
  /** The first three that have not been deleted. */
  items: z.array(sentItemSchema),
  /** Oldest first. Nothing is ever taken out of it. */
  history: z.array(mailingSchema),
  /** False once its package, its person or all that it held has been deleted. */
  canResend: z.boolean(),
  createdAt: instantSchema,
  sentAt: instantSchema.nullable(),
  /** When a code was first entered for the present link. That alone does not open it. */
  codeEnteredAt: instantSchema.nullable(),
  /** When the recipient's browser first decrypted it. In release 0.1.0, when the code was entered. */
  openedAt: instantSchema.nullable(),
  /** Null until the mail has gone. */
  expiresAt: instantSchema.nullable(),
  /** The recipient has asked for a new link, which goes then. Resend sends it now, and Revoke refuses it. */
  renewsAt: instantSchema.nullable(),
});

const deliveryFilterSchema = z
  .object({
    packageId: idSchema,
    recipientId: idSchema,
    /** `renewal_asked`: those with a `renewsAt`, whatever their status. */
    status: z.enum([...DELIVERY_STATUSES, 'renewal_asked']),
    cursor: z.string().max(200),
  })
  .partial();

/** A package's record and keys as they were at one send. */
const sentSnapshotSchema = z.object({
  packageId: idSchema,
  encRecord: z.string(),
  wrappedKeys: z.string(),
  deliveries: z.array(
    deliverySchema.pick({ id: true, recipientId: true }).extend({ courierKeyId: z.string() }),
  ),
});

export const nothingToResend = () =>
  new Refusal(
    'wrong_state',
    {},
    'This can’t be sent again, because its package, its person or all that it held has been deleted.',
  );

export type SentSnapshot = z.infer<typeof sentSnapshotSchema>;
export type Delivery = z.infer<typeof deliverySchema>;
export type Mailing = z.infer<typeof mailingSchema>;
export type DeliveryEvent = z.infer<typeof eventSchema>;
export type SentItem = z.infer<typeof sentItemSchema>;
export type DeliveryFilter = z.infer<typeof deliveryFilterSchema>;

export const deliveryRoutes = {
  listDeliveries: {
    method: 'GET',
    path: '/deliveries',
    access: 'signedIn',
    summary: 'The delivery log, newest first, 50 a page.',
    query: deliveryFilterSchema,
    response: z.object({ deliveries: z.array(deliverySchema), nextCursor: z.string().nullable() }),
  },
  listSentItems: {
    method: 'GET',
    path: '/deliveries/:id/items',
    access: 'signedIn',
    summary: 'All that a delivery held and that has not been deleted, under the titles that it had then.',
    params: byId,
    response: z.object({ items: z.array(sentItemSchema) }),
  },
  listLinkHolders: {
    method: 'GET',
    path: '/deliveries/holders',
    access: 'signedIn',
    summary: 'The people who can still reach an item, a package or (with no filter) anything through a link.',
    query: z.object({ itemId: idSchema, packageId: idSchema }).partial(),
    response: z.object({ recipientIds: z.array(idSchema) }),
  },
  listSnapshots: {
    method: 'GET',
    path: '/deliveries/snapshots',
    access: 'owner',
    summary: 'What is needed to seal one delivery anew or, with no filter, all that are pending or failed.',
    query: z.object({ deliveryId: idSchema }).partial(),
    response: z.object({ snapshots: z.array(sentSnapshotSchema) }),
  },
  resendDelivery: {
    method: 'POST',
    path: '/deliveries/:id/resend',
    access: 'owner',
    summary: 'Mail a new link to the person’s present address, and end the old links.',
    params: byId,
    body: z.object({
      sealing: deliverySealingSchema,
      /** Sending the same one again within an hour, as after a lost reply, changes nothing more. */
      requestId: idSchema.optional(),
    }),
    response: deliverySchema,
  },
  revokeDelivery: {
    method: 'POST',
    path: '/deliveries/:id/revoke',
    access: 'owner',
    summary: 'End every link of a delivery.',
    params: byId,
    response: deliverySchema,
  },
} as const satisfies Record<string, Route>;
