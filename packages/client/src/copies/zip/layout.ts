import type { Bytes } from '@sealpost/sealing';
import CRC32 from 'crc-32';
import { centralDirectory, localHeader, type PlacedEntry } from './headers';

/** A version of an item, whose ciphertext is still on the server. */
export interface StoredBlob {
  versionId: string;
  sizeBytes: number;
  crc32: number;
}

export type Part = Bytes | StoredBlob;

export interface ZipFile {
  name: string;
  content: Part;
}

export const isBlob = (part: Part): part is StoredBlob => 'versionId' in part;

export const sizeOf = (part: Part) => (isBlob(part) ? part.sizeBytes : part.length);

/** An uncompressed ZIP of these files, as the parts to write one after another. */
export function zipParts(files: ZipFile[], madeAt: Date): Part[] {
  const parts: Part[] = [];
  const entries: PlacedEntry[] = [];
  let offset = 0;
  for (const { name, content } of files) {
    const crc32 = isBlob(content) ? content.crc32 : CRC32.buf(content) >>> 0;
    const entry = { name, sizeBytes: sizeOf(content), crc32, offset };
    const header = localHeader(entry, madeAt);
    parts.push(header, content);
    entries.push(entry);
    offset += header.length + entry.sizeBytes;
  }
  return [...parts, centralDirectory(entries, offset, madeAt)];
}
