import { crc32 } from 'node:zlib';
import type { BlobStore } from './blob-store';

/** Is given each piece that has been read. The next waits for it. */
export type OnPiece = (piece: Buffer) => unknown;

/** The CRC-32 of a blob's first `size` bytes, or null if the store holds fewer. */
export async function checksumOf(
  blobs: BlobStore,
  key: string,
  size: number,
  onPiece?: OnPiece,
): Promise<number | null> {
  if ((await blobs.size(key)) < size) return null;
  let checksum = 0;
  for await (const piece of await blobs.read(key, 0, size)) {
    checksum = crc32(piece, checksum);
    await onPiece?.(piece);
  }
  return checksum;
}
