import type { Trip } from '@mileage/core/schemas';
import { toKm, toMetres } from '@mileage/core/units';

export interface DayItem {
  kind: 'day';
  key: string;
  distanceKm: number;
  trips: Trip[];
}

export interface TripItem {
  kind: 'trip';
  key: string;
  trip: Trip;
  first: boolean;
  last: boolean;
}

export type ListItem = DayItem | TripItem;

const descending = (a: string, b: string): number => (a < b ? 1 : -Number(a > b));

const newestFirst = (a: Trip, b: Trip): number =>
  descending(a.logDate, b.logDate) || descending(a.startAt, b.startAt) || b.startOdoKm - a.startOdoKm;

/** A heading for each day with its trips beneath it, newest first. */
export function listItems(trips: readonly Trip[]): ListItem[] {
  const days = new Map<string, Trip[]>();
  for (const trip of [...trips].sort(newestFirst)) {
    const day = days.get(trip.logDate);
    if (day) day.push(trip);
    else days.set(trip.logDate, [trip]);
  }
  return [...days].flatMap(([key, ofDay]): ListItem[] => [
    {
      kind: 'day',
      key,
      trips: ofDay,
      distanceKm: toKm(ofDay.reduce((sum, trip) => sum + toMetres(trip.distanceKm), 0)),
    },
    ...ofDay.map((trip, at): TripItem => ({
      kind: 'trip',
      key: trip.id,
      trip,
      first: at === 0,
      last: at === ofDay.length - 1,
    })),
  ]);
}
