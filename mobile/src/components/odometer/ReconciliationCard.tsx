import { PRINTED_DECIMALS, reconciliationSteps, stepsToDecimal } from '@mileage/core/reports';
import type { Reconciliation, Trip } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Banner, Card, Column, Inline, Text } from '../ui';

const LINES = ['startOdoKm', 'endOdoKm', 'differenceKm', 'tripsKm', 'pendingKm', 'mismatchKm'] as const;

interface ReconciliationCardProps {
  reconciliation: Reconciliation;
  trips: Trip[];
}

/** The same figures as in the PDF, so that the arithmetic is exact as shown, in miles too. */
export function ReconciliationCard({ reconciliation, trips }: ReconciliationCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const steps = reconciliationSteps(reconciliation, trips, format.unit);
  const reconciles = reconciliation.mismatchKm === 0;

  return (
    <Card>
      <Column gap="sm">
        {LINES.map((line, index) => {
          if (line === 'pendingKm' && reconciliation.pendingKm === 0) return null;
          const variant = line === 'mismatchKm' ? 'titleSmall' : 'bodyMedium';
          return (
            <Inline key={line} testID={line} spread>
              <Column grow>
                <Text variant={variant} tone={line === 'mismatchKm' ? 'plain' : 'muted'}>
                  {t(`odometer.lines.${line}`)}
                </Text>
              </Column>
              <Text variant={variant} figures>
                {format.number(stepsToDecimal(steps[index] ?? 0), PRINTED_DECIMALS)}&nbsp;{format.unit}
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
