import { type HistoryEntry, type Trip, UNKNOWN_ADDRESS, purposeSchema } from '@mileage/core/schemas';
import { changesOf } from '@mileage/core/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n';
import { space } from '../../theme';
import { Card, Section, Text } from '../ui';

export function History({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const entries = changesOf(trip).reverse();
  if (entries.length === 0) return null;

  function inWords(field: HistoryEntry['field'], value: string | null): string {
    if (!value) return t('trip.history.empty');
    if (field === 'purpose') return t(`common.purposes.${purposeSchema.parse(value)}`);
    if (field === 'split' || field === 'voided')
      return value.split('-').map(Number).map(format.odometer).join(' – ');
    return field.endsWith('Address') && value === UNKNOWN_ADDRESS ? t('common.unknownAddress') : value;
  }

  return (
    <Section title={t('trip.history.title')}>
      <Card flush>
        {entries.map((entry, at) => (
          <View key={entries.length - at} testID="history-entry" style={styles.entry}>
            <Text variant="titleSmall">{t(`trip.history.field.${entry.field}`)}</Text>
            <Text>
              {t('trip.history.change', {
                old: inWords(entry.field, entry.old),
                new: inWords(entry.field, entry.new),
              })}
            </Text>
            <Text variant="bodySmall" tone="muted">
              {t(`trip.history.by.${entry.by}`, {
                time: format.deviceDateTime(entry.at),
                rule: entry.ruleName ?? '',
              })}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm + space.xs },
});
