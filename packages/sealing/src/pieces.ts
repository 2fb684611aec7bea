import { concatBytes } from '@noble/hashes/utils.js';
import type { Bytes } from './keys';

/** A file's bytes in order, cut anywhere. A piece must not be overwritten once it has been handed over. */
export type Pieces = AsyncIterable<Bytes> | Iterable<Bytes>;

export interface Chunk {
  bytes: Bytes;
  last: boolean;
}

/**
 * Cuts pieces into chunks of `size` (the first of `firstSize`), copying only those that span two pieces.
 * There is always a last chunk, and it is empty only when the whole input is.
 */
export async function* intoChunks(pieces: Pieces, size: number, firstSize = size): AsyncGenerator<Chunk> {
  let held: Bytes[] = [];
  let missing = firstSize;
  const joined = () => (held.length === 1 && held[0] ? held[0] : concatBytes(...held));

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
