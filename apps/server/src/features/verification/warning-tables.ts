import { MAILBOXES } from '@sealpost/contract';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';

/** The owner's mailboxes at which an awaited warning is not out yet. Its reports stand still until none is left. */
export const unwarnedMailboxes = pgTable(
  'unwarned_mailboxes',
  {
    warningId: uuid('warning_id').notNull(),
    mailbox: text('mailbox', { enum: MAILBOXES }).notNull(),
    ownerId: ownerColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.warningId, table.mailbox] }), index().on(table.ownerId)],
);
