import type { BlobStore } from './adapters/blobs/blob-store';
import type { Clock } from './adapters/clock';
import type { Database } from './adapters/database/database';
import type { Mailer } from './adapters/mail/mailer';
import type { Courier } from './courier/courier';
import type { Log } from './log';
import type { JobQueue } from './scheduler/job-queue';
import type { Settings } from './settings';

export type { Database, Transaction } from './adapters/database/database';

/** All that a rule may touch. Tests, `npm start` and production differ only in what stands behind it. */
export interface Context {
  /** Inside `db.transaction(tx => …)` use only `tx`: the embedded database has one connection and would wait forever. */
  db: Database;
  clock: Clock;
  blobs: BlobStore;
  mail: Mailer;
  jobs: JobQueue;
  courier: Courier;
  settings: Settings;
  log: Log;
  /** The HMAC key for email codes. It is kept outside the database, so a stolen dump cannot be searched for a code. */
  codeKey: Uint8Array;
}
