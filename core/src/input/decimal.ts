import Big from 'big.js';
import type { Unit } from '../schemas';
import { type Parsed, tidy } from './parsed';

const CURRENCY = /[€£$]|euros?|eur|gbp|usd|sek|dkk|nok|kr\.?/g;
const PER_UNIT = / ?(\/|per) ?kwh$/;
const HUNDREDTHS = /(\d) ?(p|pence|c|ct|cents?|¢|øre|öre)$/;
const UNIT_WORDS: Record<Unit, RegExp> = { km: / ?(\/|per)? ?km$/, mi: / ?(\/|per)? ?(mi|miles?)$/ };

const PLAIN = /^(\d*)[.,]?(\d*)$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** The values that the digits can stand for: `10.020` has two, the decimal one first. */
function readingsOf(digits: string): Big[] {
  const plain = PLAIN.exec(digits);
  const grouped = GROUPED.exec(digits);
  return [
    plain && /\d/.test(digits) && `${plain[1] || 0}.${plain[2] || 0}`,
    grouped && `${grouped[1]?.replace(/\D/g, '')}.${grouped[3] || 0}`,
  ]
    .filter((reading) => typeof reading === 'string')
    .map((reading) => new Big(reading));
}

export interface DecimalOptions {
  /** The allowed range, which settles a number that has two readings. */
  fits?: (decimal: string) => boolean;
  /** May follow the number. The other unit is refused, since dropping it would change the value. */
  unit?: Unit;
}

/** Reads `0,30`, `€ 0.30`, `30 ct` or `10 020,5` as decimal text. A value out of range is the caller's to refuse. */
export function parseDecimal(text: string, { fits = () => true, unit }: DecimalOptions = {}): Parsed<string> {
  const typed = tidy(text);
  if (typed === '') return { fault: 'required' };

  const amount = (unit ? typed.replace(UNIT_WORDS[unit], '') : typed).replace(PER_UNIT, '');
  const inHundredths = HUNDREDTHS.test(amount);
  // People write `£0.28p` and `0,30 ct` for the whole unit, too.
  if (inHundredths && !/^[1-9]/.test(amount)) return { fault: 'number_ambiguous' };
  const digits = amount
    .replace(HUNDREDTHS, '$1')
    .replace(CURRENCY, ' ')
    .replace(/ *([.,]) */g, '$1')
    .trim()
    .replace(/[,:]-$/, '');

  const readings = readingsOf(digits).map((reading) => reading.div(inHundredths ? 100 : 1).toFixed());
  const fitting = readings.filter(fits);
  if (fitting.length > 1) return { fault: 'number_ambiguous' };
  const value = fitting[0] ?? readings[0];
  return value === undefined ? { fault: 'number_invalid' } : { value };
}
