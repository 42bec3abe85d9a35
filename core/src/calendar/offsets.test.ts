import { afterEach, expect, test, vi } from 'vitest';
import { exampleTrip } from '../trips/testing/examples';
import { deviceOffsetAt, startOfDayIn, toInstant, utcOffsetOf, utcOffsetOfEntry } from '.';

afterEach(() => vi.unstubAllEnvs());

const intoSummer = exampleTrip({ startAt: '2026-03-29T00:45:00.000Z' });
const inJuly = { field: 'note', old: null, new: 'a', by: 'user', at: '2026-07-01T10:00:00.000Z' } as const;

test('stored offsets hold on any device', () => {
  vi.stubEnv('TZ', 'Africa/Lagos');
  const trip = { ...intoSummer, endUtcOffsetMin: 120 };
  expect([utcOffsetOf(trip, 'start'), utcOffsetOf(trip, 'end')]).toEqual([60, 120]);
  expect(utcOffsetOfEntry(trip, { ...inJuly, utcOffsetMin: 120 })).toBe(120);
});

test.each([
  ['Europe/Amsterdam', 120],
  ['America/New_York', 60],
])('an offset that was never stored is, on a device in %s, %i', (zone, offset) => {
  vi.stubEnv('TZ', zone);
  expect([utcOffsetOf(intoSummer, 'end'), utcOffsetOfEntry(intoSummer, inJuly)]).toEqual([offset, offset]);
});

test.each([
  ['Europe/London', '2026-03-29', '2026-03-29T00:00:00.000Z'],
  ['Europe/London', '2026-10-25', '2026-10-24T23:00:00.000Z'],
  ['America/New_York', '2026-11-02', '2026-11-02T05:00:00.000Z'],
  ['Australia/Sydney', '2026-10-04', '2026-10-03T14:00:00.000Z'],
])('in %s, %s begins at %s', (zone, date, start) => {
  vi.stubEnv('TZ', zone);
  expect(toInstant(startOfDayIn(date, deviceOffsetAt))).toBe(start);
});
