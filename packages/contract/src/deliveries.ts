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

const deliverySchema = z.object({
  id: idSchema,
  packageId: idSchema,
  /** Null once that person has been deleted. */
  recipientId: idSchema.nullable(),
  address: z.string(),
  occurrence: z.int(),
  status: z.enum(DELIVERY_STATUSES),
  failReason: z.enum(FAIL_REASONS).nullable(),
  itemCount: z.int(),
  createdAt: instantSchema,
  sentAt: instantSchema.nullable(),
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
    body: z.object({ sealing: deliverySealingSchema }),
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
