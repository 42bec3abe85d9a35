import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { type FieldProps, TextField } from './fields';
import { Column, Inline } from './Layout';
import { Text } from './Text';

type End<Values extends FieldValues> = Pick<FieldProps<Values, unknown>, 'name' | 'label'>;

interface TimeWindowFieldsProps<Values extends FieldValues, Parsed> extends Pick<
  FieldProps<Values, Parsed>,
  'control'
> {
  from: End<Values>;
  to: End<Values>;
  hint: string;
}

export function TimeWindowFields<Values extends FieldValues, Parsed>(
  props: TimeWindowFieldsProps<Values, Parsed>,
): ReactElement {
  const { control, from, to, hint } = props;
  return (
    <Column gap="xs">
      <Inline gap="md" style={styles.pair}>
        {[from, to].map((end) => (
          <Column key={end.name} grow>
            <TextField control={control} kind="time" {...end} />
          </Column>
        ))}
      </Inline>
      <Text variant="bodySmall" tone="muted">
        {hint}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
