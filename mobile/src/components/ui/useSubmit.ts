import { Refusal } from '@mileage/core/schemas';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { errorText } from '../../i18n';

/** Validates and saves. A failure keeps what was typed, and shows beside its field or in `FormError`. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (values: Parsed) => unknown,
): () => Promise<void> {
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const faults = error instanceof Refusal ? (error.fields ?? []) : [];
      const placed = faults.filter(({ field }) => field in form.getValues());
      for (const { field, fault } of placed) form.setError(field as FieldPath<Values>, { message: fault });
      if (placed.length === 0) form.setError('root', { message: errorText(error) });
    }
  });
  // Read while rendering: react-hook-form only tracks the state that a render has asked for.
  const { isSubmitting } = form.formState;
  return async () => {
    if (!isSubmitting) await submit();
  };
}
