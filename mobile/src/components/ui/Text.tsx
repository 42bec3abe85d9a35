import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text as PaperText, type TextProps as PaperTextProps } from 'react-native-paper';
import { type Tone, textScaleLimit, useAppTheme, useTone } from '../../theme';

interface TextProps extends PaperTextProps<never> {
  tone?: Tone;
  /** Tabular numerals, for figures in columns. */
  figures?: boolean;
  /** Shortens a user's own words to this many lines, where a tap shows them whole. */
  excerpt?: number;
}

export function Text({
  tone = 'plain',
  figures,
  excerpt,
  variant = 'bodyMedium',
  style,
  ...rest
}: TextProps): ReactElement {
  const { color } = useTone(tone);
  const { fontSize } = useAppTheme().fonts[variant];
  // The mark tells the browser tests that this cut is meant.
  const shortened = excerpt ? { numberOfLines: excerpt, dataSet: { excerpt } } : {};
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={textScaleLimit(fontSize)}
      style={[{ color }, figures && styles.figures, style]}
      {...shortened}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
