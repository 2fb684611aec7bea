import { isTimeZone } from '@sealpost/conditions';
import { and } from 'drizzle-orm';
import type { Context, Transaction } from '../../platform/context';
import { among, amongSelected, insertRows } from '../../platform/database/many-rows';
import type { Order } from '../../platform/mail/courier';
import { stopTokenFor } from '../../platform/outbox/stop-token';
import type { Draft } from '../../platform/outbox/lane';
import { hashToken, newToken } from '../../platform/tokens';
import { lockOwners } from '../accounts/owner-lock';
import { unusableVersions } from '../items/integrity';
import { expiryOfLinkSent, isStillWanted, type LinkMail } from './link-mail';
import { sendDaysOf } from './send-days';
import { selectWhole, type WholeDelivery } from './snapshots';
import { deliveries, deliveryWraps, links, snapshotItems } from './tables';
import { mournedAmong } from '../packages/mourned';

function orderFor(
  context: Context,
  mail: LinkMail,
  whole: WholeDelivery,
  { afterDeath, day }: Pick<Order, 'afterDeath' | 'day'>,
  now: Date,
): Order {
  const { delivery, wraps, snapshot, recipient } = whole;
  if (wraps.envelope === null) throw new Error(`Delivery ${delivery.id} has no envelope.`);
  return {
    occasion: mail.occasion,
    packageId: delivery.packageId,
    recipientId: recipient.id,
    envelope: wraps.envelope,
    courierKeyId: wraps.courierKeyId,
    address: delivery.address,
    change: wraps.change ?? undefined,
    afterDeath,
    day,
    token: newToken(),
    stopToken: stopTokenFor(context, delivery),
    messageId: `${delivery.id}.${mail.round}.${mail.occasion.replace('_', '-')}`,
    senderName: whole.senderName,
    keyCard: wraps.keyCards,
    preparedAt: snapshot.preparedAt.toISOString(),
    expiresAt: (delivery.expiresAt ?? expiryOfLinkSent(now)).toISOString(),
    timeZone: isTimeZone(recipient.timeZone) ? recipient.timeZone : 'UTC',
  };
}

function draftOf({ courier }: Context, mail: LinkMail, { recipient }: WholeDelivery, order: Order): Draft {
  const { ownerId, occasion, failures } = mail;
  const { address, messageId } = order;
  const forChild = recipient.careOfId !== null;
  // Its reader has asked for a preview or a renewal, so no stop or cap applies to it.
  const isAsked = occasion === 'preview' || occasion === 'renewal';
  return {
    unasked: isAsked ? undefined : { ownerId, address, messageId, forChild, countsTowardCap: failures === 0 },
    send: () => courier.post(order),
  };
}

/** The snapshots of these deliveries that hold an item which could not be opened now. */
async function damagedSnapshots(context: Context, deliveryIds: string[]): Promise<Set<string>> {
  const { db } = context;
  const { snapshotId, versionId } = snapshotItems;
  const theirs = db
    .select({ id: deliveryWraps.snapshotId })
    .from(deliveryWraps)
    .where(among(deliveryWraps.id, deliveryIds));
  const held = db.selectDistinct({ versionId }).from(snapshotItems).where(amongSelected(snapshotId, theirs));
  const unusable = await unusableVersions(context, held);
  if (unusable.length === 0) return new Set();
  const damaged = await db
    .selectDistinct({ snapshotId })
    .from(snapshotItems)
    .where(and(amongSelected(snapshotId, theirs), among(versionId, unusable)));
  return new Set(damaged.map((row) => row.snapshotId));
}

const heldFor = (reason: string): Draft => ({ send: async () => ({ outcome: 'held', reason }) });

/**
 * Turns queued mail into orders for the courier. Each order's link is stored before its mail leaves, so that it
 * works even if this process dies the moment after.
 */
export async function prepareOrders(context: Context, batch: LinkMail[]) {
  const courierKeyId = await context.courier.keyId();
  const ids = batch.map(({ deliveryId }) => deliveryId);
  const damaged = await damagedSnapshots(context, ids);
  return async (tx: Transaction) => {
    await lockOwners(tx, batch);
    const now = context.clock.now();
    const found = await selectWhole(tx, among(deliveries.id, ids));
    const mourned = await mournedAmong(
      tx,
      batch.map(({ ownerId }) => ownerId),
    );

    const dayOf = await sendDaysOf(tx, found, now);
    const drafts = new Map<LinkMail, Draft>();
    const made: (typeof links.$inferInsert)[] = [];
    for (const whole of found) {
      const { delivery, wraps } = whole;
      const mail = batch.findLast(
        (one) => one.deliveryId === delivery.id && isStillWanted(one, delivery, now),
      );
      if (!mail) continue;
      if (wraps.courierKeyId !== courierKeyId) {
        drafts.set(mail, heldFor('courier_key'));
      } else if (damaged.has(wraps.snapshotId)) {
        drafts.set(mail, heldFor('item_damaged'));
      } else {
        const setting = { afterDeath: mourned.has(delivery.ownerId), day: dayOf(whole) };
        const order = orderFor(context, mail, whole, setting, now);
        drafts.set(mail, draftOf(context, mail, whole, order));
        made.push({ ...mail, tokenHash: hashToken(order.token), createdAt: now });
      }
    }
    await insertRows(tx, links, made);
    return drafts;
  };
}
