import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log';
import { OperatorError } from '../operator-error';
import type { OpenDatabase } from './database';

const MIGRATION_LOCK = 0x5ea1;

export async function openPostgres(connectionString: string, log: Log): Promise<OpenDatabase> {
  function openPool(max: number) {
    const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 30_000, keepAlive: true, max });
    // A connection that drops while no query is under way emits an error, which would otherwise end the process.
    pool.on('connect', (client) =>
      client.on('error', (err) => log.warn({ err }, 'database connection lost')),
    );
    return pool.on('error', () => undefined);
  }
  // The job queue has its own, so that its heartbeats never wait behind requests.
  const [pool, jobPool] = [openPool(16), openPool(4)];
  await pool.query('select 1').catch((error: Error & { code?: string }) => {
    throw new OperatorError(`PostgreSQL at DATABASE_URL cannot be used: ${error.message || error.code}`);
  });

  return {
    db: drizzle(pool),
    jobQueueOptions: {
      db: { executeSql: (text, values) => jobPool.query(text, values) },
      backend: 'postgres',
    },
    async migrate(migrationsFolder) {
      const client = await pool.connect();
      try {
        // Processes that start together take turns. The lock is a transaction's, since a pooler such as PgBouncer
        // would leave a session's on a connection that it keeps open. Drizzle's own transaction joins this one.
        await client.query('begin');
        await client.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
        await migrate(drizzle(client), { migrationsFolder });
      } finally {
        client.release(true);
      }
    },
    close: () => pool.end().then(() => jobPool.end()),
  };
}
