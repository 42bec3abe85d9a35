import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppTheme } from '../../theme';
import { NoticeHost } from '../ui/NoticeHost';

/** Keeps every page clear of the status bar, the notch and the keyboard. */
export function Frame({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.surfaceBar }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
          {children}
          <NoticeHost />
        </SafeAreaView>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
