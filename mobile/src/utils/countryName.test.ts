import { afterEach, expect, it, vi } from 'vitest';
import { countryName } from './countryName';

afterEach(() => vi.unstubAllGlobals());

it("names a country in the reader's language", () => {
  expect(countryName('FI', 'de')).toBe('Finnland');
});

it('gives flag and code where the engine has no names', () => {
  vi.stubGlobal('Intl', {});
  expect(countryName('FI', 'de')).toBe('🇫🇮 FI');
});
