import fc from 'fast-check';
import { expect, test } from 'vitest';
import { localDate } from '../calendar';
import type { SplitInput } from '../schemas';
import { toKm, toMetres, unitToKm } from '../units';
import { splitTrip } from '.';
import { exampleTrip, minutesOn } from './testing/examples';

const gap = exampleTrip({
  reconstructed: true,
  startAt: '2026-12-30T17:00:00.000Z',
  endAt: '2027-01-02T09:00:00.000Z',
  purpose: 'business',
  purposeSource: 'user',
  note: 'Fair',
});
const split = (input: SplitInput, trip = gap) =>
  splitTrip(trip, input, { secondId: 'second', now: minutesOn(0) });

test('a reading typed in miles splits to the metre, and both parts keep what the user set', () => {
  const [first, second] = split({ odometerKm: unitToKm('6220.5', 'mi'), address: 'Beursplein 2' });
  const shared = { purpose: 'business', purposeSource: 'user', note: 'Fair', reconstructed: true };
  expect(first).toMatchObject({
    ...shared,
    id: 'trip',
    distanceKm: 10.924,
    endAddress: 'Beursplein 2',
    endLat: null,
  });
  expect(second).toMatchObject({
    ...shared,
    id: 'second',
    distanceKm: 31.076,
    startAddressSource: 'user',
    startEstimated: true,
  });
  expect(second.history).toMatchObject([
    { field: 'split', old: '10000-10042', new: '10010.924-10042', by: 'user' },
  ]);
});

test('without a date, no distance moves to another day or year', () => {
  const [, second] = split({ odometerKm: 10_041 });
  expect([second.logDate, localDate(second.startAt, 60)]).toEqual(['2026-12-30', '2026-12-30']);
});

test.each([
  [{ odometerKm: 10_000 }, 'split_out_of_range'],
  [{ odometerKm: 10_000.0004 }, 'split_out_of_range'],
  [{ odometerKm: 10_042 }, 'split_out_of_range'],
  [{ odometerKm: 10_020, date: '2026-12-29' }, 'split_date_out_of_range'],
  [{ odometerKm: 10_020, date: '2027-01-03' }, 'split_date_out_of_range'],
])('%j is refused', (input, code) => {
  expect(() => split(input)).toThrow(expect.objectContaining({ code }));
});

test('a trip that was watched cannot be split', () => {
  expect(() => split({ odometerKm: 10_020 }, exampleTrip())).toThrow(
    expect.objectContaining({ code: 'split_not_allowed' }),
  );
});

test('any split keeps the distance and the chain, and starts the second part on the chosen day', () => {
  const stop = fc.integer({ min: 10_000_001, max: 10_041_999 });
  const day = fc.constantFrom('2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02');
  fc.assert(
    fc.property(stop, day, (metres, date) => {
      const [first, second] = split({ odometerKm: toKm(metres), date });
      expect(toMetres(first.distanceKm) + toMetres(second.distanceKm)).toBe(42_000);
      expect([first.endOdoKm, first.endAt]).toEqual([second.startOdoKm, second.startAt]);
      expect(gap.startAt <= second.startAt && second.startAt <= gap.endAt).toBe(true);
      expect([second.logDate, localDate(second.startAt, 60)]).toEqual([date, date]);
    }),
    { seed: 3 },
  );
});
