import { countOf } from './names';

/** A delay as people say it: "10 days", "3 months" for 90, "1 year" for 365. */
export function formatDelay(days: number): string {
  if (days > 0 && days % 365 === 0) return countOf(days / 365, 'year');
  return days >= 30 && days < 360 && days % 30 === 0 ? countOf(days / 30, 'month') : countOf(days, 'day');
}

/** "3 months have passed", "1 year has passed". */
export function delayPassed(days: number): string {
  const delay = formatDelay(days);
  return `${delay} ${delay.endsWith('s') ? 'have' : 'has'} passed`;
}
