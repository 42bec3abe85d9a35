import { monthOf } from '@mileage/core/calendar';
import type { DateRange, Trip, Vehicle } from '@mileage/core/schemas';
import { reconcile } from '@mileage/core/totals';
import { matchesFilter } from '@mileage/core/trips';
import { useRouter } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadedMonths } from '../../hooks/data/useMonths';
import { Card, EmptyState, Section } from '../ui';
import { GapList } from './GapList';
import { odometerCurve } from './odometerCurve';
import { OdometerGraph } from './OdometerGraph';
import { ReconciliationCard } from './ReconciliationCard';

interface CarYearProps {
  vehicle: Vehicle;
  range: DateRange;
  today: string;
  log: LoadedMonths;
}

export function CarYear({ vehicle, range, today, log: { trips, readings } }: CarYearProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const year = useMemo(() => {
    const reconciliation = reconcile({ range, today, vehicle, readings, trips });
    if (!reconciliation) return null;
    const driven = trips.filter((trip) => matchesFilter(trip, { ...range, vehicleId: vehicle.id }));
    return {
      reconciliation,
      driven,
      gaps: driven.filter((trip) => trip.reconstructed),
      curve: odometerCurve(readings, vehicle.id, range, reconciliation.startOdoKm),
    };
  }, [range, today, vehicle, readings, trips]);

  if (!year)
    return (
      <EmptyState icon="speedometer-outline" title={t('odometer.empty')} text={t('odometer.emptyText')} />
    );
  const open = (gap: Trip): void => router.push(`/trip/${gap.id}?month=${monthOf(gap.logDate)}`);
  return (
    <>
      <Card>
        <OdometerGraph range={range} curve={year.curve} gaps={year.gaps} onOpenGap={open} />
      </Card>
      <Section title={t('odometer.reconciliation')}>
        <ReconciliationCard reconciliation={year.reconciliation} trips={year.driven} />
      </Section>
      {year.gaps.length > 0 && <GapList gaps={year.gaps} onOpen={open} />}
    </>
  );
}
