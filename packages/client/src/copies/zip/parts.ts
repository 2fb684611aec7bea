import type { Bytes } from '@sealpost/sealing';

/** A version of an item, whose ciphertext is still on the server. */
export interface StoredBlob {
  versionId: string;
  sizeBytes: number;
  crc32: number;
}

/** A stretch of a ZIP that is yet to be written. */
export type Part = Bytes | StoredBlob;

export const isBlob = (part: Part): part is StoredBlob => 'versionId' in part;

export const sizeOf = (part: Part) => (isBlob(part) ? part.sizeBytes : part.length);
