import { expect, it } from 'vitest';
import type { Vehicle } from '../schemas';
import { coverageNotes } from './coverage';
import { aReport, tripChain } from './testing/aReport';

function notesFor(from: string, to: string, car: Partial<Vehicle> = {}) {
  const report = aReport('DE', { trips: tripChain([{ km: 1 }]) }, { range: { from, to } });
  Object.assign(report.account.vehicles[0]!, { lastReadingAt: '2026-06-15T12:00:00.000Z', ...car });
  return coverageNotes(report);
}

it('says when the log begins after the period does', () => {
  expect(notesFor('2026-01-01', '2026-12-31')).toEqual(['Model 3 · First day of the log: 09/03/2026']);
  expect(notesFor('2026-04-01', '2026-12-31')).toEqual([]);
});

it.each<Partial<Vehicle>>([
  { linkState: 'revoked' },
  { linkState: 'unlinked' },
  { pollState: 'error' },
  { notice: 'subscription_lapsed' },
])('says when the log breaks off within the period: %j', (car) => {
  expect(notesFor('2026-04-01', '2026-12-31', car)).toEqual([
    expect.stringContaining('last reading: 15/06/2026'),
  ]);
  expect(notesFor('2026-04-01', '2026-05-31', car)).toEqual([]);
});

it('finds nothing amiss with a car that has only slept since', () => {
  expect(notesFor('2026-04-01', '2026-12-31', { pollState: 'asleep' })).toEqual([]);
});
