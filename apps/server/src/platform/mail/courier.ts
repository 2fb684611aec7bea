import { timeZoneSchema } from '@sealpost/conditions';
import { idSchema, instantSchema, sendDaySchema } from '@sealpost/contract';
import { provedChangeSchema, TROUBLES } from '@sealpost/contract/deputies';
import * as z from 'zod';
import type { BounceCursor, BounceReport } from './bounces';

/** Why a link is being mailed. */
export const OCCASIONS = ['delivery', 'resend', 'renewal', 'reminder', 'last_reminder', 'preview'] as const;
export type Occasion = (typeof OCCASIONS)[number];

// The vault chooses these parts of a link, so they must not be able to lead the secret anywhere else.
const tokenSchema = z.string().regex(/^[\w-]{16,100}$/);

const addressedSchema = z.object({
  /** Where the vault sends codes and checks for a stop. The courier refuses any that was not sealed or proved. */
  address: z.string(),
  token: tokenSchema,
  stopToken: tokenSchema,
  messageId: z.string().regex(/^[a-z\d.-]{1,200}$/i),
  senderName: z.string(),
});

/** All that the courier is told. It has no other access to the vault. */
export const orderSchema = addressedSchema.extend({
  occasion: z.enum(OCCASIONS),
  packageId: idSchema,
  recipientId: idSchema,
  envelope: z.string(),
  /** The key that the envelope was sealed to. */
  courierKeyId: z.string(),
  /** A deputy's proof that the address is no longer the envelope's. */
  change: provedChangeSchema.optional(),
  /** A report of the sender's death has been confirmed, so the reader may be grieving. */
  afterDeath: z.boolean().optional(),
  /** For the subject. */
  day: sendDaySchema.optional(),
  keyCard: z.boolean(),
  preparedAt: instantSchema,
  expiresAt: instantSchema,
  /** The reader's, for the dates in the mail. */
  timeZone: timeZoneSchema,
});

const about = { personId: idSchema, address: z.string() };
/** `personId` is null where the change is to a deputy's own role. */
const ofChange = { personId: idSchema.nullable(), to: z.string() };

const deputyNewsSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['named', 'link']) }),
  z.object({ kind: z.literal('offered'), from: z.string() }),
  z.object({ kind: z.literal('coming'), ...about, dueAt: instantSchema, timeZone: timeZoneSchema }),
  z.object({ kind: z.literal('trouble'), ...about, troubles: z.array(z.enum(TROUBLES)) }),
  z.object({ kind: z.literal('yearly'), addresses: z.array(z.object(about)) }),
  z.object({ kind: z.literal('change'), ...ofChange, by: z.string() }),
  z.object({ kind: z.literal('stopped'), ...ofChange }),
]);

export const deputyOrderSchema = addressedSchema.extend({
  news: deputyNewsSchema,
  appointments: z.array(
    z.object({
      deputyId: idSchema,
      envelope: z.string(),
      courierKeyId: z.string(),
      change: provedChangeSchema.optional(),
      /** The role has not moved to this address yet, and may never. */
      isOffer: z.boolean(),
      wards: z.array(z.object({ personId: idSchema, encWard: z.string() })),
    }),
  ),
});

export const confirmerOrderSchema = addressedSchema.extend({
  reason: z.enum(['invitation', 'asked_for']),
  /** The package that the envelope belongs to. */
  confirmerOf: idSchema,
  envelope: z.string(),
  courierKeyId: z.string(),
});

export const resultSchema = z.object({
  /**
   * A mail server's answer, or one of two of the courier's own.
   * `held`: the courier is away, or lacks the key that the envelope was sealed to.
   * `unusable`: the envelope is damaged or names another address.
   */
  outcome: z.enum(['accepted', 'refused', 'deferred', 'unreachable', 'held', 'unusable']),
  /** The mail server's status code, or why the mail is held. */
  reason: z.string().optional(),
});

export type Order = z.infer<typeof orderSchema>;
export type DeputyOrder = z.infer<typeof deputyOrderSchema>;
export type DeputyNews = DeputyOrder['news'];
export type ConfirmerOrder = z.infer<typeof confirmerOrderSchema>;
export type CourierResult = z.infer<typeof resultSchema>;

/** The only part of the server that ever sees a link's secret. No call rejects. */
export interface Courier {
  /** What envelopes are sealed to; null while the key is missing or the courier cannot be reached. */
  publicKey(): Promise<string | null>;
  /** The id by which an envelope names that key. */
  keyId(): Promise<string | null>;
  /** Opens the envelope, mails the link to the address inside or to one that a deputy proved, and keeps no secret. */
  post(order: Order): Promise<CourierResult>;
  /** The same for a deputy's link. */
  postToDeputy(order: DeputyOrder): Promise<CourierResult>;
  /** The same for a confirmer's link, which goes to the envelope's address alone. */
  postToConfirmer(order: ConfirmerOrder): Promise<CourierResult>;
  /** Which of its mails have come back since `after`. */
  bounces(after?: BounceCursor): Promise<BounceReport>;
}
