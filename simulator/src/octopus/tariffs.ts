import { TZDate } from '@date-fns/tz';
import { DAY, HOUR, MINUTE } from '../time';

const HALF_HOUR = 30 * MINUTE;
const VAT_FREE = { from: Date.parse('2026-09-30T23:00:00Z'), to: Date.parse('2027-03-31T23:00:00Z') };

/** Pence per kWh with VAT, in force from a date and time until the next price's. */
export interface Price {
  from: string;
  pence: number;
  /** The cheap price of a tariff that has one. */
  offPeakPence?: number;
}

export interface Tariff {
  /**
   * `go` and `intelligent` give their cheap hours as rows; `intelligent_smb` and `economy7` only a day and a
   * night price; `agile` a price each half hour around `pence`, at times below zero.
   */
  family: 'flat' | 'go' | 'intelligent' | 'intelligent_smb' | 'economy7' | 'agile';
  /** Oldest first. */
  prices: Price[];
  /** Each period comes twice, dearer for those who do not pay by direct debit. */
  byPaymentMethod?: boolean;
  /** The last price ends here, and none follows. */
  endsAt?: string;
}

export interface Span {
  from: number;
  to: number | null;
  pence: number;
}

export interface Row {
  value_exc_vat: number;
  value_inc_vat: number;
  valid_from: string;
  valid_to: string | null;
  payment_method: 'DIRECT_DEBIT' | 'NON_DIRECT_DEBIT' | null;
}

const CHANGES = ['2025-01-01T00:00:00Z', '2025-06-30T23:00:00Z', '2026-01-01T00:00:00Z'];

const pricesOf = (...levels: [pence: number, offPeakPence?: number][]): Price[] =>
  levels.map(([pence, offPeakPence], index) => ({ from: CHANGES[index] ?? '', pence, offPeakPence }));

/** Invented prices, by tariff code without the region. Each is sold in all 14 regions. */
export const inventedTariffs = (): Record<string, Tariff> => ({
  'E-1R-VAR-22-11-01': { family: 'flat', prices: pricesOf([24.15], [25.2], [26.25]), byPaymentMethod: true },
  'E-2R-VAR-22-11-01': {
    family: 'economy7',
    prices: pricesOf([30.45, 12.6], [31.5, 13.65]),
    byPaymentMethod: true,
  },
  'E-1R-GO-VAR-22-10-14': { family: 'go', prices: pricesOf([27.3, 8.4], [28.35, 8.4], [29.4, 9.45]) },
  'E-1R-INTELLI-VAR-24-10-29': { family: 'intelligent', prices: pricesOf([27.3, 7.35]) },
  'E-1R-IOG-SMB-VAR-24-10-29': { family: 'intelligent_smb', prices: pricesOf([28.35, 7.35]) },
  'E-1R-AGILE-24-10-01': { family: 'agile', prices: pricesOf([16.8]) },
});

/** One span a price, the last one open-ended. */
export function periodSpans({ prices, endsAt }: Tariff, offPeak: boolean): Span[] {
  return prices.map(({ from, pence, offPeakPence = pence }, index) => {
    const to = prices[index + 1]?.from ?? endsAt;
    return { from: Date.parse(from), to: to ? Date.parse(to) : null, pence: offPeak ? offPeakPence : pence };
  });
}

/** Minutes after midnight count on the wall clock, and may be negative. */
function londonTime(day: number, minutes: number): number {
  const date = new Date(day);
  return new TZDate(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    0,
    minutes,
    'Europe/London',
  ).getTime();
}

const cut = (spans: Span[], from: number, to: number): Span[] =>
  spans
    .map((span) => ({ ...span, from: Math.max(span.from, from), to: Math.min(span.to ?? to, to) }))
    .filter((span) => span.from < span.to);

/** The standard rates that are published by this time: up to the end of tomorrow. */
export function standardSpans(tariff: Tariff, now: number): Span[] {
  const [peak, offPeak] = [periodSpans(tariff, false), periodSpans(tariff, true)];
  if (tariff.family === 'flat') return peak;
  const spans: Span[] = [];
  const cheapFrom = tariff.family === 'go' ? 30 : -30;
  for (let day = Math.floor((peak[0]?.from ?? now) / DAY) * DAY; day <= now + DAY; day += DAY) {
    if (tariff.family === 'agile') {
      for (let from = day; from < day + DAY; from += HALF_HOUR) {
        const swing = 1 - 1.1 * Math.cos((2 * Math.PI * (from - day - 4 * HOUR)) / DAY);
        spans.push(
          ...cut(peak, from, from + HALF_HOUR).map((span) => ({ ...span, pence: span.pence * swing })),
        );
      }
    } else {
      const morning = londonTime(day, 330);
      spans.push(...cut(offPeak, londonTime(day, cheapFrom), morning));
      spans.push(...cut(peak, morning, londonTime(day + DAY, cheapFrom)));
    }
  }
  return spans;
}

const stamp = (time: number): string => new Date(time).toISOString().replace('.000', '');

/** Newest first. The two payment methods come in no fixed order. */
export function rowsOf(spans: Span[], byPaymentMethod = false): Row[] {
  return spans.toReversed().flatMap(({ from, to, pence }, index) => {
    const vat = from >= VAT_FREE.from && from < VAT_FREE.to ? 1 : 1.05;
    const row = (method: Row['payment_method'], price: number): Row => ({
      value_exc_vat: Number((price / vat).toFixed(4)),
      value_inc_vat: Number(price.toFixed(6)),
      valid_from: stamp(from),
      valid_to: to === null ? null : stamp(to),
      payment_method: method,
    });
    if (!byPaymentMethod) return [row(null, pence)];
    const both = [row('NON_DIRECT_DEBIT', pence + 1.05), row('DIRECT_DEBIT', pence)];
    return index % 2 === 0 ? both : both.reverse();
  });
}
