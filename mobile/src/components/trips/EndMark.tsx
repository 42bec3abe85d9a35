import type { TripSide } from '@mileage/core/trips';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useAppTheme } from '../../theme';

export const END_MARK_SIZE = 10;

/** A ring for the start and a dot for the end, as on the map. In rows that touch, their stems join. */
export function EndMark({ side }: { side: TripSide }): ReactElement {
  const { colors } = useAppTheme();
  const stem = [styles.stem, { backgroundColor: colors.primary }];
  const backgroundColor = side === 'end' ? colors.primary : undefined;
  return (
    <View style={styles.column}>
      <View style={side === 'end' ? stem : styles.stem} />
      <View style={[styles.mark, { borderColor: colors.primary, backgroundColor }]} />
      <View style={side === 'start' ? stem : styles.stem} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', alignItems: 'center' },
  stem: { flex: 1, width: 2, opacity: 0.3 },
  mark: { width: END_MARK_SIZE, height: END_MARK_SIZE, borderWidth: 2, borderRadius: radius.pill },
});
