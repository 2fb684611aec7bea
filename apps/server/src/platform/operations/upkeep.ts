// The embedded database has no background processes, so the server does what autovacuum would.
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Chore, Duty } from '../feature';

/** Without it, dead rows and old WAL would pile up for ever. */
export const vacuum: Chore = {
  name: 'vacuum',
  async run({ db }, signal) {
    const { rows } = await db.execute<{ name: string }>(
      sql`select oid::regclass::text as name from pg_class where relkind = 'r'`,
    );
    // Table by table, so that requests and deliveries get their turns in between.
    for (const { name } of rows) {
      if (signal.aborted) return;
      await db.execute(sql`vacuum (analyze) ${sql.raw(name)}`);
    }
    await db.execute(sql`checkpoint`);
  },
};

const LOOK_EVERY_MS = 1000;

async function outgrownTable({ db }: Context): Promise<string | undefined> {
  const { rows } = await db.execute<{ name: string }>(sql`
    select oid::regclass::text as name from pg_class
    where relkind = 'r' and relnamespace in (to_regnamespace('public'), to_regnamespace('pgboss'))
      and pg_relation_size(oid) / 8192 > 2 * relpages + 4
    limit 1`);
  return rows[0]?.name;
}

/** Measures a table again once it has doubled. A plan made for a few rows can take seconds over a thousand. */
export function followGrowth(): Duty {
  let lookedAt = -Infinity;
  return {
    name: 'follow-growth',
    nextDueAt: async ({ clock }) => (performance.now() - lookedAt < LOOK_EVERY_MS ? null : clock.now()),
    async run(context) {
      const table = await outgrownTable(context);
      if (table) await context.db.execute(sql`analyze ${sql.raw(table)}`);
      else lookedAt = performance.now();
    },
  };
}
