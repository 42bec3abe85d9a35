import { afterAll, afterEach, expect, it } from 'vitest';
import { startOctopusSimulator } from '.';
import type { Row } from './tariffs';

const octopus = await startOctopusSimulator({ clock: { now: () => Date.parse('2026-04-10T12:00:00Z') } });
afterEach(() => void (octopus.failure = undefined));
afterAll(() => octopus.close());

const urlOf = (code: string, query = '', kind = 'standard') =>
  `${octopus.env.OCTOPUS_URL}/v1/products/${code.slice(5, -2)}/electricity-tariffs/${code}/${kind}-unit-rates/?${query}`;
const pageAt = async (url: string) =>
  (await (await fetch(url)).json()) as { count: number; next: string | null; results: Row[] };
const rows = async (...request: Parameters<typeof urlOf>) => (await pageAt(urlOf(...request))).results;

const GO = 'E-1R-GO-VAR-22-10-14-A';

it("keeps Go's cheap hours at 00:30-05:30 London time across the clock change", async () => {
  const found = await rows(GO, 'period_from=2026-03-28T01:00:00Z&period_to=2026-03-30T01:00:00Z');
  expect(
    found.filter((row) => row.value_inc_vat === 9.45).map((row) => [row.valid_from, row.valid_to]),
  ).toEqual([
    ['2026-03-29T23:30:00Z', '2026-03-30T04:30:00Z'],
    ['2026-03-29T00:30:00Z', '2026-03-29T04:30:00Z'],
    ['2026-03-28T00:30:00Z', '2026-03-28T05:30:00Z'],
  ]);
});

it.each([GO, 'E-1R-INTELLI-VAR-24-10-29-H'])('pages through %s with no gap, newest first', async (code) => {
  const all: Row[] = [];
  for (let url: string | null = urlOf(code); url;) {
    const page = await pageAt(url);
    all.push(...page.results);
    url = page.next;
  }
  expect(all.length).toBeGreaterThan(900);
  expect(all.slice(1).map((row) => row.valid_to)).toEqual(all.slice(0, -1).map((row) => row.valid_from));
});

it('gives a flat tariff once per payment method, open-ended', async () => {
  const current = await rows('E-1R-VAR-22-11-01-C', 'period_from=2026-02-01T00:00:00Z');
  expect(current.map((row) => [row.payment_method, row.value_inc_vat, row.valid_to])).toEqual([
    ['NON_DIRECT_DEBIT', 27.3, null],
    ['DIRECT_DEBIT', 26.25, null],
  ]);
});

it('caps a page of Agile at 1,500 half hours, some below zero', async () => {
  const found = await rows('E-1R-AGILE-24-10-01-C', 'page_size=9999');
  expect(found).toHaveLength(1500);
  expect(Math.min(...found.map((row) => row.value_inc_vat))).toBeLessThan(0);
});

it('has only day and night rates for Economy 7 and the newer Intelligent Go', async () => {
  expect((await fetch(urlOf('E-2R-VAR-22-11-01-A'))).status).toBe(400);
  expect(await rows('E-1R-IOG-SMB-VAR-24-10-29-H')).toEqual([]);
  expect(await rows('E-1R-IOG-SMB-VAR-24-10-29-H', '', 'night')).toMatchObject([{ value_inc_vat: 7.35 }]);
});

it('knows its products and regions, and no others', async () => {
  const product = (code: string) => fetch(`${octopus.env.OCTOPUS_URL}/v1/products/${code}/`);
  expect(await (await product('GO-VAR-22-10-14')).json()).toMatchObject({
    single_register_electricity_tariffs: { _A: { direct_debit_monthly: { code: GO } } },
    dual_register_electricity_tariffs: [],
  });
  expect((await product('NONE')).status).toBe(404);
  expect((await fetch(urlOf('E-1R-GO-VAR-22-10-14-I'))).status).toBe(404);
});

it('serves a given reply, and fails on demand', async () => {
  octopus.serveRecorded('E-1R-OLD-20-01-01-A', { results: ['given'] });
  expect(await rows('E-1R-OLD-20-01-01-A')).toEqual(['given']);
  octopus.failure = 'server_error';
  expect((await fetch(urlOf(GO))).status).toBe(500);
  octopus.failure = 'dropped';
  await expect(fetch(urlOf(GO))).rejects.toThrow('fetch failed');
});
