import { isInRange } from '../calendar';
import type { DateRange, OdometerReading, Reconciliation, Trip, Vehicle } from '../schemas';
import { matchesFilter } from '../trips';
import { toKm, toMetres } from '../units';

/** Records of other cars and days are ignored, and so are repeats of a reading: whole months will do. */
export interface ReconcileInput {
  range: DateRange;
  today: string;
  vehicle: Pick<Vehicle, 'id' | 'lastOdometerKm' | 'pendingKm'>;
  /** At least those in the range, the last first or trip-end reading before it, and the last reset. */
  readings: readonly OdometerReading[];
  trips: readonly Pick<Trip, 'vehicleId' | 'logDate' | 'purpose' | 'distanceKm'>[];
}

const highestM = (readings: OdometerReading[]): number | undefined =>
  readings.length === 0
    ? undefined
    : toMetres(readings.reduce((km, { odometerKm }) => Math.max(km, odometerKm), 0));

function resetsFor(range: DateRange, readings: OdometerReading[]): Reconciliation['resets'] {
  const all = readings.flatMap(({ logDate, odometerKm, shownKm }) =>
    shownKm === undefined ? [] : { logDate, odometerKm, shownKm },
  );
  const resets = [...new Map(all.map((reset) => [JSON.stringify(reset), reset])).values()].sort(
    (a, b) => a.logDate.localeCompare(b.logDate) || a.odometerKm - b.odometerKm,
  );
  const carried = resets.findLast(({ logDate }) => logDate < range.from);
  const during = resets.filter(({ logDate }) => isInRange(logDate, range));
  return carried && carried.shownKm !== carried.odometerKm ? [carried, ...during] : during;
}

/**
 * Holds the trips against the odometer. Both ends come from readings, never from trips, so that a
 * missing first or last trip shows too. Null if the car had not been read by the end of the range.
 */
export function reconcile({ range, today, vehicle, readings, trips }: ReconcileInput): Reconciliation | null {
  const ofCar = readings.filter(({ vehicleId }) => vehicleId === vehicle.id);
  const closing = ofCar.filter(({ kind }) => kind === 'first' || kind === 'trip_end');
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
    resets: resetsFor(range, ofCar),
  };
}
