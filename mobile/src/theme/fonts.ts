import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { type MD3Theme, configureFonts } from 'react-native-paper';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

type Typeface = MD3Theme['fonts']['bodyMedium'];

// Each weight is a family of its own, so the weight stays normal: Android would embolden it twice.
function typeface(fontFamily: keyof typeof FONT_ASSETS, fontSize: number, lineHeight: number): Typeface {
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: fontSize > 20 ? -0.4 : 0 };
}

const scale = configureFonts({
  config: {
    displaySmall: typeface('Inter_700Bold', 36, 42),
    headlineLarge: typeface('Inter_700Bold', 26, 32),
    headlineMedium: typeface('Inter_700Bold', 26, 32),
    headlineSmall: typeface('Inter_700Bold', 22, 28),
    titleLarge: typeface('Inter_600SemiBold', 18, 24),
    titleMedium: typeface('Inter_600SemiBold', 16, 22),
    titleSmall: typeface('Inter_600SemiBold', 14, 20),
    labelLarge: typeface('Inter_600SemiBold', 14, 20),
    labelMedium: typeface('Inter_600SemiBold', 12, 16),
    labelSmall: typeface('Inter_600SemiBold', 12, 16),
    bodyLarge: typeface('Inter_400Regular', 16, 24),
    bodyMedium: typeface('Inter_400Regular', 14, 20),
    bodySmall: typeface('Inter_400Regular', 12, 16),
  },
});

export const fonts = { ...scale, default: { ...scale.default, fontFamily: scale.bodyMedium.fontFamily } };
