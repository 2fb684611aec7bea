// Reading a dump into tables, for a restore and for its trial alike.
import { sql } from 'drizzle-orm';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { Database } from '../../platform/context';
import { PlaceUnusable } from '../../platform/off-site/place';
import { OperatorError } from '../../platform/operator-error';
import { features } from '../features';
import { entrySchema, type Entry } from './format';

/** Small enough that the embedded database keeps nobody waiting during a trial. */
const BATCH_CHARACTERS = 250_000;

export interface Dump {
  /** Where it is, for the operator. */
  name: string;
  entries: number;
  read(): AsyncIterable<Buffer>;
}

async function* readEntries(dump: Dump): AsyncGenerator<Entry> {
  let count = 0;
  try {
    // A failure of the pipeline ends the loop below with its error.
    const input = pipeline(dump.read(), createGunzip(), () => undefined);
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      count++;
      yield entrySchema.parse(JSON.parse(line));
    }
  } catch (error) {
    if (error instanceof PlaceUnusable) throw error;
    count = NaN;
  }
  if (count !== dump.entries) throw new OperatorError(`${dump.name} is damaged. Nothing was restored.`);
}

export function jobNamed(name: string) {
  const job = features.flatMap((feature) => feature.jobs ?? []).find((one) => one.name === name);
  if (!job) throw new OperatorError(`The backup has a queued job, ${name}, that this release does not know.`);
  return job;
}

/** Inserts the rows into the tables of `schema`. Every entry, a row or not, is also given to `seen`. */
export async function loadRows(db: Database, schema: string, dump: Dump, seen: (entry: Entry) => unknown) {
  let batch = { table: '', rows: [] as string[], characters: 0 };
  async function flush(nextTable = '') {
    const table = sql`${sql.identifier(schema)}.${sql.identifier(batch.table)}`;
    if (batch.rows.length > 0) {
      await db.execute(sql`insert into ${table} overriding system value
        select * from jsonb_populate_recordset(null::${table}, ${`[${batch.rows.join()}]`}::text::jsonb)`);
    }
    batch = { table: nextTable, rows: [], characters: 0 };
  }
  for await (const entry of readEntries(dump)) {
    await seen(entry);
    if (!('table' in entry)) continue;
    if (entry.table !== batch.table || batch.characters > BATCH_CHARACTERS) await flush(entry.table);
    const row = JSON.stringify(entry.row);
    batch.rows.push(row);
    batch.characters += row.length;
  }
  await flush();
}

/** The statements that drop each of the vault's foreign keys and add it again. They name no schema. */
export async function foreignKeys(db: Database) {
  const { rows } = await db.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as "drop",
           format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as "add"
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  return rows;
}
