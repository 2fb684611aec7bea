import { inArray, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Context, Database } from '../context';
import type { Feature } from '../feature';
import { addEntries, beginJournal } from './files';
import { journalEntries } from './tables';

const JOURNAL_LOCK = 0x5ea2;
const BATCH = 200;
const SEQUENCE = sql`pg_get_serial_sequence('journal_entries', 'sequence')::regclass`;

const hasEntries = async (db: Database) => (await db.select().from(journalEntries).limit(1)).length > 0;

/** Moves the entries from their table to the files. A crash in between only writes some of them again. */
export async function writeJournal({ db, settings }: Context): Promise<void> {
  while (await hasEntries(db)) {
    await db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(${JOURNAL_LOCK})`);
      const entries = await tx.select().from(journalEntries).orderBy(journalEntries.sequence).limit(BATCH);
      await Promise.all(
        Object.entries(groupBy(entries, ({ ownerId }) => ownerId)).map(([ownerId, theirs]) =>
          addEntries(settings, ownerId, theirs),
        ),
      );
      const written = entries.map(({ sequence }) => sequence);
      await tx.delete(journalEntries).where(inArray(journalEntries.sequence, written));
    });
  }
}

/** Every entry up to this number has committed, so a dump that begins afterwards holds all of those acts. */
export const journalPosition = (db: Database) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${journalEntries} in share mode`);
    const { rows } = await tx.execute<{ position: number }>(
      sql`select coalesce(pg_sequence_last_value(${SEQUENCE}), 0)::float8 as position`,
    );
    return rows[0]?.position ?? 0;
  });

/** A restore takes the numbering back, and new entries must still come after the journal's old ones. */
export async function continueAfter(db: Database, sequence: number): Promise<void> {
  await db.execute(
    sql`select setval(${SEQUENCE}, greatest(pg_sequence_last_value(${SEQUENCE}), ${sequence}, 1))`,
  );
}

export const journalFeature: Feature = {
  duties: [
    {
      name: 'write-journal',
      runsWhileHeld: true,
      nextDueAt: async ({ db, clock }) => ((await hasEntries(db)) ? clock.now() : null),
      run: writeJournal,
    },
  ],
  // As a chore too, so that a journal which cannot be written fails the health check.
  chores: [
    {
      name: 'keep-journal',
      run: (context) => beginJournal(context.settings).then(() => writeJournal(context)),
    },
  ],
};
