import { NOTICE_KINDS } from '@sealpost/contract';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from './tables';
import { instant } from '../../platform/database/columns';

/** What a push notification would say: a kind and an id, never content. */
export const notices = pgTable(
  'notices',
  {
    sequence: integer('sequence').primaryKey().generatedAlwaysAsIdentity(),
    ownerId: ownerColumn().notNull(),
    kind: text('kind', { enum: NOTICE_KINDS }).notNull(),
    packageId: uuid('package_id'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [index().on(table.ownerId, table.sequence), index().on(table.createdAt)],
);
