import type { Trip } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarking } from '../../hooks/trips/useMarking';
import { CHOSEN_PURPOSES } from '../trips/purposes';
import { PurposeTile } from '../trips/PurposeTile';
import { Inline, Labelled } from '../ui';

export function PurposeChoice({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const mark = useMarking();
  return (
    <Labelled
      label={t('trip.purpose')}
      hint={t(`trip.source.${trip.purposeSource}`, { rule: trip.ruleName ?? '' })}
    >
      <Inline wrap role="radiogroup" aria-label={t('trip.purpose')}>
        {CHOSEN_PURPOSES.map((purpose) => (
          <PurposeTile
            key={purpose}
            purpose={purpose}
            lit={purpose === trip.purpose}
            role="radio"
            aria-checked={purpose === trip.purpose}
            onPress={() => purpose !== trip.purpose && mark([trip], purpose)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}
