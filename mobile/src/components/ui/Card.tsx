import { Children, Fragment, type ReactElement, type ReactNode, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { radius, space, useAppTheme } from '../../theme';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface CardProps extends ViewProps {
  /** No padding, and a line between children: for a list of rows. */
  flush?: boolean;
}

export function Card({ flush, style, children, ...rest }: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const look = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View style={[styles.card, look, !flush && styles.padded, style]} {...rest}>
      {flush ? divided(children) : children}
    </View>
  );
}

function divided(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider bold />}
        {child}
      </Fragment>
    ));
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <Inline spread>
        <Text role="heading" aria-level={2} variant="titleSmall" tone="muted" style={styles.title}>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.md, gap: space.md },
  section: { marginTop: space.sm },
  title: { flexShrink: 1 },
});
