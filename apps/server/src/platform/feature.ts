import type { Route } from '@sealpost/contract';
import type { Context, Job, Problem } from './context';

export type { Blockable, Job } from './context';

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

/** Tidying whose exact moment matters to nobody. It runs hourly, and one that throws fails `/health` until it next succeeds. */
export interface Chore {
  name: string;
  /** What the operator should do when it fails, if more than to read the log. */
  advice?: string;
  /** A long one should end early once `stopping` is aborted. */
  run(context: Context, stopping: AbortSignal): Promise<void>;
}

/** Gives what is wrong, if anything. It must be quick. */
export type HealthCheck = (context: Context) => Promise<Problem[]>;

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
