// Sending an existing delivery again: to a corrected address, under a new sealing, or with a new link.
import { and, eq, ne, sql } from 'drizzle-orm';
import { among, insertRows, updateRows } from '../adapters/database/many-rows';
import type { Context, Transaction } from '../context';
import type { Occasion } from '../courier/courier';
import { groupedBy } from '../grouped';
import { packages } from '../packages/tables';
import { revokeDeliveries } from './ending';
import { isUnsent } from './link-mail';
import { queueLinkMail } from './posting';
import { presentSealingOf } from './sealed';
import { selectSnapshotItems, selectWhole, takeSnapshots } from './snapshots';
import { deliveries, deliveryWraps, isSend, links, snapshotItems, snapshots } from './tables';

/** Begins a new round: a new link goes out, with a new expiry. */
export async function mailAgain(
  context: Context,
  tx: Transaction,
  ids: string[],
  occasion: Occasion,
): Promise<void> {
  if (ids.length === 0) return;
  // A link that expired can still ask for another, in case the renewal's mail is lost.
  const isRenewal = occasion === 'renewal';
  if (!isRenewal) await tx.delete(links).where(among(links.deliveryId, ids));
  const restarted = await tx
    .update(deliveries)
    .set({
      status: 'pending',
      round: sql`${deliveries.round} + 1`,
      failures: 0,
      failReason: null,
      sentAt: null,
      expiresAt: null,
      followUpAt: null,
      ...(!isRenewal && { openedAt: null, fetchedItemIds: [] }),
    })
    .where(among(deliveries.id, ids))
    .returning();
  await queueLinkMail(context, tx, restarted, occasion);
}

/**
 * Moves deliveries to their packages' present sealing, and gives the ids of those that could be moved. They keep
 * the item versions that they had. A person or item that has since left the package has no wrap under its keys.
 */
export async function adoptPresentSealing(tx: Transaction, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const found = await selectWhole(tx, among(deliveries.id, ids));
  const bySnapshot = groupedBy(found, ({ snapshot }) => snapshot.id);
  const rows = await tx
    .select()
    .from(packages)
    .where(
      among(
        packages.id,
        found.map(({ delivery }) => delivery.packageId),
      ),
    );
  const packagesById = new Map(rows.map((row) => [row.id, row]));
  const sealingOf = await presentSealingOf(
    tx,
    rows,
    found.map(({ recipient }) => recipient.id),
  );
  const shown = await selectSnapshotItems(tx, among(snapshotItems.snapshotId, [...bySnapshot.keys()]));
  const shownIn = groupedBy(shown, (item) => item.snapshotId);

  const wanted = [...bySnapshot].flatMap(([snapshotId, group]) => {
    const row = packagesById.get(group[0]?.delivery.packageId ?? '');
    if (!row) return [];
    const { heading, items, recipients } = sealingOf(row);
    const kept = (shownIn.get(snapshotId) ?? []).flatMap(({ id, version, encTitle }) => {
      const wrap = items.get(id);
      return wrap ? [{ versionId: version.id, encTitle, wrappedItemKey: wrap.wrappedItemKey }] : [];
    });
    const wrapsFor = new Map(recipients.map((wraps) => [wraps.recipientId, wraps]));
    const moving = group.flatMap(({ delivery: { id }, recipient }) => {
      const wraps = wrapsFor.get(recipient.id);
      return wraps ? [{ ...wraps, id, deliveryId: id, itemCount: kept.length }] : [];
    });
    return kept.length > 0 && moving.length > 0 ? [{ ...heading, items: kept, moving }] : [];
  });

  const moved = (await takeSnapshots(tx, wanted)).flatMap(({ id, moving }) =>
    moving.map((one) => ({ ...one, snapshotId: id })),
  );
  const movedIds = moved.map(({ id }) => id);
  await tx.delete(deliveryWraps).where(among(deliveryWraps.deliveryId, movedIds));
  await insertRows(tx, deliveryWraps, moved);
  await updateRows(tx, deliveries, ['address', 'itemCount'], moved);
  return movedIds;
}

/** Ends the links sent to these people's old addresses. What had not arrived there goes to the new ones. */
export async function followAddresses(
  context: Context,
  tx: Transaction,
  addresses: Map<string, string | undefined>,
): Promise<void> {
  const { id, recipientId, address, status } = deliveries;
  const open = await tx
    .select({ id, recipientId, address, status })
    .from(deliveries)
    .where(and(among(recipientId, [...addresses.keys()]), isSend, ne(status, 'revoked')));
  const astray = open.filter((row) => row.address !== addresses.get(row.recipientId ?? ''));
  if (astray.length === 0) return;
  await revokeDeliveries(
    tx,
    among(
      id,
      astray.map((row) => row.id),
    ),
  );
  await mailAgain(
    context,
    tx,
    await adoptPresentSealing(
      tx,
      astray.filter(isUnsent).map((row) => row.id),
    ),
    'delivery',
  );
}

/** Frees deliveries that are held for a lost courier key, now that their packages are sealed to the present one. */
export async function resealHeldDeliveries(
  context: Context,
  tx: Transaction,
  packageIds: string[],
  courierKeyId: string,
): Promise<void> {
  const held = await selectWhole(
    tx,
    and(
      among(deliveries.packageId, packageIds),
      isSend,
      eq(deliveries.status, 'pending'),
      ne(snapshots.courierKeyId, courierKeyId),
    ),
  );
  await mailAgain(
    context,
    tx,
    await adoptPresentSealing(
      tx,
      held.map(({ delivery }) => delivery.id),
    ),
    'delivery',
  );
}
