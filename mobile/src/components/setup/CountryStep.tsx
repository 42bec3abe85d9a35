import type { Overview } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountrySetup } from '../../hooks/useCountrySetup';
import { useFormat } from '../../i18n';
import { RateField } from '../rates/RateField';
import { rateOrigin } from '../rates/rateWords';
import { SignOutButton } from '../settings/SignOutButton';
import { Banner, Button, FormError, Page, Text, TextField } from '../ui';
import { CountryFields } from './CountryFields';

export function CountryStep({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, locality, official, choose, save } = useCountrySetup(overview);
  const { errors, dirtyFields, isSubmitting } = form.formState;
  const footer = (
    <>
      <FormError control={form.control} pointsToFields />
      <Button label={t('common.continue')} disabled={!locality} busy={isSubmitting} onPress={save} />
    </>
  );

  return (
    <Page title={t('setup.title')} footer={footer}>
      {overview.profileDamaged && <Banner tone="error" text={t('setup.damaged')} />}
      <Text tone="muted">{t('setup.intro')}</Text>
      <CountryFields value={locality} onChange={choose} />
      {locality && official ? (
        <RateField
          control={form.control}
          name="rate"
          units={locality}
          hint={official.currency === locality.currency ? rateOrigin(official, format) : undefined}
        />
      ) : (
        <SignOutButton />
      )}
      {/* Asked for only where the device's own zone was refused. */}
      {(errors.timeZone || dirtyFields.timeZone) && (
        <TextField control={form.control} name="timeZone" label={t('settings.profile.timeZone')} />
      )}
    </Page>
  );
}
