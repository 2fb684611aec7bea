import { countOf } from '@sealpost/conditions';
import { DAY, HOUR } from '../../platform/time';

/** To the nearest day, as in "14 days". The last day is told in hours. */
export function timeInWords(milliseconds: number): string {
  const days = Math.round(milliseconds / DAY);
  if (days > 1) return `${days} days`;
  const hours = Math.min(24, Math.round(milliseconds / HOUR));
  return hours > 0 ? countOf(hours, 'hour') : 'less than an hour';
}
