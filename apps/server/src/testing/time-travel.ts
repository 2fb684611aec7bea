import { sql } from 'drizzle-orm';
import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Context } from '../platform/context';
import type { Duty, Feature } from '../platform/feature';
import type { Scheduler } from '../platform/jobs/scheduler';
import { heldSince } from '../platform/operations/hold';

const MOST_RUNS = 500;

/** On a clock that stands still, a duty that never gets done would hang its test instead of failing it. */
function limited(duty: Duty): Duty {
  let runs = 0;
  return {
    ...duty,
    async nextDueAt(context) {
      const dueAt = await duty.nextDueAt(context);
      runs = dueAt && dueAt <= context.clock.now() && runs <= MOST_RUNS ? runs : 0;
      return dueAt;
    },
    async run(context) {
      if (++runs > MOST_RUNS) throw new Error(`The duty ${duty.name} stays due however often it runs.`);
      await duty.run(context);
    },
  };
}

export const withRunsLimited = (features: Feature[]): Feature[] =>
  features.map((feature) => ({ ...feature, duties: feature.duties?.map(limited) }));

/** Does a server's timed work for a test. `logs` is what the server has logged, and `setClock` moves its clock. */
export function timeTravel(
  { context, scheduler }: { context: Context; scheduler: Scheduler },
  logs: string[],
  setClock: (instant: Date) => Promise<void>,
) {
  const { clock } = context;
  const limit = pLimit(1);
  let linesRead = logs.length;

  function throwIfWorkFailed(): void {
    const line = logs.slice(linesRead).find((line) => line.includes('"msg":"scheduled work failed"'));
    linesRead = logs.length;
    if (!line) return;
    const { work, err } = JSON.parse(line);
    throw new Error(`${work} failed`, { cause: err });
  }

  /** When each job that has entries can next run. One statement, where `jobs.entries` takes one a job. */
  async function waitingJobs(now: number) {
    const { rows } = await context.db.execute<{ name: string; at: number | null }>(sql`
      select name, case when bool_or(state = 'active') then null
        else ceil(extract(epoch from min(start_after)) * 1000)::float8 end as at
      from pgboss.job where state <= 'active' group by name`);
    return scheduler.workers.flatMap(({ job }) =>
      rows
        .filter(({ name }) => name === job.name)
        .map(({ at }) => ({ job, at: at === null ? now : at - clock.setBackMs })),
    );
  }

  /** Does all work that is due, and gives the next moment at which any is. */
  async function settle(): Promise<number> {
    for (;;) {
      const nudges = scheduler.nudges;
      await scheduler.runDuties();
      const now = clock.now().getTime();
      const entries = await waitingJobs(now);
      let due = entries.filter(({ at }) => at <= now);
      if (due.length > 0 && (await heldSince(context.db))) due = due.filter(({ job }) => job.runsWhileHeld);
      for (const workers of scheduler.workers)
        if (due.some(({ job }) => job === workers.job)) await workers.wake();
      if (due.length > 0) await setImmediate();
      const underWay = () => scheduler.workers.flatMap((workers) => [...workers.underWay]);
      while (underWay().length > 0) await Promise.allSettled(underWay()).then(() => setImmediate());
      throwIfWorkFailed();
      if (due.length > 0 || scheduler.nudges !== nudges) continue;
      const moments = [
        ...entries.map(({ at }) => at),
        ...scheduler.watches.map(({ dueAt }) => Number(dueAt)),
      ];
      return Math.min(...moments.filter((at) => at > now));
    }
  }

  const move = (until: Date, stopsOnTheWay: boolean) =>
    limit(async () => {
      if (!(until >= clock.now())) throw new RangeError('The clock only moves forward, to a valid instant.');
      for (let next = await settle(); stopsOnTheWay && next < until.getTime(); next = await settle())
        await setClock(new Date(next));
      await setClock(until);
      await settle();
      await scheduler.chores.busy;
      await scheduler.chores.run();
      await settle();
    });

  return {
    settle: async () => void (await settle()),
    advanceTo: (instant: Date | string) => move(new Date(instant), true),
    outageUntil: (instant: Date | string) => move(new Date(instant), false),
  };
}
