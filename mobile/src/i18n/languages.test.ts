import { expect, it } from 'vitest';
import { languageFor } from './languages';

it.each([
  [['en-US'], 'en-US'],
  [['en-NL', 'nl-NL'], 'en-GB'],
  [['fr-FR', 'de-CH', 'en-US'], 'de'],
  [['de-AT'], 'de'],
  [['nl-BE', 'fr-BE'], 'nl'],
  [['nb-NO'], 'nb'],
  [['no'], 'nb'],
  [['nn-NO'], 'nb'],
  [['en-US-u-mu-celsius'], 'en-US'],
  [['en-Latn-US'], 'en-US'],
  [['en-us'], 'en-US'],
  [['fr'], 'en-GB'],
  [['ja-JP'], 'en-GB'],
  [[], 'en-GB'],
])('speaks to a device set to %j in %s', (tags, language) => {
  expect(languageFor(tags)).toBe(language);
});
