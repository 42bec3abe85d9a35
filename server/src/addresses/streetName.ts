import { crc32 } from 'node:zlib';
import { readingsOf } from './abbreviations';
import { typoForms, wordingsOf } from './words';

/** All that a street name may be typed as: `exact` without a typo, `loose` with one. */
export interface Spellings {
  exact: Set<string>;
  loose: Set<string>;
}

export function spellingsOfWords(...wordings: string[][]): Spellings {
  const exact = wordings.flatMap(readingsOf);
  return { exact: new Set(exact), loose: new Set(exact.flatMap(typoForms)) };
}

export function spellingsOfStreet(street: string): Spellings {
  return spellingsOfWords(...wordingsOf(street));
}

/** As 32-bit integers. A collision only fetches a street that the comparison then drops. */
export function hashesOf({ loose }: Spellings): number[] {
  return [...loose].map((spelling) => crc32(spelling) | 0);
}

function overlap(first: Set<string>, second: Set<string>): boolean {
  return [...first].some((spelling) => second.has(spelling));
}

export function compareSpellings(typed: Spellings, known: Spellings): 'same' | 'typo' | null {
  if (overlap(typed.exact, known.exact)) return 'same';
  return overlap(typed.loose, known.loose) ? 'typo' : null;
}
