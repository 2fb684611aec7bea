import { and, eq, inArray, lte, ne, not, type SQL } from 'drizzle-orm';
import { lockOwner } from '../../features/accounts/owner-lock';
import { isInSnapshot } from '../../features/deliveries/snapshots';
import { discardVersions } from '../../features/items/discard';
import { isUploaded, items, itemVersions } from '../../features/items/tables';
import type { Context, Database, Transaction } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import type { Chore } from '../../platform/feature';
import { DAY, later } from '../../platform/time';

/** A phone can be away for weeks and still resume. After that it starts the upload again by itself. */
const ABANDONED_AFTER_MS = 30 * DAY;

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
