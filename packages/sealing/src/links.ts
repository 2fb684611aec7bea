import { extract } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base32nopad } from '@scure/base';
import * as z from 'zod';
import { blaming } from './errors';
import { FORMAT_VERSION } from './format';
import { deriveKey, type Bytes, type Key } from './keys';
import { openRecord, sealRecord, unwrapKey, wrapKey } from './records';

/** Each recipient's own, so that one link never opens another's. */
export const recipientSecret = (linkSecret: Key, recipientId: string): Key =>
  deriveKey(linkSecret, 'recipient-secret', recipientId);

/** Letters and digits only: mail programs drop a trailing `-` or `_` from a link. */
export const toFragment = (secret: Key): string => FORMAT_VERSION + base32nopad.encode(secret).toLowerCase();

/** Undefined when the fragment is missing or cut. Whatever a mail program stuck on its end is ignored. */
export function parseFragment(fragment: string): Key | undefined {
  const digits = /^#?1([a-z2-7]{51}[aq])/i.exec(fragment)?.[1];
  return digits === undefined ? undefined : base32nopad.decode(digits.toUpperCase());
}

const wrappingKey = (secret: Key, card?: Bytes): Key => (card ? extract(sha256, secret, card) : secret);

export const wrapPackageKey = (secret: Key, packageId: string, packageKey: Key, card?: Bytes): string =>
  wrapKey(wrappingKey(secret, card), 'link-package-key', packageId, packageKey);

export function unwrapPackageKey(secret: Key, packageId: string, wrapped: string, card?: Bytes): Key {
  const unwrap = () => unwrapKey(wrappingKey(secret, card), 'link-package-key', packageId, wrapped);
  return card ? blaming('wrong-key-card', 'These are not the words for this package.', unwrap) : unwrap();
}

/** A package's name, and what this recipient calls its sender. */
export interface LinkName {
  name: string;
  knownAs?: string;
}

const linkNameSchema = z.union([
  z.string().transform((name) => ({ name })),
  z.object({ name: z.string(), knownAs: z.string() }),
]);

/** The name needs only the link, so that the page can show it before the code and without a key card. */
export const sealLinkName = (secret: Key, packageId: string, { name, knownAs }: LinkName): string =>
  sealRecord(secret, 'link-name', packageId, knownAs ? { name, knownAs } : name);

export const openLinkName = (secret: Key, packageId: string, sealed: string): LinkName =>
  openRecord(secret, 'link-name', packageId, sealed, linkNameSchema);
