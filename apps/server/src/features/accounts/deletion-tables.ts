import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from './tables';

/** What one of an owner's devices leaves for the others, so that they can tell a deleted row from a lost one. */
export const deletionProofs = pgTable(
  'deletion_proofs',
  {
    ownerId: ownerColumn().notNull(),
    /** Of the item, person or package. */
    id: uuid('id').notNull(),
    proof: text('proof').notNull(),
    sequence: integer('sequence').notNull().generatedAlwaysAsIdentity(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
