import type { Readable } from 'node:stream';

/**
 * Holds ciphertext under keys made of letters, digits, `-` and `_`, such as a UUID.
 * The database says how many bytes of a blob were acknowledged; after a crash the store may hold more.
 */
export interface BlobStore {
  /**
   * Writes at `offset`, which must not be past the end, and resolves once the bytes would survive a power cut.
   * Repeating a write is harmless, and nothing after it is cut off.
   */
  append(key: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Streams from `start` up to but not including `end`. Rejects if the blob is missing or shorter than that. */
  read(key: string, start: number, end: number): Promise<Readable>;
  /** Bytes held, or 0 for a missing blob. */
  size(key: string): Promise<number>;
  /** Removing a missing blob is not an error. */
  remove(key: string): Promise<void>;
}

export function checkedKey(key: string): string {
  if (!/^[\w-]{2,200}$/.test(key)) throw new Error('A blob key holds only letters, digits, "-" and "_".');
  return key;
}

export function requireBytes(key: string, held: number, needed: number): void {
  if (held < needed) throw new Error(`Blob ${key} holds ${held} bytes where ${needed} were expected.`);
}
