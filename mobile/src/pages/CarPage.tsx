import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CarBadges } from '../components/cars/CarBadges';
import { CarForm } from '../components/cars/CarForm';
import { statusOf } from '../components/cars/carStatus';
import { useCarName } from '../components/cars/useCarName';
import { ConnectionStrip } from '../components/sync';
import { Button, Card, ConfirmDialog, Page, Row, Text } from '../components/ui';
import { useCall, useOverview } from '../hooks/data';
import { useFormat } from '../i18n';
import { UnknownRoutePage } from './UnknownRoutePage';

export function CarPage(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const call = useCall();
  const format = useFormat();
  const nameOf = useCarName();
  const { id } = useLocalSearchParams<{ id: string }>();
  const car = useOverview()?.vehicles.find((vehicle) => vehicle.id === id);
  const [unlinking, setUnlinking] = useState(false);
  if (!car) return <UnknownRoutePage />;

  const status = statusOf(car);
  const linkAgain = (): void => router.push('/link-car');
  return (
    <Page title={nameOf(car)} back="/settings">
      <ConnectionStrip />
      <Card>
        <CarBadges car={car} />
        <Text>{t(`cars.status.${status}.text`)}</Text>
        {car.linkState !== 'linked' && (
          <Button
            label={t(status === 'unlinked' ? 'cars.linkAgain' : 'cars.reconnect.action')}
            onPress={linkAgain}
          />
        )}
        {status === 'location_missing' && <Button label={t('cars.location.action')} onPress={linkAgain} />}
      </Card>
      <Card flush>
        <Row
          title={t('cars.lastReading')}
          value={car.lastReadingAt ? format.deviceDateTime(car.lastReadingAt) : t('cars.noReading')}
        />
        {car.lastOdometerKm !== null && (
          <Row title={t('cars.odometer')} value={format.distance(car.lastOdometerKm)} />
        )}
        <Row title={t('cars.vin')} value={car.vin} />
      </Card>
      <CarForm car={car} />
      {status !== 'unlinked' && (
        <Button
          kind="secondary"
          icon="unlink-outline"
          label={t('cars.unlink.label')}
          onPress={() => setUnlinking(true)}
        />
      )}
      <ConfirmDialog
        visible={unlinking}
        danger
        title={t('cars.unlink.title', { car: nameOf(car) })}
        text={t('cars.unlink.text')}
        confirmLabel={t('cars.unlink.confirm')}
        onConfirm={() => call('unlinkVehicle', { params: { id } })}
        onClose={() => setUnlinking(false)}
      />
    </Page>
  );
}
