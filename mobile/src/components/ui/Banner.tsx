import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, type Tone, radius, space, useTone } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Partial<Record<Tone, IconName>> = {
  error: 'alert-circle-outline',
  warning: 'warning-outline',
  success: 'checkmark-circle-outline',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text: string;
  action?: Action;
}

export function Banner({ tone = 'accent', icon, title, text, action }: BannerProps): ReactElement {
  const { fill } = useTone(tone);
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle-outline'} tone={tone} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="titleSmall" tone={tone}>
            {title}
          </Text>
        )}
        <Text>{text}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="labelLarge" tone={tone} style={styles.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const PADDING = space.sm + space.xs;

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.sm, padding: PADDING, borderRadius: radius.card },
  words: { flex: 1 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: PADDING, marginBottom: -PADDING },
  link: { textDecorationLine: 'underline' },
});
