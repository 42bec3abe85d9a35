// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { FALLBACK_LANGUAGE } from './languages';
import { DICTIONARIES } from './locales';

export const i18n = i18next;

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(DICTIONARIES).map(([language, translation]) => [language, { translation }]),
  ),
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});
