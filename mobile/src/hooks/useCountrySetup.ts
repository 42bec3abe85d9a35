import { zodResolver } from '@hookform/resolvers/zod';
import { taxYearOf, taxYearStart } from '@mileage/core/calendar';
import { typedDecimal } from '@mileage/core/input';
import { type Overview, mileageRateSchema } from '@mileage/core/schemas';
import { type RateInForce, officialRateOn } from '@mileage/core/totals';
import { useState } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { Locality } from '../components/setup/CountryFields';
import { useSubmit } from '../components/ui';
import { useFormat } from '../i18n';
import { deviceTimeZone } from '../services/deviceTimeZone';
import { useCall } from './data';

interface CountrySetup {
  form: UseFormReturn<{ rate: string }>;
  locality: Locality | undefined;
  official: RateInForce | undefined;
  choose(locality: Locality): void;
  save(): Promise<void>;
}

export function useCountrySetup({ today, officialRates }: Overview): CountrySetup {
  const call = useCall();
  const format = useFormat();
  const [locality, setLocality] = useState<Locality>();
  const official = locality && officialRateOn(today, locality.country, officialRates);
  const form = useForm({
    resolver: zodResolver(z.object({ rate: typedDecimal(mileageRateSchema, locality?.unit) })),
    defaultValues: { rate: '' },
  });

  function choose(chosen: Locality): void {
    setLocality(chosen);
    const { rate, currency } = officialRateOn(today, chosen.country, officialRates);
    // The official figure is in the country's currency, and must not pass for one in another.
    form.reset({ rate: currency === chosen.currency ? format.editable(rate) : '' });
  }

  const save = useSubmit(form, async ({ rate }) => {
    if (!locality) return;
    const keepsTable = official?.currency === locality.currency && Number(rate) === Number(official.rate);
    const validFrom = taxYearStart(taxYearOf(today, locality.country), locality.country);
    const typedRates = keepsTable ? [] : [{ ...locality, rate, validFrom }];
    await call('updateProfile', {
      body: { ...locality, typedRates, timeZone: deviceTimeZone(), language: format.language },
    });
  });

  return { form, locality, official, choose, save };
}
