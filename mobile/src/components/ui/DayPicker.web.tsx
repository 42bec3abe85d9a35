import { type CSSProperties, type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../../theme';
import { IconButton } from './Button';
import type { DayPickerProps } from './DayPicker';

/** The browser hangs its calendar on this unseen field, which lies over the button. */
const ANCHOR: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  pointerEvents: 'none',
};

export function DayPicker({ label, day = '', onPick }: DayPickerProps): ReactElement {
  const { dark } = useAppTheme();
  const field = useRef<HTMLInputElement>(null);
  return (
    <View>
      <IconButton
        icon="calendar-outline"
        tone="accent"
        label={label}
        onPress={() => field.current?.showPicker()}
      />
      <input
        ref={field}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={day}
        style={{ ...ANCHOR, colorScheme: dark ? 'dark' : 'light' }}
        onChange={({ target }) => target.value && onPick(target.value)}
      />
    </View>
  );
}
