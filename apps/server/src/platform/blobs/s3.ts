import {
  DeleteObjectCommand,
  GetObjectCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { Readable } from 'node:stream';
import type { Settings } from '../settings';
import { checkedKey, requireBytes, type BlobStore } from './blob-store';

interface Piece {
  name: string;
  start: number;
  end: number;
}

/**
 * Objects cannot be appended to, so each write is an object of its own, `<key>/<offset>-<length>`.
 * Unlike a multipart upload, that takes writes of any size, and leaves no state to expire or to share between processes.
 */
export function s3Blobs({
  bucket: Bucket,
  endpoint,
  region,
  credentials,
}: NonNullable<Settings['s3']>): BlobStore {
  // The SDK is pinned at its last release for Node 20, so its warning about later ones does not apply.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Left unset, these make the SDK look for a cloud's metadata service, and send checksums that not every store takes.
    defaultsMode: 'standard',
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Slow readers each hold a socket, and must not leave uploads waiting for one.
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 120_000,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  /** In order of offset. A write that was repeated with another length overlaps its neighbours. */
  async function piecesOf(key: string): Promise<Piece[]> {
    const pieces: Piece[] = [];
    for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: `${checkedKey(key)}/` })) {
      for (const { Key: name = '', Size = 0 } of page.Contents ?? []) {
        const start = parseInt(name.slice(key.length + 1), 10);
        pieces.push({ name, start, end: start + Size });
      }
    }
    return pieces.sort((a, b) => a.start - b.start);
  }

  const unbrokenSize = (pieces: Piece[]) =>
    pieces.reduce((size, { start, end }) => (start <= size ? Math.max(size, end) : size), 0);

  async function* stream(pieces: Piece[], from: number, until: number) {
    for (const { name, start, end } of pieces) {
      const stop = Math.min(end, until);
      if (stop <= from) continue;
      const Range = `bytes=${from - start}-${stop - start - 1}`;
      const { Body } = await client.send(new GetObjectCommand({ Bucket, Key: name, Range }));
      yield* Body as Readable;
      from = stop;
    }
  }

  return {
    async append(key, offset, bytes) {
      const Key = `${checkedKey(key)}/${offset}-${bytes.length}`;
      await client.send(new PutObjectCommand({ Bucket, Key, Body: bytes }));
    },
    async read(key, start, end) {
      const pieces = await piecesOf(key);
      requireBytes(key, unbrokenSize(pieces), end);
      return Readable.from(stream(pieces, start, end), { objectMode: false });
    },
    size: async (key) => unbrokenSize(await piecesOf(key)),
    async remove(key) {
      for (const { name } of await piecesOf(key))
        await client.send(new DeleteObjectCommand({ Bucket, Key: name }));
    },
  };
}
