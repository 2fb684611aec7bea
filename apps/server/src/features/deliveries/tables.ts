import type { DeliveryStatus, FailReason } from '@sealpost/contract';
import type { ProvedChange } from '@sealpost/contract/deputies';
import { gte, inArray, isNotNull, or, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';
import { instant } from '../../platform/database/columns';
import { itemVersions } from '../items/tables';
import { packageColumn } from '../packages/tables';
import { people } from '../people/tables';

/** A package as it was at one send, shared by that send's recipients. Later edits never reach it. */
export const snapshots = pgTable(
  'snapshots',
  {
    id: uuid('id').primaryKey(),
    packageId: packageColumn(),
    encNote: text('enc_note').notNull(),
    /** With these two the owner can seal a delivery anew, just as it was. */
    encRecord: text('enc_record').notNull(),
    wrappedKeys: text('wrapped_keys').notNull(),
    preparedAt: instant('prepared_at').notNull(),
  },
  (table) => [index().on(table.packageId)],
);

const snapshotColumn = () =>
  uuid('snapshot_id')
    .notNull()
    .references(() => snapshots.id, { onDelete: 'cascade' });

export const snapshotItems = pgTable(
  'snapshot_items',
  {
    snapshotId: snapshotColumn(),
    versionId: uuid('version_id')
      .notNull()
      .references(() => itemVersions.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    encTitle: text('enc_title').notNull(),
    wrappedItemKey: text('wrapped_item_key').notNull(),
  },
  (table) => [primaryKey({ columns: [table.snapshotId, table.versionId] }), index().on(table.versionId)],
);

/** True of a delivery whose last try did not reach the mail server. The health check asks often. */
export const awaitsMailServer = sql`fail_reason = 'mail_server_down' and status in ('pending', 'failed')`;

export const deliveries = pgTable(
  'deliveries',
  {
    id: uuid('id').primaryKey(),
    ownerId: ownerColumn().notNull(),
    packageId: packageColumn(),
    recipientId: uuid('recipient_id').references(() => people.id, { onDelete: 'set null' }),
    /** Null for a preview, which is no send. */
    occurrence: integer('occurrence'),
    address: text('address').notNull(),
    status: text('status').$type<DeliveryStatus>().notNull(),
    failReason: text('fail_reason').$type<FailReason>(),
    itemCount: integer('item_count').notNull(),
    /** Rises when a new link replaces the old ones. Queued mail, links and codes of an earlier round open nothing. */
    round: integer('round').notNull().default(0),
    /** Failed tries in this round. */
    failures: integer('failures').notNull().default(0),
    createdAt: instant('created_at').notNull(),
    /** When the owner last gave it a new envelope. */
    resealedAt: instant('resealed_at'),
    sentAt: instant('sent_at'),
    /** The first time in this round. */
    codeEnteredAt: instant('code_entered_at'),
    openedAt: instant('opened_at'),
    expiresAt: instant('expires_at'),
    /** When a new link that was asked for goes, unless the owner refuses. */
    renewsAt: instant('renews_at'),
    /** The next reminder, the expiry or the renewal. */
    followUpAt: instant('follow_up_at'),
  },
  (table) => [
    uniqueIndex().on(table.packageId, table.recipientId, table.occurrence),
    index().on(table.ownerId, table.createdAt, table.id),
    index().on(table.recipientId),
    index().on(table.followUpAt),
    index('deliveries_await_mail_server').on(table.createdAt).where(awaitsMailServer),
    index('deliveries_unsent')
      .on(table.ownerId)
      .where(sql`sent_at is null`),
    index('deliveries_pending')
      .on(table.id)
      .where(sql`status = 'pending'`),
  ],
);

export type StoredDelivery = typeof deliveries.$inferSelect;

/** True of a delivery that is not a preview. */
export const isSend = isNotNull(deliveries.occurrence);

/** True of a delivery whose envelope is no older than this, and so has the key of a deputy who was named then. */
export const isSealedSince = (moment: Date) =>
  or(gte(deliveries.createdAt, moment), gte(deliveries.resealedAt, moment));

/** True of a delivery that no mail server has taken. */
export const awaitsSending = inArray(deliveries.status, ['pending', 'failed']);

/** A delivery's own copy of its wraps, which outlives a change of the package's keys. */
export const deliveryWraps = pgTable(
  'delivery_wraps',
  {
    id: uuid('id')
      .primaryKey()
      .references(() => deliveries.id, { onDelete: 'cascade' }),
    snapshotId: snapshotColumn(),
    courierKeyId: text('courier_key_id').notNull(),
    keyCards: boolean('key_cards').notNull(),
    wrappedPackageKey: text('wrapped_package_key').notNull(),
    encName: text('enc_name').notNull(),
    /** Null once revoked. A resend brings a new one. */
    envelope: text('envelope'),
    /** A deputy's proof that the delivery goes elsewhere than its envelope says. */
    change: jsonb('change').$type<ProvedChange>(),
  },
  (table) => [index().on(table.snapshotId)],
);

/** One for each mail that was tried, because a mail that seemed to fail may still have arrived. */
export const links = pgTable(
  'links',
  {
    tokenHash: text('token_hash').primaryKey(),
    deliveryId: uuid('delivery_id')
      .notNull()
      .references(() => deliveries.id, { onDelete: 'cascade' }),
    round: integer('round').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [index().on(table.deliveryId)],
);
