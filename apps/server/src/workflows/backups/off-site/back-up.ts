import { open, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import type { Context } from '../../../platform/context';
import { makeFolder, unlessMissing } from '../../../platform/disk';
import { beginJournal } from '../../../platform/journal/files';
import { newBackupKey, readBackupKey, storeBackupKey } from '../../../platform/off-site/key';
import { openPlace, placeName } from '../../../platform/off-site/place';
import { piecesOf, sealedPlace, type SealedPlace } from '../../../platform/off-site/sealed-place';
import { readFact, writeFact } from '../../../platform/operations/facts';
import { takeLease } from '../../../platform/operations/lease';
import type { Say } from '../../../platform/operations/report';
import { OperatorError } from '../../../platform/operator-error';
import type { Settings } from '../../../platform/settings';
import { dumpVault } from '../back-up';
import { BACKUP_FORMAT, dumpPath } from '../format';
import { tryRestoring } from '../trial-restore';
import { blobCopier } from './blobs';
import { copyJournal } from './journal-copies';
import { prune } from './prune';
import {
  dumpOf,
  dumpPrefix,
  foreignBackups,
  KEY_FILES,
  manifestName,
  newestSnapshot,
  type Snapshot,
  snapshotNumbers,
  snapshotPrefix,
} from './snapshots';

const lastBackupSchema = z.object({ createdAt: z.string(), place: z.string() });

/** The last backup that was made to the present place, and passed its trial. */
export async function lastBackup({ db, settings }: Context) {
  const stored = await readFact(db, 'off_site_backup');
  const last = stored ? lastBackupSchema.parse(JSON.parse(stored)) : undefined;
  return last?.place === placeName(settings) ? last : undefined;
}

/** The first use of a place makes the key. A place that holds another key's backups is never written to. */
export async function openOwnPlace(settings: Settings) {
  const bare = await openPlace(settings);
  const isUsed = (await snapshotNumbers(bare)).length > 0;
  if (!isUsed) await storeBackupKey(settings, newBackupKey());
  const key = await readBackupKey(settings);
  const place = key && (await sealedPlace(bare, key));
  const last = place ? await newestSnapshot(place) : undefined;
  if (!place || (isUsed && !last)) throw foreignBackups(bare, settings);
  return { place, key, last };
}

/** A key that has gone missing here must not go missing from the backups too. */
async function keysOf({ keysDir, courierUrl }: Settings, last: Snapshot | undefined) {
  const keys: Snapshot['keys'] = {};
  for (const name of KEY_FILES.filter((one) => !courierUrl || one !== 'courier.key'))
    keys[name] = (await unlessMissing(readFile(join(keysDir, name), 'utf8'))) ?? last?.keys[name];
  return keys;
}

async function uploadDump(place: SealedPlace, path: string, number: number): Promise<number> {
  // A try that failed may have left pieces under this number.
  await place.removeAll(snapshotPrefix(number));
  const file = await open(path);
  try {
    const { size } = await file.stat();
    for (const { name, start, end } of piecesOf(dumpPrefix(number), size))
      await place.put(name, (await file.read({ buffer: Buffer.alloc(end - start), position: start })).buffer);
    return size;
  } finally {
    await file.close();
  }
}

interface Options {
  /** An operator's own command may begin again in a place that has lost its backups, such as a new disk. */
  mayStartOver: boolean;
  stopping?: AbortSignal;
}

async function writeSnapshot(context: Context, draft: string, { mayStartOver, stopping }: Options, say: Say) {
  const { db, settings } = context;
  if (!mayStartOver && (await lastBackup(context))) {
    const place = await openPlace(settings);
    if ((await snapshotNumbers(place)).length === 0)
      throw new OperatorError(`The earlier backups are gone from ${place.name}. Is its disk mounted?`);
  }
  const { place, last } = await openOwnPlace(settings);
  await beginJournal(settings);
  await makeFolder(draft);

  const copyBlobs = blobCopier(context, place, last, say, stopping);
  let dump, blobs;
  // If a letter is edited meanwhile, the dump names a blob that has gone. The next names its successor.
  do {
    dump = await dumpVault(context, draft, say);
    blobs = await copyBlobs(dump.named.filter(({ size }) => size > 0));
  } while (!blobs);

  const number = ((await snapshotNumbers(place))[0] ?? 0) + 1;
  const snapshot: Snapshot = {
    format: BACKUP_FORMAT,
    number,
    ...dump.described,
    dumpBytes: await uploadDump(place, dumpPath(draft), number),
    blobs: blobs.copied,
    keys: await keysOf(settings, last),
    settings: settings.variables,
  };
  await tryRestoring(db, dumpOf(place, snapshot), stopping);
  await copyJournal(context, place);
  await place.putJson(manifestName(number), snapshot);
  await place.getJson(manifestName(number));
  await prune(place);
  await writeFact(
    db,
    'off_site_backup',
    JSON.stringify({ createdAt: snapshot.createdAt, place: place.name }),
  );
  return { snapshot, lacking: blobs.lacking };
}

/** Adds the vault as it is now to the off-site backups. Undefined if another backup is under way. */
export async function backUpOffSite(context: Context, options: Options, say: Say) {
  const endLease = await takeLease(context.db, 'off-site-backup');
  if (!endLease) return undefined;
  // The dump goes to this disk first, so that no transaction waits on the network.
  const draft = join(context.settings.dataDir, 'off-site-draft');
  return writeSnapshot(context, draft, options, say).finally(() =>
    rm(draft, { recursive: true, force: true }).finally(endLease),
  );
}
