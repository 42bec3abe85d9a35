import type { DateRange, Totals, TripFilter } from '@mileage/core/schemas';
import { countingStartOf, totalsOf } from '@mileage/core/totals';
import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { type LoadedMonths, useMonths } from './useMonths';
import { useProfile } from './useOverview';

/** The months that totals need: rate tiers count from the start of the tax year, whatever the range. */
export function useCountedMonths({ from, to }: DateRange): LoadedMonths {
  const profile = useProfile();
  return useMonths(profile && { from: countingStartOf(from, profile), to });
}

/** Null unless every month that counts is loaded. */
export function useTotals({ from, to, vehicleId, purpose }: TripFilter & DateRange): Totals | null {
  const profile = useProfile();
  const officialRates = useAppSelector(({ log }) => log.overview?.officialRates);
  const { status, trips } = useCountedMonths({ from, to });
  return useMemo(() => {
    if (!profile || !officialRates || status !== 'complete') return null;
    return totalsOf(trips, { from, to, vehicleId, purpose }, { profile, officialRates });
  }, [profile, officialRates, status, trips, from, to, vehicleId, purpose]);
}
