import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { createFormat } from '../format';
import { currencySchema, languageSchema } from '../schemas';
import {
  isUnusualRate,
  orBlank,
  typedDate,
  typedDistance,
  typedPrice,
  typedRadius,
  typedRate,
  typedTime,
} from './fields';

const form = z.object({
  from: typedDate('de'),
  price: typedPrice('DKK'),
  offPeak: orBlank(typedTime),
});

it('turns a typed form into API values', () => {
  expect(form.parse({ from: '1.3.26', price: '1,234 kr', offPeak: ' ' })).toEqual({
    from: '2026-03-01',
    price: '1.234',
    offPeak: null,
  });
});

it('gives each field one fault', () => {
  const { error } = form.safeParse({ from: '', price: '30', offPeak: '25' });
  expect(error?.issues.map(({ path, message }) => [path[0], message])).toEqual([
    ['from', 'required'],
    ['price', 'price_range'],
    ['offPeak', 'time_invalid'],
  ]);
});

it.each([
  ['10,000', '10000'],
  ['4.500 miles', '4500'],
  ['4500,25', '4500.25'],
])('reads the distance %j as %s', (text, value) => expect(typedDistance('mi').parse(text)).toBe(value));

it('reads a radius in whole metres, and names its range', () => {
  expect(['1.000 m', '150,4'].map((text) => typedRadius.parse(text))).toEqual([1000, 150]);
  expect(typedRadius.safeParse('49').error?.issues).toMatchObject([{ message: 'radius_range' }]);
});

it('knows a rate that was typed in pence or per Swedish mil', () => {
  expect([isUnusualRate('45', 'GBP'), isUnusualRate('9.5', 'SEK')]).toEqual([true, true]);
  expect([isUnusualRate('0.76', 'USD'), isUnusualRate('4.13', 'DKK')]).toEqual([false, false]);
});

it.each(languageSchema.options)('reads back what the app shows in %s', (language) => {
  const format = createFormat(language, 'km');
  const moments = fc.date({ min: new Date('2000'), max: new Date('2100'), noInvalidDate: true });
  const amounts = fc.integer({ min: 1, max: 500 }).map((hundredths) => String(hundredths / 100));
  fc.assert(
    fc.property(moments, amounts, fc.constantFrom(...currencySchema.options), (at, amount, currency) => {
      const [date, time] = [at.toISOString().slice(0, 10), at.toISOString().slice(11, 16)];
      expect(typedDate(language).parse(format.date(date))).toBe(date);
      expect(typedTime.parse(format.timeOfDay(time))).toBe(time);
      expect(typedRate({ currency, unit: 'km' }).parse(format.editable(amount))).toBe(amount);
    }),
    { seed: 1 },
  );
});
