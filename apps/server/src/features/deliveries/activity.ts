// The owner's view of their deliveries, and what they can do to one.
import {
  type Delivery,
  type DeliveryFilter,
  type DeliverySealing,
  idSchema,
  instantSchema,
  LISTED_ITEMS,
  nothingToResend,
  Refusal,
} from '@sealpost/contract';
import { and, desc, eq, isNotNull, ne, sql } from 'drizzle-orm';
import * as z from 'zod';
import { withOwner } from '../accounts/owner-lock';
import type { Context, Database, Transaction } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { HOUR, later } from '../../platform/time';
import { addressBookOf } from '../packages/checks';
import { holds, revokeDeliveries } from './ending';
import { beginMailings, historiesOf, latestMailing } from './history';
import { mailAgain } from './reissue';
import { resealDeliveries } from './resealing';
import { sentItemsOf } from './sent-items';
import { selectWhole } from './snapshots';
import { deliveries, deliveryWraps, isSend, type StoredDelivery } from './tables';

const PAGE = 50;
const cursorSchema = z.tuple([instantSchema.refine((instant) => !instant.startsWith('0000')), idSchema]);

const sendsOf = (ownerId: string) => and(eq(deliveries.ownerId, ownerId), isSend);

/** These deliveries' rows as the owner sees them, as a look-up. */
async function showing(db: Database, rows: StoredDelivery[]) {
  const historyOf = await historiesOf(db, rows);
  const itemsOf = await sentItemsOf(db, rows, LISTED_ITEMS);
  const wraps = await db
    .select({ id: deliveryWraps.id })
    .from(deliveryWraps)
    .where(among(deliveryWraps.id, rows));
  return (row: StoredDelivery): Delivery => ({
    ...row,
    occurrence: row.occurrence ?? 0,
    items: itemsOf(row),
    history: historyOf(row),
    canResend: wraps.some(({ id }) => id === row.id),
    createdAt: row.createdAt.toISOString(),
    sentAt: row.sentAt?.toISOString() ?? null,
    codeEnteredAt: row.codeEnteredAt?.toISOString() ?? null,
    openedAt: row.openedAt?.toISOString() ?? null,
    expiresAt: row.expiresAt?.toISOString() ?? null,
    renewsAt: row.renewsAt?.toISOString() ?? null,
  });
}

async function findSend(db: Database, ownerId: string, id: string): Promise<StoredDelivery> {
  const [row] = await db
    .select()
    .from(deliveries)
    .where(and(sendsOf(ownerId), eq(deliveries.id, id)));
  if (!row) throw new Refusal('not_found');
  return row;
}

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
  most = PAGE,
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
    .limit(most + 1);
  if (rows.length === 0) return { deliveries: [], nextCursor: null };
  const page = rows.slice(0, most).map(await showing(db, rows));
  const last = rows.length > most ? page.at(-1) : undefined;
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

export async function listSentItems(db: Database, ownerId: string, id: string) {
  const row = await findSend(db, ownerId, id);
  return { items: (await sentItemsOf(db, [row], row.itemCount))(row) };
}

function changeDelivery(
  context: Context,
  ownerId: string,
  id: string,
  change: (tx: Transaction, before: StoredDelivery, at: Date) => Promise<void>,
): Promise<Delivery> {
  return withOwner(context, ownerId, async (tx) => {
    await change(tx, await findSend(tx, ownerId, id), context.clock.now());
    const after = await findSend(tx, ownerId, id);
    return (await showing(tx, [after]))(after);
  });
}

export const revokeDelivery = (context: Context, ownerId: string, id: string) =>
  changeDelivery(context, ownerId, id, (tx, _before, at) =>
    revokeDeliveries(tx, eq(deliveries.id, id), { reason: 'revoked', at }),
  );

export async function resendDelivery(
  context: Context,
  ownerId: string,
  id: string,
  { sealing, requestId }: { sealing: DeliverySealing; requestId?: string },
) {
  const courierKeyId = await context.courier.keyId();
  return changeDelivery(context, ownerId, id, async (tx, delivery, at) => {
    const [whole] = await selectWhole(tx, eq(deliveries.id, id));
    if (!whole) throw nothingToResend();
    const latest = await latestMailing(tx, id);
    const isRepeat = latest && latest.requestId === requestId && at < later(latest.createdAt, HOUR);
    if (isRepeat && delivery.status !== 'revoked') return;
    await resealDeliveries(
      tx,
      [delivery],
      new Map([[id, sealing]]),
      { book: await addressBookOf(tx, ownerId), courierKeyId },
      at,
    );
    // To someone who never had a link, this is the delivery itself.
    const hadLink = delivery.sentAt !== null && delivery.address === sealing.address;
    await mailAgain(context, tx, [delivery], hadLink ? 'resend' : 'delivery');
    await beginMailings(tx, [delivery], { cause: 'resend', at, requestId });
  });
}
