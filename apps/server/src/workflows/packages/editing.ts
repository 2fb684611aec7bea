import { conditionsOfKind, findNode } from '@sealpost/conditions';
import { MAX_PACKAGES, type PackageFields, type PackageRow, Refusal, type Sealing } from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import { withOwner } from '../../features/accounts/owner-lock';
import type { Context, Transaction } from '../../platform/context';
import { presentCourierKeyId } from '../../courier/key-check';
import { commitChange, packageFor, packageRow, type PackageTarget } from './change';
import {
  addressBookOf,
  checkContents,
  requireCourierKey,
  requireReady,
  requireWholeSealing,
  treeErrors,
} from '../../features/packages/checks';
import { type Contents, contentsOf, storeContents } from '../../features/packages/contents';
import { watchAddresses } from './address-checks';
import { storedPackages } from '../../features/packages/rows';
import { lookingForward } from '../../features/packages/schedule';
import { packages, type StoredPackage } from '../../features/packages/tables';

const ownColumns = ({ encRecord, conditionTree, repeatContents, keyCards }: PackageFields) => ({
  encRecord,
  conditionTree,
  repeatContents,
  keyCards,
});

async function storeDraftContents(tx: Transaction, { ownerId, id }: PackageTarget, contents: Contents) {
  await checkContents(tx, ownerId, contents, await addressBookOf(tx, ownerId));
  await storeContents(tx, [{ ...contents, packageId: id }]);
}

async function createDraft(tx: Transaction, target: PackageTarget, fields: PackageFields, now: Date) {
  const { ownerId, id } = target;
  const kept = await tx.$count(packages, and(eq(packages.ownerId, ownerId), eq(packages.deleted, false)));
  if (kept >= MAX_PACKAGES) throw new Refusal('package_limit');
  const created = await tx
    .insert(packages)
    .values({
      ...ownColumns(fields),
      id,
      ownerId,
      revision: 1,
      state: 'draft',
      createdAt: now,
      updatedAt: now,
    })
    .onConflictDoNothing()
    .returning({ id: packages.id });
  if (created.length === 0) throw new Refusal('not_found');
  await storeDraftContents(tx, target, fields);
  return packageRow(tx, target);
}

interface Sealed {
  before: StoredPackage;
  after: StoredPackage;
  contents: Contents;
  sealing: Sealing;
  now: Date;
}

/** Checks all that a send will need, and stores it. */
async function storeSealed(
  tx: Transaction,
  { before, after, contents, sealing, now }: Sealed,
): Promise<void> {
  const { id, ownerId } = before;
  const book = await addressBookOf(tx, ownerId);
  requireReady(id, [
    ...(await checkContents(tx, ownerId, contents, book)),
    ...treeErrors(after, before.state === 'draft' ? undefined : before, book, now),
  ]);
  requireWholeSealing(id, sealing, contents, (recipientId) => book.get(recipientId)?.email);
  await storeContents(tx, [{ ...contents, packageId: id, sealing }]);
}

/** A tap approves the Manual condition that it was given to, never one added later. */
function keptApproval({ conditionTree, manualAt }: StoredPackage, fields: PackageFields): Date | null {
  const [manual] = conditionsOfKind(conditionTree, 'manual');
  return manual && findNode(fields.conditionTree, manual.id)?.kind === 'manual' ? manualAt : null;
}

export async function savePackage(
  context: Context,
  target: PackageTarget,
  { fields, sealing, sendAtOnce }: { fields: PackageFields; sealing?: Sealing; sendAtOnce: boolean },
): Promise<PackageRow> {
  const courierKeyId = sealing ? await presentCourierKeyId(context) : null;
  return withOwner(context, target.ownerId, async (tx) => {
    const now = context.clock.now();
    const isNew =
      target.revision === 0 && (await storedPackages(tx, target.ownerId, [target.id])).length === 0;
    if (isNew) return createDraft(tx, target, fields, now);

    const before = await packageFor(tx, target, 'edit');
    if (before.state === 'draft') {
      await storeDraftContents(tx, target, fields);
      return commitChange(context, tx, before, { move: 'edit', now, set: ownColumns(fields) });
    }
    if (!sealing)
      throw new Refusal('invalid_request', {}, 'An activated package must be sealed again with each edit.');
    requireCourierKey(sealing, courierKeyId);
    const set = {
      ...ownColumns(fields),
      manualAt: keptApproval(before, fields),
      evaluatedUntil: lookingForward(before, now),
    };
    await storeSealed(tx, { before, after: { ...before, ...set }, contents: fields, sealing, now });
    return commitChange(context, tx, before, { move: 'edit', now, set, sendAtOnce });
  });
}

export async function activatePackage(
  context: Context,
  target: PackageTarget,
  { sealing, sendAtOnce }: { sealing: Sealing; sendAtOnce: boolean },
): Promise<PackageRow> {
  const courierKeyId = await presentCourierKeyId(context);
  return withOwner(context, target.ownerId, async (tx) => {
    const now = context.clock.now();
    const before = await packageFor(tx, target, 'activate');
    requireCourierKey(sealing, courierKeyId);
    const contents = (await contentsOf(tx, [before]))(before.id);
    await storeSealed(tx, { before, after: before, contents, sealing, now });
    await watchAddresses(tx, before.ownerId, now);
    return commitChange(context, tx, before, {
      move: 'activate',
      now,
      set: { activatedAt: now },
      sendAtOnce,
    });
  });
}
