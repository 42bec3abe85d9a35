import { pgEnum, pgTable, varchar } from 'drizzle-orm/pg-core';
import { digestColumn } from './columns';

/** `lookup` hashes e-mail and VIN, `sign_in` guards sign-in and rate-limit rows, `session` signs tokens. */
export const serviceKeyName = pgEnum('service_key_name', ['lookup', 'sign_in', 'session']);

export const serviceKeys = pgTable('service_keys', {
  id: serviceKeyName().primaryKey(),
  masterKeyId: varchar({ length: 12 }).notNull(),
  wrappedKey: digestColumn().notNull(),
});
