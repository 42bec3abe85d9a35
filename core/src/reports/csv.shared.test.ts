import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, expect, it } from 'vitest';
import { buildCsv } from './buildFile';
import { defaultDialect } from './csv';
import { aReport, tripChain } from './testing/aReport';
import { CODES, VALUE_LOOKALIKES } from './testing/lookalikes';

const folder = mkdtempSync(join(tmpdir(), 'csv-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** The cells of each row below the head, as LibreOffice understood them. */
function openInLibreOffice(text: string, separator: string, windowsLocale: number) {
  writeFileSync(join(folder, 'log.csv'), text);
  // Separator, quote, no character set (the byte order mark must say it), first line, column types,
  // locale, quoted is not forced to text, dates are detected, and last: formulas are evaluated.
  const options = `${separator.charCodeAt(0)},34,,1,,${windowsLocale},false,true,,,,,true`;
  execFileSync(
    'soffice',
    [
      `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`,
      '--headless',
      `--infilter=CSV:${options}`,
      '--convert-to',
      'fods',
      'log.csv',
    ],
    { cwd: folder, stdio: 'ignore' },
  );
  return readFileSync(join(folder, 'log.fods'), 'utf8')
    .split('<table:table-row')
    .slice(2)
    .map((row) =>
      row
        .split('<table:table-cell')
        .slice(1)
        .map((cell) => ({
          type: cell.includes('table:formula') ? 'formula' : /office:value-type="(\w+)"/.exec(cell)?.[1],
          value: (/office:(?:date-)?value="(.*?)"/.exec(cell) ?? /<text:p>(.*?)<\/text:p>/.exec(cell))?.[1],
        })),
    );
}

it.each([
  { country: 'DE', separator: ';', locale: 1031, figures: ['10000', '11042.317', '1042.317'] },
  { country: 'US', separator: ',', locale: 1033, figures: ['6213.712', '6861.378', '647.666'] },
] as const)('LibreOffice opens the CSV for $country', ({ country, separator, locale, figures }) => {
  const trips = tripChain([
    { km: 1042.317, note: '=1+1', client: 'Müller; £5, €6' },
    ...[...VALUE_LOOKALIKES, ...CODES].map((note) => ({ km: 1, note })),
  ]);
  const { text } = buildCsv(aReport(country, { trips }), defaultDialect(country));

  const [cells = [], ...others] = openInLibreOffice(text, separator, locale);

  expect(cells[0]).toEqual({ type: 'date', value: '2026-03-09' });
  expect(cells.slice(6, 9)).toEqual(figures.map((value) => ({ type: 'float', value })));
  expect(cells.slice(9, 14)).toEqual(
    ['Gießereistraße 8, Köln', 'Søndre Kaj 5, Århus', 'Business', '&apos;=1+1', 'Müller; £5, €6'].map(
      (value) => ({
        type: 'string',
        value,
      }),
    ),
  );
  expect(others.map((row) => row[12])).toEqual(
    [...VALUE_LOOKALIKES.map((note) => `&apos;${note}`), ...CODES].map((value) => ({
      type: 'string',
      value,
    })),
  );
});
