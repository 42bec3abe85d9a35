import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useAppTheme } from '../../theme';
import { Icon } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

interface ChoiceCardProps {
  role: keyof typeof MARKS;
  title: string;
  detail: string;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
  badge?: ReactNode;
  children?: ReactNode;
}

/** A choice that needs more words than a pill can hold. */
export function ChoiceCard({
  title,
  detail,
  checked,
  badge,
  children,
  ...touch
}: ChoiceCardProps): ReactElement {
  const { colors } = useAppTheme();
  const look = checked
    ? { borderColor: colors.primary, backgroundColor: colors.surfaceBar }
    : { borderColor: colors.outlineVariant, backgroundColor: colors.surface };
  return (
    <Touchable aria-checked={checked} style={[styles.card, look]} {...touch}>
      <Icon name={MARKS[touch.role][checked ? 1 : 0]} tone={checked ? 'accent' : 'muted'} size={24} />
      <Column grow gap="xs">
        <Inline wrap spread gap="xs">
          <Text variant="titleMedium" style={styles.title}>
            {title}
          </Text>
          {badge}
        </Inline>
        <Text tone="muted">{detail}</Text>
        {children}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
