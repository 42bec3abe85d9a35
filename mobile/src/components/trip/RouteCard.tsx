import { localDate } from '@mileage/core/calendar';
import type { Trip, Vehicle } from '@mileage/core/schemas';
import { TRIP_SIDES, type TripSide } from '@mileage/core/trips';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTripEnds } from '../../hooks/trips/useTripEnds';
import { useFormat } from '../../i18n';
import { space } from '../../theme';
import { useCarName } from '../cars/useCarName';
import { EndMark } from '../trips/EndMark';
import { Card, IconButton, Inline, Text } from '../ui';
import { AddressDialog } from './AddressDialog';
import { pinsOf } from './pins';
import { TripMap } from './TripMap';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.figure}>
      <Text variant="bodySmall" tone="muted">
        {label}
      </Text>
      <Text variant="titleMedium" figures>
        {value}
      </Text>
    </View>
  );
}

export function RouteCard({ trip, vehicle }: { trip: Trip; vehicle: Vehicle | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const carName = useCarName();
  const ends = useTripEnds(trip);
  const [editing, setEditing] = useState<TripSide>();
  const pins = pinsOf(trip);
  const [hours = 0, minutes = 0] = format.duration(trip.startAt, trip.endAt).split(':').map(Number);
  const duration = t(hours ? 'trip.hoursMinutes' : 'trip.minutes', { hours, minutes });
  const estimated = trip.startEstimated || trip.endEstimated;

  /** An end on another day than the trip's own says which. */
  function timeAt(side: TripSide): string {
    const day = localDate(trip[`${side}At`], trip.utcOffsetMin);
    return day === trip.logDate ? ends[side].time : `${format.date(day)} ${ends[side].time}`;
  }

  return (
    <>
      <Card flush>
        {pins.length > 0 && <TripMap pins={pins} />}
        <View style={styles.ends}>
          {TRIP_SIDES.map((side) => (
            <Inline key={side} testID={`trip-${side}`} style={styles.end}>
              <EndMark side={side} />
              <View style={styles.words}>
                <Text variant="titleSmall">{ends[side].place ?? ends[side].address}</Text>
                {!!ends[side].place && <Text>{ends[side].address}</Text>}
                <Text tone="muted" figures>
                  {`${timeAt(side)} · ${t('trip.odometer', { reading: format.odometer(trip[`${side}OdoKm`]) })}`}
                </Text>
              </View>
              <IconButton
                icon="create-outline"
                tone="accent"
                label={t(`trip.address.edit.${side}`)}
                onPress={() => setEditing(side)}
              />
            </Inline>
          ))}
          {estimated && (
            <Text variant="bodySmall" tone="muted" style={styles.footnote}>
              {t('trip.estimatedTimes')}
            </Text>
          )}
        </View>
        <Inline wrap spread gap="md" style={styles.figures}>
          <Figure label={t('trip.distance')} value={format.distance(trip.distanceKm)} />
          <Figure
            label={t('trip.duration')}
            value={estimated ? t('trips.estimated', { time: duration }) : duration}
          />
          {vehicle && <Figure label={t('trip.car')} value={carName(vehicle)} />}
        </Inline>
      </Card>
      {editing && <AddressDialog trip={trip} side={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

const INSET = space.sm + space.xs;

const styles = StyleSheet.create({
  ends: { gap: INSET, paddingVertical: INSET, paddingLeft: space.md, paddingRight: space.xs },
  end: { gap: INSET },
  words: { flex: 1 },
  footnote: { paddingRight: INSET },
  figures: { alignItems: 'flex-start', paddingHorizontal: space.md, paddingVertical: INSET },
  figure: { flexShrink: 1 },
});
