import type { Language } from '@mileage/core/schemas';
import type { Dictionary, Overrides } from '../dictionary';
import { en } from './en';
import { enUS } from './enUS';

export const DICTIONARIES: { [L in Language]?: L extends 'en-US' ? Overrides : Dictionary } = {
  'en-GB': en,
  'en-US': enUS,
};
