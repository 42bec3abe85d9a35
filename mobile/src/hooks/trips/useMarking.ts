import type { Purpose, Trip } from '@mileage/core/schemas';
import { selectionAsync } from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../../services/notices';
import { useEdits } from '../data';

/** Sets the purpose of trips, with a tick under the thumb and a way back. */
export function useMarking(): (trips: readonly Trip[], purpose: Purpose) => void {
  const { t } = useTranslation();
  const { editTrips } = useEdits();
  return useCallback(
    (trips, purpose) => {
      const edit = editTrips(trips, { purpose });
      if (!edit) return;
      void selectionAsync();
      showNotice(t('trips.marked', { count: trips.length, purpose: t(`common.purposes.${purpose}`) }), {
        label: t('trips.undo'),
        onPress: edit.undoPurposes,
      });
    },
    [editTrips, t],
  );
}
