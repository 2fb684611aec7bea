import type { Role, Trust } from '@sealpost/contract/trusted';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { ownerColumn } from '../accounts/tables';

/** An address that holds a role for an owner. The row, and its links, last while it holds any. */
export const trustedPeople = pgTable(
  'trusted_people',
  {
    id: uuid('id').primaryKey(),
    ownerId: ownerColumn().notNull(),
    address: text('address').notNull(),
    roles: text('roles').array().$type<Role[]>().notNull(),
    answer: text('answer').$type<Trust['answer']>().notNull(),
    answeredAt: instant('answered_at'),
    isAsked: boolean('is_asked').notNull(),
    mail: text('mail').$type<Trust['mail']>().notNull(),
    /** When they are next asked whether they are still there. */
    askAt: instant('ask_at').notNull(),
  },
  (table) => [unique().on(table.ownerId, table.address), index().on(table.address), index().on(table.askAt)],
);

export type TrustedPerson = typeof trustedPeople.$inferSelect;

export const trustedLinks = pgTable(
  'trusted_links',
  {
    tokenHash: text('token_hash').primaryKey(),
    trustedId: uuid('trusted_id')
      .notNull()
      .references(() => trustedPeople.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.trustedId)],
);
