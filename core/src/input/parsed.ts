import type { InputFault } from '../schemas';

/** What typed text means, or why it means nothing certain. */
export type Parsed<T> = { value: T; fault?: undefined } | { value?: undefined; fault: InputFault };

/** Lower case, with full-width digits and every kind of space made plain. */
export function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
