import type { Context } from './context';
import type { ServedRoute } from './http/serve';

/** Work that falls due at moments stored in the database. Several processes may run one duty at once. */
export interface Duty {
  name: string;
  /** The earliest moment with work to do, or null for none. Asked often, so it must be one indexed query. */
  nextDueAt(context: Context): Promise<Date | null>;
  /** Does some or all of what is due now. It is called again for as long as `nextDueAt` is not in the future. */
  run(context: Context): Promise<void>;
}

/** Queued work, done at least once. Its data is stored, so it holds ids and never a token or code. */
export interface Job<Data extends object = object> {
  name: string;
  /** The most entries that one call of `run` is given. */
  batchSize: number;
  /** How many calls of `run` one process has under way, so that a slow one holds up no other. */
  concurrency: number;
  /** A restored vault holds all timed work but this, which lets owners sign in and cancel. */
  runsWhileHeld?: boolean;
  /** Throwing, or dying, has the whole batch tried again. An expected failure should queue its own retry. */
  run(context: Context, batch: Data[]): Promise<void>;
}

/** In the data of work that queues its own retries, which would otherwise never look late to the health check. */
export interface Blockable {
  /** Since when a fault on our side, and not the reader's, has kept it from being done. */
  blockedSince?: string;
}

/** Tidying whose exact moment matters to nobody. It runs hourly, and once at the end of a move of the fake clock. */
export interface Chore {
  name: string;
  run(context: Context): Promise<void>;
}

export interface Feature {
  routes?: ServedRoute[];
  duties?: Duty[];
  jobs?: Job[];
  chores?: Chore[];
}
