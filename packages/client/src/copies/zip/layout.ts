import CRC32 from 'crc-32';
import { centralDirectory, localHeader, type PlacedEntry } from './headers';
import { isBlob, sizeOf, type Part } from './parts';

export interface ZipFile {
  name: string;
  content: Part;
}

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
