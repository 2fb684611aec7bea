import type { Bytes } from '@sealpost/sealing';

/** A file on a disk, which can be read from any offset. */
export interface ByteSource {
  size: number;
  read(start: number, end: number): Promise<Bytes>;
}

/** One file of a copy, in its ZIP or in its folder. */
export interface ArchivedFile {
  /** Only its last part is used, and only to find the file. */
  path: string;
  size: number;
  read(start: number, end: number): AsyncGenerator<Bytes>;
}

export const PIECE_BYTES = 1024 * 1024;

export const blobSource = (blob: Blob): ByteSource => ({
  size: blob.size,
  read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
});

export async function* piecesOf(source: ByteSource, start: number, end: number): AsyncGenerator<Bytes> {
  for (let at = start; at < end; at += PIECE_BYTES) yield source.read(at, Math.min(at + PIECE_BYTES, end));
}

/** The part from `start` up to `end` of bytes that can only be read from their beginning. */
export async function* between(pieces: AsyncIterable<Bytes>, start: number, end: number) {
  let at = 0;
  for await (const piece of pieces) {
    if (at + piece.length > start) yield piece.subarray(Math.max(0, start - at), end - at);
    at += piece.length;
    if (at >= end) return;
  }
}
