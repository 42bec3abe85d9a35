import type { Reconciliation } from '@mileage/core/schemas';
import { kmToUnit } from '@mileage/core/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Banner, Card, Column, Inline, Text } from '../ui';

const LINES = ['startOdoKm', 'endOdoKm', 'differenceKm', 'tripsKm', 'pendingKm', 'mismatchKm'] as const;

export function ReconciliationCard({ reconciliation }: { reconciliation: Reconciliation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { mismatchKm, pendingKm } = reconciliation;
  const reconciles = mismatchKm === 0;
  // A mismatch of a few metres must not round to 0.0.
  const figure = (km: number): string =>
    `${format.number(kmToUnit(km, format.unit), reconciles ? 1 : 3)}\u00a0${format.unit}`;

  return (
    <Card>
      <Column gap="sm">
        {LINES.filter((line) => line !== 'pendingKm' || pendingKm > 0).map((line) => {
          const variant = line === 'mismatchKm' ? 'titleSmall' : 'bodyMedium';
          return (
            <Inline key={line} testID={line} spread>
              <Column grow>
                <Text variant={variant} tone={line === 'mismatchKm' ? 'plain' : 'muted'}>
                  {t(`odometer.lines.${line}`)}
                </Text>
              </Column>
              <Text variant={variant} figures>
                {figure(reconciliation[line])}
              </Text>
            </Inline>
          );
        })}
      </Column>
      <Banner
        tone={reconciles ? 'success' : 'error'}
        text={t(reconciles ? 'odometer.reconciles' : 'odometer.mismatch')}
      />
    </Card>
  );
}
