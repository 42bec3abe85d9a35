import { readFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import type { LogMonth } from '@mileage/core/schemas';
import { logMonthSchema } from '@mileage/core/schemas';
import { expect, it } from 'vitest';
import { memoryStorage } from '../store/testing/memoryStorage';
import { CACHE_BYTES, type Snapshot, createLogCache } from './cacheLog';
import { createStoredQueue } from './cacheQueue';

const FIRST_RELEASE: Record<string, string> = JSON.parse(
  readFileSync(new URL('../store/testing/deviceStorage-0.1.0.json', import.meta.url), 'utf8'),
);

const stored = (await createLogCache(memoryStorage(FIRST_RELEASE)).read())!;
const always = () => true;

function withMonths(months: LogMonth[]): Snapshot {
  const versions = months.map(({ month, version }) => ({ month, version }));
  return { ...stored, overview: { ...stored.overview, months: versions }, months };
}

function monthOf(month: string, tripCount: number): LogMonth {
  const like = stored.months[0]!;
  const trips = Array.from({ length: tripCount }, () => ({
    ...like.trips[0]!,
    id: randomUUID(),
    note: 'ø'.repeat(500),
  }));
  return { ...like, month, trips };
}

it('opens the cache and the queue of the first release whole', async () => {
  expect(stored.months.map((month) => logMonthSchema.parse(month))).toEqual(stored.months);
  expect(stored.months.map(({ month, trips, charges }) => [month, trips.length, charges.length])).toEqual([
    ['2025-12', 1, 0],
    ['2026-03', 2, 1],
  ]);
  expect(stored.months[1]!.trips[0]).toMatchObject({
    distanceKm: 34.7,
    note: 'Site visit',
    purpose: 'business',
  });
  const changes = await createStoredQueue(memoryStorage(FIRST_RELEASE)).read(stored.overview.accountId);
  expect(changes).toMatchObject([{ entity: 'trip', patch: { purpose: 'personal' } }]);
});

it("keeps the newest months that fit Android's limits, and room for the queue", async () => {
  const storage = memoryStorage();
  const months = ['01', '02', '03', '04', '05'].map((month) => monthOf(`2026-${month}`, 700));
  await createLogCache(storage).write(withMonths([...months, monthOf('2026-06', 1500)]), always);
  expect(storage.bytes()).toBeLessThan(CACHE_BYTES);
  expect((await createLogCache(storage).read())?.months).toEqual(months.slice(2));
});

it('replaces a changed month, and drops the entries of another cache version', async () => {
  const storage = memoryStorage({ ...FIRST_RELEASE, 'records/cache/v0/overview': '{}' });
  const next = withMonths([stored.months[0]!, { ...monthOf('2026-03', 3), version: 99 }]);
  await createLogCache(storage).write(next, always);
  expect(await createLogCache(storage).read()).toEqual(next);
  expect(storage.entries.size).toBe(Object.keys(FIRST_RELEASE).length);
});

it('leaves out a month that cannot be read, and writes nothing once the session is over', async () => {
  const storage = memoryStorage(FIRST_RELEASE);
  const december = [...storage.entries.keys()].find((key) => key.includes('/2025-12/'))!;
  storage.entries.set(december, '{"cut off');
  expect((await createLogCache(storage).read())?.months).toEqual(stored.months.slice(1));

  storage.entries.clear();
  await createLogCache(storage).write(stored, () => false);
  expect(storage.entries.size).toBe(0);
});
