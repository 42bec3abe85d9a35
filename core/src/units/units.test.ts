import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isWithin, kmToUnit, metresBetween, roundMoney, sumByCurrency, toKm, toMetres, unitToKm } from '.';

const metres = fc.integer({ min: 0, max: 2_000_000_000 });

test('every whole metre survives the way through kilometres and miles', () => {
  fc.assert(
    fc.property(metres, (m) => {
      expect(toMetres(toKm(m))).toBe(m);
      expect(toMetres(unitToKm(kmToUnit(toKm(m), 'mi').toFixed(4), 'mi'))).toBe(m);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a typed distance becomes the nearest metre', () => {
  expect(unitToKm('6220.5', 'mi')).toBe(10_010.924);
  expect(unitToKm(14_000, 'mi')).toBe(22_530.816);
  expect(unitToKm('1.0005', 'km')).toBe(1.001);
});

test('money rounds half up, where binary fractions would round down', () => {
  expect(['0.725', '1.005', '2.004', '3'].map((amount) => roundMoney(amount))).toEqual([
    '0.73',
    '1.01',
    '2.00',
    '3.00',
  ]);
});

test('currencies are never added to each other', () => {
  const amounts = [
    { amount: '0.10', currency: 'EUR' },
    { amount: '5.00', currency: 'GBP' },
    { amount: '0.20', currency: 'EUR' },
  ] as const;
  expect(sumByCurrency(amounts)).toEqual([
    { amount: '0.30', currency: 'EUR' },
    { amount: '5.00', currency: 'GBP' },
  ]);
});

test('a degree of longitude is half as long at 60° north, and the date line is no edge', () => {
  expect(metresBetween({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBeCloseTo(111_195, 0);
  expect(metresBetween({ lat: 60, lng: 10 }, { lat: 60, lng: 10.01 })).toBeCloseTo(556, 0);
  expect(metresBetween({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222.4, 0);
});

test('a place is a circle in metres', () => {
  const place = { lat: 60, lng: 10, radiusM: 150 };
  expect(isWithin({ lat: 60.0013, lng: 10 }, place)).toBe(true);
  expect(isWithin({ lat: 60.0014, lng: 10 }, place)).toBe(false);
  expect(isWithin({ lat: 60, lng: 10.0026 }, place)).toBe(true);
  expect(isWithin({ lat: 60, lng: 10.0028 }, place)).toBe(false);
});
