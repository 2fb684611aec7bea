import { expand } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { label } from './format';

export type Bytes = Uint8Array<ArrayBuffer>;
/** 256 uniformly random bits. */
export type Key = Bytes;

export const KEY_BYTES = 32;

export const randomBytes = (length: number): Bytes =>
  globalThis.crypto.getRandomValues(new Uint8Array(length));

export const randomKey = (): Key => randomBytes(KEY_BYTES);

/** 16 bytes that look random, as a version 4 UUID (RFC 9562 §5.4). */
export function idFrom(bytes: Bytes): string {
  const hex = bytesToHex(
    bytes.map((byte, at) => (at === 6 ? (byte & 0x0f) | 0x40 : at === 8 ? (byte & 0x3f) | 0x80 : byte)),
  );
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Hermes has no `crypto.randomUUID`. */
export const newId = (): string => idFrom(randomBytes(16));

/** HKDF-Expand alone, which RFC 5869 §3.3 allows because our keys are already uniformly random. */
export const deriveKey = (key: Key, ...context: string[]): Key =>
  expand(sha256, key, label(...context), KEY_BYTES);
