import { describe, expect, it } from 'vitest';
import { shiftDate } from '../calendar';
import { periodsFromRates } from './periods';
import { type UnitRate, unitRatePageSchema } from './unitRates';

const SUMMER = [Date.parse('2026-03-29T01:00Z'), Date.parse('2026-10-25T01:00Z')] as const;
const offsetAt = (at: number) => (at >= SUMMER[0] && at < SUMMER[1] ? 60 : 0);
const london = (date: string, time: string) => {
  const asUtc = Date.parse(`${date}T${time}Z`);
  return asUtc - offsetAt(asUtc - 3_600_000) * 60_000;
};

/** The same steps on each of `days` days. */
function daily(first: string, days: number, steps: [time: string, price: string][]): UnitRate[] {
  return Array.from({ length: days }, (_, day) => shiftDate(first, day)).flatMap((date) =>
    steps.map(([time, price], index) => {
      const next = steps[index + 1];
      const to = next ? london(date, next[0]) : london(shiftDate(date, 1), steps[0]![0]);
      return { from: london(date, time), to, price };
    }),
  );
}
const go = (first: string, days: number, night = '0.085', day = '0.29') =>
  daily(first, days, [
    ['00:30', night],
    ['05:30', day],
  ]);

const periods = (rates: UnitRate[], from = '2026-01-01') =>
  periodsFromRates(rates, { from, to: '2026-12-31' }, offsetAt);
const GO = { pricePerKwh: '0.29', offPeakPrice: '0.085', offPeakFrom: '00:30', offPeakTo: '05:30' };
const FLAT = { offPeakPrice: null, offPeakFrom: null, offPeakTo: null };

describe('periodsFromRates', () => {
  it('makes one period of a year of Go, across both clock changes', () => {
    expect(periods(go('2025-12-31', 366).reverse())).toEqual([{ validFrom: '2026-01-01', ...GO }]);
  });

  it('starts a period on the day that the prices change, though its first half hour has the old one', () => {
    const rates = [...go('2026-06-20', 11), ...go('2026-07-01', 5, '0.09', '0.31')];
    expect(periods(rates, '2026-06-25')).toEqual([
      { validFrom: '2026-06-25', ...GO },
      { validFrom: '2026-07-01', ...GO, pricePerKwh: '0.31', offPeakPrice: '0.09' },
    ]);
  });

  it('reads a window that wraps midnight', () => {
    const rates = daily('2026-06-01', 5, [
      ['05:30', '0.29'],
      ['23:30', '0.085'],
    ]);
    expect(periods(rates, '2026-06-02')).toEqual([{ validFrom: '2026-06-02', ...GO, offPeakFrom: '23:30' }]);
  });

  it('prices no day before the tariff began', () => {
    expect(periods(go('2026-06-01', 5))[0]?.validFrom).toBe('2026-06-02');
  });

  it('takes pence with VAT by direct debit, open ends, and the later of two overlapping rows', () => {
    const row = (pence: number, from: string | null, method?: string) => ({
      value_exc_vat: 1,
      value_inc_vat: pence,
      valid_from: from,
      valid_to: null,
      payment_method: method,
    });
    const results = [
      row(31.5084, '2026-03-31T23:00:00Z', 'DIRECT_DEBIT'),
      row(32.1867, '2026-03-31T23:00:00Z', 'NON_DIRECT_DEBIT'),
      row(28.1, null),
    ];
    expect(periods(unitRatePageSchema.parse({ next: null, results }).rates)).toEqual([
      { validFrom: '2026-01-01', pricePerKwh: '0.281', ...FLAT },
      { validFrom: '2026-04-01', pricePerKwh: '0.315084', ...FLAT },
    ]);
  });

  const steps = (...prices: string[]) =>
    prices.map((price, index): [string, string] => [`1${index}:00`, price]);
  const pricePerDay = Array.from({ length: 120 }, (_, day) =>
    daily(shiftDate('2026-01-01', day), 1, [['00:00', `0.2${day}1`]]),
  );
  it.each([
    ['three price levels', daily('2026-06-01', 5, steps('0.1', '0.4', '0.2'))],
    ['two cheap windows', daily('2026-06-01', 5, steps('0.1', '0.3', '0.1', '0.3'))],
    ['a price for each day', pricePerDay.flat()],
    ['a free hour', go('2026-06-01', 5, '0')],
    ['a negative price', go('2026-06-01', 5, '-0.02')],
  ])('refuses %s', (_name, rates) => {
    expect(() => periods(rates)).toThrow(expect.objectContaining({ code: 'tariff_unsupported' }));
  });

  it('never reports success without a price', () => {
    expect(() => periods(go('2025-01-01', 5))).toThrow(expect.objectContaining({ code: 'tariff_not_found' }));
  });
});
