import { COUNTRIES, type Country, type DateRange } from '../schemas';
import { shiftDate } from './days';

/** A tax year is named by the calendar year in which it starts: the British 2026-27 is 2026. */
export function taxYearOf(date: string, country: Country): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5) >= COUNTRIES[country].taxYearStarts ? year : year - 1;
}

export const taxYearStart = (year: number, country: Country): string =>
  `${year}-${COUNTRIES[country].taxYearStarts}`;

export const taxYearRange = (year: number, country: Country): DateRange => ({
  from: taxYearStart(year, country),
  to: shiftDate(taxYearStart(year + 1, country), -1),
});
