// How a report moves from the first confirmation to a confirmed death. Pure: no database and no clock of its own.
import type { Leap } from '../../platform/operations/vault-clock';
import type { MailTry } from '../../platform/outbox/outbox';
import { DAY, HOUR, later, MINUTE } from '../../platform/time';
import type { Report } from './tables';

/** In order. `warning` and `last_reminder` have no deadline: they end only when that mail to the owner is out. */
export const OPEN_STAGES = ['gathering', 'warning', 'waiting', 'last_reminder', 'last_day'] as const;
export type Stage = (typeof OPEN_STAGES)[number] | 'confirmed' | 'rejected' | 'cancelled';

/** The owner's time to stop something. A reported death has one, and so has a confirmed event. */
export type Wait = Pick<
  Report,
  'stage' | 'waitingDays' | 'waitingUntil' | 'nextStepAt' | 'warningId' | 'deferredSince'
>;

export const isOpen = ({ stage }: Report) => OPEN_STAGES.some((open) => open === stage);
export const isEnded = ({ stage }: Report) => stage === 'rejected' || stage === 'cancelled';

export const GATHERING_DAYS = 90;
/** Days before the end of a wait on which the owner is reminded. */
const REMINDER_DAYS = [60, 30, 14, 7, 3, 1];
/** A mailbox that puts a warning off for this long is taken to be full for good. */
const DEFERRAL_MS = 72 * HOUR;
/** An awaited mail is tried hourly, and a try can be slow. A longer gap shows that the server was down. */
const MISSED_TRY_MS = 2 * HOUR;
/** Through the last day the server looks in this often. A look that comes late shows that it was down. */
const LOOK_MS = 3 * HOUR;
const LATE_MS = 10 * MINUTE;

export const nothingAwaited = { warningId: null, deferredSince: null, nextStepAt: null };
const earlier = (a: Date, b: Date) => (a < b ? a : b);

export const gathering = (now: Date) => ({
  ...nothingAwaited,
  stage: 'gathering' as const,
  waitingUntil: null,
  nextStepAt: later(now, GATHERING_DAYS * DAY),
});

export const ended = (report: Report, stage: 'rejected' | 'cancelled'): Report => ({
  ...report,
  ...nothingAwaited,
  stage,
  waitingUntil: null,
  // The owner may have heard nothing, so what a report sent before it fell apart is put before them.
  awaitsReview: stage === 'rejected' && report.sends.length > 0,
});

/**
 * When an owner's reports that lack their quorum lapse. They do so together, and not while any other has its own:
 * a death that enough people have confirmed is no rumour, and the slowest verifier must not lose the rest.
 */
export function lapseOf(standing: Report[], now: Date): Date {
  const isHeld = standing.some(
    ({ stage, confirmedBy, quorum }) => stage !== 'gathering' && confirmedBy.length >= quorum,
  );
  if (isHeld) return later(now, GATHERING_DAYS * DAY);
  return new Date(Math.max(0, ...standing.map(({ nextStepAt }) => Number(nextStepAt))));
}

/** After a vote, a pause or a resume. A wait that stops is never taken up again: the next one starts from day one. */
export function recounted(report: Report, packageIsActive: boolean, now: Date): Report {
  if (report.confirmedBy.length === 0) return ended(report, 'rejected');
  const hasQuorum = report.confirmedBy.length >= report.quorum;
  if (report.stage === 'gathering') {
    return hasQuorum && packageIsActive ? { ...report, ...nothingAwaited, stage: 'warning' } : report;
  }
  const holds = hasQuorum && (packageIsActive || report.stage === 'confirmed');
  return holds ? report : { ...report, ...gathering(now) };
}

/** The owner always has a whole day after the last reminder, however late that goes. */
export function earliestEnd({ stage, waitingUntil, waitingDays }: Wait, now: Date): Date {
  const end = waitingUntil ?? later(now, waitingDays * DAY);
  const dayFromNow = later(now, DAY);
  return (stage === 'waiting' || stage === 'last_reminder') && end < dayFromNow ? dayFromNow : end;
}

function waitingFor<Of extends Wait>(report: Of, waitingUntil: Date, now: Date): Of {
  const nextReminder = REMINDER_DAYS.map((days) => later(waitingUntil, -days * DAY)).find(
    (moment) => moment > now,
  );
  return {
    ...report,
    ...nothingAwaited,
    waitingUntil,
    stage: nextReminder ? 'waiting' : 'last_day',
    nextStepAt: nextReminder ?? earlier(later(now, LOOK_MS), waitingUntil),
  };
}

/** Minutes until an awaited mail is tried again: three times within the first hour, then hourly. */
export const warningRetryMinutes = (failures: number) => [5, 15, 40][failures - 1] ?? 60;

/** After a try at the awaited mail. Time in which we or our mail server were down is no part of a deferral. */
export function afterWarningTry<Of extends Wait>(report: Of, { outcome, waitedMs }: MailTry, now: Date): Of {
  const out = waitingFor(report, earliestEnd(report, now), now);
  if (outcome === 'accepted' || outcome === 'refused') return out;
  if (!report.deferredSince) return outcome === 'deferred' ? { ...report, deferredSince: now } : report;
  if (outcome !== 'deferred' || waitedMs > MISSED_TRY_MS)
    return { ...report, deferredSince: earlier(later(report.deferredSince, waitedMs), now) };
  return now < later(report.deferredSince, DEFERRAL_MS) ? report : out;
}

/** When `nextStepAt` has come. */
export function stepped(report: Report, lapsesAt: Date, now: Date): Report {
  if (report.stage !== 'gathering') return waitStepped(report, now);
  return lapsesAt > now ? { ...report, nextStepAt: lapsesAt } : ended(report, 'rejected');
}

/** The step of a wait that has begun. */
export function waitStepped<Of extends Wait>(report: Of, now: Date): Of {
  const { stage, waitingUntil, nextStepAt } = report;
  if (!waitingUntil || !nextStepAt) return { ...report, nextStepAt: null };

  const lastReminder: Of = { ...report, ...nothingAwaited, stage: 'last_reminder' };
  if (stage === 'waiting')
    return later(now, DAY) >= waitingUntil ? lastReminder : waitingFor(report, waitingUntil, now);

  // Nobody can cancel while the server is down, so that time is given back: after a long outage, with a new reminder.
  const lateBy = now.getTime() - nextStepAt.getTime();
  if (lateBy >= DAY - LOOK_MS) return lastReminder;
  if (lateBy > LATE_MS)
    return waitingFor(report, earlier(later(waitingUntil, lateBy + LOOK_MS), later(now, DAY)), now);
  return now < waitingUntil
    ? waitingFor(report, waitingUntil, now)
    : { ...report, ...nothingAwaited, stage: 'confirmed' };
}

/** Nobody saw the time of a leap pass, so it is no part of a wait: what was left before it is left after it. */
export function waitAfterLeap<Of extends Wait>(report: Of, { byMs, to }: Leap): Of {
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
