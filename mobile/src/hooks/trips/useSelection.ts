import type { Trip } from '@mileage/core/schemas';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { hideNotice } from '../../services/notices';

export interface Selection {
  /** Null unless the driver is selecting. */
  ids: ReadonlySet<string> | null;
  /** Selects the trips, or lets them go if all of them were selected. It also begins selecting. */
  toggle(trips: readonly Trip[]): void;
  stop(): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<Selection['ids']>(null);
  const toggle = useCallback((trips: readonly Trip[]) => {
    setIds((before) => {
      const next = new Set(before);
      const allSelected = trips.every(({ id }) => next.has(id));
      for (const { id } of trips) {
        if (allSelected) next.delete(id);
        else next.add(id);
      }
      return next;
    });
  }, []);
  const stop = useCallback(() => setIds(null), []);
  const selecting = ids !== null;
  useFocusEffect(
    useCallback(() => {
      if (!selecting) return;
      // The last notice would lie over the purposes, with its Undo under the thumb.
      hideNotice();
      if (Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        stop();
        return true;
      });
      return () => listener.remove();
    }, [selecting, stop]),
  );
  return { ids, toggle, stop };
}
