import type { Language } from '@mileage/core/schemas';
import type { Dictionary, Overrides } from '../dictionary';
import { da } from './da';
import { de } from './de';
import { en } from './en';
import { enUS } from './enUS';
import { nb } from './nb';
import { nl } from './nl';
import { sv } from './sv';

export const DICTIONARIES: { [L in Language]: L extends 'en-US' ? Overrides : Dictionary } = {
  'en-GB': en,
  'en-US': enUS,
  nl,
  de,
  sv,
  da,
  nb,
};
