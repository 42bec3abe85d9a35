import type { Purpose } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PURPOSE_LOOK } from '../../theme';
import { Inline, Pill } from '../ui';
import { CHOSEN_PURPOSES } from './purposes';

export function MarkBar({
  disabled,
  onMark,
}: {
  disabled: boolean;
  onMark(purpose: Purpose): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline wrap gap="xs" style={styles.bar}>
      {CHOSEN_PURPOSES.map((purpose) => (
        <Pill
          key={purpose}
          label={t(`common.purposes.${purpose}`)}
          aria-label={t('trips.select.markAs', { purpose: t(`common.purposes.${purpose}`) })}
          disabled={disabled}
          onPress={() => onMark(purpose)}
          {...PURPOSE_LOOK[purpose]}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: 'space-evenly', rowGap: 0 } });
