import type { TypedRate } from '@mileage/core/schemas';
import { officialRateOn, rateOn } from '@mileage/core/totals';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PriorBusiness } from '../components/rates/PriorBusiness';
import { RateDialog } from '../components/rates/RateDialog';
import { rateOrigin, ratePerUnit } from '../components/rates/rateWords';
import { Button, Card, Column, Page, Row, Section, Text } from '../components/ui';
import { DeleteButton } from '../components/ui/DeleteButton';
import { useCall } from '../hooks/data';
import { useAccount } from '../hooks/useAccount';
import { useFormat } from '../i18n';

export function RatesPage(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const call = useCall();
  const account = useAccount();
  const [adding, setAdding] = useState(false);
  if (!account) return null;

  const { profile, today, officialRates } = account;
  const current = rateOn(today, account);
  const typedRates = [...profile.typedRates].sort((a, b) => b.validFrom.localeCompare(a.validFrom));
  const remove = (removed: TypedRate): Promise<unknown> =>
    call('updateProfile', { body: { typedRates: typedRates.filter((rate) => rate !== removed) } });

  return (
    <Page title={t('rates.title')} back="/settings">
      <Card>
        <Column gap="xs">
          <Text tone="muted">{t('rates.today')}</Text>
          <Text variant="headlineSmall" figures>
            {ratePerUnit(current, format)}
          </Text>
          <Text tone="muted">{rateOrigin(current, format)}</Text>
        </Column>
      </Card>
      <Section title={t('rates.own')}>
        <Text tone="muted">{t('rates.ownText')}</Text>
        {typedRates.length > 0 && (
          <Card flush>
            {typedRates.map((rate) => {
              const date = format.date(rate.validFrom);
              return (
                <Row
                  key={rate.country + rate.validFrom}
                  title={ratePerUnit(rate, format)}
                  detail={`${t('rates.from', { date })} · ${t(`common.countries.${rate.country}`)}`}
                  trailing={
                    <DeleteButton
                      compact
                      label={t('rates.delete', { date })}
                      text={t('rates.deleteText')}
                      onDelete={() => remove(rate)}
                    />
                  }
                />
              );
            })}
          </Card>
        )}
        <Button kind="secondary" icon="add" label={t('rates.add')} onPress={() => setAdding(true)} />
      </Section>
      {officialRateOn(today, profile.country, officialRates).tier && <PriorBusiness account={account} />}
      <Text variant="bodySmall" tone="muted">
        {t('common.notTaxAdvice')}
      </Text>
      {adding && <RateDialog account={account} onClose={() => setAdding(false)} />}
    </Page>
  );
}
