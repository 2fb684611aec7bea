import type { AddressChangeRow } from '@sealpost/contract/deputies';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { ownerColumn } from '../accounts/tables';
import { people } from '../people/tables';

const serial = (name: string) => bigint(name, { mode: 'number' }).notNull();

const personColumn = () => uuid('person_id').references(() => people.id, { onDelete: 'cascade' });

/** One appointment, with one secret. It lasts while it has a ward, and can pass from person to person. */
export const deputies = pgTable(
  'deputies',
  {
    id: uuid('id').primaryKey(),
    ownerId: ownerColumn().notNull(),
    /** Whom the owner named. */
    personId: personColumn().notNull(),
    /** Where the role is now: the envelope's address, or that of the last change that took effect. */
    address: text('address').notNull(),
    isHandedOver: boolean('is_handed_over').notNull().default(false),
    epoch: serial('epoch'),
    /** The highest that a change has had, stopped or not. */
    counter: serial('counter').default(0),
    courierKeyId: text('courier_key_id').notNull(),
    envelope: text('envelope').notNull(),
  },
  (table) => [index().on(table.ownerId, table.address), index().on(table.personId)],
);

export type Deputy = typeof deputies.$inferSelect;

/** A person whom a deputy looks after. */
export const wards = pgTable(
  'wards',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    deputyId: uuid('deputy_id')
      .notNull()
      .references(() => deputies.id, { onDelete: 'cascade' }),
    personId: personColumn().notNull(),
    ownerId: ownerColumn().notNull(),
    encWard: text('enc_ward').notNull(),
    epoch: serial('epoch'),
    /** The highest that a change for this person has had, from either deputy. */
    counter: serial('counter').default(0),
    /** The envelopes of earlier deliveries lack this deputy's key, until the owner seals them again. */
    namedAt: instant('named_at').notNull(),
    /** The due time of the last delivery that the deputy was told to expect. */
    toldUntil: instant('told_until').notNull(),
    /** When a delivery ran into trouble that the deputy has not been told of, and when that is next looked at. */
    troubledAt: instant('troubled_at'),
    lookAt: instant('look_at'),
  },
  (table) => [
    uniqueIndex().on(table.deputyId, table.personId),
    index().on(table.personId),
    index().on(table.ownerId),
    index().on(table.lookAt),
  ],
);

export type StoredWard = typeof wards.$inferSelect;

/** A change that is stopped or replaced is deleted with its proof, so a later thief finds none to use again. */
export const addressChanges = pgTable(
  'address_changes',
  {
    id: uuid('id').primaryKey(),
    ownerId: ownerColumn().notNull(),
    subjectId: uuid('subject_id').notNull(),
    /** No reference: a ward keeps their new address when the deputy who gave it is removed. */
    deputyId: uuid('deputy_id').notNull(),
    epoch: serial('epoch'),
    counter: serial('counter'),
    address: text('address').notNull(),
    forAnother: boolean('for_another').notNull(),
    proof: text('proof').notNull(),
    stage: text('stage').$type<AddressChangeRow['stage']>().notNull(),
    /** The owner's mailboxes and the trusted people whose notices are not out yet. The wait begins when all are. */
    awaited: text('awaited').array().notNull(),
    daysLeft: integer('days_left').notNull(),
    /** When the present day of the wait ends. */
    nextStepAt: instant('next_step_at'),
    doneAt: instant('done_at'),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.nextStepAt),
    uniqueIndex('one_change_done')
      .on(table.subjectId)
      .where(sql`stage = 'done'`),
    uniqueIndex('one_change_under_way')
      .on(table.subjectId)
      .where(sql`stage <> 'done'`),
  ],
);

export type StoredChange = typeof addressChanges.$inferSelect;
