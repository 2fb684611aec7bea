// Any range of a copy's ZIP. No file's last bytes go out until its CRC-32 has been found right.
import { Refusal } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';
import type { Context } from '../../../platform/context';
import { sourcesOf, type Content, type Sources } from './files';
import { copyOrders, type CopyOrder } from './tables';
import { sizeOf, zipParts } from './zip-parts';

/** Most of a small file's time is spent waiting for the store, so several are read ahead of their turn. */
const SMALL_BYTES = 512 * 1024;
const PARTS_AHEAD = 16;

type Ordered = Pick<CopyOrder, 'id' | 'ownerId' | 'files' | 'createdAt' | 'checked'>;

/** The bytes of a part from `start` up to `end`. `offset` is the part's own place in the ZIP. */
interface Stretch<Part> {
  part: Part;
  offset: number;
  start: number;
  end: number;
}

async function* checkedPieces(
  { db }: Context,
  { id, checked }: Ordered,
  { read, blame }: Sources,
  { part, offset, start, end }: Stretch<Content>,
) {
  // A range that does not follow on from the last one has to read the file from its beginning.
  const followsOn = checked && checked.at > offset && checked.at <= offset + start;
  let [at, sum] = followsOn ? [checked.at - offset, checked.crc32] : [0, 0];
  try {
    for await (const piece of read(part, at, end)) {
      const wanted = piece.subarray(Math.max(start - at, 0));
      sum = crc32(piece, sum);
      at += piece.length;
      if (at === part.sizeBytes && sum !== part.crc32) break;
      if (at === end && end < part.sizeBytes) {
        const checked = { at: offset + at, crc32: sum };
        await db.update(copyOrders).set({ checked }).where(eq(copyOrders.id, id));
      }
      if (wanted.length > 0) yield wanted;
      if (at === end) return;
    }
    throw new Refusal('wrong_state', {}, 'This copy can no longer be finished. Please make it again.');
  } catch (error) {
    await blame(part);
    throw error;
  }
}

export function zipOf(context: Context, order: Ordered) {
  const parts = zipParts(order.files, order.createdAt);

  async function* read(from: number, to: number): AsyncGenerator<Uint8Array> {
    let next = 0;
    const stretches = parts.flatMap((part) => {
      const offset = next;
      next += sizeOf(part);
      const [start, end] = [Math.max(from - offset, 0), Math.min(to, next) - offset];
      return start < end ? { part, offset, start, end } : [];
    });
    const contents = stretches.flatMap(({ part }) => (part instanceof Uint8Array ? [] : part));
    const sources = await sourcesOf(context, order, contents);

    async function open({ part, ...place }: Stretch<Uint8Array | Content>) {
      if (part instanceof Uint8Array) return [part.subarray(place.start, place.end)];
      const pieces = checkedPieces(context, order, sources, { part, ...place });
      return part.sizeBytes > SMALL_BYTES ? pieces : (Readable.from(pieces).toArray() as Promise<Buffer[]>);
    }

    const ahead: ReturnType<typeof open>[] = [];
    for (const stretch of stretches) {
      const opening = open(stretch);
      // A failure is thrown when its turn comes; until then it must not count as unhandled.
      opening.catch(() => undefined);
      ahead.push(opening);
      for (const pieces of ahead.splice(0, ahead.length - PARTS_AHEAD)) yield* await pieces;
    }
    for (const pieces of ahead) yield* await pieces;
  }

  return { sizeBytes: sumBy(parts, sizeOf), read };
}
