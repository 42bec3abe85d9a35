import { z } from 'zod';

export const countrySchema = z.enum(['NL', 'GB', 'US', 'DE', 'SE', 'DK', 'NO']);
export type Country = z.infer<typeof countrySchema>;

export const unitSchema = z.enum(['km', 'mi']);
export type Unit = z.infer<typeof unitSchema>;

export const currencySchema = z.enum(['EUR', 'GBP', 'USD', 'SEK', 'DKK', 'NOK']);
export type Currency = z.infer<typeof currencySchema>;

export const languageSchema = z.enum(['en-GB', 'en-US', 'nl', 'de', 'sv', 'da', 'nb']);
export type Language = z.infer<typeof languageSchema>;

export interface CountryFacts {
  unit: Unit;
  currency: Currency;
  /** Month and day, `04-06`. */
  taxYearStarts: string;
  language: Language;
}

export const COUNTRIES: Record<Country, CountryFacts> = {
  NL: { unit: 'km', currency: 'EUR', taxYearStarts: '01-01', language: 'nl' },
  GB: { unit: 'mi', currency: 'GBP', taxYearStarts: '04-06', language: 'en-GB' },
  US: { unit: 'mi', currency: 'USD', taxYearStarts: '01-01', language: 'en-US' },
  DE: { unit: 'km', currency: 'EUR', taxYearStarts: '01-01', language: 'de' },
  SE: { unit: 'km', currency: 'SEK', taxYearStarts: '01-01', language: 'sv' },
  DK: { unit: 'km', currency: 'DKK', taxYearStarts: '01-01', language: 'da' },
  NO: { unit: 'km', currency: 'NOK', taxYearStarts: '01-01', language: 'nb' },
};
