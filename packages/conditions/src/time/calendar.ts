/**
 * Days on a calendar ("2035-06-01") and times on a clock face ("09:00"), with no zone.
 * All arithmetic is done in UTC, so the zone of the machine never shows through.
 */

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const FIRST_DATE = '1900-01-01';
/** The shipped zone rules end in 2499; this leaves room to add an age to any birth date. */
export const LAST_DATE = '2299-12-31';

/** A moment, as it comes from the wire, the database or a clock. */
export type Instant = Date | string | number;

export const millisOf = (instant: Instant): number =>
  typeof instant === 'number' ? instant : new Date(instant).getTime();

const pad = (value: number) => (value < 10 ? `0${value}` : value);

/** Months count from 1. */
export function dateParts(date: string): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function timeParts(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export const dateFrom = (year: number, month: number, day: number): string =>
  `${year}-${pad(month)}-${pad(day)}`;

const timeFrom = (hour: number, minute: number): string => `${pad(hour)}:${pad(minute)}`;

const daysInMonth = (year: number, month: number) =>
  (Date.UTC(year, month) - Date.UTC(year, month - 1)) / DAY;

export function isCalendarDate(date: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(date) || date < FIRST_DATE || date > LAST_DATE) return false;
  const { year, month, day } = dateParts(date);
  return month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(year, month);
}

export const isClockTime = (time: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(time);

/** The moment at which a clock in UTC shows this date and time. */
export function utcMillis(date: string, time?: string): number {
  const { year, month, day } = dateParts(date);
  if (time === undefined) return Date.UTC(year, month - 1, day);
  const { hour, minute } = timeParts(time);
  return Date.UTC(year, month - 1, day, hour, minute);
}

/** What a clock in UTC shows at this moment. */
export function utcClock(millis: number): { date: string; time: string } {
  const moment = new Date(millis);
  return {
    date: dateFrom(moment.getUTCFullYear(), moment.getUTCMonth() + 1, moment.getUTCDate()),
    time: timeFrom(moment.getUTCHours(), moment.getUTCMinutes()),
  };
}

export const daysAfter = (date: string, days: number): string => utcClock(utcMillis(date) + days * DAY).date;

/** A day that the later month lacks becomes its last day: 31 January, a month on, is 28 February. */
export function monthsAfter(date: string, months: number, day = dateParts(date).day): string {
  const start = dateParts(date);
  const total = start.year * 12 + start.month - 1 + months;
  const year = Math.floor(total / 12);
  const month = (total % 12) + 1;
  return dateFrom(year, month, Math.min(day, daysInMonth(year, month)));
}

export const yearsAfter = (date: string, years: number): string => monthsAfter(date, years * 12);

export const endOfMonth = (date: string): string => monthsAfter(date, 0, 31);

/** Someone born on 29 February has their birthday on the 28th in common years. */
export function ageOn(birthDate: string, date: string): number {
  const years = dateParts(date).year - dateParts(birthDate).year;
  return yearsAfter(birthDate, years) <= date ? years : years - 1;
}
