import { expect, test } from 'vitest';
import type { Trip, TripPatch } from '../schemas';
import { applyTripChange, inheritEdits, markVoided } from '.';
import { editAt, exampleTrip, minutesOn } from './testing/examples';

const at = (time: string) => `2026-03-09T${time}:00.000Z`;
const driven = (from: string, to: string, values: Partial<Trip> = {}) =>
  exampleTrip({ id: from, startAt: at(from), endAt: at(to), ...values });
const voided = (trip: Trip, patch: TripPatch = {}, minute = 1, foundAt = '20:00') =>
  markVoided(applyTripChange(trip, editAt(minute, patch)), at(foundAt));

const morning = driven('07:00', '07:30');
const noon = driven('12:00', '12:30');

test('the trip that replaces a voided one gets every edit, with its time, and only once', () => {
  const patch = {
    purpose: 'business',
    note: 'Fair',
    client: 'Acme',
    startAddress: 'A',
    endAddress: 'B',
  } as const;
  const old = voided(morning, patch);
  const heirs = inheritEdits(
    [old],
    [driven('06:00', '07:00', { reconstructed: true }), morning, driven('21:00', '21:30')],
  );
  expect(heirs).toMatchObject([{ id: '07:00', ...patch, purposeSource: 'user', endAddressSource: 'user' }]);
  expect(heirs[0]!.history[0]).toMatchObject({
    old: 'unclassified',
    new: 'business',
    by: 'user',
    at: minutesOn(1),
  });
  expect(inheritEdits([old], heirs)).toEqual([]);
});

test('an address stays behind if the trip now ends elsewhere, and a later edit wins', () => {
  const heir = applyTripChange({ ...morning, endLat: 53 }, editAt(2, { note: 'Newer' }));
  const old = voided(morning, { note: 'Older', startAddress: 'A', endAddress: 'B' });
  expect(inheritEdits([old], [heir])).toMatchObject([
    { note: 'Newer', startAddress: 'A', endAddress: 'Unknown' },
  ]);
});

test.each([
  [{ purpose: 'business' }, {}, 'business'],
  [{ purpose: 'personal' }, {}, 'unclassified'],
  [{}, {}, 'unclassified'],
  [{}, { reconstructed: true }, 'business'],
] as const)('a business trip merged with one marked %j (%j) gives %s', (patch, values, purpose) => {
  const old = [
    voided(morning, { purpose: 'business', note: 'Fair' }),
    voided({ ...noon, ...values }, patch, 2),
  ];
  expect(inheritEdits(old, [morning])).toMatchObject([{ purpose, note: 'Fair' }]);
});

test('a gap that ends where the glitch was found inherits, and a new drive does not', () => {
  const old = voided({ ...morning, reconstructed: true }, { purpose: 'business' });
  expect(inheritEdits([old], [driven('19:45', '20:00', { reconstructed: true })])).toHaveLength(1);
  expect(inheritEdits([old], [driven('19:55', '20:30')])).toEqual([]);
});

test('after a second glitch the latest choice is the one passed on', () => {
  const old = [
    voided(morning, { purpose: 'business' }),
    voided(morning, { purpose: 'personal' }, 2, '22:00'),
  ];
  expect(inheritEdits(old, [morning])).toMatchObject([{ purpose: 'personal' }]);
});
