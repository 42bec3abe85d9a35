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

/** The first of the device's languages that the app speaks. */
export function languageFor(tags: readonly string[]): Language {
  const spoken = tags
    .flatMap((tag) => {
      const [base = ''] = tag.split('-');
      return [tag, NEAREST[base] ?? base];
    })
    .map((candidate) => languageSchema.safeParse(candidate).data);
  return spoken.find(Boolean) ?? FALLBACK_LANGUAGE;
}
