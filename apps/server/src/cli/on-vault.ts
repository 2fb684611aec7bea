import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { latestVersion, migrateToLatest, versionOf } from '../platform/database/migrations';
import { FolderInUse } from '../platform/folder-lock';
import { type Backup, restore } from '../workflows/backups/restore';
import type { Context } from '../platform/context';
import { vaultClock } from '../workflows/operations/clock';
import { createLog } from '../platform/log';
import { counted } from '../platform/operations/report';
import { OperatorError } from '../platform/operator-error';
import { withContext, type Parts } from './server';
import type { Settings } from '../platform/settings';
import { askServer } from './control';
import { openOwnDatabase } from './own-vault';
import { embeddedFolder, openBlobs, openCourier, openDatabase, openMail, readCodeKey } from './parts';
import { featuresFor } from './prepare-vault';
import { runTask, type TaskCall } from './tasks';

export async function withVault(
  settings: Settings,
  open: typeof openDatabase,
  work: (context: Context, parts: Parts) => Promise<void>,
): Promise<void> {
  const log = createLog('error', process.stderr);
  const database = await open(settings, log);
  try {
    const mail = openMail(settings);
    const [blobs, courier] = await Promise.all([
      openBlobs(settings),
      openCourier(settings, mail, log, { sends: false }),
    ]);
    // No command makes or checks a code, so none is stopped by a lost key.
    const codeKey = (await readCodeKey(settings)) ?? randomBytes(32);
    const parts = { database, clock: vaultClock(), blobs, mail, courier, settings, log, codeKey };
    await withContext(parts, featuresFor(settings), (context) => work(context, parts));
  } finally {
    await database.close();
  }
}

/** Does a task on the vault, whether or not a server is running on it. */
export async function onVault(settings: Settings, call: TaskCall): Promise<void> {
  const noVault = new OperatorError(
    `There is no vault in ${settings.databaseUrl ? 'the database at DATABASE_URL' : settings.dataDir}.`,
  );
  // Settings are worth checking before the first start too.
  const needsVault = call.task !== 'check';
  if (needsVault && !settings.databaseUrl && !existsSync(embeddedFolder(settings))) throw noVault;
  try {
    await withVault(settings, openOwnDatabase, async (context, { database }) => {
      const version = await versionOf(context.db);
      if (version === 0 && needsVault) throw noVault;
      if (version === 0) await migrateToLatest(database);
      else if (version !== latestVersion()) {
        throw new OperatorError(
          'This vault belongs to another release. Use that one, or run “sealpost serve” to upgrade it.',
        );
      }
      await runTask(context, call, console.log);
      if (call.task === 'status' && !settings.databaseUrl)
        throw new OperatorError('But no server is running, so nothing is being sent.');
    });
  } catch (error) {
    if (!(error instanceof FolderInUse && (await askServer(settings, call, console.log)))) throw error;
  }
}

export async function restoreVault(settings: Settings, backup: Backup): Promise<void> {
  await withVault(settings, openDatabase, async (context, { database }) => {
    await restore(context, database, backup, console.log);
    const { entries, blobs } = backup.manifest;
    console.log(
      `Restored ${counted(entries, 'row')} and ${blobs ? counted(blobs.length, 'blob') : 'no blobs, which this backup leaves where they are'}.`,
    );
    if (!(await context.courier.publicKey())) {
      console.log(
        `The courier has no key here. Put your copy of the keys in ${settings.keysDir} before you start the server.`,
      );
    }
    await runTask(context, { task: 'held' }, console.log);
  });
}
