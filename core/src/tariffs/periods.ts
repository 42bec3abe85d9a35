import type { OffsetAt } from '../calendar';
import { type DateRange, type PricePeriodInput, Refusal, pricePerKwhSchema } from '../schemas';
import { type PriceStep, dayPrices } from './dayPrices';
import type { UnitRate } from './unitRates';

/** Flat tariffs and Go change a few times a year. Far more changes mean a price for each day. */
const MOST_PERIODS = 100;

/** On the day that Go's prices change, its three steps can all differ, or a fourth can appear. */
const MOST_STEPS_ON_CHANGE = 4;

type Prices = Omit<PricePeriodInput, 'validFrom'>;

/** Null unless the day has one price, or two of which the lower has one window. */
function pricesOf(steps: PriceStep[]): Prices | null {
  const wraps = steps.length > 1 && steps[0]?.price === steps.at(-1)?.price;
  const [low, high, third] = steps.slice(wraps ? 1 : 0).sort((a, b) => Number(a.price) - Number(b.price));
  if (!low || third) return null;
  if (!high) return { pricePerKwh: low.price, offPeakPrice: null, offPeakFrom: null, offPeakTo: null };
  return { pricePerKwh: high.price, offPeakPrice: low.price, offPeakFrom: low.time, offPeakTo: high.time };
}

/** A period for each change of price in the range. Refuses a tariff that periods cannot hold. */
export function periodsFromRates(
  rates: readonly UnitRate[],
  range: DateRange,
  offsetAt: OffsetAt,
): PricePeriodInput[] {
  const unsupported = new Refusal('tariff_unsupported');
  if (rates.some(({ price }) => !pricePerKwhSchema.safeParse(price).success)) throw unsupported;

  const days = dayPrices(rates, range, offsetAt).map((day) => ({ ...day, prices: pricesOf(day.steps) }));
  if (days.length === 0) throw new Refusal('tariff_not_found');

  const periods: PricePeriodInput[] = [];
  let inForce = '';
  days.forEach(({ date, steps, prices: own }, index) => {
    // A single day of old and new prices takes the next day's, once those are published.
    const next = days[index + 1];
    if (!own && (steps.length > MOST_STEPS_ON_CHANGE || next?.prices === null)) throw unsupported;
    const prices = own ?? next?.prices;
    if (!prices || JSON.stringify(prices) === inForce) return;
    inForce = JSON.stringify(prices);
    periods.push({ validFrom: date, ...prices });
  });
  if (periods.length === 0 || periods.length > MOST_PERIODS) throw unsupported;
  return periods;
}
