import { uuid } from 'drizzle-orm/pg-core';
import { vehicles } from '../vehicles/tables';

/** The car that a record belongs to. Index it, or deleting an account scans the whole table. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder types are only inferable.
export const vehicleColumn = () =>
  uuid('vehicle_id')
    .notNull()
    .references(() => vehicles.id, { onDelete: 'cascade' });
