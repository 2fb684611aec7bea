import { ITEM_TYPES } from '@sealpost/contract';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';
import { byteCount, instant } from '../../platform/database/columns';

export const items = pgTable(
  'items',
  {
    id: uuid('id').primaryKey(),
    ownerId: ownerColumn().notNull(),
    type: text('type', { enum: ITEM_TYPES }).notNull(),
    encTitle: text('enc_title').notNull(),
    wrappedItemKey: text('wrapped_item_key').notNull(),
    /** The current version. It is incomplete only while the item's first upload is. */
    versionId: uuid('version_id').notNull(),
    createdAt: instant('created_at').notNull(),
    updatedAt: instant('updated_at').notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export const itemVersions = pgTable(
  'item_versions',
  {
    id: uuid('id').primaryKey(),
    itemId: uuid('item_id')
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    encMeta: text('enc_meta').notNull(),
    encFirstLine: text('enc_first_line'),
    /** Made by the server and never used twice, so a late removal cannot hit a newer blob. */
    blobKey: uuid('blob_key').notNull(),
    sizeBytes: byteCount('size_bytes').notNull(),
    receivedBytes: byteCount('received_bytes').notNull().default(0),
    touchedAt: instant('touched_at').notNull(),
    /** A message's earlier version, kept because a delivery listed it. */
    kept: boolean('kept').notNull().default(false),
    /**
     * The CRC-32 of the received bytes. Unlike SHA-256, it can be carried on from one chunk to the next by any process.
     * Null for an upload that release 0.1.0 began, until the blob is first read through.
     */
    checksum: bigint('checksum', { mode: 'number' }),
    /** When the blob was last read through. */
    checkedAt: instant('checked_at'),
    damage: text('damage', { enum: ['missing', 'changed'] }),
    /** The operator has no good copy, so the damage holds up no delivery and raises no alarm. */
    writtenOff: boolean('written_off').notNull().default(false),
  },
  (table) => [
    index().on(table.itemId),
    index('item_versions_kept')
      .on(table.id)
      .where(sql`kept`),
    index('item_versions_damaged')
      .on(table.id)
      .where(sql`damage is not null`),
    index('item_versions_unfinished')
      .on(table.touchedAt)
      .where(sql`received_bytes <> size_bytes`),
  ],
);

/** Apart from the items, so that listing a vault reads none of them. */
export const thumbnails = pgTable('item_thumbnails', {
  itemId: uuid('item_id')
    .primaryKey()
    .references(() => items.id, { onDelete: 'cascade' }),
  encThumbnail: text('enc_thumbnail').notNull(),
});

export type Item = typeof items.$inferSelect;
export type ItemVersion = typeof itemVersions.$inferSelect;

/** True of a version whose last byte is stored. */
export const isUploaded = sql<boolean>`${itemVersions.receivedBytes} = ${itemVersions.sizeBytes}`;

export const hasThumbnail = sql<boolean>`exists (select from ${thumbnails} where ${thumbnails.itemId} = ${items.id})`;
