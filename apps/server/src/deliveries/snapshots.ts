import { randomUUID } from 'node:crypto';
import { eq, notExists, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { insertRows } from '../adapters/database/many-rows';
import type { Database, Transaction } from '../context';
import type { Chore } from '../feature';
import { items, itemVersions } from '../items/tables';
import { people } from '../people/tables';
import { deliveries, deliveryWraps, snapshotItems, snapshots } from './tables';

export interface NewSnapshot extends Omit<typeof snapshots.$inferInsert, 'id'> {
  items: Pick<typeof snapshotItems.$inferInsert, 'versionId' | 'encTitle' | 'wrappedItemKey'>[];
}

/** Stores snapshots, and gives each back with its new id. */
export async function takeSnapshots<Snapshot extends NewSnapshot>(tx: Transaction, wanted: Snapshot[]) {
  const taken = wanted.map((snapshot) => ({ ...snapshot, id: randomUUID() }));
  await insertRows(tx, snapshots, taken);
  await insertRows(
    tx,
    snapshotItems,
    taken.flatMap(({ id, items }) => items.map((item, position) => ({ ...item, snapshotId: id, position }))),
  );
  return taken;
}

/** Deliveries that have not been ended for good, each with all that its mail and its page need. */
export const selectWhole = (db: Database, where: SQL | undefined) =>
  db
    .select({
      delivery: deliveries,
      wraps: deliveryWraps,
      snapshot: snapshots,
      senderName: users.displayName,
      recipient: { id: people.id, timeZone: people.timeZone },
    })
    .from(deliveries)
    .innerJoin(deliveryWraps, eq(deliveryWraps.deliveryId, deliveries.id))
    .innerJoin(snapshots, eq(snapshots.id, deliveryWraps.snapshotId))
    .innerJoin(users, eq(users.id, deliveries.ownerId))
    .innerJoin(people, eq(people.id, deliveries.recipientId))
    .where(where);

export type WholeDelivery = Awaited<ReturnType<typeof selectWhole>>[number];

/** The items of snapshots, each in the version and under the title that it had then. */
export const selectSnapshotItems = (db: Database, where: SQL | undefined) =>
  db
    .select({
      snapshotId: snapshotItems.snapshotId,
      id: items.id,
      type: items.type,
      encTitle: snapshotItems.encTitle,
      wrappedItemKey: snapshotItems.wrappedItemKey,
      version: itemVersions,
    })
    .from(snapshotItems)
    .innerJoin(itemVersions, eq(itemVersions.id, snapshotItems.versionId))
    .innerJoin(items, eq(items.id, itemVersions.itemId))
    .where(where)
    .orderBy(snapshotItems.position);

/** True of an item version that a delivery still shows, or would show once it is resent. */
export const isInSnapshot = (versionId: PgColumn): SQL =>
  sql`exists (select from ${snapshotItems} where ${snapshotItems.versionId} = ${versionId})`;

export const dropUnusedSnapshots: Chore = {
  name: 'drop-unused-snapshots',
  async run({ db }) {
    await db
      .delete(snapshots)
      .where(notExists(db.select().from(deliveryWraps).where(eq(deliveryWraps.snapshotId, snapshots.id))));
  },
};
