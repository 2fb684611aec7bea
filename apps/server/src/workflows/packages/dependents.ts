// What deleting a person or an item does to the packages that depend on it. The caller holds the owner's lock.
import { peopleIn } from '@sealpost/conditions';
import { isLive, LIVE_STATES, Refusal } from '@sealpost/contract';
import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import { endDeliveries, holdsOnly } from '../../features/deliveries/ending';
import { deliveries } from '../../features/deliveries/tables';
import { packageOutlines } from '../../features/packages/rows';
import { packageItems, packageRecipients, packages } from '../../features/packages/tables';
import type { Transaction } from '../../platform/context';

function requireUnused(needing: { id: string }[]): void {
  if (needing.length > 0) throw new Refusal('in_use', { packageIds: needing.map(({ id }) => id) });
}

/** Call it before deleting a person. Refuses while a live package needs them, and otherwise ends their links. */
export async function detachPerson(
  tx: Transaction,
  ownerId: string,
  personId: string,
  at: Date,
): Promise<void> {
  const receiving = await tx
    .select({ id: packageRecipients.packageId })
    .from(packageRecipients)
    .where(eq(packageRecipients.recipientId, personId));
  const receives = new Set(receiving.map(({ id }) => id));
  const live = (await packageOutlines(tx, ownerId)).filter(({ state }) => isLive(state));
  requireUnused(live.filter((row) => receives.has(row.id) || peopleIn(row.conditionTree).includes(personId)));
  await endDeliveries(tx, and(eq(deliveries.ownerId, ownerId), eq(deliveries.recipientId, personId)), {
    reason: 'person_deleted',
    at,
  });
}

/** Call it before deleting an item. Refuses for a live package's last item, and ends links that would be left empty. */
export async function detachItem(tx: Transaction, ownerId: string, itemId: string, at: Date): Promise<void> {
  const holding = tx
    .select({ id: packageItems.packageId })
    .from(packageItems)
    .where(eq(packageItems.itemId, itemId));
  const another = tx
    .select({ id: packageItems.itemId })
    .from(packageItems)
    .where(and(eq(packageItems.packageId, packages.id), ne(packageItems.itemId, itemId)));
  requireUnused(
    await tx
      .select({ id: packages.id })
      .from(packages)
      .where(
        and(
          eq(packages.ownerId, ownerId),
          inArray(packages.state, LIVE_STATES),
          inArray(packages.id, holding),
          // Not `not exists`, for which the planner reads every item of every package.
          isNull(sql`${another.limit(1)}`),
        ),
      ),
  );
  await endDeliveries(tx, and(eq(deliveries.ownerId, ownerId), holdsOnly(tx, itemId)), {
    reason: 'items_deleted',
    at,
  });
}
