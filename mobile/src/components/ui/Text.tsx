import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text as PaperText, type TextProps as PaperTextProps } from 'react-native-paper';
import { type Tone, useTone } from '../../theme';

interface TextProps extends PaperTextProps<never> {
  tone?: Tone;
  /** Tabular numerals, for figures in columns. */
  figures?: boolean;
}

export function Text({
  tone = 'plain',
  figures,
  variant = 'bodyMedium',
  style,
  ...rest
}: TextProps): ReactElement {
  const { color } = useTone(tone);
  return <PaperText variant={variant} style={[{ color }, figures && styles.figures, style]} {...rest} />;
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
