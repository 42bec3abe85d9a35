import type { Language, Unit } from '../schemas';
import { type DateFormat, dateFormat } from './dates';
import { type NumberFormat, numberFormat } from './numbers';
import { remember } from './remember';

export interface Format extends NumberFormat, DateFormat {
  language: Language;
  unit: Unit;
}

const formats = remember((language: Language) =>
  remember((unit: Unit): Format => ({
    language,
    unit,
    ...numberFormat(language, unit),
    ...dateFormat(language),
  })),
);

/** The same object for the same arguments, so it is safe among a hook's dependencies. */
export const createFormat = (language: Language, unit: Unit): Format => formats(language)(unit);
