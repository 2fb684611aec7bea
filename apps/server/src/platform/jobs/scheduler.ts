import { sql } from 'drizzle-orm';
import type { PgBoss } from 'pg-boss';
import type { FakeClock } from '../clock/clock';
import type { Context } from '../context';
import type { Duty, Feature, HealthCheck } from '../feature';
import { overdueBefore } from '../operations/health';
import { unlessHeld } from '../operations/hold';
import { HOUR } from '../time';
import { Chores } from './chores';
import { JobRunner, rescueJobs } from './job-runner';
import { Watch } from './watch';

const CHORE_MS = HOUR;
/** The duties are woken at once after a lull, and no more often than this in a rush. */
const NUDGE_MS = 100;

/** Does the features' timed work. The database says what is due; nothing here needs to survive a restart. */
export class Scheduler {
  readonly #context: Context;
  readonly #chores: Chores;
  readonly #duties: Duty[];
  readonly #runners: JobRunner[];
  readonly #watches: Watch[];
  #failure?: Error;
  #wokenAt = 0;
  #nudgeTimer?: NodeJS.Timeout;
  #choreTimer?: NodeJS.Timeout;
  #moves: Promise<unknown> = Promise.resolve();

  constructor(context: Context, boss: PgBoss, features: Feature[]) {
    this.#context = context;
    this.#chores = new Chores(
      context,
      features.flatMap((feature) => feature.chores ?? []),
      this.#failed,
    );
    this.#duties = features.flatMap((feature) => feature.duties ?? []);
    this.#runners = [];
    const jobs = features.flatMap((feature) => feature.jobs ?? []);
    const duties = [
      ...this.#duties.map((duty) => (duty.runsWhileHeld ? duty : unlessHeld(duty))),
      rescueJobs(boss, jobs),
    ];
    this.#watches = duties.map((duty) => this.#watch(duty));
    for (const job of jobs) {
      const finished = () => {
        watch.nudge();
        this.nudge();
      };
      const runner = new JobRunner(boss, job, { finished, failed: this.#failed });
      const watch = this.#watch(job.runsWhileHeld ? runner : unlessHeld(runner));
      this.#runners.push(runner);
      this.#watches.push(watch);
    }
  }

  readonly health: HealthCheck[] = [
    async (context) => {
      const before = overdueBefore(context.clock);
      const { rows } = await context.db.execute<{ name: string }>(sql`
        select distinct name from pgboss.job
        where state <= 'active' and (
          least(start_after, (data->>'blockedSince')::timestamptz) < ${before.toISOString()} or retry_count >= 15)`);
      const names = rows.map(({ name }) => name);
      for (const duty of this.#duties) {
        const dueAt = await duty.nextDueAt(context);
        if (dueAt && dueAt < before) names.push(duty.name);
      }
      return names.length > 0 && `Work is overdue: ${names.join(', ')}.`;
    },
    async () => {
      const names = await this.#chores.failing();
      return names.length > 0 && `Upkeep failed at its last run: ${names.join(', ')}. The log says why.`;
    },
  ];

  start(): void {
    this.#wakeAll();
    void this.#chores.run();
    this.#choreTimer = setInterval(() => this.#chores.run(), CHORE_MS);
  }

  /** Says that something may have become due. */
  nudge(): void {
    this.#nudgeTimer ??= setTimeout(
      () => this.#wakeAll(),
      Math.max(0, this.#wokenAt + NUDGE_MS - performance.now()),
    );
  }

  /** Takes no new work, and waits for what is under way. */
  async stop(): Promise<void> {
    clearInterval(this.#choreTimer);
    await Promise.all(this.#watches.map((watch) => watch.stop()));
    await Promise.all([this.#chores.stop(), ...this.#underWay()]);
  }

  /** Resolves once nothing is due or under way. Rejects if a duty or job has thrown since the last call. */
  async settle(): Promise<void> {
    do {
      this.#wakeAll();
      for (let work = this.#underWay(); work.length > 0; work = this.#underWay()) await Promise.all(work);
      const failure = this.#failure;
      this.#failure = undefined;
      if (failure) throw failure;
    } while (this.#nudgeTimer);
  }

  /** Moves the clock as if the server had been running, stopping at each due moment to finish its work. */
  advance(clock: FakeClock, until: Date): Promise<void> {
    return this.#move(clock, until, async () => {
      for (let next = this.#nextDueAt(); next && next < until; next = this.#nextDueAt()) {
        await clock.set(next);
        await this.settle();
      }
    });
  }

  /** Moves the clock as if the server had been down. */
  jump(clock: FakeClock, until: Date): Promise<void> {
    return this.#move(clock, until, async () => undefined);
  }

  #nextDueAt(): Date | null {
    const moments = this.#watches.flatMap((watch) => watch.dueAt?.getTime() ?? []);
    return moments.length > 0 ? new Date(Math.min(...moments)) : null;
  }

  #move(clock: FakeClock, until: Date, onTheWay: () => Promise<void>): Promise<void> {
    const move = this.#moves.then(async () => {
      if (!(until >= clock.now())) throw new RangeError('The clock only moves forward, to a valid instant.');
      await this.settle();
      await onTheWay();
      await clock.set(until);
      await this.settle();
      await this.#chores.busy;
      await this.#chores.run();
      await this.settle();
    });
    this.#moves = move.catch(() => undefined);
    return move;
  }

  #watch(duty: Duty): Watch {
    // What one duty did, such as queueing mail, may be another's work.
    const run = (context: Context) => duty.run(context).finally(() => this.nudge());
    const nextDueAt = (context: Context) => duty.nextDueAt(context);
    return new Watch(this.#context, { name: duty.name, nextDueAt, run }, this.#failed);
  }

  #wakeAll(): void {
    clearTimeout(this.#nudgeTimer);
    this.#nudgeTimer = undefined;
    this.#wokenAt = performance.now();
    for (const watch of this.#watches) watch.nudge();
  }

  #underWay(): Promise<void>[] {
    return [
      ...this.#watches.flatMap((watch) => watch.busy ?? []),
      ...this.#runners.flatMap((runner) => [...runner.underWay]),
    ];
  }

  readonly #failed = (name: string, err: unknown): void => {
    this.#context.log.error({ err, work: name }, 'scheduled work failed');
    this.#failure ??= new Error(`${name} failed`, { cause: err });
  };
}
