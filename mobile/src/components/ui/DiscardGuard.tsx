import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmDialog } from './Dialog';

/** Asks before the page is left, or the browser's tab closed, while it holds unsaved text. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (!when || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [when]);

  return (
    <ConfirmDialog
      visible={!!leaving}
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      danger
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
