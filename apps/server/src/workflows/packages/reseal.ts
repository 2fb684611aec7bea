import { type PackageRow, Refusal, type Sealing } from '@sealpost/contract';
import { sql } from 'drizzle-orm';
import { withOwner } from '../../features/accounts/owner-lock';
import { among } from '../../platform/database/many-rows';
import type { Context, Transaction } from '../../platform/context';
import { presentCourierKeyId } from '../../courier/key-check';
import { packageRow } from './change';
import {
  type AddressBook,
  addressBookOf,
  requireCourierKey,
  requireWholeSealing,
} from '../../features/packages/checks';
import { contentsOf, storeContents } from '../../features/packages/contents';
import { storedPackages } from '../../features/packages/rows';
import { packages, type StoredPackage } from '../../features/packages/tables';

export interface Reseal {
  packageId: string;
  revision: number;
  sealing: Sealing;
}

/** Replaces the wraps and envelopes of activated packages, delivered ones too, and nothing else about them. */
export async function applyReseals(
  context: Context,
  tx: Transaction,
  all: StoredPackage[],
  reseals: Reseal[],
  book: AddressBook,
) {
  const ids = reseals.map(({ packageId }) => packageId);
  if (new Set(ids).size < ids.length) throw new Refusal('invalid_request', {}, 'A package is listed twice.');
  const courierKeyId = await presentCourierKeyId(context);
  const byId = new Map(all.map((row) => [row.id, row]));
  const contents = await contentsOf(tx, ids);
  for (const { packageId, revision, sealing } of reseals) {
    const row = byId.get(packageId);
    if (!row?.wrappedKeys || row.revision !== revision)
      throw new Refusal('stale', { packageIds: [packageId] });
    requireCourierKey(sealing, courierKeyId);
    requireWholeSealing(packageId, sealing, contents(packageId), (id) => book.get(id)?.email);
  }
  await storeContents(
    tx,
    reseals.map(({ packageId, sealing }) => ({ ...contents(packageId), packageId, sealing })),
  );
  await tx
    .update(packages)
    .set({ revision: sql`${packages.revision} + 1`, updatedAt: context.clock.now() })
    .where(among(packages.id, ids));
}

export const resealPackage = (context: Context, ownerId: string, reseal: Reseal): Promise<PackageRow> =>
  withOwner(context, ownerId, async (tx) => {
    const found = await storedPackages(tx, ownerId, [reseal.packageId]);
    if (found.length === 0) throw new Refusal('not_found');
    await applyReseals(context, tx, found, [reseal], await addressBookOf(tx, ownerId));
    return packageRow(tx, { ownerId, id: reseal.packageId });
  });
