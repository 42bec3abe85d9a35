import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Column } from './Layout';
import { Text } from './Text';

/** Opens a page that asks for one thing. */
export function Intro({ headline, text }: { headline: string; text: string }): ReactElement {
  return (
    <Column gap="sm" style={styles.intro}>
      <Text role="heading" aria-level={2} variant="headlineMedium">
        {headline}
      </Text>
      <Text variant="bodyLarge" tone="muted">
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { marginVertical: space.sm } });
