import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type StyleProp,
  StyleSheet,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';
import { space } from '../../theme';

/** Enough for the hint or error below a field. */
const ROOM_BELOW = space.xl;

interface FieldScrollProps {
  /** Lets a keyboard scroll content that holds no control. */
  tabIndex?: 0;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused field in view when the keyboard takes room away. Android and browsers do that themselves. */
export function FieldScroll({ tabIndex, style, children }: FieldScrollProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
      if (y > offset.current) scroller.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={tabIndex}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.stretch}
      onLayout={revealField}
      onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
    >
      <View ref={content} collapsable={false} style={style}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ stretch: { flexGrow: 1 } });
