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
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.address] }),
    index('mail_readers_token').on(table.stopTokenHash),
  ],
);

/** How much mail an owner has caused on the latest day that they caused any. */
export const mailTallies = pgTable('mail_tallies', {
  ownerId: ownerColumn().primaryKey(),
  /** Whole UTC days since 1970. */
  day: integer('day').notNull(),
  count: integer('count').notNull(),
});
