import Big from 'big.js';
import type { Currency, InputFault } from '../schemas';
import { MONEY_MARKS, type Measure, isMarkOf, splitMeasure } from './marks';
import { type Parsed, tidy } from './parsed';

/** A mark, the digits, the dash of `3,-`, and a mark. */
const AMOUNT = /^([^\d.,]*)([\d.,:'’ ]*?\d)(?:[.,:][-–]+|[.,])?([^\d.,:]*)$/;
const PLAIN = /^(\d*)[.,]?(\d*)$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const LONGEST = 60;

/** The values that the digits can stand for: `10.020` has two, the decimal one first. */
function readingsOf(typed: string): Big[] {
  const digits = typed.replace(/:(\d\d)$/, ',$1').replace(/ *([.,]) */g, '$1');
  const plain = PLAIN.exec(digits);
  const grouped = GROUPED.exec(digits);
  return [
    plain && `${plain[1] || 0}.${plain[2] || 0}`,
    grouped && `${grouped[1]?.replace(/\D/g, '')}.${grouped[3] || 0}`,
  ]
    .filter((reading) => reading !== null)
    .map((reading) => new Big(reading));
}

function faultOfMark(mark: string, currency: Currency | undefined): InputFault | undefined {
  if (currency && isMarkOf(mark, MONEY_MARKS[currency])) return undefined;
  if (/[-−–]/.test(mark)) return 'number_negative';
  return Object.values(MONEY_MARKS).some((marks) => isMarkOf(mark, marks)) ? 'unit_other' : 'number_invalid';
}

/** A unit or currency other than the field's own is refused, since dropping it would change the value. */
export interface DecimalOptions {
  unit?: Measure;
  currency?: Currency;
  /** The allowed range, which settles a number that has two readings. */
  fits?: (decimal: string) => boolean;
  /** For a quantity that nobody gives to three decimals: `4,500` and `4.500` are then thousands. */
  coarse?: boolean;
}

/** Reads `0,30`, `€ 0.30`, `30 ct` or `10 020,5` as decimal text. A value out of range is the caller's to refuse. */
export function parseDecimal(text: string, options: DecimalOptions = {}): Parsed<string> {
  const { unit, currency, fits = () => true, coarse } = options;
  const typed = tidy(text).replace('kr.', 'kr');
  if (typed === '') return { fault: 'required' };
  if (typed.length > LONGEST) return { fault: 'too_long' };

  const { amount, measure = unit } = splitMeasure(typed);
  const [, before = '', digits, after = ''] = AMOUNT.exec(amount)?.map((part) => part.trim()) ?? [];
  if (digits === undefined) return { fault: 'number_invalid' };
  const marks = [before, after].filter(Boolean);
  const fault = marks.map((mark) => faultOfMark(mark, currency)).find(Boolean);
  if (fault || measure !== unit) return { fault: fault ?? 'unit_other' };

  const inHundredths = !!currency && marks.some((mark) => MONEY_MARKS[currency].hundredths.includes(mark));
  // People write `£0.28p` and `0,30 ct` for the whole unit, too.
  if (inHundredths && (before || /^0?[.,]/.test(digits))) return { fault: 'hundredths_ambiguous' };

  const readings = readingsOf(digits).map((reading) => reading.div(inHundredths ? 100 : 1).toFixed());
  const likely = coarse ? readings.slice(-1) : readings;
  const fitting = likely.filter(fits);
  if (fitting.length > 1) return { fault: 'number_ambiguous' };
  const value = fitting[0] ?? likely[0];
  return value === undefined ? { fault: 'number_invalid' } : { value };
}
