// A delivery's row says how it stands now. These say what has happened, and only grow.
import type { DeliveryEvent, Mailing } from '@sealpost/contract';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { items } from '../items/tables';
import { packageColumn } from '../packages/tables';
import { deliveries } from './tables';

const deliveryColumn = () =>
  uuid('delivery_id')
    .notNull()
    .references(() => deliveries.id, { onDelete: 'cascade' });

/** One for the release, and one for each time that the owner has sealed the delivery anew. A preview has none. */
export const mailings = pgTable(
  'mailings',
  {
    deliveryId: deliveryColumn(),
    /** Its first round. Later ones are its own too, until the next mailing begins. */
    round: integer('round').notNull(),
    cause: text('cause').$type<Mailing['cause']>().notNull(),
    address: text('address').notNull(),
    /** No reference, so that it outlasts the carer's deletion. */
    careOfId: uuid('care_of_id'),
    keyCard: boolean('key_card'),
    requestId: uuid('request_id'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.deliveryId, table.round] })],
);

export const mailingEvents = pgTable(
  'mailing_events',
  {
    deliveryId: deliveryColumn(),
    /** That of its mailing. */
    round: integer('round').notNull(),
    kind: text('kind').$type<DeliveryEvent['kind']>().notNull(),
    /** Empty for none, because a key cannot hold null. */
    reason: text('reason').$type<NonNullable<DeliveryEvent['reason']> | ''>().notNull(),
    firstAt: instant('first_at'),
    lastAt: instant('last_at'),
    times: integer('times').notNull(),
  },
  (table) => [primaryKey({ columns: [table.deliveryId, table.round, table.kind, table.reason] })],
);

/** What one send held. It outlasts the snapshot, the package and its people, but a deleted item leaves no title. */
export const sentItems = pgTable(
  'sent_items',
  {
    packageId: packageColumn(),
    occurrence: integer('occurrence').notNull(),
    position: integer('position').notNull(),
    itemId: uuid('item_id')
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    encTitle: text('enc_title').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.packageId, table.occurrence, table.position] }),
    index().on(table.itemId),
  ],
);
