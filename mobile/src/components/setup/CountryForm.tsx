import { zodResolver } from '@hookform/resolvers/zod';
import { typedDate } from '@mileage/core/input';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCall } from '../../hooks/data';
import type { Account } from '../../hooks/useAccount';
import { useFormat } from '../../i18n';
import { Card, Choices, DateField, useGoBack, useSubmit } from '../ui';
import { FormPage } from '../ui/FormPage';
import { CountryFields, type Locality } from './CountryFields';

export function CountryForm({ account: { profile, today } }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const call = useCall();
  const goBack = useGoBack('/settings');
  const [moved, setMoved] = useState(true);
  const { country, unit, currency } = profile;
  const form = useForm({
    resolver: zodResolver(
      z.object({
        locality: z.custom<Locality>(),
        countryFrom: moved ? typedDate(format.language) : z.string(),
      }),
    ),
    defaultValues: { locality: { country, unit, currency }, countryFrom: format.date(today) },
  });
  const { field } = useController({ control: form.control, name: 'locality' });
  const save = useSubmit(form, async ({ locality, countryFrom }) => {
    const change = locality.country === country ? {} : { countryFrom: moved ? countryFrom : null };
    await call('updateProfile', { body: { ...locality, ...change } });
    goBack();
  });

  return (
    <FormPage title={t('setup.change.title')} back="/settings" form={form} onSave={save}>
      <CountryFields value={field.value} onChange={field.onChange} />
      {field.value.country !== country && (
        <Card>
          <Choices
            label={t('setup.change.reason')}
            hint={t(moved ? 'setup.change.movedHint' : 'setup.change.correctedHint')}
            options={[
              { value: true, label: t('setup.change.moved') },
              { value: false, label: t('setup.change.corrected') },
            ]}
            value={moved}
            onChange={setMoved}
          />
          {moved && <DateField control={form.control} name="countryFrom" label={t('setup.change.movedOn')} />}
        </Card>
      )}
    </FormPage>
  );
}
