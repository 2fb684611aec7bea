// The wrapped item keys of packages. The caller holds the owner's lock.
import type { Sealing } from '@sealpost/contract';
import { and, eq, not, or, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../platform/context';
import { among, insertRows } from '../../platform/database/many-rows';
import { packageItemKeys } from './tables';

const { packageId, isCurrent, stagedFor, byItemId } = packageItemKeys;

type Sealed = { packageId: string; sealing?: Sealing };
type Packages = (string | { id: string })[];

const idsOf = (all: Sealed[]) => all.map((one) => one.packageId);

const rowsOf = (all: Sealed[], place: { isCurrent: boolean; stagedFor?: string }) =>
  all.flatMap(({ packageId, sealing }) => {
    const wraps = sealing?.items.map(({ itemId, wrappedItemKey }) => [itemId, wrappedItemKey] as const);
    return wraps ? { ...place, packageId, byItemId: Object.fromEntries(wraps) } : [];
  });

/** By package id, and then by item id. */
export async function itemKeysOf(db: Database, of: Packages) {
  const rows = await db
    .select({ packageId, byItemId })
    .from(packageItemKeys)
    .where(and(among(packageId, of), isCurrent));
  return new Map(rows.map((row) => [row.packageId, row.byItemId]));
}

export async function dropItemKeys(tx: Transaction, of: Packages): Promise<void> {
  await tx.delete(packageItemKeys).where(and(among(packageId, of), isCurrent));
}

/** A package without a sealing is left with none. */
export async function storeItemKeys(tx: Transaction, all: Sealed[]): Promise<void> {
  await dropItemKeys(tx, idsOf(all));
  await insertRows(tx, packageItemKeys, rowsOf(all, { isCurrent: true }));
}

/** Stores keys that count for nothing until `adoptItemKeys`. They replace any that were sent ahead before. */
export async function stageItemKeys(tx: Transaction, changeId: string, all: Sealed[]): Promise<void> {
  await tx.delete(packageItemKeys).where(and(among(packageId, idsOf(all)), not(isCurrent)));
  await insertRows(tx, packageItemKeys, rowsOf(all, { isCurrent: false, stagedFor: changeId }));
}

/** Puts a change's keys in force, and sets the earlier ones aside. No key is read or written. */
export async function adoptItemKeys(tx: Transaction, changeId: string, of: Packages): Promise<void> {
  const moved = await tx
    .update(packageItemKeys)
    .set({ isCurrent: sql`not ${isCurrent}`, stagedFor: null })
    .where(and(among(packageId, of), or(isCurrent, eq(stagedFor, changeId))))
    .returning({ isCurrent });
  if (moved.filter((row) => row.isCurrent).length !== of.length)
    throw new Error('Item keys that were sent ahead are missing.');
}
