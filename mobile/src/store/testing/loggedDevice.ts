import { randomUUID } from 'node:crypto';
import type { Trip } from '@mileage/core/schemas';
import { type SeedOptions, seedLog } from '@mileage/server/testing/seedLog';
import { type TestServer, type TestUser, startTestServer } from '@mileage/server/testing/testServer';
import { afterAll, beforeAll } from 'vitest';
import { testDevice } from './testDevice';

export const STARTS = ['2023-05-02', '2025-06-02', '2026-02-02', '2026-03-02'];
export const INTERNAL = { code: 'internal', message: '' };

export let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** A new user with a log, and their running app. `trip` is the newest. */
export async function loggedDevice(
  trips: SeedOptions['trips'] = STARTS.map((day) => ({ startAt: `${day}T08:00:00Z`, km: 10 })),
) {
  const user = await server.signIn();
  const seeded = await seedLog(user, { trips });
  const device = await testDevice(server, user.token);
  const app = await device.launch();
  const { relay } = device;
  relay.requests.length = 0;
  return { user, device, relay, app, all: seeded.trips, trip: seeded.trips.at(-1)! };
}

export const onServer = (user: TestUser, { id }: Trip) => user.call('getTrip', { params: { id } });

export function editElsewhere(user: TestUser, trip: Trip, note: string) {
  const createdAt = new Date(server.clock.now()).toISOString();
  const change = { id: randomUUID(), entity: 'trip', entityId: trip.id, createdAt, patch: { note } } as const;
  return user.call('submitChanges', { body: { changes: [change] } });
}
