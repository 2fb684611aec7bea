// The caller of each function here holds the owner's lock.
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context, Transaction } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import type { Duty } from '../../platform/feature';
import { HOUR, later } from '../../platform/time';
import { findOwner } from '../accounts/account';
import { type CheckIn, checkInLinks, checkIns } from '../accounts/check-in-tables';
import { toEachMailbox } from '../accounts/mailboxes';
import { defineSteps } from '../accounts/owner-steps';
import { reschedule } from '../packages/schedule';
import { packages, type StoredPackage } from '../packages/tables';
import { holdersOf } from '../trusted/roles';
import { isOwnerGone } from '../verification/reports';
import { deathTermsOf } from '../verification/watched';
import { checkInMail, heardFromMail, lookInMail } from './mail';
import { lookForOutage, outagesSince } from './outages';
import { heard, type Step, stepped } from './stages';
import { activePackages, readCheckIn, silenceMonthsOf, stakesOf, storeCheckIn } from './store';

export const LOOKS_IN = ['verifier', 'deputy'] as const;

const others = async (tx: Transaction, ownerId: string) =>
  (await isOwnerGone(tx, ownerId))
    ? []
    : (await holdersOf(tx, ownerId, LOOKS_IN)).map(({ id }) => ({ trustedId: id }));

/** Ends a silence, also for packages that it has met but not finished. */
export async function endSilence(
  context: Context,
  tx: Transaction,
  checkIn: CheckIn,
  at: Date,
): Promise<CheckIn> {
  const { ownerId } = checkIn;
  const { lastActiveAt: activeAt } = await findOwner(tx, ownerId);
  const after = heard({ ...checkIn, activeAt }, at, context.clock.now());
  await storeCheckIn(tx, after);
  if (checkIn.stage === 'quiet') return after;
  await tx.update(checkInLinks).set({ isSpent: true }).where(eq(checkInLinks.ownerId, ownerId));
  const met = and(
    eq(packages.ownerId, ownerId),
    isNotNull(packages.silentAt),
    ne(packages.state, 'delivered'),
  );
  await reschedule(context, tx, await tx.update(packages).set({ silentAt: null }).where(met).returning());
  if (checkIn.othersAsked) await heardFromMail.queue(context, tx, await others(tx, ownerId));
  return after;
}

/** Starts an owner's check-ins, or starts their count again from now with these choices. */
export async function restartCheckIns(
  context: Context,
  tx: Transaction,
  ownerId: string,
  choices: Partial<Pick<CheckIn, 'months' | 'awayUntil'>> = {},
): Promise<void> {
  const now = context.clock.now();
  await tx.insert(checkIns).values({ ownerId, activeAt: now, quietSince: now }).onConflictDoNothing();
  const found = await readCheckIn(tx, ownerId);
  if (found) await endSilence(context, tx, { ...found.checkIn, ...choices }, now);
}

/** After an owner's own change to a package, which shows that they are there and may change what is at stake. */
export async function followOwnersChange(context: Context, tx: Transaction, changed: StoredPackage) {
  const { state, conditionTree, ownerId } = changed;
  if (state === 'active' && (deathTermsOf(conditionTree) || silenceMonthsOf(conditionTree)))
    await restartCheckIns(context, tx, ownerId);
}

async function carryOut(context: Context, tx: Transaction, step: Step, now: Date): Promise<void> {
  const { after, asksOwner, asksOthers, metMonths } = step;
  const { ownerId } = after;
  const mailId = asksOwner ? randomUUID() : null;
  const copies = mailId ? await toEachMailbox(tx, [{ ownerId, mailId }]) : [];
  await storeCheckIn(tx, { ...after, mailId, awaited: copies.map(({ mailbox }) => mailbox) });
  await checkInMail.queue(context, tx, copies);
  if (asksOthers) await lookInMail.queue(context, tx, await others(tx, ownerId));
  if (!metMonths) return;
  const met = (await activePackages(tx, ownerId)).filter(
    ({ silentAt, conditionTree }) => !silentAt && (silenceMonthsOf(conditionTree) ?? Infinity) <= metMonths,
  );
  const rows = await tx.update(packages).set({ silentAt: now }).where(among(packages.id, met)).returning();
  await reschedule(context, tx, rows);
}

const stepping = (isUp: boolean) =>
  defineSteps('step-check-ins', checkIns, async (context, tx, ownerId, now) => {
    const { checkIn: stored, usedAt } = (await readCheckIn(tx, ownerId)) ?? {};
    if (!stored?.nextStepAt || stored.nextStepAt > now) return;
    const checkIn = usedAt ? await endSilence(context, tx, stored, usedAt < now ? usedAt : now) : stored;
    if (!isUp) return storeCheckIn(tx, { ...checkIn, nextStepAt: later(now, HOUR) });
    const [stakes, outages] = [await stakesOf(tx, ownerId), await outagesSince(tx, checkIn.quietSince)];
    await carryOut(context, tx, stepped(checkIn, stakes, outages, now), now);
  });

export const stepCheckIns: Duty = {
  ...stepping(false),
  // The mail server is asked once a run, and before any transaction, since it can be slow to answer.
  run: async (context) => stepping(await lookForOutage(context)).run(context),
};
