import type { Vehicle } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Inline } from '../ui';
import { statusOf, toneOf } from './carStatus';

export function CarBadges({ car }: { car: Vehicle }): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline wrap gap="xs">
      <Badge tone={toneOf(car)} label={t(`cars.status.${statusOf(car)}.label`)} />
      {car.simulated && <Badge tone="warning" label={t('cars.simulated')} />}
    </Inline>
  );
}
