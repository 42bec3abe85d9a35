import { expect, test } from 'vitest';
import { axisOf, odometerCurve } from './odometerCurve';

const year = { from: '2026-01-01', to: '2026-12-31' };
const reading = (kind, logDate, odometerKm, vehicleId = 'a') => ({ vehicleId, kind, logDate, odometerKm });

test("the curve opens on 1 January and takes each day's highest reading of this car", () => {
  const readings = [
    reading('trip_end', '2025-12-30', 100),
    reading('daily', '2026-01-03', 100),
    reading('trip_end', '2026-01-03', 140),
    reading('trip_end', '2026-01-04', 9000, 'b'),
    reading('daily', '2026-01-05', 120),
  ];
  expect(odometerCurve(readings, 'a', year, 100)).toEqual([
    { date: '2026-01-01', km: 100 },
    { date: '2026-01-03', km: 140 },
    { date: '2026-01-05', km: 140 },
  ]);
});

test('in the first year it opens on the day of the first reading', () => {
  expect(odometerCurve([reading('first', '2026-03-09', 500)], 'a', year, 500)[0]).toEqual({
    date: '2026-03-09',
    km: 500,
  });
});

test('the axis runs from the month of the first reading to the end of this month, within the year', () => {
  const curve = [{ date: '2026-03-09', km: 500 }];
  expect(axisOf(curve, year, '2026-04-02')).toEqual({ from: '2026-03-01', to: '2026-04-30' });
  expect(axisOf(curve, year, '2027-02-02')).toEqual({ from: '2026-03-01', to: '2026-12-31' });
});
