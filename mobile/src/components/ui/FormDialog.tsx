import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FormError } from './fields';
import { useSubmit } from './useSubmit';

interface FormDialogProps<Values extends FieldValues, Parsed> {
  title: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  saveLabel?: string;
  /** The dialog closes when this succeeds. */
  onSave: (values: Parsed) => unknown;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog<Values extends FieldValues, Parsed>(
  props: FormDialogProps<Values, Parsed>,
): ReactElement {
  const { title, form, saveLabel, onSave, onClose, children } = props;
  const { t } = useTranslation();
  const submit = useSubmit(form, async (values) => {
    await onSave(values);
    onClose();
  });
  const actions = (
    <>
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button label={saveLabel ?? t('common.save')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Dialog
      visible
      title={title}
      onClose={onClose}
      failure={<FormError control={form.control} />}
      actions={actions}
    >
      {children}
    </Dialog>
  );
}
