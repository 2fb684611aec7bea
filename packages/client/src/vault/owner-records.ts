// The records that only the owner can open. They are part of the stored format.
import { keyFromText, openRecord, type Key } from '@sealpost/sealing';
import * as z from 'zod';

const personRecordSchema = z.object({
  name: z.string(),
  /** What they call the owner. Their mail and their page are signed with it. */
  knownAs: z.string().optional(),
  email: z.string().nullable(),
  careOfId: z.string().nullable(),
  /** When the owner last settled their address. It voids what deputies had changed before. */
  epoch: z.number().optional(),
  /** Their deputies. Each `id` gives a secret. */
  appointments: z.array(z.object({ id: z.string(), personId: z.string() })).optional(),
  /** After a move, the secrets behind the card and slips that were printed before it, in text form. */
  printed: z.object({ card: z.string(), slipRoot: z.string() }).optional(),
});

const packageRecordSchema = z.object({
  name: z.string(),
  note: z.string(),
  greeting: z.string(),
  specialDay: z.string().optional(),
  itemIds: z.array(z.string()),
  /** Only in a planner: by item id, the occasion that it is for. */
  ties: z.record(z.string(), z.string()).optional(),
  /** Pairs of a condition's id and the name of its event. */
  eventNames: z.array(z.tuple([z.string(), z.string()])).optional(),
  recipientIds: z.array(z.string()),
  keyCards: z.boolean(),
  /** The owner has been asked about key cards, and `keyCards` is their answer. */
  openingChosen: z.boolean().optional(),
  /** After a move, the id that it had in its first vault, which its slips are made from. */
  originId: z.string().optional(),
});

const keySchema = z.string().transform((text) => keyFromText(text));
const packageKeysSchema = z.object({
  packageKey: keySchema,
  linkSecret: keySchema,
  /** Digests of the record and of the addresses that these keys were made for. Release 0.1.0 wrote none. */
  madeFor: z.object({ record: z.string(), addresses: z.string() }).optional(),
});

const trustedSchema = z.object({ email: z.string(), courierKeyId: z.string().nullable() });

export type PersonRecord = z.infer<typeof personRecordSchema>;
export type PackageRecord = z.infer<typeof packageRecordSchema>;
type PackageKeys = z.infer<typeof packageKeysSchema>;
export type Trusted = z.infer<typeof trustedSchema>;

export interface OwnerRecords {
  person: PersonRecord;
  package: PackageRecord;
  trusted: Trusted;
}

export const openPersonRecord = (masterKey: Key, id: string, sealed: string): PersonRecord =>
  openRecord(masterKey, 'person', id, sealed, personRecordSchema);

export const openPackageRecord = (masterKey: Key, id: string, sealed: string): PackageRecord =>
  openRecord(masterKey, 'package', id, sealed, packageRecordSchema);

export const openPackageKeys = (masterKey: Key, id: string, sealed: string): PackageKeys =>
  openRecord(masterKey, 'package-keys', id, sealed, packageKeysSchema);

export const openTrusted = (masterKey: Key, accountId: string, sealed: string): Trusted =>
  openRecord(masterKey, 'trusted', accountId, sealed, trustedSchema);
