import { getTableName, sql, type SQL } from 'drizzle-orm';
import { clamp, meanBy } from 'es-toolkit';
import { readdir } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { versionOf } from '../../platform/database/migrations';
import { makeFolder, replaceFile, requireRoom, unlessMissing } from '../../platform/disk';
import type { Context, Database, Transaction } from '../../platform/context';
import { copyOrders, manifestPieces } from '../../features/items/copies/tables';
import { itemVersions } from '../../features/items/tables';
import { readJournalId } from '../../platform/journal/files';
import { journalPosition } from '../../platform/journal/journal';
import { counted, progress, type Say } from '../../platform/operations/report';
import { OperatorError } from '../../platform/operator-error';
import { BlobCopies } from './blob-copies';
import { BACKUP_FORMAT, blobsIn, dumpPath, manifestPath, type Manifest } from './format';

/** No download outlasts a restore. */
const LEFT_OUT: string[] = [copyOrders, manifestPieces].map(getTableName);

export async function tableNames(tx: Database): Promise<string[]> {
  const { rows } = await tx.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ name }) => name);
}

/** The database writes the JSON, so that no value depends on how a driver reads its type. */
async function* entries({ jobs }: Context, tx: Transaction): AsyncGenerator<string[]> {
  const sources: SQL[] = [
    ...(await tableNames(tx))
      .filter((name) => !LEFT_OUT.includes(name))
      .map(
        (name) => sql`select ${name}::text as "table", to_jsonb(t.*) as "row" from ${sql.identifier(name)} t`,
      ),
    sql`select sequencename as "sequence", last_value as "value" from pg_sequences
        where schemaname = 'public' and last_value is not null`,
  ];
  for (const source of sources) {
    await tx.execute(
      sql`declare dump no scroll cursor for select to_jsonb(e.*)::text as line from (${source}) e`,
    );
    for (let count = 10; ;) {
      const { rows } = await tx.execute<{ line: string }>(sql.raw(`fetch ${count} from dump`));
      if (rows.length === 0) break;
      // About a megabyte at a time. A row can be 100 KB, and the embedded database never gives memory back.
      count = clamp(Math.floor(2 ** 20 / meanBy(rows, ({ line }) => line.length)), 1, 200);
      yield rows.map(({ line }) => line);
    }
    await tx.execute(sql`close dump`);
  }
  for (const { job, data, startAfter } of await jobs.entries(tx))
    yield [JSON.stringify({ job: job.name, data, startAfter })];
}

async function dumpDatabase(context: Context, tx: Transaction, folder: string, say: Say): Promise<number> {
  const tell = progress(say);
  let count = 0;
  async function* text() {
    for await (const lines of entries(context, tx)) {
      tell(`Writing the database: ${counted((count += lines.length), 'row')}`);
      const batch = `${lines.join('\n')}\n`;
      await requireRoom(folder, batch.length);
      yield batch;
    }
  }
  await pipeline(text, createGzip({ level: 1 }), (packed) => replaceFile(dumpPath(folder), packed));
  return count;
}

/** The database at one moment, and the blobs that it named then. */
export async function dumpVault(context: Context, folder: string, say: Say) {
  const { db, clock, settings } = context;
  const createdAt = clock.now().toISOString();
  const journal = { id: await readJournalId(settings), position: await journalPosition(db) };
  return db.transaction(
    async (tx) => ({
      described: {
        createdAt,
        journal,
        tablesVersion: await versionOf(tx),
        entries: await dumpDatabase(context, tx, folder, say),
      },
      named: await tx
        .select({ key: itemVersions.blobKey, size: itemVersions.receivedBytes })
        .from(itemVersions),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/**
 * Writes the vault as it was at one moment, while it stays in use. `lost` names the blobs that the vault itself has
 * no sound copy of, which are left out.
 */
export async function backUp(
  context: Context,
  folder: string,
  { withBlobs }: { withBlobs: boolean },
  say: Say,
) {
  if ((await unlessMissing(readdir(folder)))?.length) {
    throw new OperatorError(`${folder} is not empty. Name a new folder, so that no backup is overwritten.`);
  }
  await makeFolder(folder);
  const copies = withBlobs ? new BlobCopies(context, blobsIn(folder), say) : undefined;
  let dump = await dumpVault(context, folder, say);
  // If a letter is edited meanwhile, the dump names a blob that has gone. The next names its successor.
  while (copies && !(await copies.bringUpTo(dump.named))) dump = await dumpVault(context, folder, say);

  const manifest: Manifest = { format: BACKUP_FORMAT, ...dump.described, blobs: copies?.list() ?? null };
  await replaceFile(manifestPath(folder), `${JSON.stringify(manifest, null, 2)}\n`);
  return {
    manifest,
    lost: (await copies?.recordFindings()) ?? [],
    blobKeys: dump.named.map(({ key }) => key),
  };
}
