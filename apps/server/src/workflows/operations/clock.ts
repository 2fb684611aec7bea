import { and, gte, inArray, isNotNull, max, sql, type AnyColumn } from 'drizzle-orm';
import { emailCodes, passes } from '../../features/accounts/code-tables';
import { lockOwners } from '../../features/accounts/owner-lock';
import { users } from '../../features/accounts/tables';
import { deliveries } from '../../features/deliveries/tables';
import { OPEN_STAGES } from '../../features/verification/stages';
import { passOnWaits, storeReports } from '../../features/verification/store';
import { reports, type Report } from '../../features/verification/tables';
import { type Host, thisHost } from '../../platform/clock/clock';
import { type Dependants, type Leap, VaultClock } from '../../platform/clock/vault-clock';
import type { Context, Transaction } from '../../platform/context';
import { counted } from '../../platform/operations/report';
import { rateCounts } from '../../platform/operations/tables';
import { DAY, HOUR, later, MINUTE } from '../../platform/time';

/** Nobody saw the time of a leap pass, so it is no part of a wait: what was left before it is left after it. */
function reportAfterLeap(report: Report, { byMs, to }: Leap): Report {
  const { stage, waitingDays, waitingUntil, nextStepAt, deferredSince } = report;
  // More than a whole wait is never needed, and a vault that had to guess its last time can leap by years.
  const mostMs = waitingUntil ? to.getTime() + waitingDays * DAY - waitingUntil.getTime() : byMs;
  const moved = (moment: Date | null) => moment && later(moment, Math.min(byMs, mostMs));
  return {
    ...report,
    waitingUntil: moved(waitingUntil),
    // In the last day a late step stands for an outage, after which the owner is reminded again.
    nextStepAt: stage === 'last_day' && byMs > 0 ? nextStepAt : moved(nextStepAt),
    deferredSince: byMs > 0 ? moved(deferredSince) : null,
  };
}

async function onLeap(context: Context, tx: Transaction, leap: Leap): Promise<void> {
  const moved = (column: AnyColumn) => sql`${column} + make_interval(secs => ${leap.byMs / 1000})`;
  const isOpen = inArray(reports.stage, OPEN_STAGES);
  const mailedInDoubt = and(isNotNull(deliveries.followUpAt), gte(deliveries.sentAt, leap.doubtedSince));
  // A link that was mailed on the carried time would otherwise expire as a long outage is believed.
  const movesLinks = leap.byMs >= DAY;

  await lockOwners(tx, [
    ...(await tx.select({ ownerId: reports.ownerId }).from(reports).where(isOpen)),
    ...(movesLinks
      ? await tx.select({ ownerId: deliveries.ownerId }).from(deliveries).where(mailedInDoubt)
      : []),
  ]);
  for (const before of await tx.select().from(reports).where(isOpen)) {
    const moves = [{ before, after: reportAfterLeap(before, leap) }];
    await storeReports(tx, moves);
    await passOnWaits(context, tx, moves);
  }
  if (movesLinks) {
    const { sentAt, expiresAt, followUpAt } = deliveries;
    await tx
      .update(deliveries)
      .set({ sentAt: moved(sentAt), expiresAt: moved(expiresAt), followUpAt: moved(followUpAt) })
      .where(mailedInDoubt);
  }
  // These last minutes or hours, which a leap back must not turn into years.
  if (leap.byMs < 0) {
    await tx.update(rateCounts).set({ resetsAt: moved(rateCounts.resetsAt) });
    await tx.update(emailCodes).set({ expiresAt: moved(emailCodes.expiresAt) });
    await tx.update(passes).set({ expiresAt: moved(passes.expiresAt) });
  }
}

export const clockDependants: Dependants = {
  async lastUsedAt(db) {
    const [row] = await db.select({ at: max(users.lastActiveAt) }).from(users);
    return row?.at ?? null;
  },
  onLeap,
};

export const vaultClock = (host: Host = thisHost) => new VaultClock(host, clockDependants);

function roughly(milliseconds: number): string {
  const [unit, size] =
    Object.entries({ day: DAY, hour: HOUR, minute: MINUTE }).find(([, size]) => milliseconds >= 2 * size) ??
    (['second', 1000] as const);
  return counted(Math.round(milliseconds / size), unit);
}

/** Why the host's clock is in doubt, if it is. */
export async function clockProblem({ clock }: Context): Promise<string | undefined> {
  const doubt = clock.doubt();
  if (!doubt) return undefined;
  const side = doubt.aheadMs > 0 ? 'ahead of' : 'behind';
  return (
    `The clock is in doubt: it is ${roughly(Math.abs(doubt.aheadMs))} ${side} the time that the vault last believed, ` +
    `which it has carried on to ${clock.now().toISOString()}. Correct the clock, or if it is right run ` +
    `“sealpost confirm-time”. It is believed anyway once it has held, undisputed by any other process, for another ` +
    `${roughly(doubt.leftMs)} of running.`
  );
}
