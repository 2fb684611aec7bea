import { isBirthDate } from '@sealpost/conditions';

/** Someone from an address book, as it has them. The form that they fill checks the rest. */
export interface Contact {
  name: string;
  /** The preferred one first. */
  emails: string[];
  birthDate?: string;
  /** A birthday that is no whole day, such as "spring 1950". */
  unreadBirthday?: string;
}

/** Apple stores a birthday with no year under 1604, and other address books under 0 or 1. */
const LAST_STAND_IN_YEAR = 1604;

/** `month` counts from 1. Undefined if there is no such day. */
export function birthDateOf({ year, month, day }: { year?: number | null; month: number; day: number }) {
  const dayOfYear = [month, day].map((part) => String(part).padStart(2, '0')).join('-');
  const date = `${year && year > LAST_STAND_IN_YEAR ? year : '-'}-${dayOfYear}`;
  return isBirthDate(date) ? date : undefined;
}
