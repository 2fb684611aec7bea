import { existsSync } from 'node:fs';
import { users } from '../../features/accounts/tables';
import { INVITATION_DAYS, invite, isInvited } from '../../features/accounts/invitations';
import type { Context } from '../../platform/context';
import { FolderInUse } from '../../platform/folder-lock';
import { createLog } from '../../platform/log';
import { openOffSite } from '../../platform/off-site/open';
import { openPlace, testPlace } from '../../platform/off-site/place';
import { heldSince } from '../../platform/operations/hold';
import { readSettings, type Settings, type Variables, variablesIn } from '../../platform/settings';
import { foreignBackups, newestSnapshot, snapshotNumbers } from '../../workflows/backups/off-site/snapshots';
import { successorsSheet } from '../../workflows/hosting/sheet';
import { backUpNow } from '../back-up';
import { AddressChanged } from '../kept-settings';
import { withVault } from '../on-vault';
import { openOwnDatabase } from '../own-vault';
import { prepareVault } from '../prepare-vault';
import { readVariables, runAs } from '../settings-file';
import { type Dialogue, withDialogue } from './dialogue';
import { asUser, type Layout, layoutIn, serviceUser, type User } from './machine';
import {
  askAddress,
  askBackupPlace,
  askBounces,
  askHeartbeat,
  askMailAccount,
  askOperator,
  handOverBackupFolder,
} from './questions';
import { startingSteps, writeServiceFiles } from './service-files';

/** Caddy is on this machine, and a family's accounts should not meet the free plan's five people. */
const FOR_A_FAMILY: Variables = { TRUST_PROXY: '127.0.0.1', DEFAULT_PLAN: 'personal' };

async function proveBackupPlace(settings: Settings, user: User): Promise<void> {
  await handOverBackupFolder(settings.backupDir, user);
  const place = await openPlace(settings);
  await asUser(user, () => testPlace(place));
  const sealed = await openOffSite(settings);
  if ((await snapshotNumbers(place)).length > 0 && !(sealed && (await newestSnapshot(sealed))))
    throw foreignBackups(place, settings);
  console.log('A test file was written, read and removed.');
}

async function askEverything(dialogue: Dialogue, given: Variables, user: User): Promise<void> {
  const { insist } = dialogue;
  console.log(
    'This asks a few questions, and writes no setting until the last is answered. Enter keeps what is in [brackets].',
  );
  for (const step of [askAddress, askOperator, askMailAccount, askBounces])
    await insist(() => step(dialogue, given));
  console.log(
    '\nBackups go, encrypted, to a folder on another disk (like /mnt/backup) or to an S3 service (like s3.example.org).',
  );
  await insist(() => askBackupPlace(dialogue, given).then(() => proveBackupPlace(readSettings(given), user)));
  await insist(() => askHeartbeat(dialogue, given));
}

async function finish(context: Context, layout: Layout): Promise<void> {
  const { db, settings } = context;
  if (!(await heldSince(db))) await backUpNow(context, console.log);
  const rule = '-'.repeat(76);
  console.log(`\nPrint this for whoever would take over. “sealpost sheet” shows it again.\n${rule}`);
  console.log(`${await successorsSheet(context)}\n${rule}\n\n${startingSteps(layout)}`);

  const email = settings.operator?.email;
  if (!email || (await db.$count(users)) > 0) return;
  if (!(await isInvited(context, email))) await invite(context, email);
  console.log(
    `\nThe first invitation is yours. Within ${INVITATION_DAYS} days, make an account as ${email} at\n  ${settings.publicUrl}/sign-up`,
  );
}

/** It may be run again at any time, or stopped anywhere: no step replaces a key, a vault or a backup. */
export async function setUp(folder: string | undefined): Promise<void> {
  const layout = layoutIn(folder);
  const stored = existsSync(layout.settingsFile) ? await readVariables(layout.settingsFile) : FOR_A_FAMILY;
  const given: Variables = { ...stored, ...variablesIn(process.env) };
  if (!given.DATA_DIR) Object.assign(given, layout.folders, given.KEYS_DIR && { KEYS_DIR: given.KEYS_DIR });
  // The service starts in another folder than this command.
  const { dataDir, keysDir } = readSettings({ DATA_DIR: given.DATA_DIR, KEYS_DIR: given.KEYS_DIR });
  Object.assign(given, { DATA_DIR: dataDir, KEYS_DIR: keysDir });

  const user = await serviceUser(layout, dataDir);
  await withDialogue((dialogue) => askEverything(dialogue, given, user));
  const settings = readSettings(given);
  await writeServiceFiles(layout, settings, user);
  runAs(user);
  try {
    const { database } = await prepareVault(settings, createLog('error', process.stderr));
    await database.close();
    await withVault(settings, openOwnDatabase, (context) => finish(context, layout));
  } catch (error) {
    if (!(error instanceof FolderInUse || error instanceof AddressChanged)) throw error;
    if (error instanceof FolderInUse) console.log('\nThe server is still running with its old settings.');
    if (error instanceof AddressChanged || (stored.PUBLIC_URL ?? given.PUBLIC_URL) !== given.PUBLIC_URL)
      console.log('\nThe address has changed, so first run “sealpost move”, with the server stopped.');
    console.log(`${startingSteps(layout)}\nThen run “sealpost backup”, and print “sealpost sheet” anew.`);
  }
}
