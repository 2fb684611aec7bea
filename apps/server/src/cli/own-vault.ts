// A disk that is not mounted, or a mistyped setting, must never pass for a new and healthy vault.
import { existsSync } from 'node:fs';
import { courierKeyPath } from '../courier/key-file';
import { users } from '../features/accounts/tables';
import { dailyBackupsFolder } from '../platform/blobs/needed-by-backups';
import type { Database } from '../platform/context';
import type { OpenDatabase } from '../platform/database/database';
import { versionOf } from '../platform/database/migrations';
import { journalFolder } from '../platform/journal/files';
import type { Log } from '../platform/log';
import { backupKeyPath } from '../platform/off-site/key';
import { OperatorError } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import { fingerprint, knownCodeKeys } from './keys';
import { codeKeyPath, embeddedFolder, openDatabase, readCodeKey } from './parts';

/** What only an earlier start can have left behind. */
const tracesOfVault = (settings: Settings) =>
  [
    codeKeyPath(settings),
    ...(settings.courierUrl ? [] : [courierKeyPath(settings)]),
    backupKeyPath(settings),
    dailyBackupsFolder(settings),
    journalFolder(settings),
  ].filter((path) => existsSync(path));

const hasBeenUsed = async (db: Database) =>
  (await versionOf(db)) > 0 && ((await knownCodeKeys(db)).length > 0 || (await db.$count(users)) > 0);

/** Opens the database, unless it is new while the keys or the data folder have served a vault. */
export async function openOwnDatabase(settings: Settings, log: Log): Promise<OpenDatabase> {
  // Looked for first, since another process on a new PostgreSQL may be making the keys at this moment.
  const traces = tracesOfVault(settings);
  if (traces.length === 0) return openDatabase(settings, log);
  if (settings.databaseUrl || existsSync(embeddedFolder(settings))) {
    const database = await openDatabase(settings, log);
    if (await hasBeenUsed(database.db)) return database;
    await database.close();
  }
  throw new OperatorError(
    [
      `There is no vault in ${settings.databaseUrl ? 'the database at DATABASE_URL' : embeddedFolder(settings)}, but one has been served from here, and has left:`,
      ...traces.map((path) => `  ${path}`),
      'Check that its disk is mounted, and that DATA_DIR and DATABASE_URL are as they were. If the database is lost, run “sealpost restore”.',
      'For a new, empty vault, choose another DATA_DIR and KEYS_DIR.',
    ].join('\n'),
  );
}

/** The database knows every code key that it has had, and so which keys folder is its own. */
export async function requireOwnKeys(db: Database, settings: Settings): Promise<void> {
  const codeKey = await readCodeKey(settings);
  const known = await knownCodeKeys(db);
  if (!codeKey || known.length === 0 || known.includes(fingerprint(codeKey))) return;
  throw new OperatorError(
    `The keys in ${settings.keysDir} belong to another vault. Check KEYS_DIR, DATA_DIR and DATABASE_URL. If they are right, and code.key was made anew after this vault’s backup, move that file away.`,
  );
}
