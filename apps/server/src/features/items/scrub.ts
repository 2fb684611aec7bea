import { isNull, lte, or, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../platform/context';
import type { Chore } from '../../platform/feature';
import { DAY, later, MINUTE } from '../../platform/time';
import { awaitsRepair, inspect, recordFindings, selectBlobs, type StoredBlob } from './integrity';
import { repaired } from './repair';
import { itemVersions } from './tables';

const READ_EVERY_MS = 30 * DAY;
const BYTES_PER_SECOND = 16 * 1024 * 1024;
/** What finding a blob is counted as, so that many small ones are read at a bounded rate too. */
const SEEK_BYTES = 64 * 1024;
/** Of each hour. At the rate above that makes about 7 TB a month. */
const LONGEST_RUN_MS = 10 * MINUTE;
const MOST_BLOBS_A_RUN = 20_000;
const SPOT_CHECKS = 5;

/** Gives a function to call with each count of bytes read. It waits whenever the reading is a second ahead. */
function pacer(stopping: AbortSignal) {
  const startedAt = performance.now();
  let read = 0;
  return async (bytes: number) => {
    stopping.throwIfAborted();
    const aheadMs = ((read += bytes) / BYTES_PER_SECOND) * 1000 - (performance.now() - startedAt);
    if (aheadMs > 1000) await sleep(aheadMs, undefined, { signal: stopping });
  };
}

/** A lost folder or bucket shows in any few blobs, long before their turn comes. */
async function spotCheckFails({ db, blobs }: Context): Promise<boolean> {
  const sample = await selectBlobs(db, isNull(itemVersions.damage))
    .orderBy(itemVersions.checkedAt)
    .limit(SPOT_CHECKS);
  for (const { key, size } of sample) if ((await blobs.size(key)) < size) return true;
  return false;
}

async function dueBlobs(context: Context): Promise<StoredBlob[]> {
  const { checkedAt } = itemVersions;
  const isDue = or(
    isNull(checkedAt),
    awaitsRepair,
    lte(checkedAt, later(context.clock.now(), -READ_EVERY_MS)),
  );
  return selectBlobs(context.db, (await spotCheckFails(context)) ? undefined : isDue)
    .orderBy(sql`${checkedAt} nulls first`)
    .limit(MOST_BLOBS_A_RUN);
}

/** Reads each blob through soon after its upload and monthly from then on, and a damaged one hourly until it is mended. */
export const scrubBlobs: Chore = {
  name: 'scrub-blobs',
  async run(context, stopping) {
    const endsAt = performance.now() + LONGEST_RUN_MS;
    const isOver = () => stopping.aborted || performance.now() > endsAt;
    const pace = pacer(stopping);
    let failure: unknown;
    for (const batch of chunk(await dueBlobs(context), 100)) {
      const found: StoredBlob[] = [];
      for (const blob of batch) {
        if (isOver()) break;
        try {
          await pace(SEEK_BYTES);
          const read = await inspect(context, blob, (piece) => pace(piece.length));
          found.push(read.damage ? await repaired(context, read) : read);
        } catch (error) {
          // One blob that cannot be read must not keep the rest from their turn.
          if (!stopping.aborted) failure ??= error;
        }
      }
      await recordFindings(context, found);
    }
    if (failure) throw failure;
  },
};
