import { generateKeyPairSync } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createCar } from '../cars';
import { listen } from '../http/loopback';
import { DAY, MINUTE } from '../time';
import { PLACES } from '../town';
import { startWithClient } from './testing/driver';

let t: Awaited<ReturnType<typeof startWithClient>>;
beforeEach(async () => void (t = await startWithClient()));
afterEach(() => t.tesla.close());

describe('the vehicle list', () => {
  it('comes in pages, with unnamed and shared cars and ids that JSON.parse rounds', async () => {
    const { account, tokens } = t.addDriver();
    account.cars.push(createCar({ seed: 2 }), createCar({ seed: 3, name: '', shared: true }));
    expect((await t.call(tokens, '/vehicles?page=1&per_page=2')).json().pagination).toMatchObject({
      next: 2,
      pages: 2,
    });
    const last = await t.call(tokens, '/vehicles?page=2&per_page=2');
    expect(last.json()).toMatchObject({
      response: [{ display_name: '', access_type: 'DRIVER', state: 'asleep' }],
      pagination: { next: null },
    });
    const [{ id, id_s }] = last.json().response;
    expect(last.text).toContain(`"id":${id_s},`);
    expect(String(BigInt(id))).not.toBe(id_s);
  });
});

describe('a call is refused', () => {
  it('in the wrong region, with the right one named', async () => {
    const { tokens, data } = t.addDriver({ region: 'na' });
    expect(await data()).toMatchObject({ status: 421, text: expect.stringContaining(t.urls.na) });
    expect((await t.call(tokens, '/users/region', { host: t.urls.na })).json().response).toEqual({
      region: 'na',
      fleet_api_base_url: t.urls.na,
    });
  });

  it('without a Content-Type, or with commas between the endpoints', async () => {
    const { tokens, data } = t.addDriver();
    const headers = { authorization: `Bearer ${tokens.access_token}` };
    expect((await t.call(tokens, '/vehicles', { headers })).status).toBe(406);
    expect((await data('drive_state,vehicle_state')).status).toBe(400);
  });

  type Driver = ReturnType<typeof t.addDriver>;
  it.each<[string, number, (driver: Driver) => unknown]>([
    ['vehicle unavailable', 408, ({ car }) => (car.outOfCoverage = true)],
    ['in service', 405, ({ car }) => (car.inService = true)],
    ['mobile_access_disabled', 401, ({ car }) => (car.remoteAccess = false)],
    ['not_found', 404, ({ account }) => (account.cars = [])],
    ['unknown user', 401, ({ account }) => (account.hasUsedTeslaApp = false)],
    ['missing scopes', 403, ({ account }) => account.removeScope('vehicle_device_data')],
    ['token expired', 401, ({ account }) => account.expireAccessTokens()],
    ['EXCEEDED_LIMIT', 403, () => (t.tesla.application.overBillingLimit = true)],
    ['must be registered', 412, () => (t.tesla.application.registeredIn = ['na'])],
  ])('with "%s" and %i', async (text, status, change) => {
    const driver = t.addDriver();
    expect((await driver.data()).status).toBe(200);
    change(driver);
    expect(await driver.data()).toMatchObject({ status, text: expect.stringContaining(text) });
  });

  it('past 60 data calls a minute', async () => {
    const { data } = t.addDriver();
    for (let call = 0; call < 60; call++) expect((await data()).status).toBe(200);
    expect(await data()).toMatchObject({ status: 429, text: 'Retry in 60 seconds' });
    t.clock.time += MINUTE;
    expect((await data()).status).toBe(200);
  });
});

it('registers a partner in one region, once its domain serves a key', async () => {
  const { publicKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  let served = 'not yet';
  const site = await listen((app) =>
    app.get('/.well-known/appspecific/com.tesla.3p.public-key.pem', () => served),
  );
  onTestFinished(() => site.close());
  Object.assign(t.tesla.application, { registeredIn: [], redirectUris: [`${site.url}/callback`] });
  const partner = await t.partnerToken();
  const register = (tokens = partner) =>
    t.call(tokens, '/partner_accounts', { method: 'POST', body: '{"domain":"127.0.0.1"}' });

  expect((await register()).status).toBe(422);
  served = String(publicKey.export({ type: 'spki', format: 'pem' }));
  expect((await register(t.addDriver().tokens)).status).toBe(403);
  expect((await register()).status).toBe(200);
  expect(t.tesla.application.registeredIn).toEqual(['eu']);
  const check = await t.call(partner, '/partner_accounts/public_key?domain=127.0.0.1');
  expect(check.json().response.public_key).toContain(
    Buffer.from(publicKey.export({ format: 'jwk' }).x!, 'base64url').toString('hex'),
  );
});

it('records every request, and bills priced ones under 500', async () => {
  const { car, tokens, data } = t.addDriver({ sentry: false });
  await t.call(tokens, `/vehicles/${car.vin}`);
  await data();
  t.tesla.inject('vehicle_error');
  await data();
  await t.call(tokens, `/vehicles/${car.vin}/wake_up`, { method: 'POST' });
  await t.call(tokens, `/vehicles/${car.vin}/command/honk_horn`, { method: 'POST', body: '{' });
  await t.call(tokens, '/products');
  expect(t.tesla.requests.map(({ call, status }) => `${call} ${status}`)).toEqual([
    'state 200',
    'data 408',
    'data 540',
    'wake 403',
    'command 403',
    'unknown 404',
  ]);
  expect(t.tesla.counts).toMatchObject({ billed: 3, dataWhileAsleep: 2, data: 2 });
});

describe('a fault', () => {
  it('meets only the calls that match, as often as told', async () => {
    const [hit, spared] = [t.addDriver({ seed: 1 }), t.addDriver({ seed: 2 })];
    t.tesla.inject('bad_gateway', { calls: ['data'], vin: hit.car.vin, times: 2 });
    const statuses = [(await t.call(hit.tokens, `/vehicles/${hit.car.vin}`)).status];
    for (const { data } of [spared, hit, hit, hit]) statuses.push((await data()).status);
    expect(statuses).toEqual([200, 200, 502, 502, 200]);
  });

  it.each([
    ['dropped', 200],
    ['lost', 401],
  ] as const)('that leaves a refresh %s leaves the old access token with %i', async (fault, status) => {
    const { tokens, data } = t.addDriver();
    t.tesla.inject(fault);
    await expect(t.refresh(tokens)).rejects.toThrow('fetch failed');
    expect((await data()).status).toBe(status);
  });

  it('can hold one reply back while others pass', async () => {
    const { data } = t.addDriver();
    const hold = t.tesla.hold();
    const order: string[] = [];
    const held = data().then(() => order.push('held'));
    await hold.arrived;
    await data().then(() => order.push('other'));
    hold.release();
    await held;
    expect(order).toEqual(['other', 'held']);
  });
});

it("shows a car's past on further hosts, to today's token", async () => {
  const { car, tokens } = t.addDriver({ odometerKm: 1609.344 });
  car.script.drive({ at: t.clock.time - DAY, to: PLACES.work, km: 16.093 });
  const past = await t.tesla.openHostsAt({ now: () => t.clock.time - 2 * DAY });
  onTestFinished(() => past.close());
  const milesAt = async (host: string) =>
    (await t.call(tokens, `/vehicles/${car.vin}/vehicle_data`, { host })).json().response.vehicle_state
      .odometer;
  expect(await milesAt(past.env.TESLA_EU_URL)).toBe(1000);
  expect(await milesAt(t.urls.eu)).toBeCloseTo(1010, 3);
});
