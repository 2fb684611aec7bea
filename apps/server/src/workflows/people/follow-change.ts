// What a change to a person does to packages, deliveries and reports. The caller holds the owner's lock.
import { peopleIn } from '@sealpost/conditions';
import {
  changePackage,
  confirmersOf,
  type DeliverySealing,
  isLive,
  Refusal,
  type Reseals,
  type routes,
} from '@sealpost/contract';
import { and, isNotNull } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { followAddresses } from '../../features/deliveries/resealing';
import {
  type AddressBook,
  addressBookOf,
  birthDatesIn,
  requireConsent,
  requireReady,
  treeErrors,
} from '../../features/packages/checks';
import { withContents } from '../../features/packages/contents';
import { packageOutlines, storedPackages } from '../../features/packages/rows';
import { packageRecipients } from '../../features/packages/tables';
import { settleMovedRepeats } from '../../features/packages/zone-rules';
import { followNames } from '../../features/verification/review';
import { deathTermsOf } from '../../features/verification/watched';
import type { Context, Transaction } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import type { Call } from '../../platform/http/serve';
import { storeChange } from '../packages/change';
import { storeOutcomes } from '../packages/outcomes';
import { applyReseals } from '../packages/reseal';
import { takeStaged } from './staging';
import type { StagedReseal } from './tables';
import { changesInForce } from '../../features/deputies/rows';
import { packageConfirmers } from '../../features/packages/confirmer-tables';

export type PersonEdit = Call<typeof routes.savePerson>['body'];

/** An envelope left with an old address would one day take the link there. */
async function requireNoOldAddress(tx: Transaction, personIds: string[], book: AddressBook): Promise<void> {
  const { packageId, recipientId, address } = packageRecipients;
  const sealed = await tx
    .select({ packageId, recipientId, address })
    .from(packageRecipients)
    .where(and(among(recipientId, personIds), isNotNull(address)));
  const confirming = await tx
    .select({
      packageId: packageConfirmers.packageId,
      recipientId: packageConfirmers.personId,
      address: packageConfirmers.address,
    })
    .from(packageConfirmers)
    .where(among(packageConfirmers.personId, personIds));
  const outdated = [...sealed, ...confirming].filter(
    (row) => row.address !== book.get(row.recipientId)?.email,
  );
  if (outdated.length > 0)
    throw new Refusal('stale', { packageIds: [...new Set(outdated.map((row) => row.packageId))] });
}

/** Call it once the person is written, with the address book from before. Gives the packages that may have changed. */
export async function followPersonChange(
  context: Context,
  tx: Transaction,
  { ownerId, id: personId }: { ownerId: string; id: string },
  oldBook: AddressBook,
  edit: PersonEdit,
  courierKeyId: string | null,
): Promise<string[]> {
  const now = context.clock.now();
  const book = await addressBookOf(tx, ownerId);
  const household = [...book.values()]
    .filter(({ id, careOfId }) => id === personId || careOfId === personId)
    .map(({ id }) => id);

  const [oldDates, birthDates] = [birthDatesIn(oldBook), birthDatesIn(book)];
  const resealedIds: string[] = [];
  const sealings = new Map<string, DeliverySealing>();
  async function take({ reseals, resends }: Pick<Reseals, 'resends'> & { reseals: StagedReseal[] }) {
    if (reseals.length > 0) {
      // A new birth date counts only below, once every edit is in.
      const readdressed = new Map(
        [...book].map(([id, one]) => [id, { ...one, birthDate: oldDates[id] ?? null }]),
      );
      const circumstances = { tx, book: readdressed, courierKeyId, now };
      const [staged, others] = partition(reseals, ({ keysStaged = false }) => keysStaged);
      await applyReseals(circumstances, ownerId, staged, edit.staged?.id);
      await applyReseals(
        circumstances,
        ownerId,
        others.filter(({ fields }) => !fields),
      );
      for (const { packageId: id, revision, fields, sealing } of reseals) {
        if (!fields) continue;
        const brought = { sealing, sendAtOnce: edit.sendAtOnce };
        await storeChange(
          context,
          circumstances,
          { ownerId, id, revision },
          { kind: 'edit', schedule: fields },
          brought,
        );
      }
    }
    resealedIds.push(...reseals.map(({ packageId }) => packageId));
    for (const { deliveryId, sealing } of resends) sealings.set(deliveryId, sealing);
  }
  if (edit.staged) for await (const piece of takeStaged(tx, ownerId, edit.staged)) await take(piece);
  await take(edit);
  await requireNoOldAddress(tx, household, book);
  // Whoever has an address from a deputy keeps it until the owner settles that.
  const moved = await changesInForce(tx, household);
  await followAddresses(
    context,
    tx,
    household.filter((id) => !moved.has(id)),
    sealings,
    { book, courierKeyId },
  );

  const naming = (await packageOutlines(tx, ownerId)).filter(
    (row) => isLive(row.state) && peopleIn(row.conditionTree).some((id) => household.includes(id)),
  );
  for (const row of naming) requireReady(row.id, treeErrors(row, row.conditionTree, book, now));
  const movedIds = household.filter((id) => book.get(id)?.email !== oldBook.get(id)?.email);
  if (movedIds.length === 0 && oldDates[personId] === birthDates[personId]) return resealedIds;

  // A new address matters only to a condition that somebody vouches for, and ends a silence as any change does.
  const concerned = naming.flatMap((row) =>
    oldDates[personId] !== birthDates[personId] ||
    deathTermsOf(row.conditionTree) ||
    confirmersOf(row).length > 0 ||
    row.silentAt
      ? row.id
      : [],
  );
  const outcomes = (await withContents(tx, await storedPackages(tx, ownerId, concerned)))
    .map((row) => settleMovedRepeats(row, oldDates, now))
    .map((before) => ({
      before,
      ...changePackage(before, { kind: 'people', birthDates, movedIds }, oldDates, now),
    }));
  requireConsent(outcomes, edit.sendAtOnce);
  await storeOutcomes(context, tx, outcomes, birthDates, now);
  if (movedIds.length > 0) await followNames(context, tx, ownerId);
  return [...resealedIds, ...concerned];
}
