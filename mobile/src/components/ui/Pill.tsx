import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, type Tone, space, useAppTheme, useTone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

interface PillProps extends BadgeProps, Omit<TouchableProps, 'children' | 'style'> {
  /** False draws it grey, as a choice that is not taken. */
  selected?: boolean;
  small?: boolean;
}

export function Pill({
  label,
  icon,
  tone = 'accent',
  selected = true,
  small,
  ...touch
}: PillProps): ReactElement {
  const { colors } = useAppTheme();
  const { color, fill } = useTone(tone);
  const shownTone = selected ? tone : 'muted';
  const look = selected
    ? { borderColor: color, backgroundColor: fill }
    : { borderColor: colors.outlineVariant, backgroundColor: colors.surfaceBar };
  const face = (
    <View style={[styles.shape, styles.pill, small && styles.small, look]}>
      {icon && <Icon name={icon} tone={shownTone} size={small ? 14 : 16} />}
      <Text variant={small ? 'labelMedium' : 'labelLarge'} tone={shownTone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!touch.onPress) return face;
  return (
    <Touchable style={styles.target} {...touch}>
      {face}
    </Touchable>
  );
}

export function Badge({ label, icon, tone = 'muted' }: BadgeProps): ReactElement {
  const { fill } = useTone(tone);
  return (
    <View style={[styles.shape, styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <Text variant="labelMedium" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Fully round for one line at any text size. Rounder still, it would cut into a label of several lines. */
const ROUNDEST = 28;

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    borderRadius: ROUNDEST,
  },
  pill: { borderWidth: 1, paddingHorizontal: space.sm + space.xs, paddingVertical: 6 },
  small: { paddingHorizontal: space.sm },
  badge: { paddingHorizontal: space.sm, paddingVertical: 2 },
  label: { flexShrink: 1, minWidth: 0 },
});
