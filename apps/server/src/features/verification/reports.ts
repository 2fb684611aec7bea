import { isLive } from '@sealpost/contract';
import { and, eq, gte, isNull, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { users } from '../accounts/tables';
import type { Context, Database, Transaction } from '../../platform/context';
import { notifyOwner } from '../accounts/notices';
import { askVerifiers } from './asking';
import { awaitedWarning, endedMail, reminderMail, reportedMail } from './owner-mail';
import { ended, isEnded } from './stages';
import { passOnWaits, storeReports, type ReportMove } from './store';
import { reports, type Report } from './tables';
import type { Ending } from './verifier-mail';
import { watchedPackages } from './watched';

export type { ReportMove };

/**
 * Stores what became of some of one owner's reports, and tells the owner. However many packages are concerned,
 * they get one mail. The caller holds the owner's lock.
 */
export async function storeMoves(context: Context, tx: Transaction, moves: ReportMove[], ending?: Ending) {
  const ownerId = moves[0]?.after.ownerId;
  if (!ownerId) return;
  const entering = (stage: Report['stage']) =>
    moves
      .filter(({ before, after }) => after.stage === stage && before?.stage !== stage)
      .map(({ after }) => after);
  const opened = moves.filter(({ before }) => !before).map(({ after }) => after);
  const warned = entering('warning');
  const lastReminded = entering('last_reminder');
  const reminded = moves
    .filter(
      ({ before, after }) =>
        after.stage === 'waiting' && Number(after.nextStepAt) !== Number(before?.nextStepAt),
    )
    .map(({ after }) => after);

  const warningIds = new Map<Report, string>();
  for (const awaiting of [warned, lastReminded].filter((group) => group.length > 0)) {
    const warningId = randomUUID();
    for (const report of awaiting) warningIds.set(report, warningId);
    await awaitedWarning.queue(context, tx, [{ ownerId, warningId }]);
  }
  await storeReports(
    tx,
    moves.map(({ before, after }) => ({
      before,
      after: { ...after, warningId: warningIds.get(after) ?? after.warningId },
    })),
  );

  if (opened.length > 0 && warned.length === 0) await reportedMail.queue(context, tx, [{ ownerId }]);
  if (reminded.length > 0 && lastReminded.length === 0) await reminderMail.queue(context, tx, [{ ownerId }]);
  const pushes = [
    ['death_reported', opened[0]],
    ['death_wait_began', warned[0]],
    ['death_reminder', lastReminded[0] ?? reminded[0]],
  ] as const;
  for (const [kind, report] of pushes) {
    if (report) await notifyOwner(context, tx, { ownerId, kind, packageId: report.packageId });
  }

  if ((ending === 'withdrawn' || ending === 'lapsed') && moves.some(({ after }) => isEnded(after)))
    await endedMail.queue(context, tx, [{ ownerId, ending }]);
}

/** For a move that begins with the reports, as a vote or the end of a wait does, and that their packages follow. */
export async function moveReports(context: Context, tx: Transaction, moves: ReportMove[], ending?: Ending) {
  await storeMoves(context, tx, moves, ending);
  await passOnWaits(context, tx, moves);
  if (moves[0]) await askVerifiers(context, tx, moves[0].after.ownerId, ending);
}

/** "I'm alive". The caller holds the lock that a send takes, so it comes wholly before one or wholly after it. */
export async function cancelAllReports(context: Context, tx: Transaction, ownerId: string): Promise<void> {
  const answered = { cancelledAt: context.clock.now(), awaitsReview: true };
  const moves = (await watchedPackages(tx, ownerId)).flatMap(({ state, report: before }) =>
    before
      ? { before, after: { ...(isLive(state) ? ended(before, 'cancelled') : before), ...answered } }
      : [],
  );
  await moveReports(context, tx, moves, 'alive');
}

/** A wait has ended, and since then the owner has not cancelled or used the account, nor has the quorum been lost. */
export async function isOwnerGone(db: Database, ownerId: string): Promise<boolean> {
  const lastActiveAt = db.select({ at: users.lastActiveAt }).from(users).where(eq(users.id, ownerId));
  const confirmed = and(
    eq(reports.ownerId, ownerId),
    eq(reports.stage, 'confirmed'),
    isNull(reports.cancelledAt),
    sql`cardinality(${reports.confirmedBy}) >= ${reports.quorum}`,
  );
  return (await db.$count(reports, and(confirmed, gte(reports.waitingUntil, lastActiveAt)))) > 0;
}
