import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Section } from '../ui';

const READINGS = [
  ['odometer', 'speedometer-outline'],
  ['location', 'location-outline'],
  ['charging', 'flash-outline'],
] as const;

export function AccessExplained(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('linkCar.read.title')}>
        <Card flush>
          {READINGS.map(([reading, icon]) => (
            <Row
              key={reading}
              icon={icon}
              title={t(`linkCar.read.${reading}`)}
              detail={t(`linkCar.read.${reading}Detail`)}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('linkCar.cannot.title')}>
        <Card flush>
          <Row
            icon="lock-closed-outline"
            title={t('linkCar.cannot.control')}
            detail={t('linkCar.cannot.controlDetail')}
          />
        </Card>
      </Section>
    </>
  );
}
