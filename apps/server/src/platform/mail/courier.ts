import { timeZoneSchema } from '@sealpost/conditions';
import { idSchema, instantSchema } from '@sealpost/contract';
import * as z from 'zod';

/** Why a link is being mailed. */
export const OCCASIONS = ['delivery', 'resend', 'renewal', 'reminder', 'last_reminder', 'preview'] as const;
export type Occasion = (typeof OCCASIONS)[number];

// The vault chooses these parts of a link, so they must not be able to lead the secret anywhere else.
const tokenSchema = z.string().regex(/^[\w-]{16,100}$/);

/** All that the courier is told. It has no other access to the vault. */
export const orderSchema = z.object({
  occasion: z.enum(OCCASIONS),
  packageId: idSchema,
  recipientId: idSchema,
  envelope: z.string(),
  /** The key that the envelope was sealed to. */
  courierKeyId: z.string(),
  /** Where the vault sends codes and checks for a stop. The courier refuses an envelope that says otherwise. */
  address: z.string(),
  token: tokenSchema,
  stopToken: tokenSchema,
  messageId: z.string().regex(/^[a-z\d.-]{1,200}$/i),
  senderName: z.string(),
  keyCard: z.boolean(),
  preparedAt: instantSchema,
  expiresAt: instantSchema,
  /** The reader's, for the dates in the mail. */
  timeZone: timeZoneSchema,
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
export type CourierResult = z.infer<typeof resultSchema>;

/** The only part of the server that ever sees a link's secret. No call rejects. */
export interface Courier {
  /** What envelopes are sealed to; null while the key is missing or the courier cannot be reached. */
  publicKey(): Promise<string | null>;
  /** The id by which an envelope names that key. */
  keyId(): Promise<string | null>;
  /** Opens the envelope, mails the link to the address inside, and keeps nothing. */
  post(order: Order): Promise<CourierResult>;
}
