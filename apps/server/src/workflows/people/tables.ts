import type { Reseals } from '@sealpost/contract';
import { index, json, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../../features/accounts/tables';
import { instant } from '../../platform/database/columns';

/** With `keysStaged`, its list of item keys is empty, and they are in `package_item_keys`. */
export type StagedReseal = Reseals['reseals'][number] & { keysStaged?: true };

/** Sealings that wait for the change to a person that they belong to. A package or delivery has at most one. */
export const stagedReseals = pgTable(
  'staged_reseals',
  {
    ownerId: ownerColumn().notNull(),
    /** The package or delivery. */
    targetId: uuid('target_id').notNull(),
    changeId: uuid('change_id').notNull(),
    entry: json('entry').$type<StagedReseal | Reseals['resends'][number]>().notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.targetId] }), index().on(table.createdAt)],
);
