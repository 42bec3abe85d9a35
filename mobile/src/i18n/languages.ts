import { type Language, languageSchema } from '@mileage/core/schemas';

export const FALLBACK_LANGUAGE: Language = 'en-GB';

/** Each in its own words, so that a reader finds theirs whatever the app shows. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  'en-GB': 'English (UK)',
  'en-US': 'English (US)',
  nl: 'Nederlands',
  de: 'Deutsch',
  sv: 'Svenska',
  da: 'Dansk',
  nb: 'Norsk',
};

const NEAREST: Record<string, Language> = { en: 'en-GB', no: 'nb', nn: 'nb' };

/** A tag may carry more than language and region: Android sends `en-US-u-mu-celsius`. */
function spokenFor(tag: string): Language | undefined {
  const [base = '', ...subtags] = tag.toLowerCase().split('-');
  if (base === 'en' && subtags.includes('us')) return 'en-US';
  return NEAREST[base] ?? languageSchema.safeParse(base).data;
}

/** The first of the device's languages that the app speaks. */
export function languageFor(tags: readonly string[]): Language {
  return tags.map(spokenFor).find(Boolean) ?? FALLBACK_LANGUAGE;
}
