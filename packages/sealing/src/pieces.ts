import { concatBytes } from '@noble/hashes/utils.js';
import type { Bytes } from './keys';

/** A file's bytes in order, cut anywhere. A piece must not be overwritten once it has been handed over. */
export type Pieces = AsyncIterable<Bytes> | Iterable<Bytes>;

export interface Chunk {
  bytes: Bytes;
  last: boolean;
}

/** How many chunks a reader of `intoChunks` may hold at once. The bytes of older ones are overwritten. */
export const CHUNKS_IN_FLIGHT = 2;

/**
 * Cuts pieces into chunks of `size` (the first of `firstSize`), copying only those that span two pieces.
 * There is always a last chunk, and it is empty only when the whole input is.
 */
export async function* intoChunks(pieces: Pieces, size: number, firstSize = size): AsyncGenerator<Chunk> {
  let held: Bytes[] = [];
  let missing = firstSize;
  const spares: Bytes[] = [];

  // Reusing buffers matters: a fresh one for each chunk costs about as much as the cipher.
  function joined(): Bytes {
    if (held.length === 1 && held[0]) return held[0];
    const buffer = (spares.length === CHUNKS_IN_FLIGHT && spares.shift()) || new Uint8Array(size);
    spares.push(buffer);
    let length = 0;
    for (const part of held) {
      buffer.set(part, length);
      length += part.length;
    }
    return buffer.subarray(0, length);
  }

  for await (const piece of pieces) {
    for (let at = 0; at < piece.length;) {
      if (missing === 0) {
        yield { bytes: joined(), last: false };
        held = [];
        missing = size;
      }
      const part = piece.subarray(at, at + missing);
      held.push(part);
      at += part.length;
      missing -= part.length;
    }
  }
  yield { bytes: joined(), last: true };
}

/** Collects a small file, such as a message, in memory. */
export async function joinPieces(pieces: Pieces): Promise<Bytes> {
  const all: Bytes[] = [];
  for await (const piece of pieces) all.push(piece);
  return concatBytes(...all);
}
