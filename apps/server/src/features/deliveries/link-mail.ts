import { LINK_DAYS } from '@sealpost/contract';
import type { Occasion } from '../../platform/mail/courier';
import type { Queued } from '../../platform/outbox/lane';
import { DAY, HOUR, later } from '../../platform/time';
import type { StoredDelivery } from './tables';

/** A queued mail with a link. The token is made only when it is sent. */
export interface LinkMail extends Queued {
  ownerId: string;
  deliveryId: string;
  round: number;
  occasion: Occasion;
}

export const REMINDER_DAYS = { reminder: 7, last_reminder: 23 } as const;

/** How long a recipient has, after entering the code, before the owner hears that it has not opened. */
export const STUCK_AFTER_MS = HOUR;

export const isReminder = ({ occasion }: LinkMail) => occasion in REMINDER_DAYS;

export const firstReminderAt = (sentAt: Date) => later(sentAt, REMINDER_DAYS.reminder * DAY);

export const isUnsent = ({ status }: Pick<StoredDelivery, 'status'>) =>
  status === 'pending' || status === 'failed';

export const expiryOfLinkSent = (at: Date) => later(at, LINK_DAYS * DAY);

/** False once a queued mail has been overtaken: by a revoke, a resend, a visit, or its own earlier run. */
export function isStillWanted(mail: LinkMail, delivery: StoredDelivery, now: Date): boolean {
  const { round, status, failures, expiresAt } = delivery;
  if (round !== mail.round || (expiresAt && expiresAt <= now)) return false;
  return isReminder(mail) ? status === 'sent' : isUnsent(delivery) && failures === mail.failures;
}
