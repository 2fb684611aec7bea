import { itemVersions } from '@sealpost/server/features/items/tables';
import { sql } from 'drizzle-orm';
import { buffer } from 'node:stream/consumers';
import type { World } from './world';

/** Every row of every table, the job queue's too, as JSON by table name. */
export async function databaseDump({ context: { db } }: World): Promise<Record<string, string>> {
  const tables = await db
    .select({ name: sql<string>`format('%I.%I', schemaname, tablename)` })
    .from(sql`pg_tables`)
    // pg-boss counts each queue's jobs into that table on a timer of its own.
    .where(
      sql`schemaname not in ('pg_catalog', 'information_schema') and (schemaname, tablename) <> ('pgboss', 'queue')`,
    );
  const dump: Record<string, string> = {};
  for (const { name } of tables) {
    const rows = await db.select({ json: sql<string>`to_jsonb(t)::text` }).from(sql.raw(`${name} t`));
    dump[name] = rows
      .map(({ json }) => JSON.stringify(JSON.parse(json)))
      .sort()
      .join('\n');
  }
  return dump;
}

export async function storedBlobs({ context: { db, blobs } }: World): Promise<Buffer[]> {
  const versions = await db.select({ id: itemVersions.blobKey }).from(itemVersions).orderBy(itemVersions.id);
  return Promise.all(versions.map(async ({ id }) => buffer(await blobs.read(id, 0, await blobs.size(id)))));
}
