import {
  changePackage,
  isPlanner,
  lacksPlannedRepeat,
  NEEDS_PLANNED_REPEAT,
  type PackageChange,
  type PackageFields,
  type PackageRow,
  Refusal,
  type Sealing,
} from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { withOwner } from '../../features/accounts/owner-lock';
import { endDeliveries } from '../../features/deliveries/ending';
import { deliveries } from '../../features/deliveries/tables';
import {
  type AddressBook,
  addressBookOf,
  birthDatesIn,
  checkContents,
  requireConfirmers,
  requireConsent,
  requireCourierKey,
  requireReady,
  requireWholeSealing,
  treeErrors,
} from '../../features/packages/checks';
import { storeContents } from '../../features/packages/contents';
import { createDrafts } from '../../features/packages/drafts';
import { packageFor, type PackageTarget } from '../../features/packages/rows';
import { packages } from '../../features/packages/tables';
import { settleMovedRepeats } from '../../features/packages/zone-rules';
import type { Context, Transaction } from '../../platform/context';
import { watchAddresses } from './address-checks';
import { storeOutcomes } from './outcomes';
import { packageRow } from './rows';
import { followOwnersChange } from '../../features/check-ins/steps';

type OwnerChange =
  Exclude<PackageChange, { kind: 'edit' | 'people' | 'time' }> | { kind: 'edit'; schedule: PackageFields };

interface Brought {
  sealing?: Sealing;
  /** The owner has agreed to a send at once. */
  sendAtOnce?: boolean;
}

const sealingMissing = () =>
  new Refusal(
    'invalid_request',
    {},
    'This change must bring a new sealing of the package. If the app sent none, update it.',
  );

/** An app that knows nothing of planners would drop every tie, from the owner's record too. */
function requireTies(before: Pick<PackageFields, 'repeatContents'>, fields: PackageFields): void {
  if (fields.ties || !(isPlanner(before) || isPlanner(fields))) return;
  throw new Refusal(
    'invalid_request',
    {},
    'An edit of a planner must say which day each item is for. If the app did not, update it.',
  );
}

/** What a transaction that changes an owner's packages works from. It holds the owner's lock. */
export interface Circumstances {
  tx: Transaction;
  book: AddressBook;
  courierKeyId: string | null;
  now: Date;
}

/** Every change that an owner makes to one package: checks it, stores it, and sends whatever it made due. */
export async function storeChange(
  context: Context,
  { tx, book, courierKeyId, now }: Circumstances,
  target: PackageTarget,
  change: OwnerChange,
  { sealing: offered, sendAtOnce = false }: Brought,
): Promise<void> {
  const { id, ownerId } = target;
  const birthDates = birthDatesIn(book);
  const before = settleMovedRepeats(await packageFor(tx, target), birthDates, now);
  const outcome = changePackage(before, change, birthDates, now);
  const { kind } = change;
  if (kind === 'edit') requireTies(before, change.schedule);

  const sealing = outcome.needsSealing ? offered : undefined;
  if (outcome.needsSealing && !sealing) throw sealingMissing();
  if (sealing) requireCourierKey(sealing, courierKeyId);
  const { encRecord, keyCards, recipientIds } = kind === 'edit' ? change.schedule : before;
  const { wrappedKeys, encNote, courierKeyId: sealedTo } = sealing ?? before;
  const own = {
    encRecord,
    keyCards,
    conditionTree: outcome.after.conditionTree,
    repeatContents: outcome.after.repeatContents,
    activatedAt: outcome.after.activatedAt,
    movedIn: outcome.after.movedIn && kind !== 'delete',
    deleted: kind === 'delete',
    revision: before.revision + 1,
    updatedAt: now,
  };
  const after = {
    ...outcome.after,
    ...own,
    wrappedKeys,
    encNote,
    courierKeyId: sealedTo,
    recipientIds: own.deleted ? [] : recipientIds,
  };

  // A package from a copy has passed none of this server's checks until it is first resumed.
  const begins = kind === 'activate' || (kind === 'resume' && before.movedIn);
  if (kind === 'edit' || begins) {
    const problems = await checkContents(tx, ownerId, after, book);
    if (after.state !== 'draft') {
      if (lacksPlannedRepeat(after))
        throw new Refusal('not_ready', { packageIds: [id] }, NEEDS_PLANNED_REPEAT);
      const savedTree = kind === 'activate' ? undefined : before.conditionTree;
      requireReady(id, [...problems, ...treeErrors(outcome.changed, savedTree, book, now)]);
    }
  }
  if (sealing) requireWholeSealing(id, sealing, after, (recipientId) => book.get(recipientId)?.email);
  if (sealing) requireConfirmers(sealing, after, book);
  requireConsent([outcome], sendAtOnce);

  await tx.update(packages).set(own).where(eq(packages.id, id));
  if (sealing || kind === 'edit' || own.deleted)
    await storeContents(tx, [{ ...after, packageId: id, sealing }]);
  if (begins) await watchAddresses(tx, ownerId, now);
  if (own.deleted)
    await endDeliveries(tx, eq(deliveries.packageId, id), { reason: 'package_deleted', at: now });
  await storeOutcomes(context, tx, [{ ...outcome, before, after }], birthDates, now);
  await followOwnersChange(context, tx, after);
}

/** A change as a transaction of its own. An edit at revision 0 makes a draft. */
export async function applyChange(
  context: Context,
  target: PackageTarget,
  change: OwnerChange,
  { copies = [], ...brought }: Brought & { copies?: { id: string; fields: PackageFields }[] } = {},
): Promise<PackageRow> {
  const { id, ownerId, revision } = target;
  const courierKeyId = brought.sealing ? await context.courier.keyId() : null;
  return withOwner(context, ownerId, async (tx) => {
    const now = context.clock.now();
    if (change.kind === 'edit' && revision === 0) {
      await createDrafts(tx, ownerId, [{ id, fields: change.schedule }], now);
    } else {
      const book = await addressBookOf(tx, ownerId);
      await storeChange(context, { tx, book, courierKeyId, now }, target, change, brought);
    }
    await createDrafts(tx, ownerId, copies, now);
    return packageRow(tx, target);
  });
}
