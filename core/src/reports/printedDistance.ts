import type { Reconciliation, Trip, Unit } from '../schemas';
import { kmToUnit, toKm, toMetres } from '../units';

// A report counts in whole thousandths of the user's unit. Only odometers are rounded, and every other
// figure is a difference or a sum of them, so a reader who checks the arithmetic finds it exact.
// Three decimals are the metre that the claim is worked out from.

export const PRINTED_DECIMALS = 3;
const STEPS_PER_UNIT = 10 ** PRINTED_DECIMALS;

type Span = Pick<Trip, 'startOdoKm' | 'endOdoKm'>;

export const odometerSteps = (km: number, unit: Unit): number =>
  Math.round(kmToUnit(km, unit) * STEPS_PER_UNIT);

export const distanceSteps = ({ startOdoKm, endOdoKm }: Span, unit: Unit): number =>
  odometerSteps(endOdoKm, unit) - odometerSteps(startOdoKm, unit);

export const totalSteps = (trips: readonly Span[], unit: Unit): number =>
  trips.reduce((sum, trip) => sum + distanceSteps(trip, unit), 0);

export const stepsToDecimal = (steps: number): string => (steps / STEPS_PER_UNIT).toFixed(PRINTED_DECIMALS);

/** Start, end, difference, trips, pending and mismatch. `trips` are all of the car's in the period. */
export function reconciliationSteps(sums: Reconciliation, trips: readonly Span[], unit: Unit): number[] {
  const { startOdoKm, endOdoKm, pendingKm } = sums;
  const difference = distanceSteps(sums, unit);
  const driven = totalSteps(trips, unit);
  const pending = distanceSteps({ startOdoKm: toKm(toMetres(endOdoKm - pendingKm)), endOdoKm }, unit);
  const ends = [odometerSteps(startOdoKm, unit), odometerSteps(endOdoKm, unit)];
  return [...ends, difference, driven, pending, difference - driven - pending];
}
