import type { PackageFields, Sealing } from '@sealpost/contract';
import { inArray } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { among, insertRows, updateRows } from '../../platform/database/many-rows';
import type { Database, Transaction } from '../../platform/context';
import { packageItems, packageRecipients, packages, type StoredPackage } from './tables';
import { packageConfirmers } from './confirmer-tables';

export type ItemsAndRecipients = Pick<PackageFields, 'itemIds' | 'ties' | 'recipientIds'>;

/** Reads the items and recipients of many packages, and gives a look-up by package id. */
async function contentsOf(
  db: Database,
  of: StoredPackage[],
): Promise<(packageId: string) => ItemsAndRecipients> {
  const items = await db
    .select({ packageId: packageItems.packageId, id: packageItems.itemId, occasion: packageItems.occasion })
    .from(packageItems)
    .where(among(packageItems.packageId, of))
    .orderBy(packageItems.position);
  const recipients = await db
    .select({ packageId: packageRecipients.packageId, id: packageRecipients.recipientId })
    .from(packageRecipients)
    .where(among(packageRecipients.packageId, of))
    .orderBy(packageRecipients.position);
  const itemsOf = groupBy(items, (row) => row.packageId);
  const recipientsOf = groupBy(recipients, (row) => row.packageId);
  return (packageId) => ({
    itemIds: itemsOf[packageId]?.map(({ id }) => id) ?? [],
    ties: Object.fromEntries(
      itemsOf[packageId]?.flatMap(({ id, occasion }) => (occasion ? [[id, occasion]] : [])) ?? [],
    ),
    recipientIds: recipientsOf[packageId]?.map(({ id }) => id) ?? [],
  });
}

/** A package with what it holds. */
export type WholePackage = StoredPackage & ItemsAndRecipients;

export async function withContents(db: Database, rows: StoredPackage[]): Promise<WholePackage[]> {
  const contents = await contentsOf(db, rows);
  return rows.map((row) => ({ ...row, ...contents(row.id) }));
}

interface NewContents extends ItemsAndRecipients {
  packageId: string;
  /** Absent unless the package can go by itself. */
  sealing?: Sealing;
}

/** Replaces what these packages hold, with all of their wraps and envelopes. */
export async function storeContents(tx: Transaction, all: NewContents[]): Promise<void> {
  const ids = all.map(({ packageId }) => packageId);
  await tx.delete(packageItems).where(inArray(packageItems.packageId, ids));
  await tx.delete(packageRecipients).where(inArray(packageRecipients.packageId, ids));
  await tx.delete(packageConfirmers).where(inArray(packageConfirmers.packageId, ids));

  const items = all.flatMap(({ packageId, itemIds, ties, sealing }) => {
    const wraps = new Map(sealing?.items.map((wrap) => [wrap.itemId, wrap]));
    return itemIds.map((itemId, position) => ({
      ...wraps.get(itemId),
      packageId,
      itemId,
      position,
      occasion: ties?.[itemId],
    }));
  });
  const recipients = all.flatMap(({ packageId, recipientIds, sealing }) => {
    const wraps = new Map(sealing?.recipients.map((wrap) => [wrap.recipientId, wrap]));
    return recipientIds.map((id, position) => ({ ...wraps.get(id), packageId, recipientId: id, position }));
  });
  await insertRows(tx, packageItems, items);
  await insertRows(tx, packageRecipients, recipients);
  const confirmers = all.flatMap(
    ({ packageId, sealing }) => sealing?.confirmers?.map((one) => ({ ...one, packageId })) ?? [],
  );
  await insertRows(tx, packageConfirmers, confirmers);
  await updateRows(
    tx,
    packages,
    ['wrappedKeys', 'courierKeyId', 'encNote'],
    all.map(({ packageId, sealing }) => ({ ...sealing, id: packageId })),
  );
}

/** Deletes the wraps and envelopes of packages that can no longer go by themselves. Deliveries keep their own. */
export async function dropSealings(tx: Transaction, rows: StoredPackage[]): Promise<void> {
  if (rows.length === 0) return;
  await tx.delete(packageConfirmers).where(among(packageConfirmers.packageId, rows));
  await tx.update(packageItems).set({ wrappedItemKey: null }).where(among(packageItems.packageId, rows));
  await tx
    .update(packageRecipients)
    .set({ address: null, wrappedPackageKey: null, encName: null, envelope: null })
    .where(among(packageRecipients.packageId, rows));
  await tx
    .update(packages)
    .set({ wrappedKeys: null, courierKeyId: null, encNote: null })
    .where(among(packages.id, rows));
}
