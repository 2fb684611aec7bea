import type { AddressInfo } from 'node:net';
import { mailGate } from '../features/people/mail-gate';
import type { OpenDatabase } from '../platform/database/database';
import { versionOf } from '../platform/database/migrations';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { createApp } from '../platform/http/app';
import { openJobQueue } from '../platform/jobs/job-queue';
import { findSession } from '../features/accounts/sessions';
import { Scheduler } from '../platform/jobs/scheduler';

/** The adapters that a server is put together from. The database has been migrated. */
export interface Parts extends Omit<Context, 'db' | 'jobs' | 'mailGate'> {
  database: OpenDatabase;
}

async function openContext({ database, ...parts }: Parts, features: Feature[]) {
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  if ((await versionOf(database.db)) > 0) await parts.clock.recall(database.db);
  const { boss, queue } = await openJobQueue(database, jobs, parts.clock, parts.log);
  const context: Context = { ...parts, mailGate, db: database.db, jobs: queue };
  return { context, boss };
}

/** Gives `work` a context in which nothing runs by itself, as a one-off command needs it. */
export async function withContext<T>(
  parts: Parts,
  features: Feature[],
  work: (context: Context) => Promise<T>,
) {
  const { context, boss } = await openContext(parts, features);
  return work(context).finally(() => boss.stop({ graceful: false }));
}

export async function startServer(parts: Parts, features: Feature[]) {
  const { settings } = parts;
  const { context, boss } = await openContext(parts, features);
  const stopClock = await context.clock.keep(context);
  const scheduler = new Scheduler(context, boss, features);
  const app = await createApp(context, features, {
    findSession,
    hasRoom: parts.database.hasRoom,
    changed: scheduler.nudge,
    health: scheduler.health,
  });
  await app.listen({ port: settings.port, host: settings.host });
  const { port } = app.server.address() as AddressInfo;
  settings.publicUrl = settings.publicUrl.replace(/^http:\/\/localhost:0$/, `http://127.0.0.1:${port}`);
  scheduler.start();

  return {
    context,
    scheduler,
    port,
    /** Finishes the requests and the work that are under way. The caller closes the parts. */
    async stop(graceMs: number) {
      const cutOff = setTimeout(() => app.server.closeAllConnections(), graceMs);
      await Promise.all([app.close(), scheduler.stop()]);
      clearTimeout(cutOff);
      await boss.stop({ graceful: false });
      await stopClock();
    },
  };
}
