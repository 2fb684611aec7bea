// How a silence moves from an owner's last word to a met condition. Pure: no database and no clock of its own.
import { CONDITION_LIMITS, monthsAfter } from '@sealpost/conditions';
import { DAY, later } from '../../platform/time';
import type { CheckIn } from '../accounts/check-in-tables';
import type { Outage } from './tables';

export const ASKING_DAYS = 30;
export const DAYS_BETWEEN_MAILS = 10;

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

/** The end of a wait that would have run from `from` to `until`, once every outage in it has been given back. */
function extended(from: Date, until: Date, outages: Outage[]): Date {
  let [passed, end] = [Number(from), Number(until)];
  for (const { startedAt, endedAt } of outages) {
    const start = Math.max(passed, Number(startedAt));
    if (start >= end) break;
    passed = Math.max(start, Number(endedAt));
    end += passed - start;
  }
  return new Date(end);
}

function afterMonths(
  { quietSince, awayUntil }: CheckIn,
  months: number,
  outages: Outage[],
  lessDays = 0,
): Date {
  const since = awayUntil && awayUntil > quietSince ? awayUntil : quietSince;
  const text = since.toISOString();
  const until = new Date(monthsAfter(text.slice(0, 10), months) + text.slice(10));
  return extended(since, later(until, -lessDays * DAY), outages);
}

const earliest = (moments: Date[]) =>
  moments.length > 0 ? new Date(Math.min(...moments.map(Number))) : null;

/** A silence's three mails fall in the last 30 days of its months. */
const firstMailAt = (checkIn: CheckIn, { awaitsDeath, silences }: Stakes, outages: Outage[]) =>
  earliest([
    ...(awaitsDeath && checkIn.months !== null ? [afterMonths(checkIn, checkIn.months, outages)] : []),
    ...silences.map((months) => afterMonths(checkIn, months, outages, ASKING_DAYS)),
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
  countedFrom: null,
  nextStepAt: now,
});

const asking = (checkIn: CheckIn): Step => ({
  after: { ...checkIn, countedFrom: null, nextStepAt: null },
  asksOwner: true,
});

/** The three mails have gone unanswered. Each silence gets 30 days of its own, from when its months have passed. */
function unanswered(checkIn: CheckIn, { silences }: Stakes, outages: Outage[], now: Date): Step {
  const passed = silences.filter((months) => afterMonths(checkIn, months, outages) <= now);
  const told = { ...checkIn, days: 0, othersAsked: true };
  if (passed.length > 0)
    return {
      ...asking({ ...told, stage: 'looking_in', silentMonths: Math.max(...passed) }),
      asksOthers: true,
    };
  const nextStepAt = earliest(silences.map((months) => afterMonths(checkIn, months, outages)));
  return { after: { ...told, stage: 'unanswered', nextStepAt }, asksOthers: !checkIn.othersAsked };
}

/** How long an owner has after a mail. */
const waitMs = ({ stage }: CheckIn) =>
  (stage === 'asking' ? DAYS_BETWEEN_MAILS : CONDITION_LIMITS.lookInDays) * DAY;

/** Once the awaited mail is out at every mailbox. */
export const mailedOut = (checkIn: CheckIn, now: Date): CheckIn => ({
  ...checkIn,
  mailId: null,
  awaited: [],
  countedFrom: now,
  nextStepAt: later(now, waitMs(checkIn)),
});

/** When `nextStepAt` has come. `outages` are those since the owner was last heard from, oldest first. */
export function stepped(checkIn: CheckIn, stakes: Stakes, outages: Outage[], now: Date): Step {
  const { stage, countedFrom, silentMonths } = checkIn;
  if (stage === 'unanswered') return unanswered(checkIn, stakes, outages, now);
  const asksAt = firstMailAt(checkIn, stakes, outages);
  if (stage === 'quiet') {
    if (asksAt && asksAt <= now) return asking({ ...checkIn, stage: 'asking' });
    return { after: { ...checkIn, nextStepAt: asksAt } };
  }
  // The packages have gone on other conditions, or the death has been confirmed.
  if (!asksAt) return { after: { ...checkIn, stage: 'unanswered', nextStepAt: null } };
  if (!countedFrom) return asking(checkIn);

  const endsAt = extended(countedFrom, later(countedFrom, waitMs(checkIn)), outages);
  if (endsAt > now) return { after: { ...checkIn, nextStepAt: endsAt } };
  if (stage === 'asking') {
    const days = checkIn.days + DAYS_BETWEEN_MAILS;
    return days < ASKING_DAYS ? asking({ ...checkIn, days }) : unanswered(checkIn, stakes, outages, now);
  }
  const left = { ...stakes, silences: stakes.silences.filter((months) => months > silentMonths) };
  return { ...unanswered(checkIn, left, outages, now), metMonths: silentMonths };
}
