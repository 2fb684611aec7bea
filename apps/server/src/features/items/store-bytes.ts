import { Refusal } from '@sealpost/contract';
import { free } from '@sealpost/sealing/buffers';
import { crc32 } from 'node:zlib';
import type { BlobStore } from '../../platform/blobs/blob-store';
import type { ItemVersion } from './tables';

/** A little over one of the app's parts, so that a request of one part is one write, and one object in S3. */
const STEP_BYTES = 9 * 1024 * 1024;

/**
 * Writes a request's body after the acknowledged bytes, each step while the next arrives, in two buffers that take
 * turns. Gives the offset up to which the blob is now durable, and the checksum of the bytes as they arrived.
 */
export async function storeBytes(
  blobs: BlobStore,
  { blobKey, receivedBytes, sizeBytes, checksum: checksumSoFar }: ItemVersion,
  body: AsyncIterable<Buffer>,
): Promise<Pick<ItemVersion, 'receivedBytes' | 'checksum'>> {
  const newBuffer = () => Buffer.allocUnsafeSlow(Math.min(STEP_BYTES, sizeBytes - receivedBytes));
  let filling = newBuffer();
  let spare: Buffer<ArrayBuffer> | undefined;
  let filled = 0;
  let offset = receivedBytes;
  let checksum = receivedBytes === 0 ? 0 : checksumSoFar;
  let writing = Promise.resolve();

  async function writeStep() {
    await writing;
    writing = blobs.append(blobKey, offset, filling.subarray(0, filled));
    // A failure is thrown at the next step; until then it must not count as unhandled.
    writing.catch(() => undefined);
    offset += filled;
    filled = 0;
  }

  try {
    for await (const piece of body) {
      if (offset + filled + piece.length > sizeBytes) {
        throw new Refusal(
          'storage_limit',
          {},
          'This upload is larger than the room that was reserved for it.',
        );
      }
      if (checksum !== null) checksum = crc32(piece, checksum);
      for (let at = 0; at < piece.length;) {
        if (filled === filling.length) {
          await writeStep();
          [filling, spare] = [spare ?? newBuffer(), filling];
        }
        const copied = piece.copy(filling, filled, at);
        at += copied;
        filled += copied;
      }
    }
    if (filled === 0) throw new Refusal('invalid_request', {}, 'A chunk must hold at least one byte.');
    await writeStep();
  } finally {
    await writing;
  }
  free(filling);
  if (spare) free(spare);
  return { receivedBytes: offset, checksum };
}
