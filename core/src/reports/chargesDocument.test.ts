import { describe, expect, it } from 'vitest';
import { aPeriod, aSession } from '../charging/testing/aSession';
import { buildCsv, buildPdfSource } from './buildFile';
import { aReport } from './testing/aReport';
import { csvRows, printedRows } from './testing/reading';

const charges = [
  aSession('2026-02-27T23:00', { energyWh: 5_125, timesEstimated: true }),
  aSession('2026-03-09T01:00'),
  aSession('2026-03-10T12:00', { energyWh: 31_000, fastCharger: true }),
  aSession('2026-03-11T18:00', { energyWh: 10_500 }),
];
const report = aReport('DE', { charges }, { subject: 'charging' });
report.account.pricePeriods = [aPeriod({ validFrom: '2026-03-01' })];

describe('the home charging report', () => {
  it('has a CSV row for each home session, with a blank cost where there is no price', () => {
    const rows = csvRows(buildCsv(report, 'semicolon').text);
    expect(rows.map((row) => Object.values(row).slice(6))).toEqual([
      ['5,125', '', '', '', 'No price', 'Time estimated'],
      ['20', '0,10', '2,00', 'EUR', 'Off-peak', ''],
      ['10,5', '0,30', '3,15', 'EUR', 'Normal', ''],
    ]);
  });

  it('prints monthly totals, and says what they leave out', () => {
    const { html } = buildPdfSource(report);
    expect(printedRows(html, 'Totals by month')).toEqual([
      ['February 2026', '1', '5.125', ''],
      ['March 2026', '2', '30.500', '€5.15'],
      ['Total', '3', '35.625', '€5.15'],
    ]);
    expect(printedRows(html, 'Sessions')[0]?.[1]).toBe('≈23:00 – ≈28/02/2026 01:00');
    expect(html).toContain('Sessions without a price, left out of the cost: 1');
    expect(html).toContain('31.00\u00a0kWh');
  });
});
