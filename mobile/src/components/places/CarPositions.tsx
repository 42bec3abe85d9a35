import type { FoundAddress, Position, Vehicle } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall } from '../../hooks/data';
import { errorText } from '../../i18n';
import { useCarName } from '../cars/useCarName';
import { Banner, Button, useAction } from '../ui';

interface CarPositionsProps {
  vehicles: Vehicle[];
  onPick: (found: FoundAddress) => void;
}

/** The way to set a place that the address data does not hold. */
export function CarPositions({ vehicles, onPick }: CarPositionsProps): ReactElement {
  const { t } = useTranslation();
  const call = useCall();
  const carName = useCarName();
  const pick = useAction(async (position: Position) => {
    const { address, source } = await call('namePosition', { body: position });
    onPick({ ...position, address: source === 'unknown' ? '' : address });
  });

  return (
    <>
      {vehicles.map(
        (vehicle) =>
          vehicle.parkedPosition &&
          vehicle.linkState !== 'unlinked' && (
            <Button
              key={vehicle.id}
              kind="secondary"
              icon="car-outline"
              label={t('places.useCar', { car: carName(vehicle) })}
              busy={pick.busy}
              onPress={() => vehicle.parkedPosition && pick.run(vehicle.parkedPosition)}
            />
          ),
      )}
      {!!pick.error && <Banner tone="error" text={errorText(pick.error)} />}
    </>
  );
}
