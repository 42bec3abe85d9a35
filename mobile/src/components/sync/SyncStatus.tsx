import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/data';
import { useFormat } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../ui';
import { RefusedEdits } from './RefusedEdits';

function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { failure, syncedAt, unsentCount, refresh } = useSync();
  if (failure === null) return null;
  const offline = failure === 'offline';
  const sentences = [
    syncedAt === null
      ? t('sync.neverSynced')
      : t('sync.lastSynced', { time: format.deviceDateTime(syncedAt) }),
    ...(unsentCount > 0 ? [t('sync.unsent', { count: unsentCount })] : []),
  ];
  return (
    <Banner
      tone={offline ? 'muted' : 'warning'}
      icon="cloud-offline-outline"
      title={t(offline ? 'sync.offline' : 'sync.failed')}
      text={sentences.join(' ')}
      action={offline ? undefined : { label: t('common.retry'), onPress: refresh }}
    />
  );
}

/** What the driver must know about syncing. Renders nothing when all is well. */
export function SyncStatus(): ReactElement {
  const { t } = useTranslation();
  const unsavedCount = useAppSelector(({ queue }) => queue.unsavedIds.length);
  const cacheFailed = useAppSelector(({ log }) => log.cacheFailed);
  return (
    <>
      <ConnectionBanner />
      {unsavedCount > 0 && <Banner tone="error" text={t('sync.unsaved', { count: unsavedCount })} />}
      {cacheFailed && unsavedCount === 0 && <Banner tone="warning" text={t('sync.cacheFailed')} />}
      <RefusedEdits />
    </>
  );
}
