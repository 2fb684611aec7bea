import { formatDay, formatMoment, type Reader } from '@sealpost/conditions';
import type { Delivery, FailReason } from '@sealpost/contract';

const FAILURES: Record<FailReason, (address: string) => string> = {
  address_refused: (address) => `${address} was refused. Correct the address and it is sent again.`,
  address_deferred: (address) =>
    `${address} is not taking mail; the mailbox may be full. We try daily for 30 days.`,
  mail_server_down: () => 'Our own mail could not get out. We keep trying every hour.',
  mail_stopped: (address) => `${address} has stopped mail from you.`,
  envelope_unusable: () =>
    'Its sealed address could not be opened. Resend it, or send a copy of the package.',
  item_damaged: () => 'An item in it is damaged on the server. It goes by itself once that is mended.',
};

/** What became of a delivery, in a sentence. */
export function deliveryLine(delivery: Delivery, reader: Reader): string {
  const { status, address, failReason, createdAt, sentAt, openedAt, expiresAt } = delivery;
  const sent = formatMoment(sentAt ?? createdAt, reader);
  const ends = formatDay(expiresAt ?? createdAt, reader.timeZone);
  switch (status) {
    case 'pending':
      return failReason === 'item_damaged' ? FAILURES[failReason](address) : `On its way to ${address}.`;
    case 'sent':
      return `Sent ${sent}, and not opened yet. The link works until ${ends}.`;
    case 'opened':
      return `Opened ${formatMoment(openedAt ?? createdAt, reader)}.`;
    case 'failed':
      return `Due ${sent}. ${FAILURES[failReason ?? 'mail_server_down'](address)}`;
    case 'expired':
      return `Sent ${sent}. The link ended unopened on ${ends}. They can still ask for a new one.`;
    case 'revoked':
      return `The link to ${address} no longer works.`;
  }
}
