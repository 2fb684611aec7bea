import { min } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Host } from '../platform/clock/clock';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrateToLatest } from '../platform/database/migrations';
import { backupIn, restore } from '../workflows/backups/restore';
import type { Context } from '../platform/context';
import { courierWithKey } from '../courier/key-file';
import { newCourierKeyFile } from '../courier/local-courier';
import type { Feature } from '../platform/feature';
import { features } from '../workflows/features';
import { createLog } from '../platform/log';
import { startMailboxSite } from '../platform/mailbox/site';
import { packages } from '../features/packages/tables';
import { startServer, withContext } from '../cli/server';
import { readSettings, type Settings } from '../platform/settings';
import { reports } from '../features/verification/tables';
import { vaultClock } from '../workflows/operations/clock';
import { CapturedMailbox } from './captured-mailbox';
import { FakeClock } from './fake-clock';
import {
  openMigratedDatabase,
  openMigratedEmbedded,
  openTestBlobs,
  openTestDatabase,
  openTestRelay,
} from './stores';
import { timeTravel, withRunsLimited } from './time-travel';
import { eventReports } from '../features/events/tables';

export interface TestServerOptions {
  /** Where the fake clock starts: the present, unless given. `real` uses the machine's clock, which cannot be moved. */
  now?: Date | string;
  /** A simulated machine, on which the real clock runs in place of the fake one. */
  host?: Host;
  /** Environment variables, as an operator would set them. The process's own are not read. */
  env?: Record<string, string>;
  /** Also serves the mailbox page, at `context.settings.mailboxUrl`. */
  mailboxPage?: boolean;
  /** Another test server's `keys`, in place of new ones. */
  keys?: { courier: string; code: string };
  /** The folder of a backup to start from. The vault is then held, as after any restore. */
  restoreFrom?: string;
  extraFeatures?: Feature[];
  /** Keeps to the embedded database also where `npm run test:services` offers PostgreSQL. */
  embedded?: boolean;
}

/** The next send, or the next step of a death report's wait or an event's hold. */
async function nextDeliveryAt({ db }: Context): Promise<Date | null> {
  const moments = [
    ...(await db.select({ at: min(packages.nextDueAt) }).from(packages)),
    ...(await db.select({ at: min(reports.nextStepAt) }).from(reports)),
    ...(await db.select({ at: min(eventReports.nextStepAt) }).from(eventReports)),
  ].flatMap(({ at }) => at?.getTime() ?? []);
  return moments.length > 0 ? new Date(Math.min(...moments)) : null;
}

/** The real server on a loopback port, with everything in memory and a clock that stands still until moved. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { now = new Date(), host, restoreFrom, extraFeatures = [] } = options;
  const { keys = { courier: newCourierKeyFile(), code: randomBytes(32).toString('hex') } } = options;
  const clock = host || now === 'real' ? vaultClock(host) : new FakeClock(new Date(now));
  const scratch = await mkdtemp(join(tmpdir(), 'sealpost-'));
  const settings: Settings = readSettings({
    PORT: '0',
    DATA_DIR: join(scratch, 'data'),
    REQUESTS_PER_MINUTE: '1000000',
    ...options.env,
  });
  const logs: string[] = [];
  const log = createLog('debug', {
    write(line) {
      logs.push(line);
      if (line.startsWith('{"level":"error"')) console.error(line);
    },
  });
  const relay = openTestRelay(settings);
  const mailbox = new CapturedMailbox(clock, relay);
  const [database, blobs, courier] = await Promise.all([
    restoreFrom ? openTestDatabase(log) : options.embedded ? openMigratedEmbedded() : openMigratedDatabase(),
    openTestBlobs(),
    courierWithKey(keys.courier, mailbox, settings),
  ]);
  const parts = {
    database,
    clock,
    blobs,
    mail: mailbox,
    courier,
    settings,
    log,
    codeKey: Buffer.from(keys.code, 'hex'),
  };
  if (restoreFrom) {
    await withContext(parts, features, async (context) =>
      restore(context, database, await backupIn(restoreFrom), () => undefined),
    ).catch((error) => database.close().then(() => Promise.reject(error)));
  }
  await migrateToLatest(database);

  async function setClock(instant: Date) {
    if (!(clock instanceof FakeClock)) throw new Error('This server runs on the real clock.');
    await clock.set(instant);
  }
  async function serve() {
    const started = await startServer(parts, withRunsLimited([...features, ...extraFeatures]));
    return { ...started, ...timeTravel(started, logs, setClock) };
  }
  let server = await serve();
  const { context, port } = server;
  const advanceTo = (instant: Date | string) => server.advanceTo(instant);
  const view = async () => ({ now: clock.now(), nextDeliveryAt: await nextDeliveryAt(context) });
  const control = clock instanceof FakeClock ? { view, advanceTo } : undefined;
  const site = options.mailboxPage
    ? await startMailboxSite(mailbox, settings.mailbox.port, control)
    : undefined;
  settings.mailboxUrl = site?.url;

  return {
    url: `http://127.0.0.1:${port}`,
    context,
    mailbox,
    clock,
    keys,
    /** Every line logged so far. */
    logs,
    /** Moves the clock as if the server had been running. Rejects if a duty or job throws on the way. */
    advanceTo,
    advanceBy: (milliseconds: number) => advanceTo(new Date(clock.now().getTime() + milliseconds)),
    /** Moves the clock as if the server had been down, then lets it catch up. */
    outageUntil: (instant: Date | string) => server.outageUntil(instant),
    /** Waits for all work that is due now, such as queued mail. Rejects if any has thrown since the last call. */
    settle: () => server.settle(),
    /** Stops the server, and starts another at the same address on the same stores. */
    async restart(whileDown: () => Promise<unknown>) {
      await server.stop(0);
      await whileDown();
      settings.port = port;
      server = await serve();
    },
    async close() {
      await site?.close();
      await server.stop(0);
      relay?.close();
      await database.close();
      await rm(scratch, { recursive: true });
    },
  };
}
