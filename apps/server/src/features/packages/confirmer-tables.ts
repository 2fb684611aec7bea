import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { people } from '../people/tables';
import { packageColumn } from './tables';

/** The part of a package's sealing that is for those who confirm its events. It lasts as long as the rest. */
export const packageConfirmers = pgTable(
  'package_confirmers',
  {
    packageId: packageColumn(),
    personId: uuid('person_id')
      .notNull()
      .references(() => people.id, { onDelete: 'cascade' }),
    address: text('address').notNull(),
    encNames: text('enc_names').notNull(),
    envelope: text('envelope').notNull(),
  },
  (table) => [primaryKey({ columns: [table.packageId, table.personId] }), index().on(table.personId)],
);
