import { isEqual, pickBy } from 'es-toolkit';
import { existsSync } from 'node:fs';
import { parseBackupKey } from '../../platform/off-site/key';
import { OperatorError } from '../../platform/operator-error';
import { readSettings, type Variables } from '../../platform/settings';
import { findSnapshot } from '../../workflows/backups/off-site/restore';
import { restoreOffSite } from '../restore';
import { readVariables, runAs } from '../settings-file';
import { withDialogue } from './dialogue';
import { layoutIn, serviceUser } from './machine';
import { askBackupPlace, handOverBackupFolder } from './questions';
import { startingSteps, writeServiceFiles } from './service-files';

/** They tell of the machine that is gone. The vault comes back on the embedded database, with its blobs beside it. */
const OF_THE_OLD_MACHINE = /^(HOST|DATA_DIR|KEYS_DIR|DATABASE_URL|S3_.*|BACKUP_.*)$/;

/** Makes a new machine the vault's, from the successor's sheet and the off-site backup alone. */
export async function recover(folder: string | undefined, day: string | undefined): Promise<void> {
  const layout = layoutIn(folder);
  const place: Variables = {};
  console.log(
    'Answer from the successor’s sheet. If the backup place is a disk, give the folder where it is now.',
  );
  const found = await withDialogue((dialogue) =>
    dialogue.insist(async () => {
      await askBackupPlace(dialogue, place);
      return findSnapshot(readSettings(place), parseBackupKey(await dialogue.ask('Backup key')), day);
    }),
  );

  const kept = pickBy(found.snapshot.settings, (_value, name) => !OF_THE_OLD_MACHINE.test(name));
  const settings = readSettings({ ...kept, ...place, ...layout.folders, TRUST_PROXY: '127.0.0.1' });
  // A try that was cut short has left these very settings.
  if (
    existsSync(layout.settingsFile) &&
    !isEqual({ ...(await readVariables(layout.settingsFile)) }, settings.variables)
  ) {
    throw new OperatorError(
      `This machine has been set up already, in ${layout.settingsFile}. To put its own vault back, use “sealpost restore”.`,
    );
  }
  const user = await serviceUser(layout, settings.dataDir);
  await handOverBackupFolder(settings.backupDir, user);
  await writeServiceFiles(layout, settings, user);
  runAs(user);
  await restoreOffSite(settings, found);
  console.log(
    `\n${startingSteps(layout)}\nIf you are taking over from somebody else, run “sealpost setup” to give your own name and address.`,
  );
}
