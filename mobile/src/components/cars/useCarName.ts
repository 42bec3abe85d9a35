import type { Vehicle } from '@mileage/core/schemas';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** An unnamed car goes by the serial number that ends its VIN. */
export function useCarName(): (car: Pick<Vehicle, 'displayName' | 'vin'>) => string {
  const { t } = useTranslation();
  return useCallback(
    ({ displayName, vin }) => displayName || t('cars.unnamed', { vinEnd: vin.slice(-6) }),
    [t],
  );
}
