import { randomUUID } from 'node:crypto';
import { monthsIn } from '@mileage/core/calendar';
import type { Trip } from '@mileage/core/schemas';
import { type SeedOptions, seedLog } from '@mileage/server/testing/seedLog';
import { type TestServer, type TestUser, startTestServer } from '@mileage/server/testing/testServer';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { selectMonthsStatus } from './selectors';
import { watchMonths } from './sync';
import { selectSyncInterval } from './syncPace';
import { testDevice } from './testing/testDevice';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const STARTS = ['2023-05-02', '2025-06-02', '2026-02-02', '2026-03-02'];
const INTERNAL = { code: 'internal', message: '' };

async function setUp(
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

const onServer = (user: TestUser, { id }: Trip) => user.call('getTrip', { params: { id } });

function editElsewhere(user: TestUser, trip: Trip, note: string) {
  const createdAt = new Date(server.clock.now()).toISOString();
  const change = { id: randomUUID(), entity: 'trip', entityId: trip.id, createdAt, patch: { note } } as const;
  return user.call('submitChanges', { body: { changes: [change] } });
}

describe('fetching', () => {
  it('loads this year and last, and afterwards only the month that changed', async () => {
    const { user, relay, app, trip } = await setUp();
    expect(app.trips().map(({ logDate }) => logDate)).toEqual(STARTS.slice(1));
    const before = app.getState().log;
    await app.sync();
    expect(app.getState().log.months).toBe(before.months);
    expect(app.getState().log.overview).toBe(before.overview);

    await editElsewhere(user, trip, 'From the laptop');
    await app.sync();
    expect(relay.requests).toEqual(['GET /api/overview', 'GET /api/overview', 'GET /api/months/2026-03']);
    expect(app.shown(trip)?.note).toBe('From the laptop');
  });

  it('starts offline from the cache, and says that an older year is not there', async () => {
    const { device, relay, app } = await setUp();
    const old = monthsIn({ from: '2023-01-01', to: '2023-12-31' });
    app.dispatch(watchMonths(old));
    expect(selectMonthsStatus(app.getState(), old)).toBe('loading');
    await app.sync();
    expect(selectMonthsStatus(app.getState(), old)).toBe('complete');
    expect(app.trips()).toHaveLength(4);

    relay.offline = true;
    const offline = await device.launch();
    expect(offline.trips()).toEqual(app.trips().slice(1));
    expect(offline.getState().log).toMatchObject({ failure: 'offline', syncedAt: server.clock.now() });
    expect(selectMonthsStatus(offline.getState(), ['2025-06', '2026-03'])).toBe('complete');
    expect(selectMonthsStatus(offline.getState(), old)).toBe('offline');
  });

  it('never shows an overview and a month from two moments', async () => {
    const { user, relay, app, trip } = await setUp();
    await editElsewhere(user, trip, 'First');
    relay.beforeReply('/overview', () => editElsewhere(user, trip, 'Second'));
    const versions = new Set<string>();
    app.subscribe(() => {
      const { overview, months } = app.getState().log;
      versions.add(`${overview?.months.at(-1)?.version} = ${months['2026-03']?.version}`);
    });
    await app.sync();
    expect([...versions]).toEqual([
      expect.stringMatching(/^(\d+) = \1$/),
      expect.stringMatching(/^(\d+) = \1$/),
    ]);
    expect(relay.requests).toEqual(['GET /api/overview', 'GET /api/months/2026-03', 'GET /api/overview']);
    expect(app.shown(trip)?.note).toBe('Second');
  });

  it('calls a year failed while one of its months cannot be had', async () => {
    const { user, relay, app, trip } = await setUp();
    await editElsewhere(user, trip, 'Changed');
    relay.answer('/months/2026-03', 500, INTERNAL, 3);
    await app.sync();
    expect(selectMonthsStatus(app.getState(), ['2026-02', '2026-03'])).toBe('failed');
    expect(selectMonthsStatus(app.getState(), ['2025-06'])).toBe('complete');
    await app.sync();
    expect(selectMonthsStatus(app.getState(), ['2026-02', '2026-03'])).toBe('complete');
  });

  it('looks more often while a car has no trips yet', async () => {
    const { user, app } = await setUp();
    expect(selectSyncInterval(app.getState())).toBe(60_000);
    await seedLog(user);
    await app.sync();
    expect(selectSyncInterval(app.getState())).toBe(5_000);
  });
});

describe('the queue', () => {
  it('keeps offline edits over a restart, and replays them in order and in batches', async () => {
    const { user, device, relay, app, all, trip } = await setUp(210);
    relay.offline = true;
    app.edit(all, { purpose: 'commute' });
    app.edit([trip], { purpose: 'business' });
    app.edit([trip], { purpose: 'personal' });
    await app.sync();

    const restarted = await device.launch();
    expect(restarted.shown(trip)?.purpose).toBe('personal');
    relay.offline = false;
    await restarted.sync();
    expect(relay.count('POST /api/changes')).toBe(2);
    expect((await onServer(user, trip)).history.map((entry) => entry.new)).toEqual([
      'commute',
      'business',
      'personal',
    ]);
    expect((await user.call('getTotals', { query: {} })).tripCount.commute).toBe(209);
    expect(restarted.getState().queue.changes).toEqual([]);
    expect([...device.storage.entries.keys()].filter((key) => key.includes('queue'))).toEqual([]);
  });

  it('never shows the old value again, even if the line drops between sending and fetching', async () => {
    const { user, relay, app, trip } = await setUp();
    app.edit([trip], { purpose: 'business' });
    const seen = new Set();
    app.subscribe(() => seen.add(app.shown(trip)?.purpose));
    relay.beforeReply('/changes', () => (relay.offline = true));
    await app.sync();
    expect(app.getState().log.failure).toBe('offline');
    relay.offline = false;
    await app.sync();
    expect([...seen]).toEqual(['business']);
    expect(app.shown(trip)).toEqual(await onServer(user, trip));
  });

  it('applies a change once when its reply was lost', async () => {
    const { user, relay, app, trip } = await setUp();
    relay.beforeReply('/changes', (response) => response.destroy());
    app.edit([trip], { purpose: 'business' });
    await app.sync();
    await app.sync();
    expect(relay.count('POST /api/changes')).toBe(2);
    expect((await onServer(user, trip)).history).toHaveLength(1);
  });

  it('reports refused changes, which block nothing', async () => {
    const { user, relay, app, trip } = await setUp();
    relay.offline = true;
    app.edit([{ ...trip, id: randomUUID() }], { purpose: 'personal' });
    app.edit([trip], { note: 'x'.repeat(501) });
    app.edit([trip], { purpose: 'business' });
    await app.sync();
    relay.offline = false;
    await app.sync();
    expect(app.getState().queue.refused.map(({ code }) => code)).toEqual(['not_found', 'invalid_input']);
    expect(app.getState().queue.changes).toEqual([]);
    expect(await onServer(user, trip)).toMatchObject({ purpose: 'business', note: null });
  });

  it('says when the device cannot store an edit, and still sends it', async () => {
    const { user, device, relay, app, trip } = await setUp();
    device.storage.capacity = 0;
    relay.offline = true;
    app.edit([trip], { purpose: 'business' });
    await app.sync();
    expect(app.getState().queue.unsavedIds).toHaveLength(1);
    relay.offline = false;
    await app.sync();
    expect(app.getState()).toMatchObject({ queue: { unsavedIds: [] }, log: { cacheFailed: true } });
    expect((await onServer(user, trip)).purpose).toBe('business');
  });

  it('loses no edit of two tabs, though one is never used again', async () => {
    const { user, device, relay, app, trip } = await setUp();
    const other = await device.launch();
    relay.offline = true;
    app.edit([trip], { purpose: 'business' });
    other.edit([trip], { note: 'From the other tab' });
    await Promise.all([app.sync(), other.sync()]);
    await Promise.all([app.sync(), other.sync()]);
    relay.offline = false;
    await app.sync();
    expect(await onServer(user, trip)).toMatchObject({ purpose: 'business', note: 'From the other tab' });
  });

  it('lets an edit win over the value that it replaces when the clock is slow', async () => {
    const { user, device, app, trip } = await setUp();
    await editElsewhere(user, trip, 'Earlier');
    await app.sync();
    device.clockErrorMs = -3_600_000;
    app.edit([trip], { note: 'Later' });
    await app.sync();
    expect((await onServer(user, trip)).note).toBe('Later');
  });
});
