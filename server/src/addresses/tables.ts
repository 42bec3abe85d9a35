import { doublePrecision, index, integer, pgTable, point, primaryKey, text } from 'drizzle-orm/pg-core';

// Public data that belongs to no user, so nothing here is sealed.

export const addresses = pgTable(
  'addresses',
  {
    id: text().primaryKey(),
    street: text().notNull(),
    number: text().notNull(),
    /** The number's first digits: 12 for 12a and for 12-14. */
    numberStem: integer().notNull(),
    postcode: text().notNull(),
    town: text().notNull(),
    state: text().notNull(),
    country: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    mercator: point().notNull(),
  },
  (table) => [
    index('addresses_by_street').on(table.street, table.numberStem),
    index('addresses_by_position').using('gist', table.mercator),
  ],
);

/** Every street name under the hash of each way to write it, whole and with one letter left out. */
export const streetSpellings = pgTable(
  'street_spellings',
  { hash: integer().notNull(), street: text().notNull() },
  (table) => [primaryKey({ columns: [table.hash, table.street] })],
);
