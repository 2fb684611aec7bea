import type { BlobStore } from './blobs/blob-store';
import type { Clock, Host } from './clock/clock';
import type { Database, Transaction } from './database/database';
import type { Mailer } from './mail/mailer';
import type { Courier } from './mail/courier';
import type { Bar, UnaskedMail } from './mail/readers';
import type { Log } from './log';
import type { Settings } from './settings';

export type { Database, Transaction } from './database/database';

/** The host's time for as long as that can be believed, and otherwise the last believed time, carried on. */
export interface GuardedClock extends Clock, Pick<Host, 'setTimeout'> {
  /** How far the host's clock is ahead, or behind if negative, and the running time until it would be believed. */
  doubt(): { aheadMs: number; leftMs: number } | undefined;
  /** Added to `now`, this gives a time that never goes back. */
  readonly setBackMs: number;
  /** Reads the time that the vault last believed. Until then the host is taken at its word. */
  recall(db: Database): Promise<void>;
  /** Stores the time now and every few seconds, and leaps when that is due. Gives the function that stops it. */
  keep(context: Context): Promise<() => Promise<void>>;
  /** Believes the host at once, on the operator's word. */
  confirm(context: Context): Promise<void>;
  /**
   * Keeps every process from leaping until `tx` ends, so that what it writes is either moved by the leap or comes
   * after it. Call it before locking an owner.
   */
  hold(tx: Transaction): Promise<void>;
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

export interface QueueEntry {
  job: Job;
  id: string;
  data: Blockable;
  startAfter: Date;
  state: 'created' | 'retry' | 'active';
  retryCount: number;
}

export interface JobQueue {
  /** Queues one entry for each element of `batch`, if and only if the transaction commits. */
  add<Data extends object>(tx: Database, job: Job<Data>, batch: Data[], startAfter?: Date): Promise<void>;
  /** What is waiting or under way: the oldest 5,000 of each job, or all of them as a repeatable read sees them. */
  entries(snapshot?: Database): Promise<QueueEntry[]>;
}

/** Gives the mails that may not leave. It keeps their owners locked until the transaction ends. */
export type MailGate = (
  context: Context,
  tx: Transaction,
  mails: UnaskedMail[],
) => Promise<Map<UnaskedMail, Bar>>;

/** Something that fails the health check. */
export interface Problem {
  /** Stays the same while the problem lasts, so that the operator is told once. */
  name: string;
  /** In words that tell a stranger nothing about any account. */
  what: string;
  /** What the operator should do. */
  advice: string;
}

/** All that a rule may touch. Tests, `npm start` and production differ only in what stands behind it. */
export interface Context {
  /** Inside `db.transaction(tx => …)` use only `tx`: the embedded database has one connection and would wait forever. */
  db: Database;
  clock: GuardedClock;
  blobs: BlobStore;
  mail: Mailer;
  mailGate: MailGate;
  jobs: JobQueue;
  courier: Courier;
  settings: Settings;
  log: Log;
  /** The HMAC key for email codes. It is kept outside the database, so a stolen dump cannot be searched for a code. */
  codeKey: Uint8Array;
  /** All that is wrong just now. Never rejects. */
  problems(): Promise<Problem[]>;
}
