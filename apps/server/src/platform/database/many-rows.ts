// A statement takes only so many parameters, so these send any number of rows or ids as one.
import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';
import { thenRest } from '../rest';
import type { Database, Transaction } from './database';

/** True where a UUID column holds one of these ids, or the id of one of these rows. */
export function among(column: PgColumn, wanted: (string | { id: string })[]): SQL {
  const ids = wanted.map((one) => (typeof one === 'string' ? one : one.id));
  // As an array's text, for which the embedded database need not first be asked the parameter's type. A cast from
  // the type `text` would be worked out again for every row.
  return sql`${column} = any(${`{${ids.join(',')}}`}::uuid[])`;
}

/** Like `among`, for the ids that a query selects. Given `in`, the planner may read the whole table to find a hundred. */
export const amongSelected = (column: PgColumn, query: SQLWrapper): SQL =>
  sql`${column} = any(array(${query}))`;

/** The rows as a table called `given`, typed like `table`, and the SQL names of the chosen columns. */
function givenAs(table: PgTable, keys: string[], rows: Record<string, unknown>[]) {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => keys.includes(key));
  const json = JSON.stringify(
    rows.map((row) => Object.fromEntries(columns.map(([key, { name }]) => [name, row[key]]))),
  );
  return {
    given: sql`json_populate_recordset(null::${table}, ${json}::text::json) as given`,
    names: columns.map(([, { name }]) => sql.identifier(name)),
  };
}

/** A column that no row names takes its default; one that only some name is null in the others. */
export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const { given, names } = givenAs(table, [...new Set(rows.flatMap((row) => Object.keys(row)))], rows);
  const list = sql.join(names, sql`, `);
  await db.execute(sql`insert into ${table} (${list}) select ${list} from ${given}`);
}

/** Sets `keys` on each row, found by its id, to that row's own values. A missing value is null. */
export async function updateRows<
  Table extends PgTable & { id: PgColumn },
  Key extends keyof Table['$inferSelect'] & string,
>(
  db: Database,
  table: Table,
  keys: readonly Key[],
  rows: ({ id: string } & Partial<Pick<Table['$inferSelect'], Key>>)[],
): Promise<void> {
  if (rows.length === 0) return;
  const { given, names } = givenAs(table, ['id', ...keys], rows);
  const changes = names.filter(({ value }) => value !== 'id').map((name) => sql`${name} = given.${name}`);
  // The planner cannot tell how few rows are given; naming them keeps it on the primary key.
  await db.execute(
    sql`update ${table} set ${sql.join(changes, sql`, `)} from ${given}
        where ${among(table.id, rows)} and ${table.id} = given.id`,
  );
}

/** Splits rows, in their order, into groups whose sizes add up to `most` at most. A larger row is a group of its own. */
export function inPortions<Row extends { size: number }>(rows: Row[], most: number): Row[][] {
  const portions: Row[][] = [];
  let room = -Infinity;
  for (const row of rows) {
    if (row.size > room) {
      portions.push([]);
      room = most;
    }
    portions.at(-1)?.push(row);
    room -= row.size;
  }
  return portions;
}

/** Reads by ids, `most` at a time, each part in a transaction of its own. */
export async function readInParts<Row>(
  db: Database,
  ids: string[],
  most: number,
  read: (tx: Transaction, ids: string[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  const parts = chunk([...new Set(ids)], most);
  for (const some of parts) {
    const readSome = () => db.transaction((tx) => read(tx, some));
    rows.push(...(await (parts.length > 1 ? thenRest(readSome) : readSome())));
  }
  return rows;
}
