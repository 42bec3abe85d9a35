import type { Currency, Unit } from '../schemas';

/** What a field counts, or what its price is for. */
export type Measure = Unit | 'm' | 'kWh';

const atEnd = (words: string): RegExp => new RegExp(` ?(/|per|pro|pr\\.?|a)? ?(?<![a-z])(${words})\\.?$`);

/** No field is in the Scandinavian `mil` of 10 km, in which Swedes know their rate. */
const MEASURE_WORDS: Record<Measure | 'mil', RegExp> = {
  kWh: atEnd('kwh'),
  km: atEnd('kms?|kilomet(er|re)[sn]?'),
  mi: atEnd('mi|miles?|meilen?|mijl(en)?'),
  m: atEnd('m|met(er|re)[sn]?'),
  mil: atEnd('mil'),
};

/** Takes `km` or `per mile` off the end of tidied text. */
export function splitMeasure(typed: string): { amount: string; measure?: string } {
  const [measure, words] = Object.entries(MEASURE_WORDS).find(([, known]) => known.test(typed)) ?? [];
  return { amount: words ? typed.replace(words, '') : typed, measure };
}

interface MoneyMarks {
  whole: string[];
  hundredths: string[];
}

const CENTS = ['c', 'ct', 'cent', 'cents', '¢'];

const crowns = (code: string): MoneyMarks => ({
  whole: [code, 'kr', 'krona', 'kronor', 'krone', 'kroner'],
  hundredths: ['øre', 'öre', 'ore'],
});

export const MONEY_MARKS: Record<Currency, MoneyMarks> = {
  EUR: { whole: ['€', 'eur', 'euro', 'euros'], hundredths: [...CENTS, 'eurocent'] },
  GBP: { whole: ['£', 'gbp', 'pound', 'pounds'], hundredths: ['p', 'pence'] },
  USD: { whole: ['$', 'us$', 'usd', 'dollar', 'dollars'], hundredths: CENTS },
  SEK: crowns('sek'),
  DKK: crowns('dkk'),
  NOK: crowns('nok'),
};

export const isMarkOf = (mark: string, { whole, hundredths }: MoneyMarks): boolean =>
  whole.includes(mark) || hundredths.includes(mark);
