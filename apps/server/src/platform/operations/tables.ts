import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** What the server remembers about itself. */
export const serverFacts = pgTable('server_facts', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
});

export const rateCounts = pgTable('rate_counts', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  resetsAt: instant('resets_at').notNull(),
});
