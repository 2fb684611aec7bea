import type { ConditionTree } from '@sealpost/conditions';
import type { PackageState, RepeatContents } from '@sealpost/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, json, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';
import { instant } from '../../platform/database/columns';
import { items } from '../items/tables';
import { people } from '../people/tables';
import type { ConfirmedEvent } from '@sealpost/contract/events';

export const packages = pgTable(
  'packages',
  {
    id: uuid('id').primaryKey(),
    ownerId: ownerColumn().notNull(),
    revision: integer('revision').notNull(),
    state: text('state').$type<PackageState>().notNull(),
    deleted: boolean('deleted').notNull().default(false),
    encRecord: text('enc_record').notNull(),
    conditionTree: jsonb('condition_tree').$type<ConditionTree>().notNull(),
    repeatContents: text('repeat_contents').$type<RepeatContents>().notNull(),
    keyCards: boolean('key_cards').notNull(),

    wrappedKeys: text('wrapped_keys'),
    courierKeyId: text('courier_key_id'),
    encNote: text('enc_note'),

    activatedAt: instant('activated_at'),
    evaluatedUntil: instant('evaluated_until'),
    onceSent: boolean('once_sent').notNull().default(false),
    manualAt: instant('manual_at'),
    quorumAt: instant('quorum_at'),
    /** The wait is over and the owner had their chance to cancel. Until then `quorumAt` sends nothing. */
    deathConfirmed: boolean('death_confirmed').notNull().default(false),
    events: jsonb('events').$type<ConfirmedEvent[]>().notNull().default([]),
    silentAt: instant('silent_at'),
    occurrence: integer('occurrence').notNull().default(0),
    sentItemIds: uuid('sent_item_ids')
      .array()
      .notNull()
      .default(sql`'{}'`),
    movedIn: boolean('moved_in').notNull().default(false),
    /** Null unless the package is active and its next send has a known moment. */
    nextDueAt: instant('next_due_at'),
    /** The release of the time zone data that `nextDueAt` was worked out with. */
    zoneData: text('zone_data'),
    /** When it fell due, for as long as its send keeps failing and `nextDueAt` is only the next try. */
    stuckSince: instant('stuck_since'),
    failureToldAt: instant('failure_told_at'),
    /** When to see whether its owner should hear of an empty send to come, or of an occasion that has passed. */
    remindAt: instant('remind_at'),

    createdAt: instant('created_at').notNull(),
    updatedAt: instant('updated_at').notNull(),
  },
  (table) => [
    index('packages_owner').on(table.ownerId),
    index('packages_due').on(table.nextDueAt),
    index('packages_remind')
      .on(table.remindAt)
      .where(sql`remind_at is not null`),
    // These keep the hourly chores and the health check from reading every package.
    index('packages_zone_data')
      .on(table.zoneData)
      .where(sql`state = 'active'`),
    index('packages_courier_key')
      .on(table.courierKeyId)
      .where(sql`state in ('active', 'paused')`),
    index('packages_stuck')
      .on(table.stuckSince)
      .where(sql`stuck_since is not null`),
    index('packages_deleted_drafts')
      .on(table.id)
      .where(sql`deleted and activated_at is null`),
  ],
);

export type StoredPackage = typeof packages.$inferSelect;

export const packageColumn = () =>
  uuid('package_id')
    .notNull()
    .references(() => packages.id, { onDelete: 'cascade' });

export const packageItems = pgTable(
  'package_items',
  {
    packageId: packageColumn(),
    itemId: uuid('item_id')
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    /** In a planner, the key of the occasion that it is tied to. */
    occasion: text('occasion'),
  },
  (table) => [
    primaryKey({ columns: [table.packageId, table.itemId] }),
    index('package_items_item').on(table.itemId),
  ],
);

/**
 * The item keys of one sealing, under its package key. They are one value, so that a thousand packages can take new ones
 * together without a million rows being written. A deleted item's key stays until the next sealing, and opens nothing.
 */
export const packageItemKeys = pgTable(
  'package_item_keys',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    packageId: packageColumn(),
    /** False for those that were sent ahead of a change, and for those that a change has just replaced. */
    isCurrent: boolean('is_current').notNull(),
    /** The change that they were sent ahead of. */
    stagedFor: uuid('staged_for'),
    byItemId: json('by_item_id').$type<Record<string, string>>().notNull(),
  },
  (table) => [
    index('package_item_keys_package').on(table.packageId),
    index('package_item_keys_aside')
      .on(table.id)
      .where(sql`not is_current`),
  ],
);

export const packageRecipients = pgTable(
  'package_recipients',
  {
    packageId: packageColumn(),
    recipientId: uuid('recipient_id')
      .notNull()
      .references(() => people.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    // These four are null while the package holds no sealing.
    address: text('address'),
    wrappedPackageKey: text('wrapped_package_key'),
    encName: text('enc_name'),
    envelope: text('envelope'),
  },
  (table) => [
    primaryKey({ columns: [table.packageId, table.recipientId] }),
    index('package_recipients_person').on(table.recipientId),
  ],
);

/** When an owner with live packages is next asked to check their addresses. */
export const addressChecks = pgTable(
  'address_checks',
  {
    ownerId: ownerColumn().primaryKey(),
    dueAt: instant('due_at').notNull(),
  },
  (table) => [index('address_checks_due').on(table.dueAt)],
);
