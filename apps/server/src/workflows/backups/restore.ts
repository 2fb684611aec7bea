import { sql } from 'drizzle-orm';
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { users } from '../../features/accounts/tables';
import type { BlobStore } from '../../platform/blobs/blob-store';
import type { OpenDatabase } from '../../platform/database/database';
import { latestVersion, migrateTo, migrateToLatest, versionOf } from '../../platform/database/migrations';
import type { Context, Transaction } from '../../platform/context';
import { features } from '../features';
import { writeFact } from '../../platform/operations/facts';
import { byteProgress, counted, progress, type Say } from '../../platform/operations/report';
import { OperatorError } from '../../platform/operator-error';
import { tableNames } from './back-up';
import { forEachBlob } from '../../platform/blobs/for-each-blob';
import { copyBlob } from './copy-blob';
import {
  blobsIn,
  dumpPath,
  entrySchema,
  readManifest,
  type CopiedBlob,
  type Entry,
  type Manifest,
} from './format';
import { awaitReplay, replayJournal } from './replay';

const BATCH_CHARACTERS = 2_000_000;

async function* readEntries(folder: string, manifest: Manifest): AsyncGenerator<Entry> {
  let count = 0;
  try {
    // A failure of the pipeline ends the loop below with its error.
    const input = pipeline(createReadStream(dumpPath(folder)), createGunzip(), () => undefined);
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      count++;
      yield entrySchema.parse(JSON.parse(line));
    }
  } catch {
    count = NaN;
  }
  if (count !== manifest.entries)
    throw new OperatorError(`${dumpPath(folder)} is damaged. Nothing was restored.`);
}

/** Every blob is checked before any is written, so a damaged backup cannot overwrite a good copy. */
async function restoreBlobs(folder: string, blobs: CopiedBlob[], to: BlobStore, say: Say) {
  const from = blobsIn(folder);
  const onChecked = byteProgress(say, 'Checking blobs', blobs);
  await forEachBlob(blobs, async (blob) => {
    const found = await copyBlob(blob, from, null, onChecked).catch(() => undefined);
    if (found?.sha256 !== blob.sha256) {
      throw new OperatorError(
        `Blob ${blob.key} in the backup is missing or damaged. Nothing was restored. To go on without it, remove its entry from manifest.json.`,
      );
    }
  });
  const onCopied = byteProgress(say, 'Copying blobs', blobs);
  await forEachBlob(blobs, (blob) => copyBlob(blob, from, to, onCopied));
}

/** Rows come in no useful order. Putting the foreign keys back afterwards checks every one of them. */
async function withoutForeignKeys(tx: Transaction, load: () => Promise<void>): Promise<void> {
  const { rows: keys } = await tx.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as "drop",
           format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as "add"
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const key of keys) await tx.execute(sql.raw(key.drop));
  await load();
  for (const key of keys) await tx.execute(sql.raw(key.add));
}

async function loadEntries(tx: Transaction, entries: AsyncIterable<Entry>, context: Context, say: Say) {
  const tell = progress(say);
  let batch = { table: '', rows: [] as string[], characters: 0 };
  let count = 0;
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  async function flush(nextTable = '') {
    const table = sql.identifier(batch.table);
    if (batch.rows.length > 0) {
      await tx.execute(sql`insert into ${table} overriding system value
        select * from jsonb_populate_recordset(null::${table}, ${`[${batch.rows.join()}]`}::text::jsonb)`);
    }
    batch = { table: nextTable, rows: [], characters: 0 };
  }
  for await (const entry of entries) {
    tell(`Loading the database: ${counted(++count, 'row')}`);
    if ('table' in entry) {
      if (entry.table !== batch.table || batch.characters > BATCH_CHARACTERS) await flush(entry.table);
      const row = JSON.stringify(entry.row);
      batch.rows.push(row);
      batch.characters += row.length;
    } else if ('sequence' in entry) {
      await tx.execute(sql`select setval(quote_ident(${entry.sequence}), ${entry.value})`);
    } else {
      const job = jobs.find(({ name }) => name === entry.job);
      if (!job)
        throw new OperatorError(
          `The backup has a queued job, ${entry.job}, that this release does not know.`,
        );
      await context.jobs.add(tx, job, [entry.data], entry.startAfter);
    }
  }
  await flush();
}

/** Fills an empty vault from a backup of this or any earlier release, and leaves it held. */
export async function restore(
  context: Context,
  database: OpenDatabase,
  folder: string,
  say: Say,
): Promise<Manifest> {
  const manifest = await readManifest(folder);
  if (manifest.tablesVersion > latestVersion()) {
    throw new OperatorError(
      'A later release of Sealpost made this backup. Restore it with that release, or a newer one.',
    );
  }
  const version = await versionOf(database.db);
  if (version > manifest.tablesVersion || (version > 0 && (await database.db.$count(users)) > 0)) {
    throw new OperatorError(
      'This database already holds a vault. Restore into a new DATA_DIR or an empty database.',
    );
  }

  if (manifest.blobs) await restoreBlobs(folder, manifest.blobs, context.blobs, say);
  await migrateTo(database, manifest.tablesVersion);
  await database.db.transaction(async (tx) => {
    // A server that was started here once has left a few facts about itself.
    await tx.execute(
      sql`truncate ${sql.join(
        (await tableNames(tx)).map((name) => sql.identifier(name)),
        sql`, `,
      )}`,
    );
    await withoutForeignKeys(tx, () => loadEntries(tx, readEntries(folder, manifest), context, say));
    await writeFact(tx, 'held_since', manifest.createdAt);
    await awaitReplay(tx, manifest);
  });
  await migrateToLatest(database);
  await context.clock.recall(database.db);
  await replayJournal(context);
  return manifest;
}
