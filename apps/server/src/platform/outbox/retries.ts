import type { MailFailure } from '../mail/mailer';

/** Minutes before each of the three retries that fall within the first hour. */
const QUICK_RETRIES = [5, 15, 35];
const DAILY_RETRIES = 30;

/** Whether a mail that has failed this often counts as failed, though it may still be tried again. */
export const isPastQuickRetries = (failures: number) => failures > QUICK_RETRIES.length;

/**
 * The count after one more failure. Our own mail server being down says nothing of the address, and the owner may
 * not be there to resend, so it uses up none of the daily tries.
 */
export const countFailure = (failures: number, outcome: string) =>
  outcome === 'unreachable' && isPastQuickRetries(failures) ? failures : failures + 1;

/** Minutes until the next try of a mail that has now failed this often, or null to give up. */
export function usualRetryMinutes(failures: number, outcome: MailFailure): number | null {
  const quick = QUICK_RETRIES[failures - 1];
  if (quick !== undefined) return quick;
  if (outcome === 'unreachable') return 60;
  return outcome !== 'refused' && failures <= QUICK_RETRIES.length + DAILY_RETRIES ? 24 * 60 : null;
}
