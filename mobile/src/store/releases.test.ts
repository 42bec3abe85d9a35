import { readFileSync, readdirSync } from 'node:fs';
import { logMonthSchema } from '@mileage/core/schemas';
import { expect, test } from 'vitest';
import { createLogCache } from '../services/cacheLog';
import { createStoredQueue } from '../services/cacheQueue';
import { memoryStorage } from './testing/memoryStorage';

// Each folder holds what one release stored on a device, and what that meant. None is ever edited.
const FIXTURES = new URL('testing/fixtures/', import.meta.url);

test.each(readdirSync(FIXTURES))('the cache and the queue of release %s open whole', async (release) => {
  const read = (name) => JSON.parse(readFileSync(new URL(`${release}/${name}.json`, FIXTURES), 'utf8'));
  const { overview, months, changes } = read('expected');
  const storage = memoryStorage(read('storage'));

  const cached = await createLogCache(storage).read();
  expect(cached).toMatchObject({ overview, months });
  expect(cached.months.map((month) => logMonthSchema.parse(month))).toEqual(cached.months);
  expect(await createStoredQueue(storage).read(overview.accountId)).toMatchObject(changes);
});
