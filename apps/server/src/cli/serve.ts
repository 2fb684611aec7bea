import { migrateToLatest } from '../platform/database/migrations';
import { followGrowth, vacuum } from '../platform/operations/upkeep';
import { dailyBackup } from '../workflows/backups/daily';
import { vaultClock } from '../workflows/operations/clock';
import { features } from '../workflows/features';
import { createLog } from '../platform/log';
import { startMailboxSite } from '../platform/mailbox/site';
import { heldSince } from '../platform/operations/hold';
import { startServer } from './server';
import type { Settings } from '../platform/settings';
import { acceptTasks } from './control';
import { rememberMailSettings, requireMailSettingsKept } from './kept-settings';
import { prepareCodeKey, prepareCourierKey } from './keys';
import { explainListenFailure, GRACE_MS, stopOnSignal } from './lifetime';
import { openOwnDatabase, requireOwnKeys } from './own-vault';
import { openBlobs, openCourier, openMail } from './parts';
import { runTask } from './tasks';

export async function serveVault(settings: Settings): Promise<void> {
  const log = createLog(settings.logLevel);
  const database = await openOwnDatabase(settings, log);
  await migrateToLatest(database);
  await requireOwnKeys(database.db, settings);
  await requireMailSettingsKept(database.db, settings);
  await rememberMailSettings(database.db, settings);
  const { codeKey, notes } = await prepareCodeKey(database.db, settings);
  notes.push(...(await prepareCourierKey(database.db, settings)));
  for (const note of notes) console.error(note);

  const mail = openMail(settings);
  const { port } = settings.mailbox;
  const mailbox =
    'newest' in mail
      ? await startMailboxSite(mail, port).catch(explainListenFailure('MAILBOX_PORT', port))
      : undefined;
  settings.mailboxUrl = mailbox?.url;

  const [blobs, courier] = await Promise.all([
    openBlobs(settings),
    openCourier(settings, mail, log, { sends: true }),
  ]);
  const parts = { database, clock: vaultClock(), blobs, mail, courier, settings, log, codeKey };
  const upkeep = settings.databaseUrl ? [] : [{ duties: [followGrowth()], chores: [dailyBackup, vacuum] }];
  const server = await startServer(parts, [...features, ...upkeep]).catch(
    explainListenFailure('PORT', settings.port),
  );
  stopOnSignal(async () => {
    await Promise.all([server.stop(GRACE_MS), mailbox?.close()]);
    await database.close();
  }, log);

  if (!settings.databaseUrl) await acceptTasks(server.context);
  if (await heldSince(database.db)) await runTask(server.context, { task: 'held' }, console.error);

  log.info({ port: server.port }, 'listening');
  console.log(`\n  Sealpost  ${settings.publicUrl}`);
  if (!settings.openSignUp) console.log('  Accounts  by invitation: sealpost invite EMAIL');
  console.log(mailbox ? `  Mailbox   ${mailbox.url}  (no real mail is sent; set SMTP_URL for that)\n` : '');
}
