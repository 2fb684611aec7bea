import { birthdayIn, birthYearOf } from '../time/birth-dates';
import {
  DAY,
  dateParts,
  daysAfter,
  FIRST_DATE,
  type Instant,
  LAST_DATE,
  millisOf,
  monthsAfter,
  utcClock,
  utcMillis,
} from '../time/calendar';
import { resolveWallTime } from '../time/zones';
import { countsYears, type Repeat } from '../tree/kinds';
import type { ConditionOf } from '../tree/schema';
import { isSound } from '../problems/flaws';
import { birthDateFor, type Facts } from './facts';

/** One of the times that a repeat falls. */
export interface Occasion extends ReturnType<typeof resolveWallTime> {
  /**
   * Names it within its repeat, whatever becomes of the time, the zone or the birth date: the count from the start
   * date (which is 0), the age for birthdays that name an age, and the calendar year for those that do not.
   */
  key: number;
  /** In the repeat's zone. */
  date: string;
}

/** The dates of a repeat, by key. */
interface Series {
  firstKey: number;
  lastDate: string;
  dateOf: (key: number) => string;
  /** A key at or just before that of the first date from this moment on, found without counting up to it. */
  keyNear: (millis: number) => number;
}

const yearAt = (millis: number) => new Date(millis).getUTCFullYear();

function calendarSeries({ params }: ConditionOf<'recurring'>): Series {
  const { frequency, startDate, endDate = LAST_DATE, lastDayOfMonth } = params;
  return {
    firstKey: 0,
    lastDate: endDate,
    // Counted from the start date, never from the one before, so 31 January → 28 February → 31 March.
    dateOf(count) {
      if (frequency === 'weekly') return daysAfter(startDate, count * 7);
      if (frequency === 'yearly') return monthsAfter(startDate, count * 12);
      return monthsAfter(startDate, count, lastDayOfMonth ? 31 : undefined);
    },
    keyNear(millis) {
      if (frequency === 'weekly') return Math.ceil((millis - utcMillis(startDate)) / (7 * DAY));
      const start = dateParts(startDate);
      const { year, month } = dateParts(utcClock(millis).date);
      return frequency === 'yearly' ? year - start.year : (year - start.year) * 12 + month - start.month;
    },
  };
}

function birthdaySeries(repeat: ConditionOf<'birthdays'>, birthDate: string): Series {
  const { fromAge = 1, toAge } = repeat.params;
  const born = birthYearOf(birthDate) ?? dateParts(FIRST_DATE).year;
  const yearOfKeyZero = countsYears(repeat) ? born : 0;
  return {
    firstKey: born + fromAge - yearOfKeyZero,
    lastDate: toAge === undefined ? LAST_DATE : birthdayIn(birthDate, born + toAge),
    dateOf: (key) => birthdayIn(birthDate, yearOfKeyZero + key),
    keyNear: (millis) => yearAt(millis) - yearOfKeyZero,
  };
}

function seriesOf(repeat: Repeat, facts: Pick<Facts, 'birthDates'>): Series | undefined {
  if (repeat.kind === 'recurring') return calendarSeries(repeat);
  const birthDate = birthDateFor(repeat, facts);
  return birthDate ? birthdaySeries(repeat, birthDate) : undefined;
}

/** The first `limit` occasions from `from` to `until` inclusive, of a repeat that is known to be sound. */
export function occasionsFrom(
  repeat: Repeat,
  facts: Pick<Facts, 'birthDates'>,
  from: number,
  limit: number,
  until = Infinity,
): Occasion[] {
  const series = seriesOf(repeat, facts);
  const found: Occasion[] = [];
  if (!series || !(from < utcMillis(series.lastDate) + 3 * DAY)) return found;
  // No zone is two days away from UTC.
  const near = from === -Infinity ? from : series.keyNear(from - 2 * DAY);
  for (let key = Math.max(series.firstKey, near); found.length < limit; key++) {
    const date = series.dateOf(key);
    if (date > series.lastDate) break;
    const resolved = resolveWallTime(date, repeat.params.time, repeat.params.timeZone);
    if (resolved.millis > until) break;
    if (resolved.millis >= from) found.push({ ...resolved, key, date });
  }
  return found;
}

/**
 * A repeat's occasions in order, whatever else its tree waits for. Both ends of the span are included.
 * There are none while the repeat is unfinished or lacks a birth date that it needs.
 */
export function occasionsOf(
  repeat: Repeat,
  birthDates: Facts['birthDates'],
  {
    from = -Infinity,
    until = Infinity,
    limit = Infinity,
  }: { from?: Instant; until?: Instant; limit?: number },
): Occasion[] {
  return isSound(repeat) ? occasionsFrom(repeat, { birthDates }, millisOf(from), limit, millisOf(until)) : [];
}

/** The occasion with this key, unless it is outside the repeat's dates or ages. */
export function occasionWithKey(
  repeat: Repeat,
  birthDates: Facts['birthDates'],
  key: number,
): Occasion | undefined {
  const series = isSound(repeat) ? seriesOf(repeat, { birthDates }) : undefined;
  if (!series || key < series.firstKey || key > series.keyNear(utcMillis(series.lastDate))) return undefined;
  const date = series.dateOf(key);
  if (date > series.lastDate) return undefined;
  return { ...resolveWallTime(date, repeat.params.time, repeat.params.timeZone), key, date };
}

/** The year of someone's next birthday at this time of day, which may be later today. */
export function nextBirthdayYear(
  birthDate: string,
  { time, timeZone }: { time: string; timeZone: string },
  now: Instant,
): number {
  let year = Math.max(yearAt(millisOf(now)) - 1, (birthYearOf(birthDate) ?? 0) + 1);
  while (resolveWallTime(birthdayIn(birthDate, year), time, timeZone).millis <= millisOf(now)) year++;
  return year;
}
