import { expect, it } from 'vitest';
import { z } from 'zod';
import { pricePerKwhSchema } from '../schemas';
import { orBlank, typedDate, typedDecimal, typedTime } from './fields';

const form = z.object({
  from: typedDate('de'),
  price: typedDecimal(pricePerKwhSchema),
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
