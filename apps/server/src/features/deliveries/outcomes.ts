import type { FailReason } from '@sealpost/contract';
import { lockOwners } from '../accounts/owner-lock';
import { among, updateRows } from '../../platform/database/many-rows';
import type { Context, Transaction } from '../../platform/context';
import type { CourierResult } from '../../platform/mail/courier';
import { capLiftsAt } from '../people/mail-cap';
import { countFailure, isPastQuickRetries, usualRetryMinutes } from '../../platform/outbox/retries';
import { DAY, later, MINUTE } from '../../platform/time';
import { tellOfFailures } from './failure-notice';
import { expiryOfLinkSent, isReminder, isStillWanted, type LinkMail, REMINDER_DAYS } from './link-mail';
import { deliveries, type StoredDelivery } from './tables';

export interface Attempt {
  mail: LinkMail;
  outcome: CourierResult['outcome'] | 'stopped' | 'capped';
}

interface Retry {
  mail: LinkMail;
  at: Date;
}

const HELD_RETRY_MINUTES = 5;

const REASONS = {
  refused: 'address_refused',
  deferred: 'address_deferred',
  unreachable: 'mail_server_down',
  stopped: 'mail_stopped',
  unusable: 'envelope_unusable',
} as const satisfies Record<string, FailReason>;

/** What an attempt makes of its delivery, and when to try again. Being held or capped uses up no try. */
function consequences(
  { mail: { blockedSince, ...mail }, outcome }: Attempt,
  before: StoredDelivery,
  now: Date,
): { after?: StoredDelivery; retry?: Retry } {
  if (outcome === 'held') {
    // Nobody seals a reminder to a new key, so one that is held is nothing that the operator could mend.
    const held = isReminder(mail) ? mail : { ...mail, blockedSince: blockedSince ?? now.toISOString() };
    return { retry: { mail: held, at: later(now, HELD_RETRY_MINUTES * MINUTE) } };
  }
  if (outcome === 'capped') return { retry: { mail, at: capLiftsAt(now) } };
  if (outcome === 'accepted') {
    // A preview has had both from the start.
    const expiresAt = before.expiresAt ?? expiryOfLinkSent(now);
    const followUpAt = before.followUpAt ?? later(now, REMINDER_DAYS.reminder * DAY);
    return { after: { ...before, status: 'sent', failReason: null, sentAt: now, expiresAt, followUpAt } };
  }
  const failures = countFailure(mail.failures, outcome);
  const minutes =
    outcome === 'stopped' || outcome === 'unusable' ? null : usualRetryMinutes(failures, outcome);
  const status = minutes === null || isPastQuickRetries(failures) ? 'failed' : 'pending';
  return {
    after: { ...before, status, failures, failReason: REASONS[outcome] },
    retry: minutes === null ? undefined : { mail: { ...mail, failures }, at: later(now, minutes * MINUTE) },
  };
}

/** Writes down how attempts ended, tells owners of new failures, and gives the mail to queue again. */
export async function recordAttempts(
  context: Context,
  tx: Transaction,
  attempts: Attempt[],
): Promise<Retry[]> {
  await lockOwners(
    tx,
    attempts.map(({ mail }) => mail),
  );
  const now = context.clock.now();
  const rows = await tx
    .select()
    .from(deliveries)
    .where(
      among(
        deliveries.id,
        attempts.map(({ mail }) => mail.deliveryId),
      ),
    );
  const byId = new Map(rows.map((row) => [row.id, row]));

  const changed: StoredDelivery[] = [];
  const failed: StoredDelivery[] = [];
  const retries: Retry[] = [];
  for (const attempt of attempts) {
    const before = byId.get(attempt.mail.deliveryId);
    if (!before || !isStillWanted(attempt.mail, before, now)) continue;
    const { after, retry } = consequences(attempt, before, now);
    if (retry) retries.push(retry);
    // The link has already arrived, so how its reminder fares changes nothing.
    if (!after || isReminder(attempt.mail)) continue;
    changed.push(after);
    if (after.status === 'failed' && before.status !== 'failed' && after.occurrence !== null)
      failed.push(after);
  }
  await updateRows(
    tx,
    deliveries,
    ['status', 'failReason', 'failures', 'sentAt', 'expiresAt', 'followUpAt'],
    changed,
  );
  await tellOfFailures(context, tx, failed);
  return retries;
}
