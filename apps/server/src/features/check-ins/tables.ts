import { index, pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';

/** Times in which an owner could not have been heard from. They can overlap, since each process notes its own. */
export const outages = pgTable(
  'outages',
  { startedAt: instant('started_at').primaryKey(), endedAt: instant('ended_at').notNull() },
  (table) => [index().on(table.endedAt)],
);

export type Outage = typeof outages.$inferSelect;
