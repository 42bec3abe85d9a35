import type { Overview } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountrySetup } from '../../hooks/useCountrySetup';
import { useFormat } from '../../i18n';
import { rateOrigin } from '../rates/rateWords';
import { SignOutButton } from '../settings/SignOutButton';
import { Button, FormError, Page, Text, TextField } from '../ui';
import { CountryFields } from './CountryFields';

export function CountryStep({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, locality, official, choose, save } = useCountrySetup(overview);
  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        label={t('common.continue')}
        disabled={!locality}
        busy={form.formState.isSubmitting}
        onPress={save}
      />
    </>
  );

  return (
    <Page title={t('setup.title')} footer={footer}>
      <Text tone="muted">{t('setup.intro')}</Text>
      <CountryFields value={locality} onChange={choose} />
      {locality && official ? (
        <TextField
          control={form.control}
          name="rate"
          kind="decimal"
          label={t('rates.rate')}
          suffix={`${locality.currency}/${locality.unit}`}
          hint={
            official.currency === locality.currency
              ? `${rateOrigin(official, format)} ${t('rates.companyCar')}`
              : t('rates.companyCar')
          }
        />
      ) : (
        <SignOutButton />
      )}
    </Page>
  );
}
