import { isStale } from '@mileage/core/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/data';
import { useFormat } from '../../i18n';
import { SyncStatus } from '../sync';
import { Banner } from '../ui';

/** Says where the file would differ from the server's records. */
export function FreshnessNotice(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { syncedAt, unsentCount, refresh } = useSync();
  return (
    <>
      {syncedAt !== null && isStale(syncedAt, Date.now()) && (
        <Banner
          tone="warning"
          title={t('export.stale.title')}
          text={t('export.stale.text', { time: format.deviceDateTime(syncedAt) })}
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      )}
      <SyncStatus />
      {unsentCount > 0 && <Banner text={t('export.unsent', { count: unsentCount })} />}
    </>
  );
}
