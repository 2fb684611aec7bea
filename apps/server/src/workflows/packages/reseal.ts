import { goesByItself, type PackageRow, Refusal, type Reseals } from '@sealpost/contract';
import { sql } from 'drizzle-orm';
import { withOwner } from '../../features/accounts/owner-lock';
import {
  addressBookOf,
  requireConfirmers,
  requireCourierKey,
  requireWholeSealing,
} from '../../features/packages/checks';
import { itemsOf, recipientsOf, storeRecipients } from '../../features/packages/contents';
import { adoptItemKeys, storeItemKeys } from '../../features/packages/item-keys';
import { packageFor, packageOutlines } from '../../features/packages/rows';
import { packageRow } from './rows';
import { packages } from '../../features/packages/tables';
import type { Context } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import type { Circumstances } from './change';

type Reseal = Reseals['reseals'][number];

/**
 * Replaces the wraps and envelopes of packages, and nothing else. One that no longer holds any is left without.
 * With `stagedFor`, their item keys came ahead of that change, and were then found whole for the same revision.
 */
export async function applyReseals(
  { tx, book, courierKeyId, now }: Circumstances,
  ownerId: string,
  reseals: Reseal[],
  stagedFor?: string,
): Promise<void> {
  if (reseals.length === 0) return;
  const ids = reseals.map(({ packageId }) => packageId);
  if (new Set(ids).size < ids.length) throw new Refusal('invalid_request', {}, 'A package is listed twice.');
  const rows = await packageOutlines(tx, ownerId, among(packages.id, ids));
  const itemsIn = await itemsOf(tx, stagedFor ? [] : rows);
  const recipients = await recipientsOf(tx, rows);
  const byId = new Map(
    rows.map((row) => [row.id, { ...row, ...itemsIn(row.id), recipientIds: recipients.get(row.id) ?? [] }]),
  );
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
  await (stagedFor ? adoptItemKeys(tx, stagedFor, sealed) : storeItemKeys(tx, sealed));
  await storeRecipients(tx, sealed);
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
