// How a silence moves from an owner's last word to a met condition. Pure: no database and no clock of its own.
import { CONDITION_LIMITS, monthsAfter } from '@sealpost/conditions';
import { DAY, later, MINUTE } from '../../platform/time';
import type { CheckIn } from '../accounts/check-in-tables';

export const ASKING_DAYS = 30;
export const DAYS_BETWEEN_MAILS = 10;
/** A look that comes later than this shows that the server was down. */
const LATE_MS = 10 * MINUTE;

/** What an owner's active packages wait for. */
export interface Stakes {
  /** One waits on a death that has not been confirmed. */
  awaitsDeath: boolean;
  /** The months of each silence condition that is not yet met. */
  silences: number[];
}

export interface Step {
  after: CheckIn;
  /** The owner is mailed, and nothing counts until that mail is out. */
  asksOwner?: boolean;
  asksOthers?: boolean;
  /** Silence conditions of up to this many months are met now. */
  metMonths?: number;
}

function afterMonths({ quietSince, awayUntil }: CheckIn, months: number): Date {
  const since = (awayUntil && awayUntil > quietSince ? awayUntil : quietSince).toISOString();
  return new Date(monthsAfter(since.slice(0, 10), months) + since.slice(10));
}

const earliest = (moments: Date[]) =>
  moments.length > 0 ? new Date(Math.min(...moments.map(Number))) : null;

/** A silence's three mails fall in the last 30 days of its months. */
const firstMailAt = (checkIn: CheckIn, { awaitsDeath, silences }: Stakes) =>
  earliest([
    ...(awaitsDeath && checkIn.months !== null ? [afterMonths(checkIn, checkIn.months)] : []),
    ...silences.map((months) => later(afterMonths(checkIn, months), -ASKING_DAYS * DAY)),
  ]);

/** Any word from the owner, or of them, starts the count again. */
export const heard = (checkIn: CheckIn, at: Date, now: Date): CheckIn => ({
  ...checkIn,
  quietSince: at > checkIn.quietSince ? at : checkIn.quietSince,
  stage: 'quiet',
  days: 0,
  silentMonths: 0,
  othersAsked: false,
  mailId: null,
  awaited: [],
  nextStepAt: now,
});

const asking = (checkIn: CheckIn): Step => ({ after: { ...checkIn, nextStepAt: null }, asksOwner: true });

/** The three mails have gone unanswered. Each silence gets 30 days of its own, from when its months have passed. */
function unanswered(checkIn: CheckIn, { silences }: Stakes, now: Date): Step {
  const passed = silences.filter((months) => afterMonths(checkIn, months) <= now);
  const told = { ...checkIn, days: 0, othersAsked: true };
  if (passed.length > 0)
    return {
      ...asking({ ...told, stage: 'looking_in', silentMonths: Math.max(...passed) }),
      asksOthers: true,
    };
  const nextStepAt = earliest(silences.map((months) => afterMonths(checkIn, months)));
  return { after: { ...told, stage: 'unanswered', nextStepAt }, asksOthers: !checkIn.othersAsked };
}

/** Once the awaited mail is out at every mailbox. */
export const mailedOut = (checkIn: CheckIn, now: Date): CheckIn => ({
  ...checkIn,
  mailId: null,
  awaited: [],
  nextStepAt: later(now, DAY),
});

/** When `nextStepAt` has come. A day counts only if the server is on time at its end, and mail can be sent. */
export function stepped(checkIn: CheckIn, stakes: Stakes, mailIsUp: boolean, now: Date): Step {
  const { stage, nextStepAt, silentMonths } = checkIn;
  if (stage === 'unanswered') return unanswered(checkIn, stakes, now);
  const asksAt = firstMailAt(checkIn, stakes);
  if (stage === 'quiet') {
    if (asksAt && asksAt <= now) return asking({ ...checkIn, stage: 'asking' });
    return { after: { ...checkIn, nextStepAt: asksAt } };
  }
  // The packages have gone on other conditions, or the death has been confirmed.
  if (!asksAt) return { after: { ...checkIn, stage: 'unanswered', nextStepAt: null } };

  const tomorrow = { ...checkIn, nextStepAt: later(now, DAY) };
  if (!mailIsUp || now.getTime() - Number(nextStepAt) > LATE_MS) return { after: tomorrow };
  const counted = { ...tomorrow, days: checkIn.days + 1 };
  if (stage === 'asking') {
    if (counted.days >= ASKING_DAYS) return unanswered(counted, stakes, now);
    return counted.days % DAYS_BETWEEN_MAILS === 0 ? asking(counted) : { after: counted };
  }
  if (counted.days < CONDITION_LIMITS.lookInDays) return { after: counted };
  const left = { ...stakes, silences: stakes.silences.filter((months) => months > silentMonths) };
  return { ...unanswered(counted, left, now), metMonths: silentMonths };
}
