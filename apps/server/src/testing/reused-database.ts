import { sql } from 'drizzle-orm';
import type { Database, OpenDatabase } from '../platform/database/database';
import { migrateToLatest } from '../platform/database/migrations';

/** Long enough to reach the next test. After it, an unused database no longer keeps its process alive. */
const KEEP_MS = 5000;

/** Deleting the few rows is ten times as quick as `truncate`. As a replica, it sets off no trigger or foreign key. */
const emptyEveryTable = sql`do $$ declare name regclass; begin
  set local session_replication_role = replica;
  for name in select oid from pg_class
    where relnamespace::regnamespace::text in ('public', 'pgboss') and relkind = 'r'
      and oid is distinct from to_regclass('pgboss.version') and pg_relation_size(oid) > 0
  loop execute format('delete from %s', name); end loop;
  perform setval(seqrelid, seqstart, false) from pg_sequence join pg_class on oid = seqrelid
    where relnamespace = 'public'::regnamespace;
end $$`;

/** Differs once a table, column, constraint or trigger has been added, dropped or renamed. */
async function shapeOf(db: Database): Promise<string | undefined> {
  const { rows } = await db.execute<{ shape: string }>(sql`
    with tables as (select oid, relname from pg_class where relnamespace = 'public'::regnamespace)
    select md5(string_agg(part, ' ' order by part)) as shape from (
      select relname || '.' || attname from tables join pg_attribute on attrelid = tables.oid
      union all select conname from tables join pg_constraint on conrelid = tables.oid
      union all select tgname from tables join pg_trigger on tgrelid = tables.oid
    ) as parts (part)`);
  return rows[0]?.shape;
}

/**
 * Starting and migrating a database takes ten times as long as emptying one, so `close` empties it for the
 * next test. One whose tables a test has altered is really closed.
 */
export function reusing(openEmpty: () => Promise<OpenDatabase>): () => Promise<OpenDatabase> {
  type Migrated = { database: OpenDatabase; shape?: string };
  const unused = new Map<Migrated, NodeJS.Timeout>();

  async function take(): Promise<Migrated> {
    for (const [migrated, closing] of unused) {
      clearTimeout(closing);
      unused.delete(migrated);
      return migrated;
    }
    const database = await openEmpty();
    await migrateToLatest(database);
    return { database, shape: await shapeOf(database.db) };
  }

  async function giveBack(migrated: Migrated) {
    const { database, shape } = migrated;
    if ((await shapeOf(database.db)) !== shape) return database.close();
    await database.db.execute(emptyEveryTable);
    const closing = setTimeout(() => unused.delete(migrated) && void database.close(), KEEP_MS);
    unused.set(migrated, closing.unref());
  }

  return async () => {
    const migrated = await take();
    let closed: Promise<void> | undefined;
    return {
      ...migrated.database,
      // What a test replaces on its `db` goes with it.
      db: Object.create(migrated.database.db),
      close: () => (closed ??= giveBack(migrated)),
    };
  };
}
