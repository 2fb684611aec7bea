// Activity, on its way out to a copy and on its way in from one.
import {
  MAX_PACKAGE_ITEMS,
  MAX_PAST_DELIVERIES,
  MAX_PAST_ITEMS,
  type Past,
  Refusal,
} from '@sealpost/contract';
import { count, eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { listDeliveries } from '../../features/deliveries/activity';
import { recordEvents } from '../../features/deliveries/history';
import { mailingEvents, mailings, sentItems } from '../../features/deliveries/history-tables';
import { sentItemsOf } from '../../features/deliveries/sent-items';
import { deliveries } from '../../features/deliveries/tables';
import { items } from '../../features/items/tables';
import { storedPackages } from '../../features/packages/rows';
import { packages } from '../../features/packages/tables';
import { people } from '../../features/people/tables';
import type { Context, Database, Transaction } from '../../platform/context';
import { insertRows } from '../../platform/database/many-rows';
import { dateOrNull } from './packages';
import { idsOwned, whileArriving } from './stages';

const PAGE = 500;

export async function listHistory(db: Database, ownerId: string, cursor?: string) {
  const page = await listDeliveries(db, ownerId, { cursor }, PAGE);
  const oneOfEach = uniqBy(page.deliveries, ({ packageId, occurrence }) => `${packageId} ${occurrence}`);
  const itemsOf = await sentItemsOf(db, oneOfEach, MAX_PACKAGE_ITEMS);
  const sends = oneOfEach.map((one) => ({
    packageId: one.packageId,
    occurrence: one.occurrence,
    items: itemsOf(one),
  }));
  return { ...page, sends };
}

async function storeSends(tx: Transaction, ownerId: string, packageId: string, sends: Past['sends']) {
  const itemIds = await idsOwned(tx, items, ownerId);
  const rows = sends.flatMap(({ occurrence, items: held }) =>
    held
      .map(({ id: itemId, encTitle }, position) => ({ packageId, occurrence, position, itemId, encTitle }))
      .filter(({ itemId }) => itemIds.has(itemId)),
  );
  if (rows.length > 0) await tx.insert(sentItems).values(rows).onConflictDoNothing();
}

/** Each is stored as ended, with no wraps, so that no reminder, renewal or deputy can set it going. */
async function storeDeliveries(
  tx: Transaction,
  { ownerId, packageId, now }: { ownerId: string; packageId: string; now: Date },
  past: Past['deliveries'],
) {
  if (past.length === 0) return;
  const personIds = await idsOwned(tx, people, ownerId);
  const created = await tx
    .insert(deliveries)
    .values(
      past.map(({ history, recipientId, createdAt, sentAt, openedAt, ...rest }) => ({
        ...rest,
        ownerId,
        packageId,
        recipientId: recipientId !== null && personIds.has(recipientId) ? recipientId : null,
        status: 'revoked' as const,
        round: history.length,
        createdAt: new Date(createdAt),
        sentAt: dateOrNull(sentAt),
        openedAt: dateOrNull(openedAt),
      })),
    )
    .onConflictDoNothing()
    .returning({ id: deliveries.id, round: deliveries.round });
  const isNew = new Set(created.map(({ id }) => id));
  const added = uniqBy(past, ({ id }) => id).filter(({ id }) => isNew.has(id));
  const rounds = added.flatMap(({ id: deliveryId, createdAt, history }) =>
    history.map((mailing, round) => ({ ...mailing, deliveryId, round, createdAt: new Date(createdAt) })),
  );
  await insertRows(tx, mailings, rounds);
  const events = rounds.flatMap(({ deliveryId, round, events: listed }) =>
    uniqBy(listed, ({ kind, reason }) => `${kind} ${reason}`).map((event) => ({
      ...event,
      deliveryId,
      round,
      reason: event.reason ?? ('' as const),
      firstAt: dateOrNull(event.firstAt),
      lastAt: dateOrNull(event.lastAt),
    })),
  );
  await insertRows(tx, mailingEvents, events);
  const wasOpen = new Set(
    added
      .filter(({ history }) => !history.at(-1)?.events.some(({ kind }) => kind === 'ended'))
      .map(({ id }) => id),
  );
  await recordEvents(
    tx,
    now,
    created.filter(({ id }) => wasOpen.has(id)).map((row) => ({ ...row, kind: 'ended', reason: 'moved' })),
  );
}

async function requireRoomForHistory(tx: Transaction, ownerId: string): Promise<void> {
  const [listed] = await tx
    .select({ items: count() })
    .from(sentItems)
    .innerJoin(packages, eq(packages.id, sentItems.packageId))
    .where(eq(packages.ownerId, ownerId));
  const lines = await tx.$count(deliveries, eq(deliveries.ownerId, ownerId));
  if (lines > MAX_PAST_DELIVERIES || (listed?.items ?? 0) > MAX_PAST_ITEMS)
    throw new Refusal('too_large', {}, 'That is more history than a vault can bring.');
}

export const bringHistory = (context: Context, ownerId: string, packageId: string, past: Past) =>
  whileArriving(context, ownerId, async (tx) => {
    const [planned] = await storedPackages(tx, ownerId, [packageId]);
    if (!planned) throw new Refusal('not_found');
    // A line for a send still to come would take that send's place.
    if ([...past.sends, ...past.deliveries].some(({ occurrence }) => occurrence > planned.occurrence))
      throw new Refusal('invalid_request', {}, 'That history tells of a send that the package has not made.');
    await storeSends(tx, ownerId, packageId, past.sends);
    await storeDeliveries(tx, { ownerId, packageId, now: context.clock.now() }, past.deliveries);
    await requireRoomForHistory(tx, ownerId);
  });
