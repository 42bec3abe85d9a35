import { expect, test } from 'vitest';
import type { AddressSource } from '../schemas';
import { improveAddress, nameFromPlaces } from '.';
import { HOME, WORK, exampleTrip, minutesOn } from './testing/examples';

test('of overlapping places, the nearest names the end', () => {
  const campus = { ...HOME, address: 'Campus 1', lat: 52.01, radiusM: 2000 };
  expect(nameFromPlaces(HOME, [campus, HOME])).toEqual({ address: 'Lindelaan 1', source: 'place' });
  expect(nameFromPlaces({ lat: 52.005, lng: 4.3 }, [HOME, campus])?.address).toBe('Campus 1');
  expect(nameFromPlaces(WORK, [HOME, campus])).toBeUndefined();
});

test('a street replaces only a town or an unknown end, and the history says so', () => {
  const improved = (endAddressSource: AddressSource) =>
    improveAddress(
      exampleTrip({ endAddress: 'Delft', endAddressSource }),
      'end',
      { address: 'Kade 9, Delft', source: 'street' },
      minutesOn(0),
    );
  const replaced = (['unknown', 'town', 'street', 'place', 'user'] as const).filter(
    (source) => improved(source).endAddress !== 'Delft',
  );
  expect(replaced).toEqual(['unknown', 'town']);
  expect(improved('town').history).toEqual([
    { field: 'endAddress', old: 'Delft', new: 'Kade 9, Delft', by: 'system', at: minutesOn(0) },
  ]);
});
