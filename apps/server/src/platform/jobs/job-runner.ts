import { sql, type SQL } from 'drizzle-orm';
import type { Job as Entry, PgBoss } from 'pg-boss';
import type { Context } from '../context';
import type { Duty, Job } from '../feature';
import { HEARTBEAT_SECONDS } from './job-queue';
import { takeTurn } from './turns';

interface Listener {
  finished(): void;
  failed(name: string, error: unknown): void;
}

/** Reads a moment from the queue's table, to the next whole millisecond. */
async function momentIn({ db }: Context, moment: SQL): Promise<Date | null> {
  const { rows } = await db.execute<{ at: number | null }>(
    sql`select ceil(extract(epoch from ${moment}) * 1000)::float8 as at`,
  );
  return rows[0]?.at == null ? null : new Date(rows[0].at);
}

/** The duty of starting one kind of job when it is due and this process has room for it. */
export class JobRunner implements Duty {
  readonly name: string;
  readonly underWay = new Set<Promise<void>>();
  readonly #boss: PgBoss;
  readonly #job: Job;
  readonly #listener: Listener;

  constructor(boss: PgBoss, job: Job, listener: Listener) {
    this.name = job.name;
    this.#boss = boss;
    this.#job = job;
    this.#listener = listener;
  }

  async nextDueAt(context: Context): Promise<Date | null> {
    if (this.underWay.size >= this.#job.concurrency) return null;
    // Asked of one state at a time, this is the first entry of an index, however long the queue.
    // `min` would find the same, and take nearly twice as long to plan.
    const firstIn = (state: SQL) =>
      sql`(select start_after from pgboss.job where name = ${this.name} and state = ${state} and not blocked
           order by start_after limit 1)`;
    return momentIn(context, sql`least(${firstIn(sql`'created'`)}, ${firstIn(sql`'retry'`)})`);
  }

  async run(context: Context): Promise<void> {
    const { batchSize, concurrency } = this.#job;
    const room = concurrency - this.underWay.size;
    if (room <= 0) return;
    const entries = await this.#boss.fetch<object>(this.name, { batchSize: room * batchSize });
    for (let from = 0; from < entries.length; from += batchSize) {
      const work = this.#work(context, entries.slice(from, from + batchSize))
        .catch((error) => this.#listener.failed(this.name, error))
        .finally(() => {
          this.underWay.delete(work);
          this.#listener.finished();
        });
      this.underWay.add(work);
    }
  }

  async #work(context: Context, entries: Entry<object>[]): Promise<void> {
    // Naming the attempt keeps a process that was thought dead from settling a job that another has taken over.
    const attempts = entries.map(({ id, retryCount }) => ({ id, retryCount }));
    const beat = () =>
      takeTurn()
        .then(() => this.#boss.touch(this.name, attempts))
        .catch((err) => context.log.warn({ err }, 'heartbeat lost'));
    const heartbeat = setInterval(beat, (HEARTBEAT_SECONDS * 1000) / 4);
    try {
      await this.#job.run(
        context,
        entries.map((entry) => entry.data),
      );
    } catch (error) {
      // If this fails too, the missing heartbeat has the job retried.
      await this.#boss.fail(this.name, attempts).catch(() => undefined);
      throw error;
    } finally {
      clearInterval(heartbeat);
    }
    await this.#boss.deleteJob(this.name, attempts);
  }
}

/** The duty of putting back in the queue the jobs of a process that died. */
export function rescueJobs(boss: PgBoss, jobs: Job[]): Duty {
  const names = jobs.map(({ name }) => name);
  const quietest = sql`(select min(heartbeat_on) from pgboss.job where name in ${names} and state = 'active')`;
  return {
    name: 'rescue-jobs',
    nextDueAt: (context) =>
      momentIn(context, sql`(${quietest} + make_interval(secs => ${HEARTBEAT_SECONDS + 1}))`),
    run: () => boss.supervise(),
  };
}
