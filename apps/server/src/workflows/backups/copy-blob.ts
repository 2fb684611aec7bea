import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import type { BlobStore } from '../../platform/blobs/blob-store';

const STEP_BYTES = 16 * 1024 * 1024;

/** Reads a blob in steps, writing each to `to` if there is one, and gives its SHA-256 and its CRC-32. */
export async function copyBlob(
  { key, size }: { key: string; size: number },
  from: BlobStore,
  to: BlobStore | null,
  onBytes: (count: number) => void,
): Promise<{ sha256: string; checksum: number }> {
  const hash = createHash('sha256');
  let checksum = 0;
  for (let offset = 0; offset < size; offset += STEP_BYTES) {
    const bytes = Buffer.concat(
      await (await from.read(key, offset, Math.min(offset + STEP_BYTES, size))).toArray(),
    );
    hash.update(bytes);
    checksum = crc32(bytes, checksum);
    await to?.append(key, offset, bytes);
    onBytes(bytes.length);
  }
  return { sha256: hash.digest('hex'), checksum };
}
