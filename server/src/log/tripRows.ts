import { toInstant } from '@mileage/core/calendar';
import type { Trip } from '@mileage/core/schemas';
import { toKm, toMetres } from '@mileage/core/units';
import type { Scope } from '../storage/scope';
import { type Opened, openRows } from './openRows';
import { type TripSecrets, trips } from './tables';

export type TripRow = typeof trips.$inferSelect;

export function sealTrip(scope: Scope, trip: Trip): TripRow['sealed'] {
  return scope.vault.seal(trips, trip.id, {
    startAddress: trip.startAddress,
    startAddressSource: trip.startAddressSource,
    startLat: trip.startLat,
    startLng: trip.startLng,
    endAddress: trip.endAddress,
    endAddressSource: trip.endAddressSource,
    endLat: trip.endLat,
    endLng: trip.endLng,
    ruleId: trip.ruleId,
    ruleName: trip.ruleName,
    note: trip.note,
    client: trip.client,
    history: trip.history,
  });
}

export function toTripRow(scope: Scope, trip: Trip): typeof trips.$inferInsert {
  return {
    id: trip.id,
    userId: scope.userId,
    vehicleId: trip.vehicleId,
    logDate: trip.logDate,
    startAt: Date.parse(trip.startAt),
    endAt: Date.parse(trip.endAt),
    startEstimated: trip.startEstimated,
    endEstimated: trip.endEstimated,
    utcOffsetMin: trip.utcOffsetMin,
    startOdoM: toMetres(trip.startOdoKm),
    endOdoM: toMetres(trip.endOdoKm),
    purpose: trip.purpose,
    purposeSource: trip.purposeSource,
    reconstructed: trip.reconstructed,
    updatedAt: Date.parse(trip.updatedAt),
    sealed: sealTrip(scope, trip),
  };
}

export function toTrip(row: TripRow, secrets: TripSecrets): Trip {
  return {
    id: row.id,
    vehicleId: row.vehicleId,
    logDate: row.logDate,
    startAt: toInstant(row.startAt),
    endAt: toInstant(row.endAt),
    startEstimated: row.startEstimated,
    endEstimated: row.endEstimated,
    utcOffsetMin: row.utcOffsetMin,
    startOdoKm: toKm(row.startOdoM),
    endOdoKm: toKm(row.endOdoM),
    distanceKm: toKm(row.endOdoM - row.startOdoM),
    purpose: row.purpose,
    purposeSource: row.purposeSource,
    reconstructed: row.reconstructed,
    updatedAt: toInstant(row.updatedAt),
    ...secrets,
  };
}

export const openTrips = (scope: Scope, rows: TripRow[]): Opened<Trip> =>
  openRows(scope, trips, rows, toTrip);
