import { eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { among } from '../../platform/database/many-rows';
import type { Database } from '../../platform/context';
import { items } from '../items/tables';
import { itemKeysOf } from '../packages/item-keys';
import { packageItems, packageRecipients, type StoredPackage } from '../packages/tables';

/** Rows of a draft have no wraps, and nothing may be delivered from them. */
function sealed<Value>(value: Value | null): Value {
  if (value === null) throw new Error('A package that was never sealed cannot be delivered.');
  return value;
}

/** The present sealing of some activated packages, as a look-up. */
export async function presentSealingOf(db: Database, rows: StoredPackage[]) {
  const { packageId, itemId } = packageItems;
  const itemRows = await db
    .select({ packageId, itemId, versionId: items.versionId, encTitle: items.encTitle })
    .from(packageItems)
    .innerJoin(items, eq(items.id, itemId))
    .where(among(packageId, rows));
  const recipientRows = await db
    .select()
    .from(packageRecipients)
    .where(among(packageRecipients.packageId, rows));
  const keys = await itemKeysOf(db, rows);
  const itemsOf = groupBy(itemRows, (row) => row.packageId);
  const recipientsOf = groupBy(recipientRows, (row) => row.packageId);

  return (row: StoredPackage) => ({
    heading: {
      packageId: row.id,
      courierKeyId: sealed(row.courierKeyId),
      encNote: sealed(row.encNote),
      encRecord: row.encRecord,
      wrappedKeys: sealed(row.wrappedKeys),
      keyCards: row.keyCards,
      preparedAt: sealed(row.activatedAt),
    },
    items: new Map(
      itemsOf[row.id]?.map((item) => [
        item.itemId,
        { ...item, wrappedItemKey: sealed(keys.get(row.id)?.[item.itemId] ?? null) },
      ]),
    ),
    recipients: (recipientsOf[row.id] ?? []).map((recipient) => ({
      recipientId: recipient.recipientId,
      address: sealed(recipient.address),
      wrappedPackageKey: sealed(recipient.wrappedPackageKey),
      encName: sealed(recipient.encName),
      envelope: sealed(recipient.envelope),
    })),
  });
}
