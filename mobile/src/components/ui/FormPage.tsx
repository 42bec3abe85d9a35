import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { FormError } from './fields';
import { Page } from './Page';

interface FormPageProps<Values extends FieldValues, Parsed> {
  title: string;
  back: Href;
  form: UseFormReturn<Values, unknown, Parsed>;
  onSave: () => unknown;
  children: ReactNode;
}

/** Keeps Save, and why it failed, in view, and asks before typed text is left behind. */
export function FormPage<Values extends FieldValues, Parsed>(
  props: FormPageProps<Values, Parsed>,
): ReactElement {
  const { title, back, form, onSave, children } = props;
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = form.formState;
  const footer = (
    <>
      <FormError control={form.control} pointsToFields />
      <Button label={t('common.save')} busy={isSubmitting} onPress={onSave} />
    </>
  );
  return (
    <Page title={title} back={back} footer={footer}>
      {children}
      <DiscardGuard when={isDirty && !isSubmitting} />
    </Page>
  );
}
