import { bigint, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

/**
 * Entries on their way to the journal's files. Triggers write them (see the migration `journal_triggers`), so that
 * an entry commits with its act, and no code that stops something can forget to note it.
 */
export const journalEntries = pgTable('journal_entries', {
  sequence: bigint('sequence', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  /** No foreign key: the entry of an erasure outlasts its account. */
  ownerId: uuid('owner_id').notNull(),
  kind: text('kind').notNull(),
  /** What was acted on: mostly an id. */
  subject: text('subject').notNull(),
  /** The columns that the trigger names, as they became. */
  detail: jsonb('detail').$type<Record<string, unknown>>().notNull(),
});

export type JournalEntry = typeof journalEntries.$inferSelect;
