// The caller of each of these holds the owner's lock.
import { isLive } from '@sealpost/contract';
import { randomUUID } from 'node:crypto';
import type { Context, Transaction } from '../../platform/context';
import { notifyOwner } from '../accounts/notices';
import { defineSteps } from '../accounts/owner-steps';
import { storedPackages } from '../packages/rows';
import { waitStepped } from '../verification/stages';
import { stopped } from './holds';
import { holdWarning } from './owner-mail';
import { type EventMove, standingEvents, storeEventMoves } from './store';
import { type EventReport, eventReports } from './tables';

/** Stores what became of reports, and warns the owner of each hold that begins or nears its last day. */
export async function moveEvents(context: Context, tx: Transaction, moves: EventMove[]): Promise<void> {
  for (const { before, after } of moves) {
    const { ownerId, packageId, stage } = after;
    const isWarned = stage !== before?.stage && (stage === 'warning' || stage === 'last_reminder');
    const warningId = isWarned ? randomUUID() : after.warningId;
    await storeEventMoves(context, tx, [{ after: { ...after, warningId } }]);
    if (!isWarned || !warningId) continue;
    await holdWarning.queue(context, tx, [{ ownerId, warningId }]);
    await notifyOwner(context, tx, { ownerId, kind: 'event_confirmed', packageId });
  }
}

/** Says whether there was anything left to stop. */
export async function stopEvent(context: Context, tx: Transaction, report: EventReport): Promise<boolean> {
  const [planned] = await storedPackages(tx, report.ownerId, [report.packageId]);
  if (!planned || !isLive(planned.state)) return false;
  await moveEvents(context, tx, [{ before: report, after: stopped(report) }]);
  return true;
}

export const stepHolds = defineSteps('step-event-holds', eventReports, async (context, tx, ownerId, now) => {
  const due = (await standingEvents(tx, ownerId)).filter(({ nextStepAt }) => nextStepAt && nextStepAt <= now);
  await moveEvents(
    context,
    tx,
    due.map((before) => ({ before, after: waitStepped(before, now) })),
  );
});
