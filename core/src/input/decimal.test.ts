import { describe, expect, it } from 'vitest';
import type { Currency } from '../schemas';
import { type DecimalOptions, parseDecimal } from './decimal';

const perKwh = (currency: Currency): DecimalOptions => ({ currency, unit: 'kWh' });

describe('parseDecimal', () => {
  it.each([
    ['0,30', '0.3'],
    ['0.30', '0.3'],
    [',3', '0.3'],
    ['5.', '5'],
    [' 0 , 30 ', '0.3'],
    ['0.725', '0.725'],
    ['10020', '10020'],
    ['1234.567', '1234.567'],
    ['10\u00a0020,5', '10020.5'],
    ["10'020.5", '10020.5'],
    ['10.020,5', '10020.5'],
    ['10,020.5', '10020.5'],
    ['1.234.567', '1234567'],
    ['１２', '12'],
  ])('reads %j as %s', (text, value) => expect(parseDecimal(text)).toEqual({ value }));

  it.each<[string, DecimalOptions, string]>([
    ['€ 0,23', perKwh('EUR'), '0.23'],
    ['30 ct/kWh', perKwh('EUR'), '0.3'],
    ['£0.285/kWh', perKwh('GBP'), '0.285'],
    ['28.5p kwh', perKwh('GBP'), '0.285'],
    ['0.28 GBP', perKwh('GBP'), '0.28'],
    ['2,50 kr.', perKwh('DKK'), '2.5'],
    ['kr. 2,50 pr. kWh', perKwh('DKK'), '2.5'],
    ['3,- NOK', perKwh('NOK'), '3'],
    ['2:50', perKwh('SEK'), '2.5'],
    ['150 öre', perKwh('SEK'), '1.5'],
    ['45p a mile', { currency: 'GBP', unit: 'mi' }, '0.45'],
    ['0p', { currency: 'GBP', unit: 'mi' }, '0'],
    ['72.5¢/mi', { currency: 'USD', unit: 'mi' }, '0.725'],
    ['30 Cent pro Kilometer', { currency: 'EUR', unit: 'km' }, '0.3'],
    ['10 020 KM', { unit: 'km' }, '10020'],
    ['150metres', { unit: 'm' }, '150'],
  ])("drops the field's own marks from %j", (text, options, value) =>
    expect(parseDecimal(text, options)).toEqual({ value }),
  );

  it.each<[string, DecimalOptions]>([
    ['€0.30', perKwh('GBP')],
    ['45p', perKwh('EUR')],
    ['2 DKK', perKwh('SEK')],
    ['0.30/km', perKwh('EUR')],
    ['25 kr/mil', { currency: 'SEK', unit: 'km' }],
    ['12 mi', { unit: 'km' }],
    ['4500c', { unit: 'km' }],
    ['0,5 km', { unit: 'm' }],
  ])('refuses the foreign mark in %j', (text, options) =>
    expect(parseDecimal(text, options)).toEqual({ fault: 'unit_other' }),
  );

  it.each(['abc', '.', '€', '1e3', '1,2,3', '1 0', '10.020.5', '1€5', '10k', '0x10', '1-2'])(
    'refuses %j',
    (text) => expect(parseDecimal(text, perKwh('EUR'))).toEqual({ fault: 'number_invalid' }),
  );

  it.each([
    [' \t', 'required'],
    ['-1', 'number_negative'],
    ['£ −0.05', 'number_negative'],
    ['£0.28p', 'hundredths_ambiguous'],
    ['0,30 p', 'hundredths_ambiguous'],
    ['1'.repeat(61), 'too_long'],
  ])('names what is wrong with %j', (text, fault) =>
    expect(parseDecimal(text, perKwh('GBP'))).toEqual({ fault }),
  );

  it.each(['10.020', '10,020'])('settles %s by the range, or names it ambiguous', (text) => {
    const between = (low: number, high: number) => ({ fits: (n: string) => +n > low && +n < high });
    expect(parseDecimal(text, between(10_000, 10_042))).toEqual({ value: '10020' });
    expect(parseDecimal(text, between(5, 42))).toEqual({ value: '10.02' });
    expect(parseDecimal(text, between(5, 20_000))).toEqual({ fault: 'number_ambiguous' });
  });
});
