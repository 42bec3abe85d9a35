import type { DateRange } from '@mileage/core/schemas';
import { type SQL, and, eq, gte, lte } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** A missing end is open. */
export const loggedIn = (
  { logDate }: { logDate: PgColumn },
  { from, to }: Partial<DateRange>,
): SQL | undefined => and(from ? gte(logDate, from) : undefined, to ? lte(logDate, to) : undefined);

export const eqIfGiven = (column: PgColumn, value: string | undefined): SQL | undefined =>
  value === undefined ? undefined : eq(column, value);
