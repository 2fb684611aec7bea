import { sql } from 'drizzle-orm';
import { createReadStream } from 'node:fs';
import { users } from '../../features/accounts/tables';
import type { BlobStore } from '../../platform/blobs/blob-store';
import type { OpenDatabase } from '../../platform/database/database';
import { latestVersion, migrateTo, migrateToLatest, versionOf } from '../../platform/database/migrations';
import type { Context, Transaction } from '../../platform/context';
import { endAllLeases } from '../../platform/operations/lease';
import { writeFact } from '../../platform/operations/facts';
import { byteProgress, counted, progress, type Say } from '../../platform/operations/report';
import { OperatorError } from '../../platform/operator-error';
import { tableNames } from './back-up';
import { forEachBlob } from '../../platform/blobs/for-each-blob';
import { copyBlob } from './copy-blob';
import { blobsIn, dumpPath, readManifest, type CopiedBlob, type Manifest } from './format';
import { type Dump, foreignKeys, jobNamed, loadRows } from './load';
import { awaitReplay, replayJournal } from './replay';

/** A backup in a folder, or off site. */
export interface Backup {
  manifest: Omit<Manifest, 'blobs'> & { blobs: unknown[] | null };
  dump: Dump;
  /** All that is kept outside the database. */
  putFilesBack(context: Context, say: Say): Promise<void>;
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

export async function backupIn(folder: string): Promise<Backup> {
  const manifest = await readManifest(folder);
  return {
    manifest,
    dump: {
      name: dumpPath(folder),
      entries: manifest.entries,
      read: () => createReadStream(dumpPath(folder)),
    },
    putFilesBack: ({ blobs }, say) => restoreBlobs(folder, manifest.blobs ?? [], blobs, say),
  };
}

/** Rows come in no useful order. Putting the foreign keys back afterwards checks every one of them. */
async function loadEntries(tx: Transaction, dump: Dump, context: Context, say: Say) {
  const keys = await foreignKeys(tx);
  for (const key of keys) await tx.execute(sql.raw(key.drop));
  const tell = progress(say);
  let count = 0;
  await loadRows(tx, 'public', dump, async (entry) => {
    tell(`Loading the database: ${counted(++count, 'row')}`);
    if ('sequence' in entry)
      await tx.execute(sql`select setval(quote_ident(${entry.sequence}), ${entry.value})`);
    if ('job' in entry) await context.jobs.add(tx, jobNamed(entry.job), [entry.data], entry.startAfter);
  });
  for (const key of keys) await tx.execute(sql.raw(key.add));
}

/** Fills an empty vault from a backup of this or any earlier release, and leaves it held. */
export async function restore(
  context: Context,
  database: OpenDatabase,
  backup: Backup,
  say: Say,
): Promise<void> {
  const { manifest } = backup;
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

  await backup.putFilesBack(context, say);
  await migrateTo(database, manifest.tablesVersion);
  await database.db.transaction(async (tx) => {
    // A server that was started here once has left a few facts about itself.
    await tx.execute(
      sql`truncate ${sql.join(
        (await tableNames(tx)).map((name) => sql.identifier(name)),
        sql`, `,
      )}`,
    );
    await loadEntries(tx, backup.dump, context, say);
    await endAllLeases(tx);
    await writeFact(tx, 'held_since', manifest.createdAt);
    await awaitReplay(tx, manifest);
  });
  await migrateToLatest(database);
  await context.clock.recall(database.db);
  await replayJournal(context);
}
