import type { Language } from '@mileage/core/schemas';
import type { Dictionary, Overrides } from '../dictionary';
import { en } from './en';
import { enUS } from './enUS';

export const DICTIONARIES: Partial<Record<Language, Dictionary | Overrides>> = { 'en-GB': en, 'en-US': enUS };
