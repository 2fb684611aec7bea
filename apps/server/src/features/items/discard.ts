import { and, eq, inArray, lte, ne, not, type SQL } from 'drizzle-orm';
import { lockOwner } from '../accounts/owner-lock';
import { among } from '../../platform/database/many-rows';
import type { Context, Database, Transaction } from '../../platform/context';
import { isInSnapshot } from '../deliveries/snapshots';
import type { Chore, Job } from '../../platform/feature';
import { DAY, HOUR, later } from '../../platform/time';
import { isComplete } from './rows';
import { isUploaded, items, itemVersions } from './tables';

/** A phone can be away for weeks and still resume. After that it starts the upload again by itself. */
const ABANDONED_AFTER_MS = 30 * DAY;

export const removeBlobs: Job<{ blobKey: string }> = {
  name: 'remove-blobs',
  batchSize: 50,
  concurrency: 2,
  async run({ blobs }, batch) {
    for (const { blobKey } of batch) await blobs.remove(blobKey);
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

/** Abandoned uploads, and a message's earlier versions once no delivery lists them. */
function unneededVersions(db: Database, now: Date, whose?: SQL) {
  const where = (unneeded: SQL | undefined) =>
    db
      .select({ id: itemVersions.id, ownerId: items.ownerId })
      .from(itemVersions)
      .innerJoin(items, eq(items.id, itemVersions.itemId))
      .where(and(whose, unneeded));
  const abandoned = and(not(isUploaded), lte(itemVersions.touchedAt, later(now, -ABANDONED_AFTER_MS)));
  return where(abandoned).unionAll(
    where(and(eq(itemVersions.kept, true), not(isInSnapshot(itemVersions.id)))),
  );
}

/** The caller holds the owner's lock, so no delivery can come to list a version between the check and the delete. */
export async function discardUnneeded(context: Context, tx: Transaction, ownerId: string): Promise<void> {
  const theirs = eq(items.ownerId, ownerId);
  const replaced = and(eq(items.id, itemVersions.itemId), ne(items.versionId, itemVersions.id), isUploaded);
  await tx
    .update(itemVersions)
    .set({ kept: true })
    .from(items)
    .where(and(theirs, replaced, not(itemVersions.kept)));
  const unneeded = await unneededVersions(tx, context.clock.now(), theirs);
  if (unneeded.length === 0) return;
  const gone = await discardVersions(context, tx, among(itemVersions.id, unneeded));
  await tx.delete(items).where(and(theirs, inArray(items.versionId, gone)));
}

export const discardUnneededVersions: Chore = {
  name: 'discard-unneeded-versions',
  async run(context) {
    const unneeded = await unneededVersions(context.db, context.clock.now());
    for (const ownerId of new Set(unneeded.map((version) => version.ownerId))) {
      await context.db.transaction(async (tx) => {
        await lockOwner(tx, ownerId);
        await discardUnneeded(context, tx, ownerId);
      });
    }
  },
};
