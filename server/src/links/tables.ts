import { boolean, index, integer, pgEnum, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';
import { digestColumn, instantColumn, sealedColumn } from '../storage/columns';
import { REGIONS } from '../tesla/regions';

export const teslaRegion = pgEnum('tesla_region', REGIONS);

export interface LinkSecrets {
  tokens: { access: string; refresh: string };
}

/** One user's access to one Tesla account. The row exists only while its tokens work and are needed. */
export const links = pgTable(
  'links',
  {
    id: uuid().primaryKey(),
    userId: ownerColumn(),
    accountHash: digestColumn().notNull(),
    region: teslaRegion().notNull(),
    locationGranted: boolean().notNull(),
    consentedAt: instantColumn().notNull(),
    accessExpiresAt: instantColumn().notNull(),
    /** Rises with each new pair of tokens, so that nobody acts on an older pair's fate. */
    generation: integer().notNull().default(0),
    refreshLeaseUntil: instantColumn().notNull().default(0),
    sealed: sealedColumn<LinkSecrets>(),
  },
  (table) => [uniqueIndex('links_user_account').on(table.userId, table.accountHash)],
);

export type LinkRow = typeof links.$inferSelect;

/** A visit to Tesla's consent page that has not come back yet. */
export const linkAttempts = pgTable(
  'link_attempts',
  {
    stateHash: digestColumn().primaryKey(),
    userId: ownerColumn(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
