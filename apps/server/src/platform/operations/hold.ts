import { inArray } from 'drizzle-orm';
import type { Database } from '../context';
import type { Duty } from '../feature';
import { readFact } from './facts';
import { serverFacts } from './tables';

// A backup may predate a cancel, a pause or an "I'm alive". So a restored vault does no timed work until its operator says so.

/** The moment of the backup that this vault was restored from, for as long as it is held. */
export const heldSince = (db: Database) => readFact(db, 'held_since');

export async function endHold(db: Database): Promise<void> {
  await db.delete(serverFacts).where(inArray(serverFacts.name, ['held_since', 'journal_replay']));
}

export const unlessHeld = (duty: Duty): Duty => ({
  name: duty.name,
  async nextDueAt(context) {
    const dueAt = await duty.nextDueAt(context);
    return dueAt && dueAt <= context.clock.now() && (await heldSince(context.db)) ? null : dueAt;
  },
  async run(context) {
    if (!(await heldSince(context.db))) await duty.run(context);
  },
});
