import { describe, expect, it } from 'vitest';
import type { Language } from '../schemas';
import { parseDate } from './date';

describe('parseDate', () => {
  it.each<[string, Language]>([
    ['2026-03-09', 'en-US'],
    ['2026/3/9', 'de'],
    ['20260309', 'nl'],
    [' 9. 3. 2026 ', 'de'],
    ['9.3.26', 'nb'],
    ['09-03-2026', 'nl'],
    ['09/03/2026', 'en-GB'],
    ['03/09/2026', 'en-US'],
    ['26-03-09', 'sv'],
    ['9/3 2026', 'sv'],
    ['9th March 2026', 'en-GB'],
    ['Mar. 9, 2026', 'en-US'],
    ['9. MÄRZ 2026', 'de'],
    ['9 mrt 2026', 'nl'],
    ['9 march 2026', 'da'],
    ['the 9th of March 2026', 'en-GB'],
    ["9 Mar '26", 'en-GB'],
    ['9mar2026', 'en-GB'],
    ['den 9:e mars 2026', 'sv'],
    ['d. 9. marts 2026', 'da'],
    ['09032026', 'nl'],
    ['03092026', 'en-US'],
    ['090326', 'da'],
    ['260309', 'sv'],
  ])('reads %j in %s as 9 March', (text, language) =>
    expect(parseDate(text, language)).toEqual({ value: '2026-03-09' }),
  );

  it('takes the foreign order where only that gives a date', () => {
    expect(parseDate('25/03/2026', 'en-US')).toEqual({ value: '2026-03-25' });
    expect(parseDate('03/25/2026', 'de')).toEqual({ value: '2026-03-25' });
  });

  it('names a European spelling in American English ambiguous', () => {
    expect(parseDate('09.03.2026', 'en-US')).toEqual({ fault: 'date_ambiguous' });
    expect(parseDate('03.03.2026', 'en-US')).toEqual({ value: '2026-03-03' });
  });

  it.each(['29.02.2026', '2026-13-01', '9.3.', '9.3.202', '9 Smarch 2026', '1999-12-31'])(
    'refuses %j',
    (text) => expect(parseDate(text, 'de')).toEqual({ fault: 'date_invalid' }),
  );
});
