import { describe, expect, it } from 'vitest';
import { parseTime } from './time';

describe('parseTime', () => {
  it.each([
    ...['7:30', '07.30', '0730', '730', '7,30', '7h30', '7 30', 'kl. 7.30', '7:30 Uhr', '07:30:00'].map(
      (text) => [text, '07:30'],
    ),
    ['7', '07:00'],
    ['17', '17:00'],
    ['1730', '17:30'],
    ['7 pm', '19:00'],
    ['7:30\u202fP.M.', '19:30'],
    ['12am', '00:00'],
    ['12 pm', '12:00'],
    ['24:00', '00:00'],
    ['7.30pm', '19:30'],
    ['7 Uhr 30', '07:30'],
    ['00:30am', '00:30'],
    ['23:30pm', '23:30'],
    ['12 Midnight', '00:00'],
    ['noon', '12:00'],
  ])('reads %j as %s', (text, value) => expect(parseTime(text)).toEqual({ value }));

  it.each(['25', '24:01', '7:60', '7.5', '13 am', '0 pm', 'noonish', '12345'])('refuses %j', (text) =>
    expect(parseTime(text)).toEqual({ fault: 'time_invalid' }),
  );
});
