import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { type IconName, type Tone, radius, space, useAppTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  kind?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Not Paper's button, which cuts a long or enlarged label off instead of wrapping it. */
export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const [color, backgroundColor, borderColor] = (
    {
      primary: [colors.onSecondary, colors.secondary, colors.secondary],
      secondary: [colors.onSurface, colors.surfaceBar, colors.outlineVariant],
      quiet: [colors.primary, 'transparent', 'transparent'],
      danger: [colors.error, colors.errorContainer, colors.error],
    } as const
  )[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor, borderColor }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={16} color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="labelLarge" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  tone = 'plain',
  onPress,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.iconButton}>
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
  iconButton: { alignItems: 'center' },
});
