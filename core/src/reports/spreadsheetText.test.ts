import { expect, it } from 'vitest';
import { keptAsText } from './spreadsheetText';
import { CODES, VALUE_LOOKALIKES } from './testing/lookalikes';

it.each(VALUE_LOOKALIKES)('shields %j from a spreadsheet', (text) => {
  expect(keptAsText(text)).toBe(`'${text}`);
});

it.each([
  ...CODES,
  '',
  'May',
  'Model 3',
  'Marktplatz 3',
  'K-AB 12',
  'P0042 x',
  'Order 1-2',
  '10 May Street',
  'True North',
  '東京 1',
])('leaves %j as it is', (text) => expect(keptAsText(text)).toBe(text));
