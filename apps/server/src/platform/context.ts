import type { BlobStore } from './blobs/blob-store';
import type { VaultClock } from './clock/vault-clock';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';
import type { Courier } from './mail/courier';
import type { MailGate } from './outbox/gate';
import type { Log } from './log';
import type { JobQueue } from './jobs/job-queue';
import type { Settings } from './settings';

export type { Database, Transaction } from './database/database';

/** All that a rule may touch. Tests, `npm start` and production differ only in what stands behind it. */
export interface Context {
  /** Inside `db.transaction(tx => …)` use only `tx`: the embedded database has one connection and would wait forever. */
  db: Database;
  clock: VaultClock;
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
