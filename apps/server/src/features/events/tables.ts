import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { ownerColumn } from '../accounts/tables';
import { packageColumn } from '../packages/tables';
import type { Stage } from '../verification/stages';

/** A confirmer's word that an event has happened, and the owner's hold on it. `gathering` is a hold that a pause keeps from running. */
export const eventReports = pgTable(
  'event_reports',
  {
    id: uuid('id').primaryKey(),
    ownerId: ownerColumn().notNull(),
    packageId: packageColumn(),
    nodeId: text('node_id').notNull(),
    /** A person id. */
    confirmedBy: uuid('confirmed_by').notNull(),
    startedAt: instant('started_at').notNull(),
    stage: text('stage').$type<Exclude<Stage, 'rejected'>>().notNull(),
    waitingDays: integer('waiting_days').notNull(),
    warningId: uuid('warning_id'),
    deferredSince: instant('deferred_since'),
    waitingUntil: instant('waiting_until'),
    nextStepAt: instant('next_step_at'),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.nextStepAt),
    index().on(table.packageId),
    uniqueIndex('one_standing_event_report')
      .on(table.packageId, table.nodeId)
      .where(sql`stage <> 'cancelled'`),
  ],
);

export type EventReport = typeof eventReports.$inferSelect;

/** The link in an owner's warning. */
export const holdLinks = pgTable(
  'hold_links',
  {
    tokenHash: text('token_hash').primaryKey(),
    reportId: uuid('report_id')
      .notNull()
      .references(() => eventReports.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.reportId)],
);
