import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSync } from '../../hooks/data';
import { useFormat } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { radius, space, useTone } from '../../theme';
import { Icon, IconButton, Inline, Text } from '../ui';

/** Says that the log on the screen is not the server's, and since when. */
export function ConnectionStrip({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { failure, syncedAt, unsentCount, refresh } = useSync();
  const unsavedCount = useAppSelector(({ queue }) => queue.unsavedIds.length);
  const offline = failure === 'offline';
  const usualTone = offline ? 'muted' : 'warning';
  const tone = unsavedCount > 0 ? 'error' : usualTone;
  const { fill } = useTone(tone);
  if (failure === null) return null;

  return (
    <Inline role="status" style={[styles.strip, { backgroundColor: fill }, style]}>
      <Icon name="cloud-offline-outline" tone={tone} />
      <View style={styles.words}>
        <Text variant="titleSmall" tone={tone}>
          {t(offline ? 'sync.offline' : 'sync.failed')}
        </Text>
        <Text variant="bodySmall">
          {syncedAt === null
            ? t('sync.neverSynced')
            : t('sync.lastSynced', { time: format.deviceDateTime(syncedAt) })}
        </Text>
        {unsentCount > 0 && (
          <Text variant="bodySmall">
            {unsavedCount > 0
              ? t('sync.unsaved', { count: unsavedCount })
              : t('sync.unsent', { count: unsentCount })}
          </Text>
        )}
      </View>
      <IconButton icon="refresh" tone={tone} label={t('common.retry')} onPress={refresh} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
