/** A birth date is a calendar date, or a day and month alone ("--02-11") for someone whose year is not known. */
import { ageOn, dateParts, isCalendarDate, yearsAfter } from './calendar';

/** Every day and month exists in it. */
const LEAP_YEAR = 2000;

export const hasBirthYear = (birthDate: string): boolean => !birthDate.startsWith('--');

export const withoutYear = (date: string): string => `--${date.slice(-5)}`;

/** The day and month of a birth date, as a date that can be formatted or counted from. */
export const inLeapYear = (birthDate: string): string => `${LEAP_YEAR}-${birthDate.slice(-5)}`;

export const isBirthDate = (birthDate: string): boolean =>
  isCalendarDate(hasBirthYear(birthDate) ? birthDate : `${LEAP_YEAR}${birthDate.slice(1)}`);

export const birthYearOf = (birthDate: string): number | undefined =>
  hasBirthYear(birthDate) ? dateParts(birthDate).year : undefined;

/** 29 February becomes the 28th in a common year. */
export const birthdayIn = (birthDate: string, year: number): string =>
  yearsAfter(inLeapYear(birthDate), year - LEAP_YEAR);

export const ageIfKnown = (birthDate: string | null | undefined, date: string): number | undefined =>
  birthDate && hasBirthYear(birthDate) ? ageOn(birthDate, date) : undefined;

export const isBornAfter = (birthDate: string, date: string): boolean =>
  hasBirthYear(birthDate) && birthDate > date;
