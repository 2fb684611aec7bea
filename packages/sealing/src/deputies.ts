import { equalBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { toText } from './format';
import { deriveKey, type Key } from './keys';
import { parseFragment } from './links';
import { openRecord, sealRecord } from './records';

/** `deputyId` names one appointment, so someone who is removed and named again has a new secret. */
export const deputySecret = (masterKey: Key, deputyId: string): Key =>
  deriveKey(masterKey, 'deputy-secret', deputyId);

/** Proves changes of one address: a person's or, given the deputy's own id, the deputy's. It opens nothing. */
export const addressKey = (secret: Key, subjectId: string): Key =>
  deriveKey(secret, 'address-key', subjectId);

export interface AddressChange {
  /** The person, or the deputy, whose mail is to go elsewhere. */
  subjectId: string;
  /** The owner's epoch that the change builds on. */
  epoch: number;
  /** Orders the changes of one epoch. */
  counter: number;
  address: string;
  /** The address is somebody else's: a carer's for a person, a successor's for a deputy. */
  forAnother: boolean;
}

export function proveChange(
  key: Key,
  { subjectId, epoch, counter, address, forAnother }: AddressChange,
): string {
  const message = JSON.stringify([subjectId, epoch, counter, address, forAnother]);
  return toText(hmac(sha256, key, utf8ToBytes(message)));
}

export const isProvedBy = (key: Key, change: AddressChange & { proof: string }): boolean =>
  equalBytes(utf8ToBytes(proveChange(key, change)), utf8ToBytes(change.proof));

const wardSchema = z.object({ name: z.string(), epoch: z.number() });

/** What a deputy is told of someone whom they look after. */
export type Ward = z.infer<typeof wardSchema>;

export const sealWard = (secret: Key, personId: string, ward: Ward): string =>
  sealRecord(secret, 'ward', personId, ward);

export const openWard = (secret: Key, personId: string, sealed: string): Ward =>
  openRecord(secret, 'ward', personId, sealed, wardSchema);

/** Someone who has taken over from another deputy can hold several secrets. Their link has them end to end. */
export const parseFragments = (fragment: string): Key[] =>
  (fragment.match(/1[a-z2-7]{52}/gi) ?? []).flatMap((one) => parseFragment(one) ?? []);
