import { pgEnum, pgTable } from 'drizzle-orm/pg-core';
import { instantColumn } from '../storage/columns';
import { OPERATOR_FAULTS } from '../tesla/faults';

export const pauseReason = pgEnum('pause_reason', OPERATOR_FAULTS);

/** Tesla's refusals of the application. Each is taken to hold until its time has come. */
export const fleetPauses = pgTable('fleet_pauses', {
  reason: pauseReason().primaryKey(),
  since: instantColumn().notNull(),
  until: instantColumn().notNull(),
});
