// What an owner is told of a repeat between its sends. Each package stores when to look next, so none is scanned.
import { upcomingDeliveries, type Facts } from '@sealpost/conditions';
import {
  type BirthDates,
  canRunOut,
  factsAt,
  filledOccasions,
  frequencyOf,
  isLive,
  isPlanner,
  plannedRepeat,
  plannerOccasions,
  type PlannerOccasion,
  sendsLeft,
  unsentOccasions,
  waitingOccasions,
} from '@sealpost/contract';
import { DAY, later } from '../../platform/time';
import type { WholePackage } from './contents';
import type { StoredPackage } from './tables';

export interface Reminder extends Partial<Pick<PlannerOccasion, 'date' | 'age'>> {
  kind: 'nothing_new_soon' | 'occasion_empty' | 'occasion_passed';
}

const SHORT_NOTICE_MS = 3 * DAY;
const LONG_NOTICE_MS = 30 * DAY;

/** A letter that is written once a year takes longer than adding this month's photos. */
function noticeMsOf(row: StoredPackage): number {
  const repeat = isPlanner(row) ? plannedRepeat(row.conditionTree) : undefined;
  return repeat && frequencyOf(repeat) === 'yearly' ? LONG_NOTICE_MS : SHORT_NOTICE_MS;
}

/** A planner's occasions count even while it waits for a death or is paused, because its items stay tied to them. */
function firstAfter(moment: Date, row: StoredPackage, facts: Facts): Date | undefined {
  if (isPlanner(row))
    return plannerOccasions(row.conditionTree, facts.birthDates, { from: later(moment, 1), limit: 1 })[0]?.at;
  if (row.state !== 'active') return undefined;
  return upcomingDeliveries(row.conditionTree, { ...facts, evaluatedUntil: moment, onceSent: true }, 1)[0];
}

/** When there may next be something to tell. What it holds is looked at only then, since an item can be deleted. */
export function nextReminderAt(row: StoredPackage, birthDates: BirthDates, now: Date): Date | null {
  if (!isLive(row.state) || !canRunOut(row)) return null;
  const facts = factsAt(row, birthDates, now);
  const noticeMs = noticeMsOf(row);
  const noticed = firstAfter(later(now, noticeMs), row, facts);
  const moments = [noticed && later(noticed, -noticeMs), isPlanner(row) && firstAfter(now, row, facts)];
  const soonest = Math.min(...moments.map((moment) => (moment ? moment.getTime() : Infinity)));
  return soonest === Infinity ? null : new Date(soonest);
}

/** What there is to tell of the time from `since` to now, which an outage can make long. */
export function remindersOf(row: WholePackage, birthDates: BirthDates, since: Date, now: Date): Reminder[] {
  if (!isLive(row.state) || !canRunOut(row)) return [];
  const facts = factsAt(row, birthDates, now);
  const noticeMs = noticeMsOf(row);
  const coming = firstAfter(new Date(Math.max(since.getTime() + noticeMs - 1, now.getTime())), row, facts);
  const soon = coming && coming <= later(now, noticeMs) ? coming : undefined;
  if (!isPlanner(row)) return soon && sendsLeft(row) === 0 ? [{ kind: 'nothing_new_soon' }] : [];

  const waiting = new Set(waitingOccasions(row, birthDates, now).map(({ key }) => key));
  const passed = unsentOccasions(row, birthDates).filter(({ key, at }) => at >= since && !waiting.has(key));
  const filled = new Set(filledOccasions(row, birthDates).map(({ key }) => key));
  const noticed = soon ? plannerOccasions(row.conditionTree, birthDates, { from: soon, limit: 1 }) : [];
  return [
    ...passed.map(({ date, age }) => ({ kind: 'occasion_passed' as const, date, age })),
    ...noticed
      .filter(({ key }) => !filled.has(key))
      .map(({ date, age }) => ({ kind: 'occasion_empty' as const, date, age })),
  ];
}
