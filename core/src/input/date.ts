import { type Language, dateSchema } from '../schemas';
import { type Parsed, tidy } from './parsed';

type Part = string | undefined;

const ORDINAL = /(\d)(st|nd|rd|th|:?[ae])\b/;
const FILLERS = /\b(the|of|den|d\.)(?![a-z])/g;

function dateOf(year: Part = '', month: Part = '', day: Part = ''): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return dateSchema.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

/** The number of a month from its full or short name, in the user's language or in English. */
function monthNumber(word: string, language: Language): Part {
  const months = Array.from({ length: 12 }, (_, month) => Date.UTC(2000, month, 15));
  for (const locale of [language, 'en-GB']) {
    const spellings = (['long', 'short'] as const).map(
      (month) => new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' }),
    );
    const index = months.findIndex((month) =>
      spellings.some((spelling) => spelling.format(month).toLowerCase().startsWith(word)),
    );
    if (index >= 0) return String(index + 1);
  }
  return undefined;
}

/** A date without separators. Eight digits cannot have both a century and a month in fifth place. */
function compactParts(typed: string): string[] | undefined {
  const spellings = [/^(\d\d)(\d\d)(2[01]\d\d)$/, /^(\d{4})(\d\d)(\d\d)$/, /^(\d\d)(\d\d)(\d\d)$/];
  return spellings.map((spelling) => spelling.exec(typed)?.slice(1)).find(Boolean);
}

/** The days that the text can stand for, the user's own order first. */
function readingsOf(typed: string, language: Language): Part[] {
  const parts = compactParts(typed) ?? typed.match(/\d+|[^\d .,/\-–'’]+/g) ?? [];
  if (parts.length !== 3) return [];

  const word = parts.find((part) => /^\D{3,}$/.test(part));
  if (word) {
    const [before, after] = parts.filter((part) => part !== word);
    const [year, day] = before?.length === 4 ? [before, after] : [after, before];
    return [dateOf(year, monthNumber(word, language), day)];
  }

  const [first, second, third] = parts;
  const swedishShortDate = language === 'sv' && /^\d\d-?\d\d-?\d\d$/.test(typed);
  if (first?.length === 4 || swedishShortDate) return [dateOf(first, second, third)];
  const dayFirst = dateOf(third, second, first);
  const monthFirst = dateOf(third, first, second);
  return language === 'en-US' ? [monthFirst, dayFirst] : [dayFirst, monthFirst];
}

/** Reads `2026-03-09`, `9.3.26`, `03/09/2026` or `9 March 2026` as an ISO date. */
export function parseDate(text: string, language: Language): Parsed<string> {
  const typed = tidy(text).replace(ORDINAL, '$1').replace(FILLERS, '').trim();
  if (typed === '') return { fault: 'required' };

  const [value, other = value] = readingsOf(typed, language).filter((date) => date !== undefined);
  if (value === undefined) return { fault: 'date_invalid' };
  // Dots are the European spelling, so the American order cannot be assumed.
  const foreignSpelling = language === 'en-US' && typed.includes('.');
  return foreignSpelling && other !== value ? { fault: 'date_ambiguous' } : { value };
}
