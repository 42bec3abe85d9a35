import type { LogMonth, Trip } from '@mileage/core/schemas';

/** Trips are stored as a table: field names would otherwise take half of the device's room. */
interface StoredMonth extends Omit<LogMonth, 'trips'> {
  tripFields: (keyof Trip)[];
  tripRows: unknown[][];
}

export function encodeMonth({ trips, ...rest }: LogMonth): string {
  const tripFields = [...new Set(trips.flatMap((trip) => Object.keys(trip)))] as (keyof Trip)[];
  const tripRows = trips.map((trip) => tripFields.map((field) => trip[field]));
  return JSON.stringify({ ...rest, tripFields, tripRows } satisfies StoredMonth);
}

export function decodeMonth(json: unknown): LogMonth {
  const { tripFields, tripRows, ...rest } = json as StoredMonth;
  const trips = tripRows.map((row) => Object.fromEntries(tripFields.map((field, at) => [field, row[at]])));
  return { ...rest, trips: trips as Trip[] };
}
