import type { BlobStore } from './blobs/blob-store';
import type { Clock, Host } from './clock/clock';
import type { Database, Transaction } from './database/database';
import type { Mailer } from './mail/mailer';
import type { Courier } from './mail/courier';
import type { MailGate } from './outbox/gate';
import type { Log } from './log';
import type { JobQueue } from './jobs/job-queue';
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
}
