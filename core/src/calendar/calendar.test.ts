import { expect, test } from 'vitest';
import {
  isInDailyWindow,
  latestStarted,
  localDate,
  localMinutes,
  localWeekday,
  monthRange,
  monthsIn,
  shiftDate,
  shiftMonth,
  startOfLocalDay,
  taxYearOf,
  taxYearRange,
  toInstant,
} from '.';

test('day, time and weekday follow the offset', () => {
  const at = '2026-12-31T23:30:00Z';
  expect([localDate(at, 60), localMinutes(at, 60), localWeekday(at, 60)]).toEqual(['2027-01-01', 30, 5]);
  expect([localDate(at, -300), localMinutes(at, -300), localWeekday(at, -300)]).toEqual([
    '2026-12-31',
    1110,
    4,
  ]);
  expect(localWeekday('2026-03-08T12:00:00Z', 0)).toBe(7);
  expect(toInstant(startOfLocalDay('2027-01-01', 60))).toBe('2026-12-31T23:00:00.000Z');
});

test('a window includes its start, excludes its end and wraps midnight', () => {
  const inside = (from: string, to: string) =>
    [0, 359, 360, 1319, 1320, 1439].filter((minutes) => isInDailyWindow(minutes, from, to));
  expect(inside('06:00', '22:00')).toEqual([360, 1319]);
  expect(inside('22:00', '06:00')).toEqual([0, 359, 1320, 1439]);
  expect(inside('22:00', '00:00')).toEqual([1320, 1439]);
});

test('the British tax year turns on 6 April, and the others at New Year', () => {
  expect([taxYearOf('2026-04-05', 'GB'), taxYearOf('2026-04-06', 'GB')]).toEqual([2025, 2026]);
  expect(taxYearRange(2026, 'GB')).toEqual({ from: '2026-04-06', to: '2027-04-05' });
  expect(taxYearOf('2026-01-01', 'NL')).toBe(2026);
  expect(taxYearRange(2026, 'NL')).toEqual({ from: '2026-01-01', to: '2026-12-31' });
});

test('days and months cross years and leap days', () => {
  expect(shiftDate('2028-03-01', -1)).toBe('2028-02-29');
  expect(shiftMonth('2026-01', -1)).toBe('2025-12');
  expect(monthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(monthsIn({ from: '2026-11-30', to: '2027-01-01' })).toEqual(['2026-11', '2026-12', '2027-01']);
  expect(monthsIn({ from: '2026-11-30', to: '2026-01-01' })).toEqual([]);
});

test('the row in force is the latest that has started', () => {
  const rows = [{ validFrom: '2026-06-01' }, { validFrom: '2026-01-01' }];
  const found = ['2025-12-31', '2026-05-31', '2026-06-01'].map((date) => latestStarted(rows, date));
  expect(found).toEqual([undefined, rows[1], rows[0]]);
});
