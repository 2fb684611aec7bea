import { sql } from 'drizzle-orm';
import { groupBy, takeRight } from 'es-toolkit';
import type { Context, Database } from '../../platform/context';
import { DAY } from '../../platform/time';
import { mailTallies } from './mail-tables';

const dayOf = (instant: Date) => Math.floor(instant.getTime() / DAY);

export const countBeganAt = (now: Date) => new Date(dayOf(now) * DAY);

/** When mail that passed the cap may try again. */
export const capLiftsAt = (now: Date) => new Date((dayOf(now) + 1) * DAY);

/** Counts mails against their owners' daily caps, and returns those that must wait for tomorrow. */
export async function overDailyCap<Mail extends { ownerId: string }>(
  { clock, settings }: Context,
  db: Database,
  mails: Mail[],
): Promise<Set<Mail>> {
  if (mails.length === 0) return new Set();
  const day = dayOf(clock.now());
  const wanted = groupBy(mails, ({ ownerId }) => ownerId);
  const tallies = await db
    .insert(mailTallies)
    .values(Object.entries(wanted).map(([ownerId, { length }]) => ({ ownerId, day, count: length })))
    .onConflictDoUpdate({
      target: mailTallies.ownerId,
      set: {
        day,
        count: sql`excluded.count + case when ${mailTallies.day} = excluded.day then ${mailTallies.count} else 0 end`,
      },
    })
    .returning();
  return new Set(
    tallies.flatMap(({ ownerId, count }) => takeRight(wanted[ownerId] ?? [], count - settings.dailyMailCap)),
  );
}
