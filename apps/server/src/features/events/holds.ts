// Where an event's hold differs from a death's wait, whose stages it goes through. Pure.
import type { ConfirmedEvent } from '@sealpost/contract/events';
import { nothingAwaited } from '../verification/stages';
import type { EventReport } from './tables';

export const isHeld = ({ stage }: EventReport) => stage !== 'confirmed' && stage !== 'cancelled';

export const stopped = (report: EventReport): EventReport => ({
  ...report,
  ...nothingAwaited,
  stage: 'cancelled',
  waitingUntil: null,
});

/** A hold that a pause stops is never taken up again: the next one starts from day one. */
export function inLineWith(report: EventReport, packageIsActive: boolean): EventReport {
  if (!isHeld(report) || (report.stage !== 'gathering') === packageIsActive) return report;
  return {
    ...report,
    ...nothingAwaited,
    waitingUntil: null,
    stage: packageIsActive ? 'warning' : 'gathering',
  };
}

type Word = Pick<EventReport, 'id' | 'ownerId' | 'packageId' | 'nodeId' | 'confirmedBy' | 'waitingDays'>;

export function reported(word: Word, packageIsActive: boolean, now: Date): EventReport {
  const report = { ...word, ...nothingAwaited, startedAt: now };
  if (word.waitingDays === 0) return { ...report, stage: 'confirmed', waitingUntil: now };
  return { ...report, stage: packageIsActive ? 'warning' : 'gathering', waitingUntil: null };
}

/** What a package keeps of its reports. */
export const confirmedEvents = (reports: EventReport[]): ConfirmedEvent[] =>
  reports
    .filter(({ stage }) => stage !== 'cancelled')
    .map(({ nodeId, confirmedBy, startedAt, waitingUntil, stage }) => ({
      nodeId,
      confirmedBy,
      confirmedAt: startedAt.toISOString(),
      holdEndsAt: waitingUntil?.toISOString() ?? null,
      isMet: stage === 'confirmed',
    }));
