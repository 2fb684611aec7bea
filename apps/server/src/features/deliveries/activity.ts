// The owner's view of their deliveries, and what they can do to one.
import {
  type Delivery,
  type DeliveryFilter,
  type DeliverySealing,
  idSchema,
  instantSchema,
  nothingToResend,
  Refusal,
} from '@sealpost/contract';
import { and, desc, eq, isNotNull, ne, sql } from 'drizzle-orm';
import * as z from 'zod';
import { withOwner } from '../accounts/owner-lock';
import type { Context, Database, Transaction } from '../../platform/context';
import { addressBookOf } from '../packages/checks';
import { holds, revokeDeliveries } from './ending';
import { mailAgain } from './reissue';
import { resealDeliveries } from './resealing';
import { selectWhole } from './snapshots';
import { deliveries, isSend, type StoredDelivery } from './tables';

const PAGE = 50;
const cursorSchema = z.tuple([instantSchema.refine((instant) => !instant.startsWith('0000')), idSchema]);

const sendsOf = (ownerId: string) => and(eq(deliveries.ownerId, ownerId), isSend);

const shown = (row: StoredDelivery): Delivery => ({
  ...row,
  occurrence: row.occurrence ?? 0,
  createdAt: row.createdAt.toISOString(),
  sentAt: row.sentAt?.toISOString() ?? null,
  openedAt: row.openedAt?.toISOString() ?? null,
  expiresAt: row.expiresAt?.toISOString() ?? null,
  renewsAt: row.renewsAt?.toISOString() ?? null,
});

function olderThan(cursor: string) {
  const parsed = cursorSchema.safeParse(cursor.split('_'));
  if (!parsed.success) throw new Refusal('invalid_request', {}, 'That cursor did not come from this list.');
  const [createdAt, id] = parsed.data;
  return sql`(${deliveries.createdAt}, ${deliveries.id}) < (${createdAt}::text::timestamptz, ${id}::uuid)`;
}

export async function listDeliveries(
  db: Database,
  ownerId: string,
  { packageId, recipientId, status, cursor }: DeliveryFilter,
) {
  const rows = await db
    .select()
    .from(deliveries)
    .where(
      and(
        sendsOf(ownerId),
        packageId ? eq(deliveries.packageId, packageId) : undefined,
        recipientId ? eq(deliveries.recipientId, recipientId) : undefined,
        status === 'renewal_asked' ? isNotNull(deliveries.renewsAt) : status && eq(deliveries.status, status),
        cursor ? olderThan(cursor) : undefined,
      ),
    )
    .orderBy(desc(deliveries.createdAt), desc(deliveries.id))
    .limit(PAGE + 1);
  const page = rows.slice(0, PAGE).map(shown);
  const last = rows.length > PAGE ? page.at(-1) : undefined;
  return { deliveries: page, nextCursor: last ? `${last.createdAt}_${last.id}` : null };
}

/** An expired link counts too: it can be renewed. */
export async function listLinkHolders(
  db: Database,
  ownerId: string,
  { itemId, packageId }: { itemId?: string; packageId?: string },
) {
  const rows = await db
    .selectDistinct({ id: deliveries.recipientId })
    .from(deliveries)
    .where(
      and(
        sendsOf(ownerId),
        ne(deliveries.status, 'revoked'),
        packageId ? eq(deliveries.packageId, packageId) : undefined,
        itemId ? holds(db, itemId) : undefined,
      ),
    );
  return { recipientIds: rows.flatMap(({ id }) => id ?? []) };
}

function changeDelivery(
  context: Context,
  ownerId: string,
  id: string,
  change: (tx: Transaction) => Promise<void>,
): Promise<Delivery> {
  return withOwner(context, ownerId, async (tx) => {
    const read = async () => {
      const [row] = await tx
        .select()
        .from(deliveries)
        .where(and(sendsOf(ownerId), eq(deliveries.id, id)));
      if (!row) throw new Refusal('not_found');
      return row;
    };
    await read();
    await change(tx);
    return shown(await read());
  });
}

export const revokeDelivery = (context: Context, ownerId: string, id: string) =>
  changeDelivery(context, ownerId, id, (tx) => revokeDeliveries(tx, eq(deliveries.id, id)));

export const resendDelivery = (context: Context, ownerId: string, id: string, sealing: DeliverySealing) =>
  changeDelivery(context, ownerId, id, async (tx) => {
    const [whole] = await selectWhole(tx, eq(deliveries.id, id));
    if (!whole) throw nothingToResend();
    const { delivery } = whole;
    await resealDeliveries(
      context,
      tx,
      [delivery],
      new Map([[id, sealing]]),
      await addressBookOf(tx, ownerId),
    );
    // To someone who never had a link, this is the delivery itself.
    const hadLink = delivery.sentAt !== null && delivery.address === sealing.address;
    await mailAgain(context, tx, [delivery], hadLink ? 'resend' : 'delivery');
  });
