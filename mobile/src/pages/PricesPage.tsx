import { monthRange } from '@mileage/core/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodDialog } from '../components/prices/PeriodDialog';
import { PeriodRow } from '../components/prices/PeriodRow';
import { TariffDialog } from '../components/prices/TariffDialog';
import { Banner, Button, Card, EmptyState, Page, Text } from '../components/ui';
import { useCall } from '../hooks/data';
import { useAccount } from '../hooks/useAccount';
import { useFormat } from '../i18n';
import { showError } from '../services/notices';

export function PricesPage(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const call = useCall();
  const account = useAccount();
  const [dialog, setDialog] = useState<'period' | 'tariff'>();
  if (!account) return null;

  const { profile, pricePeriods, tariff, months, today } = account;
  // The first price should also cover what has been logged without one.
  const suggestedStart = pricePeriods.length === 0 && months[0] ? monthRange(months[0].month).from : today;
  const close = (): void => setDialog(undefined);
  const footer = (
    <>
      <Button icon="add" label={t('prices.add')} onPress={() => setDialog('period')} />
      {profile.country === 'GB' && (
        <Button kind="secondary" label={t('prices.tariff.import')} onPress={() => setDialog('tariff')} />
      )}
    </>
  );

  return (
    <Page title={t('prices.title')} back="/charging" footer={footer}>
      {tariff && (
        <Banner
          icon="sync-outline"
          title={tariff.code}
          text={t('prices.tariff.followed', { time: format.deviceDateTime(tariff.refreshedAt) })}
          action={{ label: t('prices.tariff.stop'), onPress: () => call('unfollowTariff').catch(showError) }}
        />
      )}
      {pricePeriods.length === 0 ? (
        <EmptyState icon="pricetag-outline" title={t('prices.empty')} text={t('prices.emptyText')} />
      ) : (
        <>
          <Text tone="muted">{t('prices.rule')}</Text>
          <Card flush>
            {pricePeriods.map((period) => <PeriodRow key={period.id} period={period} />).reverse()}
          </Card>
        </>
      )}
      {dialog === 'period' && (
        <PeriodDialog currency={profile.currency} suggestedStart={suggestedStart} onClose={close} />
      )}
      {dialog === 'tariff' && (
        <TariffDialog
          suggestedStart={suggestedStart}
          onEnterByHand={() => setDialog('period')}
          onClose={close}
        />
      )}
    </Page>
  );
}
