import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { type ToastView } from 'toastify-react-native';
import type { Notice } from '../../services/notices';
import { centredColumn, radius, space, useAppTheme } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ABOVE_BARS = 76;

function NoticeCard({ notice, hide }: { notice: Notice; hide: () => void }): ReactElement {
  const { colors } = useAppTheme();
  const { text, failed, action } = notice;
  const act = (): void => {
    hide();
    action?.onPress();
  };
  return (
    <View style={styles.column}>
      <View
        role="alert"
        style={[styles.card, { backgroundColor: colors.surfaceVariant, borderColor: colors.outline }]}
      >
        {failed && <Icon name="alert-circle-outline" tone="error" />}
        <Text style={styles.text}>{text}</Text>
        {action && <Button kind="quiet" label={action.label} onPress={act} />}
      </View>
    </View>
  );
}

const VIEWS: Record<string, ToastView<Notice>> = {
  default: ({ props, hide }) => <NoticeCard notice={props} hide={hide} />,
};

export function NoticeHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // As a modal, a notice would block every tap until it has gone.
  return (
    <ToastManager
      config={VIEWS}
      useModal={false}
      showProgressBar={false}
      position="bottom"
      bottomOffset={bottom + ABOVE_BARS}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...centredColumn, paddingHorizontal: space.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  text: { flex: 1, paddingVertical: space.sm + space.xs },
});
