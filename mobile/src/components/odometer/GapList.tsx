import type { Trip } from '@mileage/core/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { addressText } from '../places/addressText';
import { Button, Card, Row, Section, Text } from '../ui';

const PAGE_SIZE = 20;

export function GapList({ gaps, onOpen }: { gaps: Trip[]; onOpen: (gap: Trip) => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(PAGE_SIZE);
  return (
    <Section title={t('odometer.gaps', { count: gaps.length })}>
      <Text tone="muted">{t('odometer.gapsText')}</Text>
      <Card flush>
        {gaps
          .slice(-shown)
          .reverse()
          .map((gap) => (
            <Row
              key={gap.id}
              title={format.day(gap.logDate)}
              detail={`${addressText(gap.startAddress, gap.startAddressSource)} → ${addressText(gap.endAddress, gap.endAddressSource)}`}
              value={format.distance(gap.distanceKm)}
              onPress={() => onOpen(gap)}
            />
          ))}
      </Card>
      {gaps.length > shown && (
        <Button kind="quiet" label={t('odometer.moreGaps')} onPress={() => setShown(shown + PAGE_SIZE)} />
      )}
    </Section>
  );
}
