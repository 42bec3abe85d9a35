import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { PreferencesProvider, usePreferences } from '../../contexts/PreferencesContext';
import { FONT_ASSETS, type IconName, THEMES } from '../../theme';
import { Icon } from '../ui';

/** Paper and its calendar ask for Material icons by name. */
const NEAREST_ICONS: Record<string, IconName> = {
  close: 'close',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  'chevron-down': 'chevron-down',
  'menu-up': 'chevron-up',
  'menu-down': 'chevron-down',
  'pencil-outline': 'pencil-outline',
};

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <Icon name={NEAREST_ICONS[name] ?? 'calendar-outline'} size={size} color={color} />
  ),
};

/** Language, fonts and theme: all that a page needs to be drawn. */
export function Look({ children }: { children: ReactNode }): ReactElement {
  return (
    <PreferencesProvider>
      <Themed>{children}</Themed>
    </PreferencesProvider>
  );
}

function Themed({ children }: { children: ReactNode }): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const choice = usePreferences().theme;
  const device = useColorScheme();
  if (!fontsLoaded && !fontError) return null;

  const dark = (choice === 'system' ? device : choice) === 'dark';
  const theme = dark ? THEMES.dark : THEMES.light;
  const base = dark ? DarkTheme : DefaultTheme;
  const { background, surfaceBar: card, outlineVariant: border, primary } = theme.colors;
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background, card, border, primary } }}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
