import { isTimeZone } from '@sealpost/conditions';
import { and, gte } from 'drizzle-orm';
import { lockOwners } from '../accounts/owner-lock';
import { among, insertRows } from '../../platform/database/many-rows';
import { hashToken, newToken } from '../../platform/tokens';
import type { Context, Transaction } from '../../platform/context';
import type { Order } from '../../platform/mail/courier';
import { countBeganAt, overDailyCap } from '../people/mail-cap';
import { stoppedAmong, stopTokenFor } from '../people/mail-stops';
import { expiryOfLinkSent, isStillWanted, type LinkMail } from './link-mail';
import type { Attempt } from './outcomes';
import { selectWhole, type WholeDelivery } from './snapshots';
import { deliveries, links } from './tables';

interface Wanted extends WholeDelivery {
  mail: LinkMail;
  ownerId: string;
  address: string;
}

function orderFor(context: Context, wanted: Wanted, now: Date): Order {
  const { mail, delivery, wraps, snapshot, recipient } = wanted;
  return {
    occasion: mail.occasion,
    packageId: delivery.packageId,
    recipientId: recipient.id,
    envelope: wraps.envelope,
    courierKeyId: wraps.courierKeyId,
    address: delivery.address,
    token: newToken(),
    stopToken: stopTokenFor(context, wanted),
    messageId: `${delivery.id}.${mail.round}.${mail.occasion.replace('_', '-')}`,
    senderName: wanted.senderName,
    keyCard: wraps.keyCards,
    preparedAt: snapshot.preparedAt.toISOString(),
    expiresAt: (delivery.expiresAt ?? expiryOfLinkSent(now)).toISOString(),
    timeZone: isTimeZone(recipient.timeZone) ? recipient.timeZone : 'UTC',
  };
}

/** A preview or a renewal is what its reader has just asked for, so no stop or cap applies to it. */
const isUnasked = ({ mail }: Wanted) => mail.occasion !== 'preview' && mail.occasion !== 'renewal';

/** A mail that was given a link today has been counted. Counting it after each crash would use up the cap. */
async function uncounted(tx: Transaction, rows: Wanted[], now: Date): Promise<Wanted[]> {
  const ids = rows.map(({ mail }) => mail.deliveryId);
  const keyOf = ({ deliveryId, round }: Pick<LinkMail, 'deliveryId' | 'round'>) => `${deliveryId} ${round}`;
  const tried = await tx
    .select({ deliveryId: links.deliveryId, round: links.round })
    .from(links)
    .where(and(among(links.deliveryId, ids), gte(links.createdAt, countBeganAt(now))));
  const counted = new Set(tried.map(keyOf));
  return rows.filter(({ mail }) => mail.failures === 0 && !counted.has(keyOf(mail)));
}

/**
 * Turns queued mail into orders for the courier, apart from what must be withheld. Each order's link is stored
 * before its mail leaves, so that it works even if this process dies the moment after.
 */
export async function prepareOrders(
  context: Context,
  tx: Transaction,
  batch: LinkMail[],
  courierKeyId: string | null,
) {
  await lockOwners(tx, batch);
  const now = context.clock.now();
  const found = await selectWhole(
    tx,
    among(
      deliveries.id,
      batch.map(({ deliveryId }) => deliveryId),
    ),
  );
  let ready = found.flatMap((whole): Wanted[] => {
    const { delivery } = whole;
    const mail = batch.findLast((one) => one.deliveryId === delivery.id && isStillWanted(one, delivery, now));
    return mail ? [{ ...whole, mail, ownerId: delivery.ownerId, address: delivery.address }] : [];
  });

  const withheld: Attempt[] = [];
  const withhold = (outcome: Attempt['outcome'], these: Set<Wanted>) => {
    withheld.push(...[...these].map(({ mail }) => ({ mail, outcome })));
    ready = ready.filter((row) => !these.has(row));
  };
  withhold('held', new Set(ready.filter(({ wraps }) => wraps.courierKeyId !== courierKeyId)));
  withhold('stopped', await stoppedAmong(context, tx, ready.filter(isUnasked)));
  withhold('capped', await overDailyCap(context, tx, await uncounted(tx, ready.filter(isUnasked), now)));

  const orders = ready.map((wanted) => ({ mail: wanted.mail, order: orderFor(context, wanted, now) }));
  await insertRows(
    tx,
    links,
    orders.map(({ mail, order }) => ({ ...mail, tokenHash: hashToken(order.token), createdAt: now })),
  );
  return { orders, withheld };
}
