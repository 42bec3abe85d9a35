import { integer, pgTable } from 'drizzle-orm/pg-core';
import { digestColumn, instantColumn } from '../storage/columns';

export const rateLimits = pgTable('rate_limits', {
  keyHash: digestColumn().primaryKey(),
  count: integer().notNull(),
  expiresAt: instantColumn().notNull(),
});
