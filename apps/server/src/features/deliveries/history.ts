// Writes and reads what has happened to deliveries. Each write is one query, however many it is about.
import { type DeliveryEvent, EVENT_KINDS, type Mailing } from '@sealpost/contract';
import { and, desc, eq, gte, inArray, sql } from 'drizzle-orm';
import { groupBy, sortBy } from 'es-toolkit';
import type { Database, Transaction } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { people } from '../people/tables';
import { mailingEvents, mailings } from './history-tables';
import { deliveries, deliveryWraps, isSend, type StoredDelivery } from './tables';

type InRound = Pick<StoredDelivery, 'id' | 'round'>;
export type Happening = InRound & Pick<DeliveryEvent, 'kind'> & Partial<Pick<DeliveryEvent, 'reason'>>;

const instantOf = (at: Date) => sql`${at.toISOString()}::text::timestamptz`;

/** Notes to whom, and how, these deliveries are now made out. Call it once their new round has begun. */
export async function beginMailings(
  tx: Transaction,
  rows: { id: string }[],
  { cause, at, requestId }: { cause: Mailing['cause']; at: Date; requestId?: string },
): Promise<void> {
  if (rows.length === 0) return;
  await tx.insert(mailings).select(
    tx
      .select({
        deliveryId: deliveries.id,
        round: deliveries.round,
        cause: sql`${cause}::text`.as('cause'),
        address: deliveries.address,
        careOfId: people.careOfId,
        keyCard: deliveryWraps.keyCards,
        requestId: sql`${requestId ?? null}::uuid`.as('request_id'),
        createdAt: instantOf(at).as('created_at'),
      })
      .from(deliveries)
      .innerJoin(deliveryWraps, eq(deliveryWraps.id, deliveries.id))
      .innerJoin(people, eq(people.id, deliveries.recipientId))
      .where(and(among(deliveries.id, rows), isSend)),
  );
}

/** Adds each to the mailing that its round belongs to. The caller holds the owners' locks. */
export async function recordEvents(tx: Transaction, at: Date, happenings: Happening[]): Promise<void> {
  if (happenings.length === 0) return;
  const given = happenings.map(({ id, round, kind, reason }) => ({ id, round, kind, reason: reason ?? '' }));
  await tx.execute(sql`
    insert into ${mailingEvents} (delivery_id, round, kind, reason, first_at, last_at, times)
    select given.id, mailing.round, kind, reason, ${instantOf(at)}, ${instantOf(at)}, count(*)
    from json_to_recordset(${JSON.stringify(given)}::text::json) as given (id uuid, round int, kind text, reason text),
      lateral (
        select round from ${mailings} where delivery_id = given.id and round <= given.round order by round desc limit 1
      ) as mailing
    group by given.id, mailing.round, kind, reason
    on conflict (delivery_id, round, kind, reason)
    do update set last_at = excluded.last_at, times = ${mailingEvents.times} + excluded.times`);
}

export async function latestMailing(db: Database, deliveryId: string) {
  const [latest] = await db
    .select()
    .from(mailings)
    .where(eq(mailings.deliveryId, deliveryId))
    .orderBy(desc(mailings.round))
    .limit(1);
  return latest;
}

/** Whoever has entered a code may have decrypted the package without saying so. */
export async function mayHaveBeenRead(db: Database, deliveryId: string): Promise<boolean> {
  const since = (await latestMailing(db, deliveryId))?.round ?? 0;
  const entries = and(
    eq(mailingEvents.deliveryId, deliveryId),
    gte(mailingEvents.round, since),
    inArray(mailingEvents.kind, ['code_entered', 'opened']),
  );
  return (await db.$count(mailingEvents, entries)) > 0;
}

function inOrder(events: (typeof mailingEvents.$inferSelect)[]): DeliveryEvent[] {
  return sortBy(events, [
    ({ firstAt }) => firstAt?.getTime() ?? Infinity,
    ({ kind }) => EVENT_KINDS.indexOf(kind),
  ]).map(({ kind, reason, firstAt, lastAt, times }) => ({
    kind,
    reason: reason || null,
    firstAt: firstAt?.toISOString() ?? null,
    lastAt: lastAt?.toISOString() ?? null,
    times,
  }));
}

/** The histories of some deliveries, as a look-up. */
export async function historiesOf(db: Database, rows: { id: string }[]) {
  const begun = await db
    .select()
    .from(mailings)
    .where(among(mailings.deliveryId, rows))
    .orderBy(mailings.round);
  const events = await db.select().from(mailingEvents).where(among(mailingEvents.deliveryId, rows));
  const mailingsOf = groupBy(begun, ({ deliveryId }) => deliveryId);
  const eventsOf = groupBy(events, ({ deliveryId }) => deliveryId);
  return ({ id }: { id: string }): Mailing[] =>
    (mailingsOf[id] ?? []).map(({ round, cause, address, careOfId, keyCard }) => ({
      cause,
      address,
      careOfId,
      keyCard,
      events: inOrder(eventsOf[id]?.filter((event) => event.round === round) ?? []),
    }));
}
