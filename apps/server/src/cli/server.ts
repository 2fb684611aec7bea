import type { AddressInfo } from 'node:net';
import { mailGate } from '../features/people/mail-gate';
import type { OpenDatabase } from '../platform/database/database';
import { versionOf } from '../platform/database/migrations';
import type { Context } from '../platform/context';
import type { Feature, HealthCheck } from '../platform/feature';
import { createApp } from '../platform/http/app';
import { openJobQueue } from '../platform/jobs/job-queue';
import { findSession } from '../features/accounts/sessions';
import { healthCheck, healthProblems } from '../platform/operations/health';
import { Scheduler } from '../platform/jobs/scheduler';

/** The adapters that a server is put together from. The database has been migrated. */
export interface Parts extends Omit<Context, 'db' | 'jobs' | 'mailGate' | 'problems'> {
  database: OpenDatabase;
}

async function openContext({ database, ...parts }: Parts, features: Feature[]) {
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  if ((await versionOf(database.db)) > 0) await parts.clock.recall(database.db);
  const { boss, queue } = await openJobQueue(database, jobs, parts.clock, parts.log);
  const problems = () => healthProblems(context, checks);
  const context: Context = { ...parts, mailGate, db: database.db, jobs: queue, problems };
  const scheduler = new Scheduler(context, boss, features);
  const checks: HealthCheck[] = [
    ...features.flatMap((feature) => feature.health ?? []),
    ...scheduler.health,
    healthCheck(
      'disk',
      'Make room on it, or move to a larger one. Uploads are refused meanwhile, and deliveries go on.',
      async () => (await database.hasRoom?.()) === false && 'The database’s disk is nearly full.',
    ),
  ];
  return { context, boss, scheduler };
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
  const { context, boss, scheduler } = await openContext(parts, features);
  const stopClock = await context.clock.keep(context);
  const app = await createApp(context, features, {
    findSession,
    hasRoom: parts.database.hasRoom,
    changed: scheduler.nudge,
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
