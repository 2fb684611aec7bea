import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';
import { instant } from '../../platform/database/columns';
import { packageColumn } from '../packages/tables';
import type { Stage } from './stages';

/** An address that an owner's packages name as a verifier. The row lasts while it is named. Its links are the trusted person's. */
export const verifiers = pgTable(
  'verifiers',
  {
    id: uuid('id').primaryKey(),
    ownerId: ownerColumn().notNull(),
    address: text('address').notNull(),
    invitation: text('invitation', { enum: ['pending', 'sent', 'failed'] }).notNull(),
    /** They said "Not true" when nothing had been reported. It is no vote, and is forgotten at the next report. */
    deniedUnasked: boolean('denied_unasked').notNull().default(false),
    /** 0 until they know of the report that stands. Each reminder adds one. */
    timesAsked: integer('times_asked').notNull().default(0),
    /** Set while a package lacks their confirmation. */
    remindAt: instant('remind_at'),
  },
  (table) => [
    unique().on(table.ownerId, table.address),
    index().on(table.address),
    index().on(table.remindAt),
  ],
);

export type Verifier = typeof verifiers.$inferSelect;

/** A report of the owner's death, for one package. Editing the condition ends it, so its terms never change. */
export const reports = pgTable(
  'verification_requests',
  {
    id: uuid('id').primaryKey(),
    ownerId: ownerColumn().notNull(),
    packageId: packageColumn(),
    stage: text('stage').$type<Stage>().notNull(),
    quorum: integer('quorum').notNull(),
    waitingDays: integer('waiting_days').notNull(),
    /** Person ids, in the order of their answers. */
    confirmedBy: uuid('confirmed_by').array().notNull(),
    deniedBy: uuid('denied_by').array().notNull(),
    startedAt: instant('started_at').notNull(),
    /** The mail that must be out before the report can go on, and since when the owner's mailbox has put it off. */
    warningId: uuid('warning_id'),
    deferredSince: instant('deferred_since'),
    waitingUntil: instant('waiting_until'),
    nextStepAt: instant('next_step_at'),
    /** The package's occurrences that went while this report was confirmed. */
    sends: integer('sends').array().notNull().default([]),
    /** When the owner said that they are alive. If its package had gone by then, the stage stays `confirmed`. */
    cancelledAt: instant('cancelled_at'),
    awaitsReview: boolean('awaits_review').notNull().default(false),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.nextStepAt),
    index().on(table.packageId),
    uniqueIndex('one_standing_report')
      .on(table.packageId)
      .where(sql`stage not in ('rejected', 'cancelled')`),
  ],
);

export type Report = typeof reports.$inferSelect;

/** The "I'm alive" link of a warning. It belongs to the reports that stood when it was written. */
export const aliveLinks = pgTable(
  'alive_links',
  {
    tokenHash: text('token_hash').notNull(),
    reportId: uuid('report_id')
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.tokenHash, table.reportId] }), index().on(table.reportId)],
);
