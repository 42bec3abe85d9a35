import { monthsIn } from '@mileage/core/calendar';
import type { DateRange, LogMonth } from '@mileage/core/schemas';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type MonthsStatus, selectMonths, selectMonthsStatus } from '../../store/selectors';
import { watchMonths } from '../../store/sync';

export interface LoadedMonths extends Omit<LogMonth, 'month' | 'version'> {
  /** Unless it is `complete`, the lists hold only part of the range, and must not be summed. */
  status: MonthsStatus;
}

/** The whole months that a range touches, oldest first, with queued edits applied. */
export function useMonths(range: DateRange | null): LoadedMonths {
  const dispatch = useAppDispatch();
  const { from, to } = range ?? {};
  const names = useMemo(() => (from && to ? monthsIn({ from, to }) : []), [from, to]);
  useEffect(() => dispatch(watchMonths(names)), [dispatch, names]);

  const status = useAppSelector((state) => selectMonthsStatus(state, names));
  const months = useAppSelector((state) => {
    const loaded = selectMonths(state);
    return names.flatMap((name) => loaded[name] ?? []);
  }, shallowEqual);

  return useMemo(
    () => ({
      status,
      trips: months.flatMap((month) => month.trips),
      voidedTrips: months.flatMap((month) => month.voidedTrips),
      charges: months.flatMap((month) => month.charges),
      readings: months.flatMap((month) => month.readings),
      damagedIds: months.flatMap((month) => month.damagedIds),
    }),
    [status, months],
  );
}
