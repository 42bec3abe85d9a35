import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, type Tone, space } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => unknown;
  /** Stands beside the pressable part, in place of the chevron, so it may be a control itself. */
  trailing?: ReactNode;
  /** Below the detail. */
  children?: ReactNode;
}

export function Row({
  title,
  detail,
  value,
  icon,
  tone,
  onPress,
  trailing,
  children,
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone} />}
      <View style={styles.words}>
        <View style={styles.firstLine}>
          <Text variant="titleSmall" tone={tone} style={styles.wraps}>
            {title}
          </Text>
          {!!value && (
            <Text tone="muted" figures style={styles.wraps}>
              {value}
            </Text>
          )}
        </View>
        {!!detail && <Text tone="muted">{detail}</Text>}
        {!!children && <View style={styles.below}>{children}</View>}
      </View>
    </>
  );
  return (
    <View style={[styles.row, !!trailing && styles.withTrailing]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.main}>
          {content}
          {!trailing && <Icon name="chevron-forward" size={16} />}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  withTrailing: { paddingRight: space.sm },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    minHeight: space.xxl,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
  },
  words: { flex: 1 },
  below: { marginTop: space.xs },
  // The value moves below the title where the two do not fit side by side.
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  wraps: { maxWidth: '100%' },
});
