import { describe, expect, it } from 'vitest';
import { parseDate } from '../input';
import { parseDecimal } from '../input/decimal';
import { parseTime } from '../input/time';
import { COUNTRIES, type Country, languageSchema } from '../schemas';
import { createFormat } from './createFormat';

const spaced = (text: string) => text.replace(/\s/g, ' ');
const german = createFormat('de', 'km');
const american = createFormat('en-US', 'mi');

describe('createFormat', () => {
  it.each<[Country, string, string]>([
    ['NL', '09-03-2026', '€ 1.234,50'],
    ['GB', '09/03/2026', '£1,234.50'],
    ['US', '03/09/2026', '$1,234.50'],
    ['DE', '09.03.2026', '1.234,50 €'],
    ['SE', '2026-03-09', '1 234,50 kr'],
    ['DK', '09.03.2026', '1.234,50 kr.'],
    ['NO', '09.03.2026', '1 234,50 kr'],
  ])('writes dates and money as %s does', (country, date, money) => {
    const { language, unit, currency } = COUNTRIES[country];
    const format = createFormat(language, unit);
    expect(format.date('2026-03-09')).toBe(date);
    expect(spaced(format.money({ amount: '1234.5', currency }))).toBe(money);
  });

  it("shows distance in the user's unit, halves rounded up and no negative zero", () => {
    expect(spaced(american.distance(16_093.44))).toBe('10,000.0 mi');
    expect(spaced(german.distance(1.45))).toBe('1,5 km');
    expect(spaced(german.distance(-0.01))).toBe('0,0 km');
  });

  it('keeps every decimal of a price', () => {
    expect(american.price('0.725', 'USD')).toBe('$0.725');
    expect(american.price('0.7', 'USD')).toBe('$0.70');
  });

  it("reads the clock by the record's offset", () => {
    expect(german.dateTime('2026-12-31T23:30:00.000Z', 60)).toBe('01.01.2027 00:30');
    expect(spaced(american.time('2026-12-31T23:30:00.000Z', -300))).toBe('6:30 PM');
  });

  it('names months and weekdays', () => {
    expect(german.month('2026-03')).toBe('März 2026');
    expect([american.weekday(1), american.weekday(7)]).toEqual(['Mon', 'Sun']);
  });

  it.each(languageSchema.options)('fills a form in %s with text that reads back the same', (language) => {
    const format = createFormat(language, 'km');
    expect(parseDecimal(format.editable('10020.5')).value).toBe('10020.5');
    expect(parseDate(format.date('2026-03-09'), language).value).toBe('2026-03-09');
    expect(parseTime(format.timeOfDay('19:05')).value).toBe('19:05');
  });
});
