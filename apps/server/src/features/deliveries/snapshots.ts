import { and, eq, inArray, notExists, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { among } from '../../platform/database/many-rows';
import type { Database, Transaction } from '../../platform/context';
import { hasThumbnail, items, itemVersions } from '../items/tables';
import { people } from '../people/tables';
import { deliveries, deliveryWraps, snapshotItems, snapshots } from './tables';

/** Deliveries that have not been ended for good, each with all that its mail and its page need. */
export const selectWhole = (db: Database, where: SQL | undefined) =>
  db
    .select({
      delivery: deliveries,
      wraps: deliveryWraps,
      snapshot: { id: snapshots.id, encNote: snapshots.encNote, preparedAt: snapshots.preparedAt },
      senderName: users.displayName,
      recipient: { id: people.id, timeZone: people.timeZone, careOfId: people.careOfId },
    })
    .from(deliveries)
    .innerJoin(deliveryWraps, eq(deliveryWraps.id, deliveries.id))
    .innerJoin(snapshots, eq(snapshots.id, deliveryWraps.snapshotId))
    .innerJoin(users, eq(users.id, deliveries.ownerId))
    .innerJoin(people, eq(people.id, deliveries.recipientId))
    .where(where);

export type WholeDelivery = Awaited<ReturnType<typeof selectWhole>>[number];

/** The items of snapshots, each in the version and under the title that it had then. */
export const selectSnapshotItems = (db: Database, where: SQL | undefined) =>
  db
    .select({
      id: items.id,
      type: items.type,
      encTitle: snapshotItems.encTitle,
      wrappedItemKey: snapshotItems.wrappedItemKey,
      version: itemVersions,
      hasThumbnail,
    })
    .from(snapshotItems)
    .innerJoin(itemVersions, eq(itemVersions.id, snapshotItems.versionId))
    .innerJoin(items, eq(items.id, itemVersions.itemId))
    .where(where)
    .orderBy(snapshotItems.position);

/** True of an item version that a delivery still shows, or would show once it is resent. */
export const isInSnapshot = (versionId: PgColumn): SQL =>
  sql`exists (select from ${snapshotItems} where ${snapshotItems.versionId} = ${versionId})`;

/** Drops these deliveries' wraps, and the snapshots that no other delivery shares. The caller holds the owner's lock. */
export async function dropWraps(tx: Transaction, where: SQL | undefined): Promise<void> {
  const dropped = await tx
    .delete(deliveryWraps)
    .where(inArray(deliveryWraps.id, tx.select({ id: deliveries.id }).from(deliveries).where(where)))
    .returning({ id: deliveryWraps.snapshotId });
  if (dropped.length === 0) return;
  const sharing = tx.select().from(deliveryWraps).where(eq(deliveryWraps.snapshotId, snapshots.id));
  await tx.delete(snapshots).where(and(among(snapshots.id, dropped), notExists(sharing)));
}
