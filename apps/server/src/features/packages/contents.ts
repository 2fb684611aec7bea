import type { PackageFields, Sealing } from '@sealpost/contract';
import { sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { among, insertRows, updateRows } from '../../platform/database/many-rows';
import type { Database, Transaction } from '../../platform/context';
import { packageItems, packageRecipients, packages, type StoredPackage } from './tables';
import { packageConfirmers } from './confirmer-tables';
import { dropItemKeys, storeItemKeys } from './item-keys';

type Items = Pick<PackageFields, 'itemIds' | 'ties'>;
export type ItemsAndRecipients = Items & Pick<PackageFields, 'recipientIds'>;
type Packages = (string | { id: string })[];

/** The recipients of many packages, by package id. */
export async function recipientsOf(db: Database, of: Packages): Promise<Map<string, string[]>> {
  const { packageId, recipientId, position } = packageRecipients;
  const rows = await db
    .select({ packageId, ids: sql<string>`string_agg(${recipientId}::text, ',' order by ${position})` })
    .from(packageRecipients)
    .where(among(packageId, of))
    .groupBy(packageId);
  return new Map(rows.map((row) => [row.packageId, row.ids.split(',')]));
}

/** The items of many packages, as a look-up. A row for each would cost several times as much as one text a package. */
export async function itemsOf(db: Database, of: Packages): Promise<(packageId: string) => Items> {
  const { packageId, itemId, position, occasion } = packageItems;
  const rows = await db
    .select({
      packageId,
      ids: sql<string>`string_agg(${itemId}::text, ',' order by ${position})`,
      ties: sql<
        Items['ties'] | null
      >`json_object_agg(${itemId}, ${occasion}) filter (where ${occasion} <> '')`,
    })
    .from(packageItems)
    .where(among(packageId, of))
    .groupBy(packageId);
  const byId = new Map(rows.map((row) => [row.packageId, row]));
  return (id) => ({ itemIds: byId.get(id)?.ids.split(',') ?? [], ties: byId.get(id)?.ties ?? {} });
}

/** A package with what it holds. */
export type WholePackage = StoredPackage & ItemsAndRecipients;

export async function withContents(db: Database, rows: StoredPackage[]): Promise<WholePackage[]> {
  if (rows.length === 0) return [];
  const [itemsIn, recipients] = [await itemsOf(db, rows), await recipientsOf(db, rows)];
  return rows.map((row) => ({ ...row, ...itemsIn(row.id), recipientIds: recipients.get(row.id) ?? [] }));
}

interface NewContents extends ItemsAndRecipients {
  packageId: string;
  /** Absent unless the package can go by itself. */
  sealing?: Sealing;
}

async function storeItems(tx: Transaction, all: NewContents[]): Promise<void> {
  const stored = await itemsOf(
    tx,
    all.map(({ packageId }) => packageId),
  );
  // Most edits leave the items alone, and there can be a thousand.
  const changed = all.filter(
    ({ packageId, itemIds, ties = {} }) => !isEqual(stored(packageId), { itemIds, ties }),
  );
  if (changed.length === 0) return;
  await tx.delete(packageItems).where(
    among(
      packageItems.packageId,
      changed.map(({ packageId }) => packageId),
    ),
  );
  const rows = changed.flatMap(({ packageId, itemIds, ties }) =>
    itemIds.map((itemId, position) => ({ packageId, itemId, position, occasion: ties?.[itemId] })),
  );
  await insertRows(tx, packageItems, rows);
}

/** Replaces these packages' recipients, and all of their sealings but the item keys. */
export async function storeRecipients(tx: Transaction, all: Omit<NewContents, keyof Items>[]): Promise<void> {
  const ids = all.map(({ packageId }) => packageId);
  await tx.delete(packageRecipients).where(among(packageRecipients.packageId, ids));
  await tx.delete(packageConfirmers).where(among(packageConfirmers.packageId, ids));
  const recipients = all.flatMap(({ packageId, recipientIds, sealing }) => {
    const wraps = new Map(sealing?.recipients.map((wrap) => [wrap.recipientId, wrap]));
    return recipientIds.map((id, position) => ({ ...wraps.get(id), packageId, recipientId: id, position }));
  });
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

/** Replaces what these packages hold, with all of their wraps and envelopes. */
export async function storeContents(tx: Transaction, all: NewContents[]): Promise<void> {
  if (all.length === 0) return;
  await storeItems(tx, all);
  await storeItemKeys(tx, all);
  await storeRecipients(tx, all);
}

/** Deletes the wraps and envelopes of packages that can no longer go by themselves. Deliveries keep their own. */
export async function dropSealings(tx: Transaction, rows: StoredPackage[]): Promise<void> {
  if (rows.length === 0) return;
  await tx.delete(packageConfirmers).where(among(packageConfirmers.packageId, rows));
  await dropItemKeys(tx, rows);
  await tx
    .update(packageRecipients)
    .set({ address: null, wrappedPackageKey: null, encName: null, envelope: null })
    .where(among(packageRecipients.packageId, rows));
  await tx
    .update(packages)
    .set({ wrappedKeys: null, courierKeyId: null, encNote: null })
    .where(among(packages.id, rows));
}
