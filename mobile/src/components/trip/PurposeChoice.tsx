import type { Purpose, Trip } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarking } from '../../hooks/trips/useMarking';
import { PURPOSE_LOOK } from '../../theme';
import { CHOSEN_PURPOSES } from '../trips/purposes';
import { Choices } from '../ui';

export function PurposeChoice({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const mark = useMarking();
  return (
    <Choices<Purpose>
      label={t('trip.purpose')}
      hint={t(`trip.source.${trip.purposeSource}`, { rule: trip.ruleName ?? '' })}
      options={CHOSEN_PURPOSES.map((value) => ({
        value,
        label: t(`common.purposes.${value}`),
        ...PURPOSE_LOOK[value],
      }))}
      value={trip.purpose}
      onChange={(purpose) => purpose !== trip.purpose && mark([trip], purpose)}
    />
  );
}
