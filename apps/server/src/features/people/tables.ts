import type { MadeCopy } from '@sealpost/contract';
import { boolean, index, integer, jsonb, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';
import { instant } from '../../platform/database/columns';

export const people = pgTable(
  'people',
  {
    id: uuid('id').primaryKey(),
    ownerId: ownerColumn().notNull(),
    encRecord: text('enc_record').notNull(),
    email: text('email'),
    careOfId: uuid('care_of_id').references((): AnyPgColumn => people.id),
    /** Text, as in 1980-07-22: a day on the calendar, which no driver may shift by a time zone. */
    birthDate: text('birth_date'),
    timeZone: text('time_zone').notNull(),
    isVerifier: boolean('is_verifier').notNull(),
    revision: integer('revision').notNull(),
    /** When the owner last saved them, and so saw their address. Null for a row from before that was noted. */
    checkedAt: instant('checked_at'),
    sealedCopy: jsonb('sealed_copy').$type<MadeCopy>(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.careOfId)],
);

export type Person = typeof people.$inferSelect;
