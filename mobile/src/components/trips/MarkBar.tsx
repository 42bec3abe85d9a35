import type { Purpose } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '../ui';
import { CHOSEN_PURPOSES } from './purposes';
import { PurposeTile } from './PurposeTile';

export function MarkBar({
  disabled,
  onMark,
}: {
  disabled: boolean;
  onMark(purpose: Purpose): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline wrap>
      {CHOSEN_PURPOSES.map((purpose) => (
        <PurposeTile
          key={purpose}
          purpose={purpose}
          lit={!disabled}
          aria-label={t('trips.select.markAs', { purpose: t(`common.purposes.${purpose}`) })}
          disabled={disabled}
          onPress={() => onMark(purpose)}
        />
      ))}
    </Inline>
  );
}
