import { centralDirectory, localHeader, type PlacedEntry } from '@sealpost/contract/zip-headers';
import { crc32 } from 'node:zlib';

interface Described {
  sizeBytes: number;
  crc32: number;
}

export const described = (part: Uint8Array | Described): Described =>
  part instanceof Uint8Array ? { sizeBytes: part.length, crc32: crc32(part) } : part;

export const sizeOf = (part: Uint8Array | Described) =>
  part instanceof Uint8Array ? part.length : part.sizeBytes;

/** An uncompressed ZIP of these files, as the parts to write one after another. */
export function zipParts<Content extends Uint8Array | Described>(
  files: { name: string; content: Content }[],
  madeAt: Date,
) {
  const parts: (Uint8Array | Content)[] = [];
  const entries: PlacedEntry[] = [];
  let offset = 0;
  for (const { name, content } of files) {
    const entry = { ...described(content), name, offset };
    const header = localHeader(entry, madeAt);
    parts.push(header, content);
    entries.push(entry);
    offset += header.length + entry.sizeBytes;
  }
  return [...parts, centralDirectory(entries, offset, madeAt)];
}
