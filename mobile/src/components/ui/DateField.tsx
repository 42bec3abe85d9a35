import { parseDate } from '@mileage/core/input';
import type { Language } from '@mileage/core/schemas';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DatePickerModal,
  type TranslationsType,
  da,
  de,
  en,
  enGB,
  nl,
  noNO,
  registerTranslation,
  sv,
} from 'react-native-paper-dates';
import { useFormat, useAppLanguage } from '../../i18n';
import { IconButton } from './Button';
import { type FieldProps, TextField } from './fields';

const CALENDAR_TEXTS: Record<Language, TranslationsType> = {
  'en-GB': enGB,
  'en-US': en,
  nl,
  de,
  sv,
  da,
  nb: noNO,
};
for (const [language, texts] of Object.entries(CALENDAR_TEXTS)) registerTranslation(language, texts);

/** Holds the date as text, typed or picked. Read it with `typedDate`. */
export function DateField<Values extends FieldValues, Parsed>(
  props: FieldProps<Values, Parsed>,
): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const format = useFormat();
  const { field } = useController({ control: props.control, name: props.name });
  const [picking, setPicking] = useState(false);
  const typed = parseDate(field.value ?? '', language).value;

  function pick({ date }: { date?: Date }): void {
    setPicking(false);
    if (date) field.onChange(format.date(lightFormat(date, 'yyyy-MM-dd')));
  }

  // In words, so that a day taken for a month is seen before it is saved.
  const hint = [typed && format.day(typed), props.hint].filter(Boolean).join('\n');
  const calendarLabel = t('common.pickDate', { field: props.label });
  return (
    <>
      <TextField
        {...props}
        kind="time"
        hint={hint}
        trailing={
          <IconButton
            icon="calendar-outline"
            tone="accent"
            label={calendarLabel}
            onPress={() => setPicking(true)}
          />
        }
      />
      {picking && (
        <DatePickerModal
          visible
          mode="single"
          locale={language}
          label={props.label}
          date={typed ? parseISO(typed) : undefined}
          startYear={2000}
          endYear={2100}
          startWeekOnMonday={language !== 'en-US'}
          onConfirm={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}
