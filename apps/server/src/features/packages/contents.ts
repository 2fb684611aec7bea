import { conditionsOfKind } from '@sealpost/conditions';
import type { PackageFields, Sealing } from '@sealpost/contract';
import { inArray } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { among, insertRows, updateRows } from '../../platform/database/many-rows';
import type { Database, Transaction } from '../../platform/context';
import { packageItems, packageRecipients, packages, type StoredPackage } from './tables';

export type Contents = Pick<PackageFields, 'itemIds' | 'recipientIds'>;

/** Reads the items and recipients of many packages, and gives a look-up by package id. */
export async function contentsOf(
  db: Database,
  of: (string | { id: string })[],
): Promise<(packageId: string) => Contents> {
  const items = await db
    .select({ packageId: packageItems.packageId, id: packageItems.itemId })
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
    recipientIds: recipientsOf[packageId]?.map(({ id }) => id) ?? [],
  });
}

export const repeats = ({ conditionTree }: StoredPackage) =>
  conditionsOfKind(conditionTree, 'recurring').length > 0;

/** What a send would hold now. It may be nothing. */
export function itemsToSend(row: StoredPackage, itemIds: string[]): string[] {
  if (!repeats(row) || row.repeatContents === 'everything') return itemIds;
  const sent = new Set(row.sentItemIds);
  const unsent = itemIds.filter((id) => !sent.has(id));
  return row.repeatContents === 'next' ? unsent.slice(0, 1) : unsent;
}

interface NewContents extends Contents {
  packageId: string;
  /** Absent for a draft. */
  sealing?: Sealing;
}

/** Replaces what these packages hold, with all of their wraps and envelopes. */
export async function storeContents(tx: Transaction, all: NewContents[]): Promise<void> {
  const ids = all.map(({ packageId }) => packageId);
  await tx.delete(packageItems).where(inArray(packageItems.packageId, ids));
  await tx.delete(packageRecipients).where(inArray(packageRecipients.packageId, ids));

  const items = all.flatMap(({ packageId, itemIds, sealing }) => {
    const wraps = new Map(sealing?.items.map((wrap) => [wrap.itemId, wrap]));
    return itemIds.map((itemId, position) => ({ ...wraps.get(itemId), packageId, itemId, position }));
  });
  const recipients = all.flatMap(({ packageId, recipientIds, sealing }) => {
    const wraps = new Map(sealing?.recipients.map((wrap) => [wrap.recipientId, wrap]));
    return recipientIds.map((id, position) => ({ ...wraps.get(id), packageId, recipientId: id, position }));
  });
  await insertRows(tx, packageItems, items);
  await insertRows(tx, packageRecipients, recipients);
  await updateRows(
    tx,
    packages,
    ['wrappedKeys', 'courierKeyId', 'encNote'],
    all.map(({ packageId, sealing }) => ({ ...sealing, id: packageId })),
  );
}
