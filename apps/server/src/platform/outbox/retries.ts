import type { CourierResult } from '../mail/courier';
import type { MailFailure } from '../mail/mailer';
import { DAY, later, MINUTE } from '../time';

/** How a mail fared. `unprepared`: writing it threw an error. */
export type Outcome = CourierResult['outcome'] | 'stopped' | 'capped' | 'unprepared';

/** Minutes until the next try of a mail that has now failed this often, or null to give up. */
export type RetryMinutes = (failures: number, outcome: MailFailure) => number | null;

/** Minutes before each of the three retries that fall within the first hour. */
const QUICK_RETRIES = [5, 15, 35];
const DAILY_RETRIES = 30;

/** Whether a mail that has failed this often counts as failed, though it may still be tried again. */
export const isPastQuickRetries = (failures: number) => failures > QUICK_RETRIES.length;

/** True where the mail was put off before any mail server saw it, which uses up no try. */
export const isPostponed = (outcome: Outcome) =>
  outcome === 'held' || outcome === 'capped' || outcome === 'unprepared';

/** True where only the operator can mend what kept the mail from going. */
export const isOurFault = (outcome: Outcome) =>
  outcome === 'held' || outcome === 'unreachable' || outcome === 'unprepared';

const usualRetryMinutes: RetryMinutes = (failures, outcome) => {
  const quick = QUICK_RETRIES[failures - 1];
  if (quick !== undefined) return quick;
  if (outcome === 'unreachable') return 60;
  return outcome === 'deferred' && failures <= QUICK_RETRIES.length + DAILY_RETRIES ? 24 * 60 : null;
};

/** The count of failures after this outcome, and when the mail is tried again, if ever. */
export function nextTry(
  outcome: Outcome,
  failures: number,
  now: Date,
  retryMinutes = usualRetryMinutes,
): { failures: number; retryAt: Date | null } {
  switch (outcome) {
    case 'accepted':
    case 'stopped':
    case 'unusable':
      return { failures, retryAt: null };
    case 'unprepared':
      return { failures, retryAt: later(now, MINUTE) };
    case 'held':
      return { failures, retryAt: later(now, 5 * MINUTE) };
    case 'capped':
      return { failures, retryAt: later(now, DAY - (now.getTime() % DAY)) };
    default: {
      // A fault of ours says nothing of the address, so it uses up none of the daily tries.
      const count = outcome === 'unreachable' && isPastQuickRetries(failures) ? failures : failures + 1;
      const minutes = retryMinutes(count, outcome);
      return { failures: count, retryAt: minutes === null ? null : later(now, minutes * MINUTE) };
    }
  }
}

/** The same for a mail that was taken and then came back. Its mail server has made the quick retries itself. */
export function afterBounce(outcome: 'refused' | 'deferred', failures: number, now: Date) {
  const isFirst = !isPastQuickRetries(failures);
  return { ...nextTry(outcome, Math.max(failures, QUICK_RETRIES.length), now), isFirst };
}
