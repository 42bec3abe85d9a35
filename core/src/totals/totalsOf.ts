import { ALL_DAYS } from '../calendar';
import type { Purpose, Totals, TripFilter } from '../schemas';
import { matchesFilter } from '../trips';
import { sumByCurrency, toKm, toMetres } from '../units';
import { type CountedTrip, claimBands } from './claimBands';
import { type RateBasis, rateOn } from './rates';

export type { CountedTrip };

const perPurpose = (valueOf: (purpose: Purpose) => number): Record<Purpose, number> => ({
  business: valueOf('business'),
  commute: valueOf('commute'),
  personal: valueOf('personal'),
  unclassified: valueOf('unclassified'),
});

/**
 * Distance and claim of the trips that match the filter. Tiers count all of a user's business distance,
 * so `trips` is unfiltered: every car, from `countingStartOf(filter.from)` on, in any order.
 */
export function totalsOf(trips: readonly CountedTrip[], filter: TripFilter, basis: RateBasis): Totals {
  const metres = perPurpose(() => 0);
  const tripCount = perPurpose(() => 0);
  for (const trip of trips) {
    if (!matchesFilter(trip, filter)) continue;
    metres[trip.purpose] += toMetres(trip.distanceKm);
    tripCount[trip.purpose] += 1;
  }
  const bands = claimBands(trips, filter, basis);
  const nothing = { amount: '0', currency: rateOn(filter.to ?? ALL_DAYS.to, basis).currency };
  return {
    distanceKm: perPurpose((purpose) => toKm(metres[purpose])),
    tripCount,
    totalKm: toKm(Object.values(metres).reduce((sum, part) => sum + part)),
    bands,
    claim: sumByCurrency(bands.length > 0 ? bands : [nothing]),
  };
}
