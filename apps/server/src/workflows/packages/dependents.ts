// What a change to a person or an item does to the packages that depend on it. The caller holds the owner's lock.
import { peopleIn } from '@sealpost/conditions';
import { type DeliverySealing, isLive, LIVE_STATES, type PackageRow, Refusal } from '@sealpost/contract';
import { and, count, eq, inArray, isNotNull } from 'drizzle-orm';
import { among } from '../../platform/database/many-rows';
import type { Context, Transaction } from '../../platform/context';
import { endDeliveries, holdsOnly } from '../../features/deliveries/ending';
import { followAddresses } from '../../features/deliveries/resealing';
import { deliveries } from '../../features/deliveries/tables';
import type { Person } from '../../features/people/tables';
import {
  type AddressBook,
  addressBookOf,
  requireConsent,
  requireReady,
  treeErrors,
} from '../../features/packages/checks';
import { releasePackages } from './release';
import { applyReseals, type Reseal } from './reseal';
import { packageRows, storedPackages } from '../../features/packages/rows';
import { ageSubjectsOf, lookingForward } from '../../features/packages/schedule';
import { packageItems, packageRecipients, packages } from '../../features/packages/tables';

/** An envelope left with an old address would one day take the link there. */
async function requireNoOldAddress(tx: Transaction, personIds: string[], book: AddressBook): Promise<void> {
  const { packageId, recipientId, address } = packageRecipients;
  const sealed = await tx
    .select({ packageId, recipientId, address })
    .from(packageRecipients)
    .where(and(among(recipientId, personIds), isNotNull(address)));
  const outdated = sealed.filter((row) => row.address !== book.get(row.recipientId)?.email);
  if (outdated.length > 0)
    throw new Refusal('stale', { packageIds: [...new Set(outdated.map((row) => row.packageId))] });
}

interface PersonChange {
  ownerId: string;
  /** Absent for a new person. */
  before: Person | undefined;
  after: Person;
  reseals: Reseal[];
  resends: { deliveryId: string; sealing: DeliverySealing }[];
  sendAtOnce: boolean;
}

/** Call it once the person is written. Gives the packages that changed. */
export async function applyPersonChange(
  context: Context,
  tx: Transaction,
  { ownerId, before, after, reseals, resends, sendAtOnce }: PersonChange,
): Promise<PackageRow[]> {
  if (!before) return [];
  const now = context.clock.now();
  const book = await addressBookOf(tx, ownerId);
  const all = await storedPackages(tx, ownerId);
  const household = [
    after.id,
    ...[...book.values()].filter((one) => one.careOfId === after.id).map(({ id }) => id),
  ];

  const naming = all.filter(
    (row) => isLive(row.state) && peopleIn(row.conditionTree).some((id) => household.includes(id)),
  );
  for (const row of naming) requireReady(row.id, treeErrors(row, row, book, now));

  if (reseals.length > 0) await applyReseals(context, tx, all, reseals, book);
  await requireNoOldAddress(tx, household, book);
  const sealings = new Map(resends.map(({ deliveryId, sealing }) => [deliveryId, sealing]));
  await followAddresses(context, tx, household, sealings, book);

  const movedIds = naming
    .filter((row) => before.birthDate !== after.birthDate && ageSubjectsOf(row).includes(after.id))
    .map(({ id }) => id);
  if (movedIds.length > 0) {
    const moved = (await storedPackages(tx, ownerId, movedIds)).map((row) => ({
      ...row,
      evaluatedUntil: lookingForward(row, now),
    }));
    await requireConsent(tx, moved, now, sendAtOnce);
    await releasePackages(context, tx, moved, now);
  }
  return packageRows(tx, ownerId, [...movedIds, ...reseals.map(({ packageId }) => packageId)]);
}

function requireUnused(needing: { id: string }[]): void {
  if (needing.length > 0) throw new Refusal('in_use', { packageIds: needing.map(({ id }) => id) });
}

/** Call it before deleting a person. Refuses while a live package needs them, and otherwise ends their links. */
export async function detachPerson(tx: Transaction, ownerId: string, personId: string): Promise<void> {
  const receiving = await tx
    .select({ id: packageRecipients.packageId })
    .from(packageRecipients)
    .where(eq(packageRecipients.recipientId, personId));
  const receives = new Set(receiving.map(({ id }) => id));
  const live = (await storedPackages(tx, ownerId)).filter(({ state }) => isLive(state));
  requireUnused(live.filter((row) => receives.has(row.id) || peopleIn(row.conditionTree).includes(personId)));
  await endDeliveries(tx, and(eq(deliveries.ownerId, ownerId), eq(deliveries.recipientId, personId)));
}

/** Call it before deleting an item. Refuses for a live package's last item, and ends links that would be left empty. */
export async function detachItem(tx: Transaction, ownerId: string, itemId: string): Promise<void> {
  const holding = tx
    .select({ id: packageItems.packageId })
    .from(packageItems)
    .where(eq(packageItems.itemId, itemId));
  requireUnused(
    await tx
      .select({ id: packages.id })
      .from(packages)
      .innerJoin(packageItems, eq(packageItems.packageId, packages.id))
      .where(
        and(
          eq(packages.ownerId, ownerId),
          inArray(packages.state, LIVE_STATES),
          inArray(packages.id, holding),
        ),
      )
      .groupBy(packages.id)
      .having(eq(count(), 1)),
  );
  await endDeliveries(tx, and(eq(deliveries.ownerId, ownerId), holdsOnly(tx, itemId)));
}
