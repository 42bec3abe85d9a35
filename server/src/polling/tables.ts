import { pgEnum, pgTable } from 'drizzle-orm/pg-core';
import { instantColumn } from '../storage/columns';
import { OPERATOR_FAULTS } from '../tesla/faults';

export const pauseReason = pgEnum('pause_reason', OPERATOR_FAULTS);

/** While a row's time has not come, no worker polls any car. */
export const fleetPauses = pgTable('fleet_pauses', {
  reason: pauseReason().primaryKey(),
  since: instantColumn().notNull(),
  until: instantColumn().notNull(),
});
