import { monthRange } from '@mileage/core/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FollowedTariff } from '../components/prices/FollowedTariff';
import { PeriodDialog } from '../components/prices/PeriodDialog';
import { PeriodRow } from '../components/prices/PeriodRow';
import { TariffDialog } from '../components/prices/TariffDialog';
import { Button, Card, EmptyState, Page, Text } from '../components/ui';
import { useAccount } from '../hooks/useAccount';

export function PricesPage(): ReactElement | null {
  const { t } = useTranslation();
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
      {tariff && <FollowedTariff tariff={tariff} />}
      {pricePeriods.length === 0 ? (
        <EmptyState icon="pricetag-outline" title={t('prices.empty')} text={t('prices.emptyText')} />
      ) : (
        <>
          <Text tone="muted">{t('prices.rule')}</Text>
          <Card flush>
            {pricePeriods
              .map((period) => <PeriodRow key={period.id} period={period} tariff={tariff} />)
              .reverse()}
          </Card>
        </>
      )}
      {dialog === 'period' && (
        <PeriodDialog
          currency={profile.currency}
          periods={pricePeriods}
          suggestedStart={suggestedStart}
          onClose={close}
        />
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
