import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';

/** An address that an owner's mail has gone to, and whether its reader has stopped that mail. */
export const mailReaders = pgTable(
  'mail_readers',
  {
    ownerId: ownerColumn().notNull(),
    address: text('address').notNull(),
    stopTokenHash: text('stop_token_hash').notNull(),
    stopped: boolean('stopped').notNull().default(false),
    /** The stop also covers mail for those in the reader's care. */
    childrenStopped: boolean('children_stopped').notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.address] }),
    index('mail_readers_token').on(table.stopTokenHash),
  ],
);

/** The mails that have been counted against their owners' daily caps. */
export const countedMails = pgTable(
  'counted_mails',
  {
    messageId: text('message_id').primaryKey(),
    ownerId: ownerColumn().notNull(),
    /** Whole UTC days since 1970. */
    day: integer('day').notNull(),
  },
  (table) => [index().on(table.ownerId, table.day)],
);
