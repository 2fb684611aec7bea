import { sql } from 'drizzle-orm';
import type { Context, Database } from '../context';
import { DAY } from '../time';
import { mailTallies } from './tables';

const dayOf = (instant: Date) => Math.floor(instant.getTime() / DAY);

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
  const wanted = new Map<string, number>();
  for (const { ownerId } of mails) wanted.set(ownerId, (wanted.get(ownerId) ?? 0) + 1);
  const tallies = await db
    .insert(mailTallies)
    .values([...wanted].map(([ownerId, count]) => ({ ownerId, day, count })))
    .onConflictDoUpdate({
      target: mailTallies.ownerId,
      set: {
        day,
        count: sql`excluded.count + case when ${mailTallies.day} = excluded.day then ${mailTallies.count} else 0 end`,
      },
    })
    .returning();

  const excess = new Map(tallies.map(({ ownerId, count }) => [ownerId, count - settings.dailyMailCap]));
  const over = new Set<Mail>();
  for (const mail of [...mails].reverse()) {
    const left = excess.get(mail.ownerId) ?? 0;
    if (left > 0) over.add(mail);
    excess.set(mail.ownerId, left - 1);
  }
  return over;
}
