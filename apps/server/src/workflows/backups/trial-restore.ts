import { sql } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { tableNames } from './back-up';
import { type Dump, foreignKeys, jobNamed, loadRows } from './load';

const SCHEMA = 'trial_restore';

/**
 * Loads a dump into empty tables with all of the vault's constraints, and drops them again. They are in the vault's own
 * database, since a second embedded one would double the memory, and each step is short, so that requests get their turns.
 */
export async function tryRestoring(db: Database, dump: Dump, stopping?: AbortSignal): Promise<void> {
  const schema = sql.identifier(SCHEMA);
  const dropTables = () => db.execute(sql`drop schema if exists ${schema} cascade`);
  await dropTables();
  await db.execute(sql`create schema ${schema}`);
  try {
    for (const table of (await tableNames(db)).map((name) => sql.identifier(name)))
      await db.execute(sql`create unlogged table ${schema}.${table} (like public.${table} including all)`);
    await loadRows(db, SCHEMA, dump, (entry) => {
      stopping?.throwIfAborted();
      if ('job' in entry) jobNamed(entry.job);
    });
    for (const { add } of await foreignKeys(db)) {
      await db.transaction(async (tx) => {
        await tx.execute(sql`set local search_path to ${schema}`);
        await tx.execute(sql.raw(add));
      });
    }
  } finally {
    await dropTables();
  }
}
