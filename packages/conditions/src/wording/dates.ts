import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { hasBirthYear, inLeapYear } from '../time/birth-dates';
import {
  dateFrom,
  dateParts,
  DAY,
  HOUR,
  type Instant,
  millisOf,
  MINUTE,
  timeParts,
  utcMillis,
} from '../time/calendar';
import { clockAt, offsetAt } from '../time/zones';

/** Whoever reads the words: their zone, and whether their clock has 12 hours. */
export interface Reader {
  timeZone: string;
  hour12?: boolean;
}

// Each TZDate asks Intl for its offset, which is slow on a phone, so each name is worked out once.
const names = new Map<string, string>();

/** The name of a date's month, weekday or day. `index` says which of them it is. */
function named(date: string, pattern: 'MMMM' | 'MMM' | 'EEEE' | 'do', index: number): string {
  const key = pattern + index;
  // A fixed offset, because the runtime's rules for named zones may be stale or missing.
  const name = names.get(key) ?? format(new TZDate(utcMillis(date), '+00:00'), pattern);
  names.set(key, name);
  return name;
}

/** "17 May 2045", or as `style` says: "Wednesday 17 May 2045", "17 May", "May", "Wednesday", "17th". */
export function formatDate(
  date: string,
  style: 'full' | 'weekday' | 'dayMonth' | 'month' | 'dayName' | 'ordinal' = 'full',
): string {
  const { year, month, day } = dateParts(date);
  switch (style) {
    case 'full':
      return `${formatDate(date, 'dayMonth')} ${year}`;
    case 'weekday':
      return `${formatDate(date, 'dayName')} ${formatDate(date)}`;
    case 'dayMonth':
      return `${day} ${named(date, 'MMMM', month)}`;
    case 'month':
      return named(date, 'MMM', month);
    case 'dayName':
      return named(date, 'EEEE', new Date(utcMillis(date)).getUTCDay());
    case 'ordinal':
      return named(date, 'do', day);
  }
}

/** "February" for 2. */
export const formatMonth = (month: number): string => named(dateFrom(2000, month, 1), 'MMMM', month);

/** "17 May 2020", or "17 May" when the year is not known. */
export const formatBirthDate = (birthDate: string): string =>
  hasBirthYear(birthDate) ? formatDate(birthDate) : formatDate(inLeapYear(birthDate), 'dayMonth');

/** "09:00" or "9:00 am". */
export function formatTime(time: string, hour12 = false): string {
  if (!hour12) return time;
  const { hour } = timeParts(time);
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Devices still report some zones by names that their cities have given up. */
const CITY_NAMES = new Map([
  ['Calcutta', 'Kolkata'],
  ['Kiev', 'Kyiv'],
  ['Katmandu', 'Kathmandu'],
  ['Saigon', 'Ho Chi Minh City'],
  ['Ho_Chi_Minh', 'Ho Chi Minh City'],
  ['Rangoon', 'Yangon'],
  ['Godthab', 'Nuuk'],
  ['Sao_Paulo', 'São Paulo'],
  ['St_Johns', 'St John’s'],
]);

/** "Toronto" for America/Toronto. */
export function zoneCity(timeZone: string): string {
  // The sign in these names is the reverse of the usual one.
  const fixed = /^Etc\/GMT([+-])(\d+)$/.exec(timeZone);
  if (fixed) return `UTC${fixed[1] === '+' ? '−' : '+'}${fixed[2]}`;
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return CITY_NAMES.get(city) ?? city.replace(/_/g, ' ');
}

/** "Toronto time", or "UTC". */
export function formatZone(timeZone: string): string {
  const city = zoneCity(timeZone);
  return /^(UTC|GMT)/.test(city) ? city : `${city} time`;
}

/** The day of a moment in a zone: "17 May 2045". */
export const formatDay = (instant: Instant, timeZone: string): string =>
  formatDate(clockAt(instant, timeZone).date);

/** A moment on the reader's own clock: "17 May 2045, 09:00". */
export function formatMoment(instant: Instant, { timeZone, hour12 }: Reader): string {
  const { date, time } = clockAt(instant, timeZone);
  return `${formatDate(date)}, ${formatTime(time, hour12)}`;
}

/** "11 March, 08:00 for you", with only as much of the date as differs. Nothing when the two clocks agree. */
export function formatOwnClock(instant: Instant, timeZone: string, reader: Reader): string | undefined {
  const there = clockAt(instant, timeZone);
  const here = clockAt(instant, reader.timeZone);
  const time = `${formatTime(here.time, reader.hour12)} for you`;
  if (here.date === there.date) return here.time === there.time ? undefined : time;
  const sameYear = here.date.slice(0, 4) === there.date.slice(0, 4);
  return `${formatDate(here.date, sameYear ? 'dayMonth' : 'full')}, ${time}`;
}

/** "in 11 years", "3 days ago", "now". */
export function formatCountdown(instant: Instant, now: Instant): string {
  const distance = Math.abs(millisOf(instant) - millisOf(now));
  if (distance < MINUTE) return millisOf(instant) > millisOf(now) ? 'in 1 minute' : 'now';
  // "In 1 month" for 44 days, or "in 1 year" for 17 months, is too rough to plan by.
  const months = distance < 700 * DAY ? 'month' : 'year';
  const unit = distance < DAY ? undefined : distance < 60 * DAY ? 'day' : months;
  return formatDistanceStrict(millisOf(instant), millisOf(now), { addSuffix: true, unit });
}

/** "16 h ahead of you", "5 h 30 min behind you", "same time as you". */
export function formatZoneGap(timeZone: string, reader: Reader, now: Instant): string {
  const gap = offsetAt(millisOf(now), timeZone) - offsetAt(millisOf(now), reader.timeZone);
  if (gap === 0) return 'same time as you';
  const hours = Math.floor(Math.abs(gap) / HOUR);
  const minutes = (Math.abs(gap) % HOUR) / MINUTE;
  const size = [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
  return `${size} ${gap > 0 ? 'ahead of' : 'behind'} you`;
}
