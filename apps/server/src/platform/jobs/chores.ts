import { eq, inArray } from 'drizzle-orm';
import type { Context, Database } from '../context';
import type { Chore } from '../feature';
import { serverFacts } from '../operations/tables';

const factOf = ({ name }: Pick<Chore, 'name'>) => `failing:${name}`;

/** For when a chore's work has succeeded, at its own hour or by a command. */
export async function forgetFailure(db: Database, chore: Pick<Chore, 'name'>): Promise<void> {
  await db.delete(serverFacts).where(eq(serverFacts.name, factOf(chore)));
}

/** Runs the chores in turn, and knows which of them failed at their last run, in this process or any other. */
export class Chores {
  /** The round that is under way, if any. */
  busy?: Promise<void>;
  /** A database that fails a chore may refuse the note of it too. */
  readonly #unrecorded = new Set<Chore>();
  readonly #stopping = new AbortController();
  readonly #context: Context;
  readonly #chores: Chore[];
  readonly #failed: (name: string, error: unknown) => void;

  constructor(context: Context, chores: Chore[], failed: (name: string, error: unknown) => void) {
    this.#context = context;
    this.#chores = chores;
    this.#failed = failed;
  }

  run(): Promise<void> {
    return (this.busy ??= this.#runAll().finally(() => (this.busy = undefined)));
  }

  async stop(): Promise<void> {
    this.#stopping.abort();
    await this.busy;
  }

  async failing(): Promise<Chore[]> {
    const facts = await this.#context.db
      .select()
      .from(serverFacts)
      .where(inArray(serverFacts.name, this.#chores.map(factOf)));
    return this.#chores.filter(
      (chore) => this.#unrecorded.has(chore) || facts.some(({ name }) => name === factOf(chore)),
    );
  }

  async #runAll(): Promise<void> {
    const { db, clock } = this.#context;
    const { signal } = this.#stopping;
    const failing = await this.failing().catch(() => this.#chores);
    for (const chore of this.#chores) {
      try {
        signal.throwIfAborted();
        await chore.run(this.#context, signal);
        // One that was cut short has shown nothing either way.
        signal.throwIfAborted();
        this.#unrecorded.delete(chore);
        if (failing.includes(chore)) await forgetFailure(db, chore);
      } catch (error) {
        if (signal.aborted) return;
        this.#failed(chore.name, error);
        await db
          .insert(serverFacts)
          .values({ name: factOf(chore), value: clock.now().toISOString() })
          .onConflictDoNothing()
          .catch(() => this.#unrecorded.add(chore));
      }
    }
  }
}
