import { goesByItself, type PackageRow, Refusal, type Reseals } from '@sealpost/contract';
import { sql } from 'drizzle-orm';
import { withOwner } from '../../features/accounts/owner-lock';
import {
  addressBookOf,
  requireConfirmers,
  requireCourierKey,
  requireWholeSealing,
} from '../../features/packages/checks';
import { storeContents, withContents } from '../../features/packages/contents';
import { packageFor, storedPackages } from '../../features/packages/rows';
import { packageRow } from './rows';
import { packages } from '../../features/packages/tables';
import type { Context } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import type { Circumstances } from './change';

type Reseal = Reseals['reseals'][number];

/** Replaces the wraps and envelopes of packages, and nothing else. One that no longer holds any is left without. */
export async function applyReseals(
  { tx, book, courierKeyId, now }: Circumstances,
  ownerId: string,
  reseals: Reseal[],
): Promise<void> {
  if (reseals.length === 0) return;
  const ids = reseals.map(({ packageId }) => packageId);
  if (new Set(ids).size < ids.length) throw new Refusal('invalid_request', {}, 'A package is listed twice.');
  const rows = await withContents(tx, await storedPackages(tx, ownerId, ids));
  const byId = new Map(rows.map((row) => [row.id, row]));
  const sealed = reseals.flatMap(({ packageId, revision, sealing }) => {
    const row = byId.get(packageId);
    if (row?.revision !== revision) throw new Refusal('stale', { packageIds: [packageId] });
    if (!goesByItself(row)) return [];
    if (!sealing) throw new Refusal('stale', { packageIds: [packageId] });
    requireCourierKey(sealing, courierKeyId);
    requireWholeSealing(packageId, sealing, row, (id) => book.get(id)?.email);
    requireConfirmers(sealing, row, book);
    return { ...row, packageId, sealing };
  });
  await storeContents(tx, sealed);
  await tx
    .update(packages)
    .set({ revision: sql`${packages.revision} + 1`, updatedAt: now })
    .where(among(packages.id, sealed));
}

export async function resealPackage(context: Context, ownerId: string, reseal: Reseal): Promise<PackageRow> {
  const courierKeyId = await context.courier.keyId();
  return withOwner(context, ownerId, async (tx) => {
    const row = await packageFor(tx, { ownerId, id: reseal.packageId });
    const book = await addressBookOf(tx, ownerId);
    await applyReseals({ tx, book, courierKeyId, now: context.clock.now() }, ownerId, [reseal]);
    return packageRow(tx, row);
  });
}
