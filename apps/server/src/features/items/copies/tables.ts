import { sql } from 'drizzle-orm';
import { customType, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type * as z from 'zod';
import type { refusalSchema } from '@sealpost/contract';
import { instant } from '../../../platform/database/columns';
import { ownerColumn, sessions } from '../../accounts/tables';

/** A file of the ZIP, and where its bytes are. `id` is a version's, an item's, or the name of a file of the kit. */
export interface CopyFile {
  name: string;
  content: { from: 'manifest' | 'kit' | 'blob' | 'thumbnail'; id: string; sizeBytes: number; crc32: number };
}

const byteRanges = customType<{ data: string }>({ dataType: () => 'int8multirange' });

/** A ZIP that is ready to download. It is short-lived, so backups leave out both of these tables. */
export const copyOrders = pgTable(
  'copy_orders',
  {
    id: uuid('id').primaryKey(),
    ownerId: ownerColumn().notNull(),
    sessionHash: text('session_hash')
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    ticketHash: text('ticket_hash').notNull().unique(),
    files: jsonb('files').$type<CopyFile[]>().notNull(),
    /** A browser may resume a download, or take several stretches of it at once. */
    sent: byteRanges('sent')
      .notNull()
      .default(sql`'{}'`),
    /** Where in the ZIP a range last ended inside a file, and that file's CRC-32 so far. */
    checked: jsonb('checked').$type<{ at: number; crc32: number }>(),
    failure: jsonb('failure').$type<z.infer<typeof refusalSchema>>(),
    createdAt: instant('created_at').notNull(),
    usedAt: instant('used_at').notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.sessionHash)],
);

export const manifestPieces = pgTable(
  'copy_manifest_pieces',
  {
    orderId: uuid('order_id')
      .notNull()
      .references(() => copyOrders.id, { onDelete: 'cascade' }),
    piece: integer('piece').notNull(),
    base64: text('base64').notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.piece] })],
);

export type CopyOrder = typeof copyOrders.$inferSelect;
