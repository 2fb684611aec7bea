import { Readable } from 'node:stream';
import { checkedKey, requireBytes, type BlobStore } from './blob-store';

export function memoryBlobs(): BlobStore {
  const blobs = new Map<string, { space: Buffer; size: number }>();
  const blobAt = (key: string) => blobs.get(checkedKey(key)) ?? { space: Buffer.alloc(0), size: 0 };

  return {
    async append(key, offset, bytes) {
      const blob = blobAt(key);
      requireBytes(key, blob.size, offset);
      const size = Math.max(blob.size, offset + bytes.length);
      // Doubling keeps an upload of many chunks linear.
      const space = size > blob.space.length ? Buffer.concat([blob.space], size + blob.size) : blob.space;
      space.set(bytes, offset);
      blobs.set(key, { space, size });
    },
    async read(key, start, end) {
      const blob = blobAt(key);
      requireBytes(key, blob.size, end);
      return Readable.from([Buffer.from(blob.space.subarray(start, end))], { objectMode: false });
    },
    size: async (key) => blobAt(key).size,
    remove: async (key) => void blobs.delete(key),
  };
}
