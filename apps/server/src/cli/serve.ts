import { vaultClock } from '../workflows/operations/clock';
import { FolderInUse } from '../platform/folder-lock';
import { createLog } from '../platform/log';
import { startMailboxSite } from '../platform/mailbox/site';
import { heldSince } from '../platform/operations/hold';
import { startServer } from './server';
import type { Settings } from '../platform/settings';
import { acceptTasks } from './control';
import { forgetFailedStart, tellOfFailedStart } from './failed-start';
import { explainListenFailure, GRACE_MS, stopOnSignal } from './lifetime';
import { openBlobs, openCourier, openMail } from './parts';
import { featuresFor, prepareVault } from './prepare-vault';
import { runTask } from './tasks';

async function start(settings: Settings): Promise<void> {
  const log = createLog(settings.logLevel);
  const { database, codeKey, notes } = await prepareVault(settings, log);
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
  const server = await startServer(parts, featuresFor(settings)).catch(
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

export async function serveVault(settings: Settings): Promise<void> {
  try {
    await start(settings);
  } catch (error) {
    // A server that has the folder is running, so nothing is amiss.
    if (!(error instanceof FolderInUse)) await tellOfFailedStart(settings, error);
    throw error;
  }
  await forgetFailedStart(settings);
}
