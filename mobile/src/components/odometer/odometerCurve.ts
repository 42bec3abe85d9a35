import { isInRange, laterDate, monthOf, monthRange } from '@mileage/core/calendar';
import type { DateRange, OdometerReading } from '@mileage/core/schemas';

export interface CurvePoint {
  date: string;
  km: number;
}

/** The day on which the car's log began, if that lies in the period. */
export const firstReadingDay = (
  readings: readonly OdometerReading[],
  vehicleId: string,
  range: DateRange,
): string | undefined =>
  readings.find(
    (reading) =>
      reading.kind === 'first' && reading.vehicleId === vehicleId && isInRange(reading.logDate, range),
  )?.logDate;

/** One car's highest reading of each day, after the reading that the period opens at. */
export function odometerCurve(
  readings: readonly OdometerReading[],
  vehicleId: string,
  range: DateRange,
  openingKm: number,
): CurvePoint[] {
  const own = readings.filter(
    (reading) => reading.vehicleId === vehicleId && isInRange(reading.logDate, range),
  );
  const highest = new Map<string, number>();
  for (const { logDate, odometerKm } of own)
    highest.set(logDate, Math.max(highest.get(logDate) ?? 0, odometerKm));

  const opening = { date: firstReadingDay(readings, vehicleId, range) ?? range.from, km: openingKm };
  // A gap is dated by its start, so its end can stand above the readings of the days that follow.
  let km = openingKm;
  const days = [...highest].sort(([a], [b]) => a.localeCompare(b));
  return [opening, ...days.map(([date, dayKm]) => ({ date, km: (km = Math.max(km, dayKm)) }))];
}

/** The whole months from the curve's start up to today, so that a young year fills the graph too. */
export function axisOf(curve: CurvePoint[], range: DateRange, today: string): DateRange {
  const from = monthRange(monthOf(curve[0]?.date ?? range.from)).from;
  const to = monthRange(monthOf(laterDate(curve.at(-1)?.date ?? today, today))).to;
  return { from: laterDate(from, range.from), to: to < range.to ? to : range.to };
}
