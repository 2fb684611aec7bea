import type { SQL } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { neededByBackups } from '../../platform/blobs/needed-by-backups';
import type { Context, Transaction } from '../../platform/context';
import type { Job } from '../../platform/feature';
import { DAY, HOUR, later } from '../../platform/time';
import { isComplete } from './rows';
import { itemVersions } from './tables';

/** A blob that a kept backup names is asked about again each day, until that backup has been dropped. */
export const removeBlobs: Job<{ blobKey: string }> = {
  name: 'remove-blobs',
  batchSize: 50,
  concurrency: 2,
  async run({ blobs, clock, db, jobs, settings }, batch) {
    const isNeeded = await neededByBackups(settings);
    const [spared, unneeded] = partition(batch, ({ blobKey }) => isNeeded(blobKey));
    for (const { blobKey } of unneeded) await blobs.remove(blobKey);
    await jobs.add(db, removeBlobs, spared, later(clock.now(), DAY));
  },
};

/** Deletes versions. Their blobs are queued for removal in the same commit, so a crash leaves none behind. */
export async function discardVersions(context: Context, tx: Transaction, which: SQL): Promise<string[]> {
  const gone = await tx.delete(itemVersions).where(which).returning();
  const keysOf = (versions: typeof gone) => versions.map(({ blobKey }) => ({ blobKey }));
  await context.jobs.add(tx, removeBlobs, keysOf(gone));
  // A chunk that is on its way now may write an unfinished blob anew, so those are removed a second time.
  const unfinished = gone.filter((version) => !isComplete(version));
  await context.jobs.add(tx, removeBlobs, keysOf(unfinished), later(context.clock.now(), HOUR));
  return gone.map(({ id }) => id);
}
