import type { Job as Entry, PgBoss } from 'pg-boss';
import type { Job } from '../feature';

/**
 * pg-boss's workers for one job. Each would poll by itself, so they are left asleep: one is woken when there may be
 * work, and each that finds some wakes the next.
 */
export class Workers {
  readonly job: Job;
  readonly underWay = new Set<Promise<void>>();
  readonly #idle = new Set<string>();
  #count = 0;
  readonly #boss: PgBoss;
  readonly #run: (batch: object[]) => Promise<void>;

  constructor(boss: PgBoss, job: Job, run: (batch: object[]) => Promise<void>) {
    this.#boss = boss;
    this.job = job;
    this.#run = run;
  }

  async wake(): Promise<void> {
    const [idle] = this.#idle;
    if (idle) return this.#boss.notifyWorker(idle);
    if (this.#count >= this.job.concurrency) return;
    this.#count++;
    const options = {
      batchSize: this.job.batchSize,
      pollingIntervalSeconds: 300,
      heartbeatRefreshSeconds: 5,
    };
    const id: string = await this.#boss.work<object>(this.job.name, options, (entries) => {
      const work = this.#work(id, entries).finally(() => this.underWay.delete(work));
      this.underWay.add(work);
      return work;
    });
    this.#idle.add(id);
  }

  /** Takes no new work, and waits for what is under way. */
  stop(): Promise<void> {
    this.#count = Infinity;
    return this.#boss.offWork(this.job.name, { wait: true });
  }

  async #work(id: string, entries: Entry<object>[]): Promise<void> {
    this.#idle.delete(id);
    try {
      await this.wake();
      await this.#run(entries.map(({ data }) => data));
      // Left to pg-boss, a finished job would be kept for a week, past the erasure of its account.
      await this.#boss.deleteJob(this.job.name, entries);
    } finally {
      this.#idle.add(id);
      this.#boss.notifyWorker(id);
    }
  }
}
