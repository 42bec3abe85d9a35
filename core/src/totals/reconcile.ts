import { isInRange } from '../calendar';
import type { DateRange, OdometerReading, Reconciliation, Trip, Vehicle } from '../schemas';
import { matchesFilter } from '../trips';
import { toKm, toMetres } from '../units';

/** Records of other cars and days are ignored, and so are repeats of a reading: whole months will do. */
export interface ReconcileInput {
  range: DateRange;
  today: string;
  vehicle: Pick<Vehicle, 'id' | 'lastOdometerKm' | 'pendingKm'>;
  /** At least those in the range, and the last first or trip-end reading before it. */
  readings: readonly OdometerReading[];
  trips: readonly Pick<Trip, 'vehicleId' | 'logDate' | 'purpose' | 'distanceKm'>[];
}

const highestM = (readings: OdometerReading[]): number | undefined =>
  readings.length === 0
    ? undefined
    : toMetres(readings.reduce((km, { odometerKm }) => Math.max(km, odometerKm), 0));

/**
 * Holds the trips against the odometer. Both ends come from readings, never from trips, so that a
 * missing first or last trip shows too. Null if the car had not been read by the end of the range.
 */
export function reconcile({ range, today, vehicle, readings, trips }: ReconcileInput): Reconciliation | null {
  const closing = readings.filter(({ vehicleId, kind }) => vehicleId === vehicle.id && kind !== 'daily');
  const during = closing.filter(({ logDate }) => isInRange(logDate, range));
  const startM =
    highestM(closing.filter(({ logDate }) => logDate < range.from)) ??
    highestM(during.filter(({ kind }) => kind === 'first'));
  if (startM === undefined) return null;

  // After a move westward, a trip can be dated later than today.
  const isRunning = isInRange(today, range) && closing.every(({ logDate }) => logDate <= range.to);
  const latestKm = isRunning ? vehicle.lastOdometerKm : null;
  const endM = latestKm === null ? (highestM(during) ?? startM) : toMetres(latestKm);
  const pendingM = latestKm === null ? 0 : toMetres(vehicle.pendingKm);

  const filter = { from: range.from, to: range.to, vehicleId: vehicle.id };
  const tripsM = trips.reduce(
    (sum, trip) => sum + (matchesFilter(trip, filter) ? toMetres(trip.distanceKm) : 0),
    0,
  );
  return {
    startOdoKm: toKm(startM),
    endOdoKm: toKm(endM),
    differenceKm: toKm(endM - startM),
    tripsKm: toKm(tripsM),
    pendingKm: toKm(pendingM),
    mismatchKm: toKm(endM - startM - tripsM - pendingM),
  };
}
