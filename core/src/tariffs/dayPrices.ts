import { millisecondsInMinute } from 'date-fns/constants';
import { type OffsetAt, localDate, shiftDate, startOfDayIn, toInstant } from '../calendar';
import type { DateRange } from '../schemas';
import type { UnitRate } from './unitRates';

/** A price from a local time of day until the next step. */
export interface PriceStep {
  time: string;
  price: string;
}

export interface DayPrices {
  date: string;
  steps: PriceStep[];
}

/** `rates` are in order of their start, and the latest start wins. Null if part of the day has no price. */
function stepsOn(date: string, rates: UnitRate[], offsetAt: OffsetAt): PriceStep[] | null {
  const start = startOfDayIn(date, offsetAt);
  const end = startOfDayIn(shiftDate(date, 1), offsetAt);
  const changes = rates.flatMap(({ from, to }) => [from, to]).filter((at) => at > start && at < end);

  const steps: PriceStep[] = [];
  for (const at of [start, ...changes.sort((first, second) => first - second)]) {
    const rate = rates.filter(({ from, to }) => from <= at && at < to).at(-1);
    if (!rate) return null;
    if (rate.price === steps.at(-1)?.price) continue;
    steps.push({
      time: toInstant(at + offsetAt(at) * millisecondsInMinute).slice(11, 16),
      price: rate.price,
    });
  }
  return steps;
}

/** The local days in the range that have a price throughout, oldest first. */
export function dayPrices(rates: readonly UnitRate[], range: DateRange, offsetAt: OffsetAt): DayPrices[] {
  const start = startOfDayIn(range.from, offsetAt);
  const end = startOfDayIn(shiftDate(range.to, 1), offsetAt);
  const dateAt = (at: number): string => localDate(at, offsetAt(at));

  const ratesByDate = new Map<string, UnitRate[]>();
  for (const rate of [...rates].sort((first, second) => first.from - second.from)) {
    if (rate.to <= start || rate.from >= end) continue;
    const lastDate = dateAt(Math.min(rate.to, end) - 1);
    for (let date = dateAt(Math.max(rate.from, start)); date <= lastDate; date = shiftDate(date, 1)) {
      ratesByDate.set(date, [...(ratesByDate.get(date) ?? []), rate]);
    }
  }
  return [...ratesByDate].flatMap(([date, ofDay]) => {
    const steps = stepsOn(date, ofDay, offsetAt);
    return steps ? { date, steps } : [];
  });
}
