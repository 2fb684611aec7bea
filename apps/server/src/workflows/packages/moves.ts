import { emptyTree, sendNowEffect } from '@sealpost/conditions';
import { type PackageMove, type PackageRow, Refusal } from '@sealpost/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { withOwner } from '../../features/accounts/owner-lock';
import type { Context, Transaction } from '../../platform/context';
import { endDeliveries } from '../../features/deliveries/ending';
import { deliveries } from '../../features/deliveries/tables';
import type { Chore } from '../../platform/feature';
import { type Change, commitChange, packageFor, type PackageTarget } from './change';
import { nothingNew } from '../../features/packages/checks';
import { contentsOf, itemsToSend, repeats, storeContents } from '../../features/packages/contents';
import { birthDatesFor, factsFor, lookingForward } from '../../features/packages/schedule';
import { packages, type StoredPackage } from '../../features/packages/tables';

type Effects = Omit<Change, 'move' | 'now'>;

function makeMove(
  context: Context,
  target: PackageTarget,
  move: PackageMove,
  effectsOf: (before: StoredPackage, now: Date, tx: Transaction) => Effects | Promise<Effects>,
): Promise<PackageRow> {
  return withOwner(context, target.ownerId, async (tx) => {
    const now = context.clock.now();
    const before = await packageFor(tx, target, move);
    return commitChange(context, tx, before, { move, now, ...(await effectsOf(before, now, tx)) });
  });
}

async function awaitsTap(tx: Transaction, row: StoredPackage, now: Date): Promise<boolean> {
  const facts = factsFor(row, await birthDatesFor(tx, [row]), now);
  return sendNowEffect(row.conditionTree, facts, now).effect !== 'no-manual';
}

export const pausePackage = (context: Context, target: PackageTarget) =>
  makeMove(context, target, 'pause', () => ({}));

/** Repeats that fell in the pause are now behind it. A one-time send is not, and needs consent. */
export const resumePackage = (context: Context, target: PackageTarget, sendAtOnce: boolean) =>
  makeMove(context, target, 'resume', (_, now) => ({ set: { evaluatedUntil: now }, sendAtOnce }));

export const approvePackage = (context: Context, target: PackageTarget, sendAtOnce: boolean) =>
  makeMove(context, target, 'sendNow', async (before, now, tx) => {
    if (!(await awaitsTap(tx, before, now))) throw new Refusal('wrong_state');
    return { set: { manualAt: now, evaluatedUntil: lookingForward(before, now) }, sendAtOnce };
  });

export const withdrawApproval = (context: Context, target: PackageTarget) =>
  makeMove(context, target, 'edit', (before) => {
    if (!before.manualAt) throw new Refusal('wrong_state');
    // Taking a tap back makes nothing due, so whatever goes now was going anyway.
    return { set: { manualAt: null }, sendAtOnce: true };
  });

export const sendPackageToday = (context: Context, target: PackageTarget) =>
  makeMove(context, target, 'sendNow', async (before, now, tx) => {
    if (await awaitsTap(tx, before, now)) throw new Refusal('wrong_state');
    const { itemIds } = (await contentsOf(tx, [before]))(before.id);
    if (itemsToSend(before, itemIds).length === 0) throw nothingNew();
    return { demanded: { once: !repeats(before) }, sendAtOnce: true };
  });

/** Keeps only the owner's own record, so that Activity can still name the package. */
export const deletePackage = (context: Context, target: PackageTarget) =>
  makeMove(context, target, 'delete', async ({ id }, _, tx) => {
    await endDeliveries(tx, eq(deliveries.packageId, id));
    await storeContents(tx, [{ packageId: id, itemIds: [], recipientIds: [] }]);
    return { set: { deleted: true, conditionTree: emptyTree(), sentItemIds: [] } };
  });

/** A package that was never activated has no line in Activity to name. */
export const forgetDeletedDrafts: Chore = {
  name: 'forget-deleted-drafts',
  async run({ db }) {
    await db.delete(packages).where(and(eq(packages.deleted, true), isNull(packages.activatedAt)));
  },
};
