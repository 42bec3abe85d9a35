import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useAppTheme } from '../../theme';
import { type Pin, frameOf } from './pins';
import { MAP_HEIGHT, TripSketch } from './TripSketch';

const ROOM_FOR_PINS = 2.2;

export function TripMap({ pins }: { pins: Pin[] }): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  // Google's map ends the app if it was built without a key.
  if (!Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]) return <TripSketch pins={pins} />;

  const { centre, latSpan, lngSpan } = frameOf(pins);
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={t('trip.map')}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      region={{
        latitude: centre.lat,
        longitude: centre.lng,
        latitudeDelta: latSpan * ROOM_FOR_PINS,
        longitudeDelta: lngSpan * ROOM_FOR_PINS,
      }}
      // A drag on the map scrolls the page.
      scrollEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      style={styles.map}
    >
      {pins.map(({ side, lat, lng }) => (
        <Marker
          key={side}
          coordinate={{ latitude: lat, longitude: lng }}
          title={t(`trip.side.${side}`)}
          pinColor={side === 'start' ? colors.success : colors.secondary}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT } });
