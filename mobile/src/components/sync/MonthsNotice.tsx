import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LoadedMonths, useSync } from '../../hooks/data';
import { Banner, Loading } from '../ui';

/** Says why a period's records are not all there. Renders nothing when they are. */
export function MonthsNotice({ log }: { log: LoadedMonths }): ReactElement | null {
  const { t } = useTranslation();
  const { refresh } = useSync();
  const { status, damagedIds } = log;
  if (status === 'loading') return <Loading />;
  if (status === 'offline' || status === 'failed') {
    return (
      <Banner
        tone={status === 'offline' ? 'warning' : 'error'}
        title={t(`sync.months.${status}`)}
        text={t(`sync.months.${status}Hint`)}
        action={{ label: t('common.retry'), onPress: refresh }}
      />
    );
  }
  if (damagedIds.length === 0) return null;
  return <Banner tone="error" text={t('sync.months.damaged', { count: damagedIds.length })} />;
}
