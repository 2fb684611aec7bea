import { Readable } from 'node:stream';
import type { BucketSettings } from '../settings';
import { checkedKey, requireBytes, type BlobStore } from './blob-store';
import { openBucket } from './bucket';

interface Piece {
  name: string;
  start: number;
  end: number;
}

/**
 * Objects cannot be appended to, so each write is an object of its own, `<key>/<offset>-<length>`.
 * Unlike a multipart upload, that takes writes of any size, and leaves no state to expire or to share between processes.
 */
export function s3Blobs(settings: BucketSettings): BlobStore {
  const bucket = openBucket(settings);
  const prefixOf = (key: string) => `${checkedKey(key)}/`;

  /** In order of offset. A write that was repeated with another length overlaps its neighbours. */
  async function piecesOf(key: string): Promise<Piece[]> {
    const pieces = (await bucket.list(prefixOf(key))).map(({ name, size }) => {
      const start = parseInt(name.slice(key.length + 1), 10);
      return { name, start, end: start + size };
    });
    return pieces.sort((a, b) => a.start - b.start);
  }

  const unbrokenSize = (pieces: Piece[]) =>
    pieces.reduce((size, { start, end }) => (start <= size ? Math.max(size, end) : size), 0);

  async function* stream(pieces: Piece[], from: number, until: number) {
    for (const { name, start, end } of pieces) {
      const stop = Math.min(end, until);
      if (stop <= from) continue;
      yield* await bucket.get(name, `bytes=${from - start}-${stop - start - 1}`);
      from = stop;
    }
  }

  return {
    append: async (key, offset, bytes) => bucket.put(`${prefixOf(key)}${offset}-${bytes.length}`, bytes),
    async read(key, start, end) {
      const pieces = await piecesOf(key);
      requireBytes(key, unbrokenSize(pieces), end);
      return Readable.from(stream(pieces, start, end), { objectMode: false });
    },
    size: async (key) => unbrokenSize(await piecesOf(key)),
    remove: async (key) => bucket.removeAll(prefixOf(key)),
  };
}
