// A mail server that took a mail may still fail to deliver it, and we read no bounces. So the owner hears of silence.
import { formatDay, formatMoment } from '@sealpost/conditions';
import { LINK_DAYS } from '@sealpost/contract';
import { and, desc, eq, inArray, isNotNull, lte, type SQL } from 'drizzle-orm';
import { uniq, uniqBy } from 'es-toolkit';
import type { Context, Database, Transaction } from '../../platform/context';
import { countUse } from '../../platform/operations/rate-counts';
import { DAY, later, MINUTE } from '../../platform/time';
import { notifyOwner } from '../../features/accounts/notices';
import { defineLivingOwnerMail } from '../../features/verification/living-owner-mail';
import { REMINDER_DAYS, STUCK_AFTER_MS } from '../../features/deliveries/link-mail';
import { deliveries, isSend, type StoredDelivery } from '../../features/deliveries/tables';
import { noteTroubles } from '../../features/deputies/troubles';

/** The links of one send go out within moments of each other, and make one notice. */
const TOGETHER_MS = 10 * MINUTE;

const sendsWhere = (db: Database, ownerId: string, ...conditions: SQL[]) =>
  db
    .select()
    .from(deliveries)
    .where(and(eq(deliveries.ownerId, ownerId), isSend, ...conditions))
    .orderBy(desc(deliveries.sentAt));

function lineOf({ address, sentAt, createdAt, codeEnteredAt }: StoredDelivery): string {
  const sent = `${address}, sent on ${formatDay(sentAt ?? createdAt, 'UTC')}`;
  return codeEnteredAt ? `${sent}. It arrived, and its code was entered.` : sent;
}

const listed = (rows: StoredDelivery[]) => ({ list: uniq(rows.map(lineOf)) });

const IF_LOST =
  'An email that nobody has acted on may have bounced or gone to spam, so it is worth asking them. If an address is wrong, correct it under People, then choose Resend under Activity.';
const IF_STUCK =
  'If it needs a key card, they may not have theirs: print it again from their page under People, and hand it over on paper. Otherwise they may have left the page too soon, so it is worth asking them.';

const whatToDo = (rows: StoredDelivery[]) =>
  uniq(rows.map(({ codeEnteredAt }) => (codeEnteredAt ? IF_STUCK : IF_LOST)));

const stuckMail = defineLivingOwnerMail('link-stuck', async ({ db, clock }, ownerId) => {
  const entered = lte(deliveries.codeEnteredAt, later(clock.now(), TOGETHER_MS - STUCK_AFTER_MS));
  const rows = await sendsWhere(db, ownerId, eq(deliveries.status, 'sent'), entered);
  if (rows.length === 0) return null;
  return {
    subject: 'Someone has not been able to open a package',
    blocks: [
      'A package of yours has been reached, but has not opened. Its link went to:',
      listed(rows),
      IF_STUCK,
    ],
  };
});

const unopenedMail = defineLivingOwnerMail('link-unopened', async ({ db, clock }, ownerId) => {
  const aWeekAgo = later(clock.now(), TOGETHER_MS - REMINDER_DAYS.reminder * DAY);
  const rows = await sendsWhere(db, ownerId, eq(deliveries.status, 'sent'), lte(deliveries.sentAt, aWeekAgo));
  if (rows.length === 0) return null;
  return {
    subject: 'A package has not been opened yet',
    blocks: [
      'A week or more has passed, and nobody has opened the link that went to:',
      listed(rows),
      ...whatToDo(rows),
    ],
  };
});

const expiredMail = defineLivingOwnerMail('link-expired', async ({ db, clock }, ownerId) => {
  const rows = await sendsWhere(
    db,
    ownerId,
    inArray(deliveries.status, ['sent', 'expired']),
    lte(deliveries.expiresAt, later(clock.now(), TOGETHER_MS)),
  );
  if (rows.length === 0) return null;
  // After an outage, all that were out at the same time have ended together.
  const recent = rows.filter(({ sentAt }) => Number(rows[0]?.sentAt) - Number(sentAt) < LINK_DAYS * DAY);
  return {
    subject: 'A link has run out unopened',
    blocks: [
      'Nobody opened the link that went to:',
      listed(recent),
      'Nothing is lost: whoever finds that email can still ask for a new link.',
      ...whatToDo(recent),
    ],
  };
});

const renewalMail = defineLivingOwnerMail('renewal-asked', async ({ db }, ownerId) => {
  const list = (await sendsWhere(db, ownerId, isNotNull(deliveries.renewsAt))).flatMap(
    ({ address, renewsAt }) =>
      renewsAt ? `${address}, on ${formatMoment(renewsAt, { timeZone: 'UTC' })} UTC` : [],
  );
  if (list.length === 0) return null;
  return {
    subject: 'Someone has asked for a new link',
    blocks: [
      'The link to a package of yours has ended, after its code was entered, so it may have been read. Unless you refuse, a new link goes to the same address:',
      { list },
      'If that is fine, there is nothing to do. Under Activity you can send it now, or refuse.',
    ],
  };
});

export async function tellOfRenewal(
  context: Context,
  tx: Transaction,
  { ownerId, packageId }: StoredDelivery,
) {
  await notifyOwner(context, tx, { ownerId, packageId, kind: 'renewal_asked' });
  await renewalMail.queue(context, tx, [{ ownerId }]);
}

const SILENCE_MAILS = { link_unopened: unopenedMail, link_stuck: stuckMail, link_expired: expiredMail };

export async function tellOfSilence(
  context: Context,
  tx: Transaction,
  kind: keyof typeof SILENCE_MAILS,
  rows: StoredDelivery[],
) {
  await noteTroubles(tx, rows, context.clock.now());
  const untold = [];
  for (const { ownerId, packageId } of uniqBy(rows, (row) => row.ownerId)) {
    const { count } = await countUse(context, `${kind}:${ownerId}`, TOGETHER_MS, tx);
    if (count === 1) untold.push({ ownerId, packageId, kind });
  }
  await notifyOwner(context, tx, ...untold);
  await SILENCE_MAILS[kind].queue(context, tx, untold);
}
