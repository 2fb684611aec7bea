import { eq } from 'drizzle-orm';
import type { Context, Database, GuardedClock, Transaction } from '../context';
import { readFact, writeFact } from './facts';
import { serverFacts } from './tables';
import { DAY } from '../time';
import { afterLeap, Belief, firstMemory, type Memory } from '../clock/belief';
import type { Host } from '../clock/clock';

const STORE_EVERY_MS = 5000;
/** Release 0.1.0 stored no time. Its vault may have run long after an owner last used it, so this much is believed. */
const UNUSED_MS = 365 * DAY;

/** The vault's time moving to the host's, by other means than time passing. */
export interface Leap {
  byMs: number;
  to: Date;
  /** What was stamped from this moment on was stamped while the host's clock was in doubt. */
  doubtedSince: Date;
}

/** What the clock needs to know of the features. */
export interface Dependants {
  /** Null if there is no account. */
  lastUsedAt(db: Database): Promise<Date | null>;
  /** Moves what must keep its length. It commits with the leap. */
  onLeap(context: Context, tx: Transaction, leap: Leap): Promise<void>;
}

export class VaultClock implements GuardedClock {
  readonly setTimeout: Host['setTimeout'];
  readonly #host: Host;
  readonly #dependants: Dependants;
  #belief: Belief;
  /** A command stores nothing, so it goes by the host wherever a server would leap to it. */
  #assumesHost = false;
  #warned = false;

  constructor(host: Host, dependants: Dependants) {
    this.#host = host;
    this.#dependants = dependants;
    this.#belief = new Belief(host);
    this.setTimeout = host.setTimeout;
  }

  now(): Date {
    return new Date(this.#assumesHost ? this.#host.time() : this.#belief.now());
  }

  doubt() {
    const memory = this.#belief.read();
    if (!memory.doubt || this.#assumesHost) return undefined;
    return { aheadMs: memory.doubt.offset, leftMs: this.#belief.doubtLeftMs(memory) };
  }

  get setBackMs(): number {
    return Math.round(this.#belief.read().setBackMs);
  }

  async recall(db: Database): Promise<void> {
    const stored = await readFact(db, 'clock');
    this.#belief = new Belief(this.#host, stored ? JSON.parse(stored) : await this.#firstMemory(db));
    this.#assumesHost = await this.#isLeapDue(db, this.#belief.read());
  }

  async keep(context: Context): Promise<() => Promise<void>> {
    this.#assumesHost = false;
    let timer: NodeJS.Timeout | undefined;
    let storing: Promise<void>;
    const store = () =>
      this.#store(context).catch((err) => context.log.warn({ err }, 'the time could not be stored'));
    const storeAndRepeat = () =>
      (storing = store().then(() => void (timer = this.setTimeout(storeAndRepeat, STORE_EVERY_MS))));
    await storeAndRepeat();
    return async () => {
      await storing;
      clearTimeout(timer);
      await store();
    };
  }

  confirm(context: Context): Promise<void> {
    return this.#store(context, { confirmed: true });
  }

  async hold(tx: Transaction): Promise<void> {
    await this.#follow(tx, 'share');
  }

  async #firstMemory(db: Database): Promise<Memory> {
    const time = this.#host.time();
    const lastUsed = (await this.#dependants.lastUsedAt(db))?.getTime() ?? time;
    return firstMemory(time - lastUsed > UNUSED_MS ? lastUsed : time);
  }

  async #follow(tx: Transaction, lock: 'share' | 'update'): Promise<void> {
    const [row] = await tx.select().from(serverFacts).where(eq(serverFacts.name, 'clock')).for(lock);
    if (row) this.#belief.follow(JSON.parse(row.value));
  }

  /** A vault with no account has nothing to send early, and its first time may be the wrong one. */
  async #isLeapDue(db: Database, memory: Readonly<Memory>): Promise<boolean> {
    if (!memory.doubt) return false;
    return this.#belief.doubtLeftMs(memory) === 0 || !(await this.#dependants.lastUsedAt(db));
  }

  async #store(context: Context, { confirmed = false } = {}): Promise<void> {
    const { stored, leap } = await context.db.transaction(async (tx) => {
      await this.#follow(tx, 'update');
      // A copy, so that a jump while it is being judged is never what is believed.
      const memory = structuredClone(this.#belief.read());
      const { doubt } = memory;
      let stored: Memory = memory;
      let leap: Leap | undefined;
      if (doubt && (confirmed || (await this.#isLeapDue(tx, memory)))) {
        stored = afterLeap(memory);
        leap = {
          byMs: Math.ceil(doubt.offset),
          to: new Date(stored.time),
          doubtedSince: new Date(doubt.since),
        };
        await this.#dependants.onLeap(context, tx, leap);
      }
      if (confirmed) stored = { ...stored, credit: DAY };
      await writeFact(tx, 'clock', JSON.stringify(stored));
      return { stored, leap };
    });
    this.#belief.follow(stored);

    const doubt = this.doubt();
    if (leap) context.log.info(leap, 'the host’s clock is believed');
    if (doubt && !this.#warned) context.log.warn(doubt, 'the host’s clock is in doubt');
    this.#warned = doubt !== undefined;
  }
}
