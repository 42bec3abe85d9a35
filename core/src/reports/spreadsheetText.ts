import { createFormat } from '../format';
import { languageSchema } from '../schemas';

/** Papa's own pattern lets a formula through if it holds a line break. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;
const TRUTH_OR_ERROR =
  /^\s*(true|false|wahr|falsch|waar|onwaar|sant|falskt|sand|falsk|sann|usann|#[\w/]+[!?]?)\s*$/i;
const WORD = /\p{L}+/gu;

/** Letters that stand in a number, a time or an amount: `1e5`, `3 pm`, `20 kr`. */
const PARTS_OF_VALUES = ['e', 't', 'a', 'p', 'am', 'pm', 'kr'];
/** In a value the single letters follow a digit, so `A1` and `P-1042` are codes. */
const CODE = /^\s*[etap][\s-]?\d/i;

const wordsIn = (text: string): string[] => text.toLowerCase().match(WORD) ?? [];

function monthNames(): string[] {
  const months = Array.from({ length: 12 }, (_, index) => `2000-${String(index + 1).padStart(2, '0')}`);
  const names = languageSchema.options.flatMap((language) => {
    const format = createFormat(language, 'km');
    return months.flatMap((month) => wordsIn(`${format.month(month)} ${format.monthShort(month)}`));
  });
  // German Excel has its own short March.
  return [...names, ...names.map((name) => name.slice(0, 3)), 'mrz'];
}

let valueWords: Set<string> | undefined;

function looksLikeValue(text: string): boolean {
  if (!/\d/.test(text)) return TRUTH_OR_ERROR.test(text);
  if (CODE.test(text)) return false;
  const known = (valueWords ??= new Set([...PARTS_OF_VALUES, ...monthNames()]));
  return wordsIn(text).every((word) => known.has(word));
}

/**
 * Quotes do not stop a spreadsheet from running `=1+1`, or from turning `0042` into 42 and `1-2` into a
 * date. An apostrophe in front does.
 */
export const keptAsText = (text: string): string =>
  FORMULA.test(text) || looksLikeValue(text) ? `'${text}` : text;
