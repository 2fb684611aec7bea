import type { Route } from '@sealpost/contract';
import type { Context } from './context';

/** Work that falls due at moments stored in the database. Several processes may run one duty at once. */
export interface Duty {
  name: string;
  /** A restored vault holds all timed work but this. */
  runsWhileHeld?: boolean;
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

/** Tidying whose exact moment matters to nobody. It runs hourly, and one that throws fails `/health` until it next succeeds. */
export interface Chore {
  name: string;
  /** A long one should end early once `stopping` is aborted. */
  run(context: Context, stopping: AbortSignal): Promise<void>;
}

/** Gives what is wrong, if anything, in words that tell a stranger nothing about any account. It must be quick. */
export type HealthCheck = (context: Context) => Promise<string | false | null | undefined>;

/** Made by `serve`, which gives the call its type. */
export interface ServedRoute {
  route: Route;
  handle(context: Context, call: unknown): Promise<unknown>;
}

export interface Feature {
  routes?: ServedRoute[];
  duties?: Duty[];
  jobs?: Job[];
  chores?: Chore[];
  health?: HealthCheck[];
}
