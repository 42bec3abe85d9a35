import type { Tariff } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall } from '../../hooks/data';
import { useFormat } from '../../i18n';
import { showError } from '../../services/notices';
import { Banner } from '../ui';

export function FollowedTariff({ tariff }: { tariff: Tariff }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const call = useCall();
  const stop = {
    label: t(tariff.damaged ? 'prices.tariff.remove' : 'prices.tariff.stop'),
    onPress: () => call('unfollowTariff').catch(showError),
  };
  if (tariff.damaged) return <Banner tone="error" text={t('prices.tariff.damaged')} action={stop} />;
  return (
    <Banner
      icon="sync-outline"
      title={tariff.code}
      text={t('prices.tariff.followed', { time: format.deviceDateTime(tariff.refreshedAt) })}
      action={stop}
    />
  );
}
