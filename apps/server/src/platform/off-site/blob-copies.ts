import { crc32 } from 'node:zlib';
import type { BlobStore } from '../blobs/blob-store';
import { bytesOf } from './place';
import { blobPrefix, piecesOf, type SealedPlace, unlessBad } from './sealed-place';

export interface SizedBlob {
  key: string;
  size: number;
}

/** `checksum` is null where the vault has none to compare with. */
type CheckedBlob = SizedBlob & { checksum: number | null };

const matches = ({ checksum }: CheckedBlob, found: number) => checksum === null || checksum === found;

/** False if the vault's own copy is missing or damaged. The last piece is then held back, so no bad copy looks whole. */
export async function copyOut(from: BlobStore, to: SealedPlace, blob: CheckedBlob, stopping?: AbortSignal) {
  let checksum = 0;
  for (const { name, start, end } of piecesOf(blobPrefix(blob), blob.size)) {
    stopping?.throwIfAborted();
    const bytes = await from.read(blob.key, start, end).then(bytesOf, async (error) => {
      if ((await from.size(blob.key)) >= blob.size) throw error;
    });
    if (!bytes) return false;
    checksum = crc32(bytes, checksum);
    if (end === blob.size && !matches(blob, checksum)) return false;
    await to.put(name, bytes);
  }
  return true;
}

/** Reads a copy through, and writes it to `to` if there is one. False if it is missing or damaged. */
export async function readBack(from: SealedPlace, blob: CheckedBlob, to?: BlobStore): Promise<boolean> {
  let checksum = 0;
  for (const { name, start } of piecesOf(blobPrefix(blob), blob.size)) {
    const bytes = await unlessBad(from.get(name));
    if (!bytes) return false;
    checksum = crc32(bytes, checksum);
    await to?.append(blob.key, start, bytes);
  }
  return matches(blob, checksum);
}

/** Replaces a damaged blob, once its copy has been seen to be sound. False if there is no such copy. */
export async function putBack(from: SealedPlace, blob: CheckedBlob, to: BlobStore): Promise<boolean> {
  if (!(await readBack(from, blob))) return false;
  await to.remove(blob.key);
  return readBack(from, blob, to);
}
