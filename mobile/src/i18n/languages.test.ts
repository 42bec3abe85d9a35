import { expect, it } from 'vitest';
import { languageFor } from './languages';

it.each([
  [['en-US'], 'en-US'],
  [['en-NL', 'nl-NL'], 'en-GB'],
  [['fr-FR', 'de-CH', 'en-US'], 'de'],
  [['nn-NO'], 'nb'],
  [['ja-JP'], 'en-GB'],
  [[], 'en-GB'],
])('speaks to a device set to %j in %s', (tags, language) => {
  expect(languageFor(tags)).toBe(language);
});
