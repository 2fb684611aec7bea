import { DAY } from '../../platform/time';

/** To the nearest day, as in "14 days". The last day is "24 hours". */
export function daysInWords(milliseconds: number): string {
  const days = Math.round(milliseconds / DAY);
  return days > 1 ? `${days} days` : '24 hours';
}
