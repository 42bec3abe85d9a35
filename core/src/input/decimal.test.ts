import { describe, expect, it } from 'vitest';
import { parseDecimal } from './decimal';

describe('parseDecimal', () => {
  it.each([
    ['0,30', '0.3'],
    ['0.30', '0.3'],
    [',3', '0.3'],
    ['5.', '5'],
    [' 0 , 30 ', '0.3'],
    ['€ 0,30', '0.3'],
    ['£0.285/kWh', '0.285'],
    ['2,50 kr.', '2.5'],
    ['kr. 2,50', '2.5'],
    ['3,- NOK', '3'],
    ['28.5p', '0.285'],
    ['0.28 GBP', '0.28'],
    ['30 ct/kWh', '0.3'],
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

  it.each(['abc', '.', '€', '-1', '1e3', '1,2,3', '1 0', '10.020.5', '1€5', '12 km', '0x10'])(
    'refuses %j',
    (text) => expect(parseDecimal(text)).toEqual({ fault: 'number_invalid' }),
  );

  it('asks for a value when the field is blank', () => {
    expect(parseDecimal(' \t')).toEqual({ fault: 'required' });
  });

  it.each(['10.020', '10,020'])('settles %s by the range, or names it ambiguous', (text) => {
    const between = (low: number, high: number) => ({ fits: (n: string) => +n > low && +n < high });
    expect(parseDecimal(text, between(10_000, 10_042))).toEqual({ value: '10020' });
    expect(parseDecimal(text, between(5, 42))).toEqual({ value: '10.02' });
    expect(parseDecimal(text, between(5, 20_000))).toEqual({ fault: 'number_ambiguous' });
  });

  it.each(['£0.28p', '0,30 ct'])('does not guess whether %s is in hundredths', (text) => {
    expect(parseDecimal(text)).toEqual({ fault: 'number_ambiguous' });
  });

  it("drops the field's own unit, and no other", () => {
    expect(parseDecimal('10 020 KM', { unit: 'km' })).toEqual({ value: '10020' });
    expect(parseDecimal('55p per mile', { unit: 'mi' })).toEqual({ value: '0.55' });
    expect(parseDecimal('12 mi', { unit: 'km' })).toEqual({ fault: 'number_invalid' });
    expect(parseDecimal('25 kr/mil', { unit: 'km' })).toEqual({ fault: 'number_invalid' });
  });
});
