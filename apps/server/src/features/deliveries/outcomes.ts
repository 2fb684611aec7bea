import type { FailReason } from '@sealpost/contract';
import type { Context, Transaction } from '../../platform/context';
import { among, updateRows } from '../../platform/database/many-rows';
import type { MailTry } from '../../platform/outbox/lane';
import { isPastQuickRetries, type Outcome } from '../../platform/outbox/retries';
import { lockOwners } from '../accounts/owner-lock';
import { tellOfFailures } from './failure-notice';
import { type Happening, recordEvents } from './history';
import { expiryOfLinkSent, firstReminderAt, isReminder, isStillWanted, type LinkMail } from './link-mail';
import { deliveries, type StoredDelivery } from './tables';

const REASONS: Partial<Record<Outcome, FailReason>> = {
  refused: 'address_refused',
  deferred: 'address_deferred',
  unreachable: 'mail_server_down',
  stopped: 'mail_stopped',
  unusable: 'envelope_unusable',
};

function afterTry(
  before: StoredDelivery,
  { outcome, reason, failures, last }: MailTry,
  now: Date,
): StoredDelivery {
  if (outcome === 'accepted') {
    // A preview has had both from the start.
    const expiresAt = before.expiresAt ?? expiryOfLinkSent(now);
    const followUpAt = before.followUpAt ?? firstReminderAt(now);
    return { ...before, status: 'sent', failReason: null, sentAt: now, expiresAt, followUpAt };
  }
  const failReason = REASONS[outcome];
  if (failReason)
    return {
      ...before,
      failures,
      failReason,
      status: last || isPastQuickRetries(failures) ? 'failed' : 'pending',
    };
  if (before.status !== 'pending') return before;
  return { ...before, failReason: reason === 'item_damaged' ? reason : null };
}

/** A mail that went belongs in the history even if a revoke or a visit has overtaken it meanwhile. */
function happeningOf({ mail, outcome }: MailTry & { mail: LinkMail }): Happening[] {
  const { deliveryId: id, round, occasion } = mail;
  if (outcome === 'accepted') {
    const kind = isReminder(mail) ? 'reminded' : occasion === 'renewal' ? 'renewed' : 'mailed';
    return [{ id, round, kind }];
  }
  const reason = REASONS[outcome];
  return reason && !isReminder(mail) ? [{ id, round, kind: 'failed', reason }] : [];
}

/** Writes down how the mail of deliveries fared, and tells owners of new failures. */
export async function recordTries(
  context: Context,
  tx: Transaction,
  tries: (MailTry & { mail: LinkMail })[],
) {
  await lockOwners(
    tx,
    tries.map(({ mail }) => mail),
  );
  const now = context.clock.now();
  await recordEvents(tx, now, tries.flatMap(happeningOf));
  // A reminder's link has already arrived, so how it fares changes nothing else.
  const telling = tries.filter(({ mail }) => !isReminder(mail));
  const ids = telling.map(({ mail }) => mail.deliveryId);
  const rows = await tx.select().from(deliveries).where(among(deliveries.id, ids));
  const byId = new Map(rows.map((row) => [row.id, row]));

  const moves = telling.flatMap((tried) => {
    const before = byId.get(tried.mail.deliveryId);
    return before && isStillWanted(tried.mail, before, now)
      ? { before, after: afterTry(before, tried, now) }
      : [];
  });
  await updateRows(
    tx,
    deliveries,
    ['status', 'failReason', 'failures', 'sentAt', 'expiresAt', 'followUpAt'],
    moves.map(({ after }) => after),
  );
  const failed = moves.flatMap(({ before, after }) =>
    after.status === 'failed' && before.status !== 'failed' && after.occurrence !== null ? after : [],
  );
  await tellOfFailures(context, tx, failed);
}
