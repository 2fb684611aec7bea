import type { PgBoss } from 'pg-boss';
import type { Context } from '../context';
import type { Duty, Feature, HealthCheck } from '../feature';
import { healthCheck, overdueBefore, SEE_THE_LOG } from '../operations/health';
import { heldSince, unlessHeld } from '../operations/hold';
import { HOUR } from '../time';
import { Chores } from './chores';
import { LOOK_AGAIN_MS, Watch } from './watch';
import { Workers } from './workers';

/** Everything is woken at once after a lull, and no more often than this in a rush. */
const NUDGE_MS = 100;
/** A job that has thrown this often has been failing for about as long as work may be late. */
const STUCK_RETRIES = 15;

/** Wakes the features' timed work. The database says what is due; nothing here needs to survive a restart. */
export class Scheduler {
  readonly chores: Chores;
  readonly watches: Watch[];
  readonly workers: Workers[];
  /** Rises whenever something may have become due. */
  nudges = 0;
  readonly #context: Context;
  readonly #duties: Duty[];
  #stopped = false;
  #underWay = 0;
  #wokenAt = 0;
  #nudgeTimer?: NodeJS.Timeout;
  #pollTimer?: NodeJS.Timeout;
  #choreTimer?: NodeJS.Timeout;

  constructor(context: Context, boss: PgBoss, features: Feature[]) {
    this.#context = context;
    this.#duties = features.flatMap((feature) => feature.duties ?? []);
    this.chores = new Chores(
      context,
      features.flatMap((feature) => feature.chores ?? []),
      this.#failed,
    );
    this.watches = this.#duties.map((duty) => {
      const nudging = { ...duty, run: () => this.#nudgeAfter(duty.run(context)) };
      return new Watch(context, duty.runsWhileHeld ? nudging : unlessHeld(nudging), this.#failed);
    });
    this.workers = features
      .flatMap((feature) => feature.jobs ?? [])
      .map((job) => {
        const run = (batch: object[]) =>
          this.#nudgeAfter(job.run(context, batch)).catch((error) => {
            this.#failed(job.name, error);
            throw error;
          });
        return new Workers(boss, job, run);
      });
  }

  start(): void {
    const poll = () => {
      if (!this.#stopped)
        this.#pollTimer = this.#context.clock.setTimeout(() => this.#wakeWorkers().then(poll), LOOK_AGAIN_MS);
    };
    poll();
    this.nudge();
    void this.chores.run();
    this.#choreTimer = setInterval(() => this.chores.run(), HOUR);
  }

  /** Says that something may have become due. */
  readonly nudge = (): void => {
    this.nudges++;
    this.#nudgeTimer ??= setTimeout(
      () => Promise.all([this.runDuties(), this.#wakeWorkers()]),
      Math.max(0, this.#wokenAt + NUDGE_MS - performance.now()),
    );
  };

  /** Resolves once each duty has done what is due, or has failed. */
  async runDuties(): Promise<void> {
    clearTimeout(this.#nudgeTimer);
    this.#nudgeTimer = undefined;
    this.#wokenAt = performance.now();
    await Promise.all(this.watches.map((watch) => watch.look()));
  }

  /** Takes no new work, and waits for what is under way. */
  async stop(): Promise<void> {
    this.#stopped = true;
    clearInterval(this.#choreTimer);
    clearTimeout(this.#pollTimer);
    await Promise.all([this.chores, ...this.watches, ...this.workers].map((part) => part.stop()));
  }

  readonly health: HealthCheck[] = [
    healthCheck(
      'overdue',
      `Run “sealpost check”, and mend what fails. If all passes, restart Sealpost. ${SEE_THE_LOG}`,
      async (context) => {
        const before = overdueBefore(context.clock);
        const names = new Set<string>();
        for (const { job, data, startAfter, retryCount } of await context.jobs.entries()) {
          const isBlocked = data.blockedSince !== undefined && new Date(data.blockedSince) < before;
          if (isBlocked || startAfter < before || retryCount >= STUCK_RETRIES) names.add(job.name);
        }
        for (const duty of this.#duties) {
          const dueAt = await duty.nextDueAt(context);
          if (dueAt && dueAt < before) names.add(duty.name);
        }
        return names.size > 0 && `Work is overdue: ${[...names].join(', ')}.`;
      },
    ),
    async () =>
      (await this.chores.failing()).map(({ name, advice }) => ({
        name: `upkeep:${name}`,
        what: `Upkeep failed at its last run: ${name}. The log says why.`,
        advice:
          advice ??
          `Run “sealpost check”, and see that the disk has room. It is tried again hourly. ${SEE_THE_LOG}`,
      })),
  ];

  /**
   * What one piece of work did, such as queueing mail, may be another's to finish. Waking everything costs a dozen
   * statements, so in a rush that is left to the last piece to end, and to the look that is taken each second.
   */
  #nudgeAfter(work: Promise<void>): Promise<void> {
    this.#underWay++;
    return work.finally(() => (--this.#underWay === 0 ? this.nudge() : void this.nudges++));
  }

  async #wakeWorkers(): Promise<void> {
    if (this.#stopped) return;
    try {
      const isHeld = await heldSince(this.#context.db);
      for (const workers of this.workers) if (!isHeld || workers.job.runsWhileHeld) await workers.wake();
    } catch (error) {
      this.#failed('wake-workers', error);
    }
  }

  readonly #failed = (name: string, err: unknown): void => {
    this.#context.log.error({ err, work: name }, 'scheduled work failed');
  };
}
