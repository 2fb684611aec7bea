import { randomBytes } from 'node:crypto';
import { memoryBlobs } from '../adapters/blobs/memory';
import { FakeClock, realClock } from '../adapters/clock';
import { courierWithKey } from '../courier/key-file';
import { newCourierKeyFile } from '../courier/local-courier';
import type { Feature } from '../feature';
import { features } from '../features';
import { locations } from '../locations';
import { createLog } from '../log';
import { startMailboxSite } from '../mailbox/site';
import { startServer } from '../server';
import { readSettings, type Settings } from '../settings';
import { CapturedMailbox } from './captured-mailbox';
import { openTestDatabase } from './stores';

export type { KeptMail } from '../mailbox/mailbox';

export interface TestServerOptions {
  /** Where the fake clock starts: the present, unless given. `real` uses the machine's clock, which cannot be moved. */
  now?: Date | string;
  /** Environment variables, as an operator would set them. The process's own are not read. */
  env?: Record<string, string>;
  /** Also serves the mailbox page, at `context.settings.mailboxUrl`. */
  mailboxPage?: boolean;
  extraFeatures?: Feature[];
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a loopback port, with everything in memory and a clock that stands still until moved. */
export async function startTestServer({
  now = new Date(),
  env,
  mailboxPage,
  extraFeatures = [],
}: TestServerOptions = {}) {
  const settings: Settings = readSettings({ PORT: '0', REQUESTS_PER_MINUTE: '1000000', ...env });
  const clock = now === 'real' ? realClock : new FakeClock(new Date(now));
  const logs: string[] = [];
  const log = createLog('debug', {
    write(line) {
      logs.push(line);
      if (line.startsWith('{"level":"error"')) console.error(line);
    },
  });
  const mailbox = new CapturedMailbox(clock);
  const database = await openTestDatabase(log);
  await database.migrate(locations.migrations);
  const courier = await courierWithKey(newCourierKeyFile(), mailbox, settings);
  const parts = {
    database,
    clock,
    blobs: memoryBlobs(),
    mail: mailbox,
    courier,
    settings,
    log,
    codeKey: randomBytes(32),
  };
  const { context, scheduler, port, stop } = await startServer(parts, [...features, ...extraFeatures]);

  function fakeClock(): FakeClock {
    if (clock instanceof FakeClock) return clock;
    throw new Error('This server runs on the real clock.');
  }
  const advanceTo = (instant: Date | string) => scheduler.advance(fakeClock(), new Date(instant));
  const view = async () => ({ now: clock.now(), nextDeliveryAt: scheduler.nextDueAt() });
  const site = mailboxPage
    ? await startMailboxSite(mailbox, settings.mailbox.port, { view, advanceTo })
    : undefined;
  settings.mailboxUrl = site?.url;

  return {
    url: `http://127.0.0.1:${port}`,
    context,
    mailbox,
    clock,
    /** Every line logged so far. */
    logs,
    /** Moves the clock as if the server had been running. Rejects if a duty or job throws on the way. */
    advanceTo,
    advanceBy: (milliseconds: number) => advanceTo(new Date(clock.now().getTime() + milliseconds)),
    /** Moves the clock as if the server had been down, then lets it catch up. */
    outageUntil: (instant: Date | string) => scheduler.jump(fakeClock(), new Date(instant)),
    /** Waits for all work that is due now, such as queued mail. */
    settle: () => scheduler.settle(),
    async close() {
      await site?.close();
      await stop(0);
      await database.close();
    },
  };
}
