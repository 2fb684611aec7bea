import type { Mailbox } from '@sealpost/contract';
import { CHECK_IN_MONTHS } from '@sealpost/contract/check-ins';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { ownerColumn } from './tables';

/** An owner's choices about check-ins, and how far their present silence has got. */
export const checkIns = pgTable(
  'check_ins',
  {
    ownerId: ownerColumn().primaryKey(),
    months: integer('months').default(CHECK_IN_MONTHS.usual),
    awayUntil: instant('away_until'),
    /** The account's `lastActiveAt` as last seen. Any other value means that it has been used since. */
    activeAt: instant('active_at').notNull(),
    /** When the owner was last heard from. */
    quietSince: instant('quiet_since').notNull(),
    stage: text('stage', { enum: ['quiet', 'asking', 'looking_in', 'unanswered'] })
      .notNull()
      .default('quiet'),
    /** The days of this stage that had counted by its latest mail. */
    days: integer('days').notNull().default(0),
    /** The longest silence condition that the latest look-in is for; 0 if it sends nothing. */
    silentMonths: integer('silent_months').notNull().default(0),
    /** Verifiers and deputies have been asked to look in. */
    othersAsked: boolean('others_asked').notNull().default(false),
    /** The mail that must be out before days count again, and the mailboxes at which it is not. */
    mailId: uuid('mail_id'),
    awaited: text('awaited').array().$type<Mailbox[]>().notNull().default([]),
    /** When that mail was out. */
    countedFrom: instant('counted_from'),
    /** The next step is no sooner. An outage since this was set puts it off. */
    nextStepAt: instant('next_step_at'),
  },
  (table) => [index().on(table.nextStepAt)],
);

export type CheckIn = typeof checkIns.$inferSelect;

export const checkInLinks = pgTable(
  'check_in_links',
  {
    tokenHash: text('token_hash').primaryKey(),
    ownerId: ownerColumn().notNull(),
    /** The silence that it asked about has ended, so it answers no later one. */
    isSpent: boolean('is_spent').notNull().default(false),
  },
  (table) => [index().on(table.ownerId)],
);
