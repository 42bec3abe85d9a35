import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { LogState } from '../../store/logSlice';
import { unsentOf } from '../../store/queueSlice';
import { sync } from '../../store/sync';

interface Sync extends Pick<LogState, 'syncedAt' | 'busy' | 'failure'> {
  unsentCount: number;
  /** Never rejects: the outcome is in `failure`. */
  refresh(): Promise<void>;
}

export function useSync(): Sync {
  const dispatch = useAppDispatch();
  const refresh = useCallback(() => dispatch(sync()), [dispatch]);
  const standing = useAppSelector(
    ({ log: { syncedAt, busy, failure }, queue }) => ({
      syncedAt,
      busy,
      failure,
      unsentCount: unsentOf(queue).length,
    }),
    shallowEqual,
  );
  return { ...standing, refresh };
}
