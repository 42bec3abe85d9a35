import { type Format, createFormat } from '@mileage/core/format';
import type { Language } from '@mileage/core/schemas';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../hooks/data/useOverview';

export function useAppLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Numbers, dates and money in the app's language, and distances in the profile's unit. */
export function useFormat(): Format {
  return createFormat(useAppLanguage(), useProfile()?.unit ?? 'km');
}
