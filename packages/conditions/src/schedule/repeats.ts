import { DAY, dateParts, daysAfter, LAST_DATE, monthsAfter, utcClock, utcMillis } from '../time/calendar';
import { resolveWallTime } from '../time/zones';
import type { ConditionOf } from '../tree/schema';

type Repeat = ConditionOf<'recurring'>['params'];

export interface Occurrence extends ReturnType<typeof resolveWallTime> {
  date: string;
}

/** Counted from the start date, never from the one before, so 31 January → 28 February → 31 March. */
function nthDate({ frequency, startDate, lastDayOfMonth }: Repeat, n: number): string {
  if (frequency === 'weekly') return daysAfter(startDate, n * 7);
  if (frequency === 'yearly') return monthsAfter(startDate, n * 12);
  return monthsAfter(startDate, n, lastDayOfMonth ? 31 : undefined);
}

/** An index at or just before that of the first occurrence from `from` on, found without counting up to it. */
function indexNear({ frequency, startDate }: Repeat, from: number): number {
  // No zone is two days away from UTC.
  const earliest = from - 2 * DAY;
  if (frequency === 'weekly') return Math.ceil((earliest - utcMillis(startDate)) / (7 * DAY));
  const start = dateParts(startDate);
  const { year, month } = dateParts(utcClock(earliest).date);
  return frequency === 'yearly' ? year - start.year : (year - start.year) * 12 + month - start.month;
}

/** The first `limit` occurrences at or after `from`. */
export function occurrencesFrom(repeat: Repeat, from: number, limit: number): Occurrence[] {
  const endDate = repeat.endDate ?? LAST_DATE;
  const found: Occurrence[] = [];
  if (!(from < utcMillis(endDate) + 3 * DAY)) return found;
  for (let n = Math.max(0, indexNear(repeat, from)); found.length < limit; n++) {
    const date = nthDate(repeat, n);
    if (date > endDate) break;
    const resolved = resolveWallTime(date, repeat.time, repeat.timeZone);
    if (resolved.millis >= from) found.push({ ...resolved, date });
  }
  return found;
}
