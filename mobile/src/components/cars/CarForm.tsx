import { zodResolver } from '@hookform/resolvers/zod';
import { type Vehicle, vehiclePatchSchema } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCall } from '../../hooks/data';
import { showNotice } from '../../services/notices';
import { Button, DiscardGuard, FormError, TextField, useSubmit } from '../ui';

const resolver = zodResolver(vehiclePatchSchema);

export function CarForm({ car: { id, displayName, plate } }: { car: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const call = useCall();
  const form = useForm({ resolver, defaultValues: { displayName, plate } });
  const { control, formState } = form;
  const submit = useSubmit(form, async (body) => {
    await call('updateVehicle', { params: { id }, body });
    form.reset(body);
    showNotice(t('common.saved'));
  });
  return (
    <>
      <TextField control={control} name="displayName" label={t('cars.name')} />
      <TextField
        control={control}
        name="plate"
        kind="code"
        label={t('cars.plate')}
        hint={t('cars.plateHint')}
      />
      <FormError control={control} />
      <Button
        label={t('common.save')}
        busy={formState.isSubmitting}
        disabled={!formState.isDirty}
        onPress={submit}
      />
      <DiscardGuard when={formState.isDirty} />
    </>
  );
}
