import { migrateToLatest } from '../platform/database/migrations';
import type { Feature } from '../platform/feature';
import type { Log } from '../platform/log';
import { followGrowth, vacuum } from '../platform/operations/upkeep';
import type { Settings } from '../platform/settings';
import { dailyBackup } from '../workflows/backups/daily';
import { features } from '../workflows/features';
import { hostingFeature } from '../workflows/hosting/feature';
import { rememberMailSettings, requireMailSettingsKept } from './kept-settings';
import { prepareCodeKey, prepareCourierKey } from './keys';
import { openOwnDatabase, requireOwnKeys } from './own-vault';

/** The features, and the upkeep that a real server does besides. */
export const featuresFor = (settings: Settings): Feature[] => [
  ...features,
  ...(settings.databaseUrl ? [] : [{ duties: [followGrowth()], chores: [dailyBackup, vacuum] }]),
  hostingFeature(),
];

/** Opens the vault and brings it up to date. A new one gets its tables and keys. `notes` are for the operator. */
export async function prepareVault(settings: Settings, log: Log) {
  const database = await openOwnDatabase(settings, log);
  await migrateToLatest(database);
  await requireOwnKeys(database.db, settings);
  await requireMailSettingsKept(database.db, settings);
  await rememberMailSettings(database.db, settings);
  const { codeKey, notes } = await prepareCodeKey(database.db, settings);
  notes.push(...(await prepareCourierKey(database.db, settings)));
  return { database, codeKey, notes };
}
