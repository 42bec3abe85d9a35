import { zodResolver } from '@hookform/resolvers/zod';
import { typedDate } from '@mileage/core/input';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCall } from '../../hooks/data';
import type { Account } from '../../hooks/useAccount';
import { useFormat } from '../../i18n';
import { DateField } from '../ui';
import { FormDialog } from '../ui/FormDialog';
import { rateEntrySchema } from './rateEntry';
import { RateField } from './RateField';

export function RateDialog({ account, onClose }: { account: Account; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const call = useCall();
  const { country, currency, unit, typedRates } = account.profile;
  const form = useForm({
    resolver: zodResolver(
      z.object({ rate: rateEntrySchema({ currency, unit }, format), validFrom: typedDate(format.language) }),
    ),
    defaultValues: { rate: { text: '' }, validFrom: format.date(account.today) },
  });

  function save(typed: { rate: string; validFrom: string }): Promise<unknown> {
    const others = typedRates.filter(
      (rate) => rate.validFrom !== typed.validFrom || rate.country !== country,
    );
    return call('updateProfile', {
      body: { typedRates: [...others, { ...typed, country, currency, unit }] },
    });
  }

  return (
    <FormDialog title={t('rates.add')} form={form} onSave={save} onClose={onClose}>
      <RateField control={form.control} name="rate" units={account.profile} />
      <DateField control={form.control} name="validFrom" label={t('rates.validFrom')} />
    </FormDialog>
  );
}
