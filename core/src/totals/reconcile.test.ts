import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shiftDate, taxYearRange } from '../calendar';
import type { OdometerReading } from '../schemas';
import { toKm } from '../units';
import { reconcile } from '.';

/** A car first read at 10,000 km on 1 December 2025. */
function logOf(drives: [logDate: string, metres: number][], pendingM = 0) {
  let odometerM = 10_000_000;
  const readings: OdometerReading[] = [
    { vehicleId: 'car', kind: 'first', logDate: '2025-12-01', odometerKm: 10_000 },
  ];
  const trips = drives.map(([logDate, metres]) => {
    odometerM += metres;
    readings.push({ vehicleId: 'car', kind: 'trip_end', logDate, odometerKm: toKm(odometerM) });
    readings.push({ vehicleId: 'car', kind: 'daily', logDate, odometerKm: toKm(odometerM + 50) });
    return { vehicleId: 'car', logDate, purpose: 'personal' as const, distanceKm: toKm(metres) };
  });
  const vehicle = { id: 'car', lastOdometerKm: toKm(odometerM + pendingM), pendingKm: toKm(pendingM) };
  return { today: '2028-03-01', vehicle, readings, trips };
}

const log = logOf(
  [
    ['2025-12-31', 42_000],
    ['2026-06-01', 8000],
    ['2028-01-01', 5000],
  ],
  1200,
);
const year = (number: number, given = log) => reconcile({ ...given, range: taxYearRange(number, 'NL') });

test('a year opens where the last one closed, and an empty one closes where it opened', () => {
  expect(year(2024)).toBeNull();
  expect(year(2025)).toMatchObject({ startOdoKm: 10_000, endOdoKm: 10_042, mismatchKm: 0 });
  expect(year(2026)).toMatchObject({ startOdoKm: 10_042, endOdoKm: 10_050, pendingKm: 0, mismatchKm: 0 });
  expect(year(2027)).toMatchObject({ startOdoKm: 10_050, endOdoKm: 10_050, mismatchKm: 0 });
});

test('the running year closes at the latest reading, with what is not yet a trip as pending', () => {
  expect(year(2028)).toEqual({
    startOdoKm: 10_050,
    endOdoKm: 10_056.2,
    differenceKm: 6.2,
    tripsKm: 5,
    pendingKm: 1.2,
    mismatchKm: 0,
    resets: [],
  });
});

test('a trip dated tomorrow, after a move westward, closes the year', () => {
  expect(year(2027, { ...log, today: '2027-12-31' })).toMatchObject({ endOdoKm: 10_050, mismatchKm: 0 });
});

test("another car's records are ignored", () => {
  const withVan = <T>(records: T[]) => [
    ...records,
    ...records.map((record) => ({ ...record, vehicleId: 'van', odometerKm: 99_000 })),
  ];
  expect(year(2026, { ...log, readings: withVan(log.readings), trips: withVan(log.trips) })).toEqual(
    year(2026),
  );
});

test('any range reconciles, and any trip that is removed or doubled shows', () => {
  const day = fc.integer({ min: 0, max: 821 }).map((days) => shiftDate('2025-12-01', days));
  const drives = fc.array(fc.tuple(day, fc.integer({ min: 100, max: 900_000 })), {
    minLength: 1,
    maxLength: 12,
  });
  fc.assert(
    fc.property(
      drives,
      day,
      fc.oneof(day, fc.constant('2028-12-31')),
      fc.nat(5000),
      (given, a, b, pendingM) => {
        const whole = {
          ...logOf(given.sort(), pendingM),
          range: a < b ? { from: a, to: b } : { from: b, to: a },
        };
        expect(reconcile(whole)?.mismatchKm).toBe(0);
        for (const trip of whole.trips.filter(
          ({ logDate }) => logDate >= whole.range.from && logDate <= whole.range.to,
        )) {
          expect(
            reconcile({ ...whole, trips: whole.trips.filter((other) => other !== trip) })?.mismatchKm,
          ).toBe(trip.distanceKm);
          expect(reconcile({ ...whole, trips: [...whole.trips, trip] })?.mismatchKm).toBe(-trip.distanceKm);
        }
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});
