import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { locations } from '../../locations';
import { OperatorError } from '../operator-error';
import type { Database, OpenDatabase } from './database';

// Migrations are only ever appended, so their count is the version of the tables.

export const latestVersion = () => readMigrationFiles({ migrationsFolder: locations.migrations }).length;

/** 0 for a database that has never held a vault. */
export async function versionOf(db: Database): Promise<number> {
  const journal = await db.execute(
    sql`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (journal.rows.length === 0) return 0;
  return (await db.execute(sql`select 1 from drizzle.__drizzle_migrations`)).rows.length;
}

export async function migrateToLatest(database: OpenDatabase): Promise<void> {
  if ((await versionOf(database.db)) > latestVersion()) {
    throw new OperatorError(
      'A later release of Sealpost has used this database. Run that release, or a newer one.',
    );
  }
  await database.migrate(locations.migrations);
}

/** Makes the tables as an earlier release had them, so that its backup fits. */
export async function migrateTo(database: OpenDatabase, version: number): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'sealpost-migrations-'));
  try {
    await cp(locations.migrations, folder, { recursive: true });
    const path = join(folder, 'meta/_journal.json');
    const journal: { entries: unknown[] } = JSON.parse(await readFile(path, 'utf8'));
    await writeFile(path, JSON.stringify({ ...journal, entries: journal.entries.slice(0, version) }));
    await database.migrate(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
