import { parseBackupKey, readBackupKey } from '../platform/off-site/key';
import { openPlace } from '../platform/off-site/place';
import type { Settings } from '../platform/settings';
import {
  asBackup,
  findSnapshot,
  type FoundSnapshot,
  putKeysBack,
} from '../workflows/backups/off-site/restore';
import { backupIn } from '../workflows/backups/restore';
import { restoreVault } from './on-vault';
import { withDialogue } from './setup/dialogue';

export async function restoreOffSite(settings: Settings, found: FoundSnapshot): Promise<void> {
  await putKeysBack(settings, found);
  await restoreVault(settings, asBackup(found));
  console.log(
    'The journal’s off-site copy lacks what was stopped in the old machine’s last seconds, or while the backup place was out of its reach.',
  );
}

/** From a folder that `sealpost backup` wrote, or else from the off-site backups. */
export async function restoreFrom(settings: Settings, folder: string | undefined, day: string | undefined) {
  if (folder) return restoreVault(settings, await backupIn(folder));
  await openPlace(settings);
  const key =
    (await readBackupKey(settings)) ??
    parseBackupKey(await withDialogue(({ ask }) => ask('Backup key, from the successor’s sheet')));
  await restoreOffSite(settings, await findSnapshot(settings, key, day));
}
