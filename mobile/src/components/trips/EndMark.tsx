import type { TripSide } from '@mileage/core/trips';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useAppTheme } from '../../theme';

/** A ring for the start and a dot for the end, as on the map. */
export function EndMark({ side }: { side: TripSide }): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = side === 'end' ? colors.primary : colors.surface;
  return <View style={[styles.mark, { borderColor: colors.primary, backgroundColor }]} />;
}

const styles = StyleSheet.create({
  mark: { width: 10, height: 10, borderWidth: 2, borderRadius: radius.pill },
});
