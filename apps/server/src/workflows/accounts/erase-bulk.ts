// The part of an account that can be too large to delete in one transaction.
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { withOwner } from '../../features/accounts/owner-lock';
import { sentItems } from '../../features/deliveries/history-tables';
import { deliveries, snapshotItems, snapshots } from '../../features/deliveries/tables';
import { discardVersions } from '../../features/items/discard';
import { items, itemVersions } from '../../features/items/tables';
import { packageItems, packages } from '../../features/packages/tables';
import { people } from '../../features/people/tables';
import type { Context, Database, Transaction } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { thenRest } from '../../platform/rest';

type Piece = [table: PgTable, theirs: SQL, rows: number];

const ITEMS_AT_A_TIME = 10;

/** An owner's rows in each large table, and how many are deleted in about 50 ms. Links go first. */
function piecesOf(db: Database, ownerId: string) {
  const theirPackages = db.select({ id: packages.id }).from(packages).where(eq(packages.ownerId, ownerId));
  const theirSends = db
    .select({ id: snapshots.id })
    .from(snapshots)
    .where(inArray(snapshots.packageId, theirPackages));
  return {
    deliveries: [deliveries, eq(deliveries.ownerId, ownerId), 200],
    snapshotItems: [snapshotItems, inArray(snapshotItems.snapshotId, theirSends), 2000],
    sentItems: [sentItems, inArray(sentItems.packageId, theirPackages), 2000],
    // Whole, so that none is ever sent with a part of what it held.
    packages: [packages, eq(packages.ownerId, ownerId), 1],
    // Children before their carers.
    people: [people, sql`${eq(people.ownerId, ownerId)} order by ${people.careOfId} nulls last`, 100],
    packageItems: [packageItems, inArray(packageItems.packageId, theirPackages), 1000],
    items: [items, eq(items.ownerId, ownerId), 100],
  } satisfies Record<string, Piece>;
}

export async function isBulky(db: Database, ownerId: string): Promise<boolean> {
  const {
    packages: [, theirPackages],
    ...others
  } = piecesOf(db, ownerId);
  const pieces: Piece[] = [...Object.values(others), [packages, theirPackages, 50]];
  const hasMore = pieces.map(
    ([table, theirs, rows]) => sql`exists (select from ${table} where ${theirs} offset ${rows})`,
  );
  return (await db.execute(sql`select 1 where ${sql.join(hasMore, sql` or `)}`)).rows.length > 0;
}

export async function eraseBulk(context: Context, ownerId: string): Promise<void> {
  async function untilGone(deleteSome: (tx: Transaction) => Promise<unknown[]>) {
    while ((await thenRest(() => withOwner(context, ownerId, deleteSome))).length > 0);
  }
  const all = piecesOf(context.db, ownerId);
  for (const [table, theirs, rows] of [
    all.deliveries,
    all.snapshotItems,
    all.sentItems,
    all.packages,
    all.people,
  ]) {
    const some = sql`array(select ctid from ${table} where ${theirs} limit ${rows})`;
    await untilGone(
      async (tx) => (await tx.execute(sql`delete from ${table} where ctid = any(${some}) returning 1`)).rows,
    );
  }
  await untilGone(async (tx) => {
    const some = await tx
      .select({ id: items.id })
      .from(items)
      .where(eq(items.ownerId, ownerId))
      .limit(ITEMS_AT_A_TIME);
    await discardVersions(context, tx, among(itemVersions.itemId, some));
    await tx.delete(items).where(among(items.id, some));
    return some;
  });
}
