import { countOf, formatDay, formatMoment, type Reader } from '@sealpost/conditions';
import type { Delivery, DeliveryEvent, FailReason, Mailing } from '@sealpost/contract';

const FAILURES: Record<FailReason, (address: string) => string> = {
  address_refused: (address) => `${address} was refused. Correct the address and it is sent again.`,
  address_deferred: (address) =>
    `${address} is not taking mail; the mailbox may be full. We try daily for 30 days.`,
  mail_server_down: () => 'Our own mail could not get out. We keep trying.',
  mail_stopped: (address) => `${address} has stopped mail from you.`,
  envelope_unusable: () =>
    'Its sealed address could not be opened. Resend it, or send a copy of the package.',
  item_damaged: () => 'An item in it is damaged on the server. It goes by itself once that is mended.',
};

const REASONS: Record<NonNullable<DeliveryEvent['reason']>, string> = {
  address_refused: 'the address was refused',
  address_deferred: 'the mailbox was not taking mail',
  mail_server_down: 'our mail could not get out',
  mail_stopped: 'they had stopped your mail',
  envelope_unusable: 'its sealed address could not be opened',
  item_damaged: 'an item was damaged',
  revoked: 'you revoked it',
  address_changed: 'their address was changed',
  person_deleted: 'the person was deleted',
  items_deleted: 'all that it held was deleted',
  package_deleted: 'the package was deleted',
  restored: 'the server was restored from a backup',
  moved: 'your vault moved to this server',
};

const EVENTS: Record<DeliveryEvent['kind'], string> = {
  failed: 'Not sent',
  mailed: 'Emailed',
  reminded: 'Reminded',
  code_entered: 'Code entered',
  opened: 'Opened',
  expired: 'Link ran out',
  renewal_asked: 'New link asked for',
  renewed: 'New link emailed on request',
  ended: 'Link ended',
};

const eventIn = (mailing: Mailing | undefined, wanted: DeliveryEvent['kind']) =>
  mailing?.events.find(({ kind }) => kind === wanted);

/** Where a delivery stands, which is finer than its status. */
export function standingOf({ status, failReason, codeEnteredAt, history }: Delivery) {
  if (status === 'pending' && failReason) return failReason === 'item_damaged' ? 'held' : 'delayed';
  if (eventIn(history.at(-1), 'ended')?.reason === 'moved') return 'moved';
  if (status === 'sent' && codeEnteredAt) return 'stuck';
  // Release 0.1.0 called it opened once the code was entered.
  if (status === 'opened' && !eventIn(history.at(-1), 'opened')) return 'code_entered';
  return status;
}

/** Where a delivery stands, in a sentence. */
export function deliveryLine(delivery: Delivery, reader: Reader): string {
  const { address, failReason, createdAt, sentAt, codeEnteredAt, openedAt, expiresAt, history } = delivery;
  const moment = (at: string | null) => formatMoment(at ?? createdAt, reader);
  const ends = formatDay(expiresAt ?? createdAt, reader.timeZone);
  const failure = FAILURES[failReason ?? 'mail_server_down'](address);
  const mailing = history.at(-1);
  const unopened = openedAt ? 'not opened since' : 'not opened yet';
  switch (standingOf(delivery)) {
    case 'pending':
      return `On its way to ${address}.`;
    case 'held':
    case 'delayed':
      return failure;
    case 'sent':
      return `Sent ${moment(sentAt)}, and ${unopened}. The link works until ${ends}.`;
    case 'stuck': {
      const why = mailing?.keyCard
        ? 'They may not have their key card.'
        : 'They may have left the page too soon.';
      return `The code was entered ${moment(codeEnteredAt)}, but it has not opened. ${why} The link works until ${ends}.`;
    }
    case 'code_entered':
      return `The code was entered ${moment(openedAt)}.`;
    case 'opened':
      return `Opened ${moment(eventIn(mailing, 'opened')?.firstAt ?? openedAt)}.`;
    case 'failed':
      return `Due ${moment(createdAt)}. ${failure}`;
    case 'expired':
      return `Sent ${moment(sentAt)}. The link ended unopened on ${ends}. They can still ask for a new one.`;
    case 'moved':
      return sentAt
        ? `Sent ${moment(sentAt)}, before your vault moved here. Its link is with the old server.`
        : `Due ${moment(createdAt)}, and not yet sent to ${address} when your vault was copied. It will not go from here.`;
    case 'revoked': {
      const reason = eventIn(mailing, 'ended')?.reason;
      const why = reason ? `: ${REASONS[reason]}` : '';
      return !sentAt && eventIn(mailing, 'failed') && !eventIn(mailing, 'mailed')
        ? `It was never sent to ${address}, and has ended${why}.`
        : `The link to ${address} no longer works${why}.`;
    }
  }
}

/** Each look at it that the line above does not tell of, so that no later change hides one. */
export function earlierVisits(delivery: Delivery, reader: Reader): string[] {
  const isTold = ['opened', 'code_entered', 'stuck'].includes(standingOf(delivery));
  return delivery.history.slice(0, isTold ? -1 : undefined).flatMap((mailing) => {
    const { kind, firstAt } = eventIn(mailing, 'opened') ?? eventIn(mailing, 'code_entered') ?? {};
    const what = kind === 'opened' ? 'It was opened' : 'Its code was entered';
    return firstAt ? `${what} by ${mailing.address} on ${formatMoment(firstAt, reader)}.` : [];
  });
}

/** What happened, and when. */
export function eventWords({ kind, reason, firstAt, lastAt, times }: DeliveryEvent, reader: Reader) {
  // This server can't tell whether the old one has ended the link.
  const happened = reason === 'moved' ? 'Nothing later is known' : EVENTS[kind];
  const what = reason ? `${happened}: ${REASONS[reason]}` : happened;
  if (!firstAt || !lastAt) return { what, when: 'The time was not recorded' };
  const [first, last] = [formatMoment(firstAt, reader), formatMoment(lastAt, reader)];
  if (times === 1) return { what, when: first };
  return {
    what,
    when: `${countOf(times, 'time')}: ${first === last ? first : `first ${first}, last ${last}`}`,
  };
}

/** Some titles, and how many items they leave out. */
export function titlesLine(titles: string[], itemCount: number): string {
  const more = itemCount - titles.length;
  return titles.join(', ') + (more > 0 ? ` and ${more} more` : '');
}
