import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, useAppTheme } from '../../theme';
import { Icon } from '../ui';

const TABS = [
  ['trips', 'car'],
  ['charging', 'flash'],
  ['odometer', 'speedometer'],
  ['export', 'share'],
  ['settings', 'settings'],
] as const;

const BAR_HEIGHT = 58;

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const margin = Math.max(0, useWindowDimensions().width - centredColumn.maxWidth) / 2;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelStyle: [fonts.labelSmall, styles.label],
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingHorizontal: margin },
      }}
    >
      {TABS.map(([name, icon]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={22} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

// Five labels share 360 px, in German too.
const styles = StyleSheet.create({
  label: { fontSize: 11, letterSpacing: -0.2, marginHorizontal: -5, maxWidth: '120%' },
});
