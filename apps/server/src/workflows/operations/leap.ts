// What is moved when the vault's time leaps. Each stored wait that must never be shortened belongs here.
import { and, type AnyColumn, gte, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';
import { emailCodes, passes } from '../../features/accounts/code-tables';
import { lockOwners } from '../../features/accounts/owner-lock';
import { sessions } from '../../features/accounts/tables';
import { deliveries } from '../../features/deliveries/tables';
import { reschedule } from '../../features/packages/schedule';
import { packages } from '../../features/packages/tables';
import { OPEN_STAGES, waitAfterLeap } from '../../features/verification/stages';
import { passOnWaits, storeReports } from '../../features/verification/store';
import { reports, verifiers } from '../../features/verification/tables';
import type { Leap } from '../../platform/operations/vault-clock';
import type { Context, Transaction } from '../../platform/context';
import { rateCounts } from '../../platform/operations/tables';
import { DAY } from '../../platform/time';
import { addressChanges } from '../../features/deputies/tables';
import { checkInsAfterLeap, rewindsCheckIns } from '../../features/check-ins/leap';
import { checkIns } from '../../features/accounts/check-in-tables';
import { storeEventMoves } from '../../features/events/store';
import { eventReports } from '../../features/events/tables';

const shifted = (column: AnyColumn, { byMs }: Leap) => sql`${column} + make_interval(secs => ${byMs / 1000})`;

const isOpenReport = inArray(reports.stage, OPEN_STAGES);
const isWaitingChange = isNotNull(addressChanges.nextStepAt);
const isHeldEvent = inArray(eventReports.stage, OPEN_STAGES);
const awaitsRenewal = and(isNotNull(deliveries.followUpAt), isNotNull(deliveries.renewsAt));
const mailedInDoubt = ({ doubtedSince }: Leap) =>
  and(isNotNull(deliveries.followUpAt), gte(deliveries.sentAt, doubtedSince));
const activatedInDoubt = ({ doubtedSince }: Leap) => gte(packages.activatedAt, doubtedSince);

async function moveWaits(context: Context, tx: Transaction, leap: Leap): Promise<void> {
  for (const before of await tx.select().from(reports).where(isOpenReport)) {
    const moves = [{ before, after: waitAfterLeap(before, leap) }];
    await storeReports(tx, moves);
    await passOnWaits(context, tx, moves);
  }
  const held = await tx.select().from(eventReports).where(isHeldEvent);
  await storeEventMoves(
    context,
    tx,
    held.map((before) => ({ after: waitAfterLeap(before, leap) })),
  );
  await checkInsAfterLeap(tx, leap);
  const renewsAt = shifted(deliveries.renewsAt, leap);
  await tx.update(deliveries).set({ renewsAt, followUpAt: renewsAt }).where(awaitsRenewal);
  await tx
    .update(addressChanges)
    .set({ nextStepAt: shifted(addressChanges.nextStepAt, leap) })
    .where(isWaitingChange);
}

/**
 * What was done on the carried time was really done after the outage. Otherwise a link mailed yesterday would expire
 * at the leap, and an anniversary set up yesterday would go for the years that the leap passes.
 */
async function redateDoubtedWork(context: Context, tx: Transaction, leap: Leap): Promise<void> {
  await tx
    .update(deliveries)
    .set({
      sentAt: shifted(deliveries.sentAt, leap),
      expiresAt: shifted(deliveries.expiresAt, leap),
      followUpAt: sql`coalesce(${deliveries.renewsAt}, ${shifted(deliveries.followUpAt, leap)})`,
    })
    .where(mailedInDoubt(leap));
  const activated = await tx
    .update(packages)
    .set({
      activatedAt: shifted(packages.activatedAt, leap),
      evaluatedUntil: shifted(packages.evaluatedUntil, leap),
    })
    .where(activatedInDoubt(leap))
    .returning();
  await reschedule(context, tx, activated);
}

/** These last minutes, hours or weeks, which a leap back must not turn into years. */
async function moveExpiries(tx: Transaction, leap: Leap): Promise<void> {
  await tx.update(rateCounts).set({ resetsAt: shifted(rateCounts.resetsAt, leap) });
  await tx.update(emailCodes).set({ expiresAt: shifted(emailCodes.expiresAt, leap) });
  await tx.update(passes).set({ expiresAt: shifted(passes.expiresAt, leap) });
  await tx.update(verifiers).set({ remindAt: shifted(verifiers.remindAt, leap) });
  await tx.update(sessions).set({ mayResetUntil: shifted(sessions.mayResetUntil, leap) });
}

export async function onLeap(context: Context, tx: Transaction, leap: Leap): Promise<void> {
  // Finding that work reads every package, which the small leap of an ordinary restart must not.
  const redates = leap.byMs >= DAY;
  const ownersOf = (
    table: typeof eventReports | typeof checkIns | typeof reports | typeof deliveries | typeof packages,
    which: SQL | undefined,
  ) => tx.select({ ownerId: table.ownerId }).from(table).where(which);
  await lockOwners(tx, [
    ...(await ownersOf(reports, isOpenReport)),
    ...(await ownersOf(eventReports, isHeldEvent)),
    ...(rewindsCheckIns(leap) ? await ownersOf(checkIns, undefined) : []),
    ...(await ownersOf(deliveries, awaitsRenewal)),
    ...(await tx.select({ ownerId: addressChanges.ownerId }).from(addressChanges).where(isWaitingChange)),
    ...(redates ? await ownersOf(deliveries, mailedInDoubt(leap)) : []),
    ...(redates ? await ownersOf(packages, activatedInDoubt(leap)) : []),
  ]);
  await moveWaits(context, tx, leap);
  if (redates) await redateDoubtedWork(context, tx, leap);
  if (leap.byMs < 0) await moveExpiries(tx, leap);
}
