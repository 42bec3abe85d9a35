import type { ReactElement, ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

export interface LabelProps {
  label: string;
  /** The label is still read out. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A control under its label, with its error or hint below. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  children,
}: LabelProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="labelLarge">{label}</Text>}
      {children}
      {!!error && (
        <Text role="alert" variant="bodySmall" tone="error">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="bodySmall" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
