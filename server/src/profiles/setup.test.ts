import { randomUUID } from 'node:crypto';
import { shiftDate } from '@mileage/core/calendar';
import { LIMITS, type PendingChange, type ProfilePatch } from '@mileage/core/schemas';
import { afterAll, describe, expect, test } from 'vitest';
import { replaceSupplierPeriods } from '../charging/pricePeriods';
import { chargeSessions } from '../charging/tables';
import { chargeAt, damage, newDriver, refusal } from '../log/testing/driver';
import { places } from '../places/tables';
import { rules } from '../rules/tables';
import { writing } from '../storage/scope';
import { SPOTS } from '../testing/seedLog';
import { startTestServer } from '../testing/testServer';

const server = await startTestServer({ env: { BILLING: 'free' } });
afterAll(() => server.close());

type Driver = Awaited<ReturnType<typeof newDriver>>;
const rule = (name: string, fromPlace = 'any') => ({
  name,
  fromPlace,
  toPlace: 'any',
  purpose: 'business' as const,
});

describe('the profile', () => {
  test('needs a country and a real time zone, and takes the rest from the country', async () => {
    const { call } = await server.signIn();
    const update = (body: ProfilePatch) => call('updateProfile', { body });
    await expect(update({ country: 'DE' })).rejects.toMatchObject({
      fields: [{ field: 'timeZone', fault: 'required' }],
    });
    for (const timeZone of ['Mars/Base+01', 'BST', 'GMT', 'EST'])
      await expect(update({ country: 'DE', timeZone })).rejects.toMatchObject({
        fields: [{ fault: 'time_zone_unknown' }],
      });
    expect(await call('getProfile')).toBeNull();
    expect(await update({ country: 'DE', timeZone: 'europe/berlin' })).toMatchObject({
      unit: 'km',
      currency: 'EUR',
      language: 'de',
      mileageRate: '0.30',
      timeZone: 'Europe/Berlin',
    });
    expect((await update({ timeZone: 'america / new york' })).timeZone).toBe('America/New_York');
  });

  test('a change of country relabels no money', async () => {
    const trips = [{ startAt: '2026-03-01T08:00:00Z', km: 100, purpose: 'business' as const }];
    const driver = await newDriver(server, {
      trips,
      charges: [{ startAt: '2026-03-01T18:00:00Z', kwh: 10 }],
    });
    await driver.call('createPricePeriod', { body: { validFrom: '2026-01-01', pricePerKwh: '0.30' } });
    expect(await driver.call('updateProfile', { body: { country: 'US' } })).toMatchObject({
      unit: 'mi',
      currency: 'USD',
      mileageRate: '0.725',
    });
    expect((await driver.call('getTotals', { query: {} })).claim).toEqual([
      { amount: '30.00', currency: 'EUR' },
    ]);
    expect(await driver.call('listCharges', { query: {} })).toMatchObject([
      { cost: '3.00', currency: 'EUR' },
    ]);
  });
});

describe('places and rules', () => {
  test('a place that a rule uses cannot vanish; any other can, and then is no longer home', async () => {
    const driver = await newDriver(server);
    const [home, work] = [await driver.setPlace('home'), await driver.setPlace('work')];
    const { id } = await driver.call('createRule', { body: { ...rule('Out', 'home'), toPlace: work.id } });
    for (const params of [home, work])
      await expect(driver.call('deletePlace', { params })).rejects.toEqual(refusal('place_in_use'));
    await expect(driver.call('updateProfile', { body: { homePlaceId: null } })).rejects.toEqual(
      refusal('place_in_use'),
    );

    await driver.call('updateRule', { params: { id }, body: rule('Out', work.id) });
    await driver.call('deletePlace', { params: home });
    expect(await driver.call('getOverview')).toMatchObject({
      places: [work],
      profile: { homePlaceId: null, workPlaceId: work.id },
    });
  });

  test("another user's place can be neither home nor a rule's end", async () => {
    const [driver, theirs] = [await newDriver(server), await (await newDriver(server)).setPlace('home')];
    await expect(driver.call('updateProfile', { body: { workPlaceId: theirs.id } })).rejects.toEqual(
      refusal('not_found'),
    );
    await expect(driver.call('createRule', { body: rule('Theirs', theirs.id) })).rejects.toEqual(
      refusal('not_found'),
    );
  });

  test('a new order must name every rule once, and decides which wins', async () => {
    const driver = await newDriver(server, { trips: 10 });
    const [a, b] = [
      await driver.call('createRule', { body: rule('A') }),
      await driver.call('createRule', { body: rule('B') }),
    ];
    const order = (...ids: string[]) => driver.call('orderRules', { body: { ids } });
    await expect(order(b.id)).rejects.toEqual(refusal('invalid_input'));
    await expect(order(b.id, b.id)).rejects.toEqual(refusal('invalid_input'));
    expect(await order(b.id, a.id)).toMatchObject([
      { name: 'B', order: 0 },
      { name: 'A', order: 1 },
    ]);

    expect(await driver.call('applyRules')).toEqual({ count: 2 });
    expect((await driver.allTrips()).flatMap((trip) => trip.ruleName ?? [])).toEqual(['B', 'B']);
    expect(await driver.call('previewRules')).toEqual({ count: 0 });
  });

  test('a rule run reaches every trip of a log longer than one batch', async () => {
    const trips = Array.from({ length: 2050 }, (_, hour) => ({ startAt: Date.UTC(2025, 0, 1, hour), km: 1 }));
    const driver = await newDriver(server, { trips });
    await driver.call('createRule', { body: rule('All') });
    expect([await driver.call('previewRules'), await driver.call('applyRules')]).toEqual([
      { count: 2050 },
      { count: 2050 },
    ]);
    expect((await driver.call('getTotals', { query: { to: '2025-12-31' } })).distanceKm.business).toBe(2050);
  });

  test('past the limit a place or a rule is refused', async () => {
    const driver = await newDriver(server);
    const { db, userId, vault } = await driver.scope();
    const [place, first] = [
      await driver.setPlace('home'),
      await driver.call('createRule', { body: rule('One') }),
    ];
    const more = (limit: number) =>
      Array.from({ length: limit - 1 }, () => ({ id: randomUUID(), userId, order: 1 }));
    await db
      .insert(places)
      .values(
        more(LIMITS.placesPerUser).map((row) => ({ ...row, sealed: vault.seal(places, row.id, place) })),
      );
    await db
      .insert(rules)
      .values(more(LIMITS.rulesPerUser).map((row) => ({ ...row, sealed: vault.seal(rules, row.id, first) })));
    await expect(driver.call('createPlace', { body: place })).rejects.toEqual(refusal('limit_reached'));
    await expect(driver.call('createRule', { body: first })).rejects.toEqual(refusal('limit_reached'));
  });
});

describe('charging', () => {
  const charges = (driver: Driver) => driver.call('listCharges', { query: {} });
  const charge = (driver: Driver, day: number, position = SPOTS.home, fastCharger = false) =>
    driver.store([chargeAt(Date.UTC(2026, 2, day), position, fastCharger)]);

  test('the first home marks earlier sessions; moving house does not', async () => {
    const driver = await newDriver(server);
    await charge(driver, 1);
    await charge(driver, 2, SPOTS.home, true);
    await charge(driver, 3, SPOTS.shop);
    const before = await driver.versions();
    await driver.setPlace('home');
    expect(await driver.versions()).not.toEqual(before);
    await driver.call('updateProfile', { body: { homePlaceId: null } });
    await driver.setPlace('home', SPOTS.shop);
    await charge(driver, 4, SPOTS.shop);
    await charge(driver, 5);
    expect((await charges(driver)).map(({ atHome }) => atHome)).toEqual([true, false, false, true, false]);
  });

  test("a period prices the past, and the session's own price outlasts it", async () => {
    const driver = await newDriver(server, { charges: [{ startAt: '2026-03-02T00:00:00Z', kwh: 20 }] });
    expect(await charges(driver)).toMatchObject([{ cost: null }]);
    const body = {
      validFrom: '2026-01-01',
      pricePerKwh: '0.30',
      offPeakPrice: '0.10',
      offPeakFrom: '00:00',
      offPeakTo: '06:00',
    };
    const period = await driver.call('createPricePeriod', { body });
    expect(period).toMatchObject({ ...body, currency: 'EUR', source: 'manual' });
    expect(await charges(driver)).toMatchObject([{ cost: '2.00', priceKind: 'offPeak' }]);
    await expect(driver.call('createPricePeriod', { body })).rejects.toEqual(refusal('period_exists'));

    const setPrice = (pricePerKwh: string): PendingChange => ({
      id: randomUUID(),
      entity: 'charge',
      entityId: driver.charges[0]!.id,
      createdAt: '2030-01-01T00:00:00Z',
      patch: { ownPrice: { pricePerKwh, currency: 'EUR' } },
    });
    const first = setPrice('0.50');
    await driver.submit(first, setPrice('0.25'));
    await driver.submit(first);
    await driver.call('deletePricePeriod', { params: period });
    expect(await charges(driver)).toMatchObject([{ cost: '5.00', priceKind: 'own' }]);
  });

  test("a supplier's periods replace only its own from their first day, and too many change nothing", async () => {
    const driver = await newDriver(server);
    const flat = (validFrom: string, pricePerKwh = '0.2') => ({
      validFrom,
      pricePerKwh,
      offPeakPrice: null,
      offPeakFrom: null,
      offPeakTo: null,
    });
    const replace = async (periods: ReturnType<typeof flat>[]) =>
      writing(await driver.scope(), (scope) => replaceSupplierPeriods(scope, periods[0]!.validFrom, periods));
    await driver.call('createPricePeriod', { body: flat('2026-03-01', '0.9') });
    await replace([flat('2026-01-01'), flat('2026-02-10')]);
    await replace([flat('2026-02-01', '0.3'), flat('2026-03-01', '0.4')]);
    const tooMany = Array.from({ length: LIMITS.pricePeriodsPerUser }, (_, day) =>
      flat(shiftDate('2024-01-01', day)),
    );
    await expect(replace(tooMany)).rejects.toEqual(refusal('limit_reached'));
    expect((await driver.call('listPricePeriods')).map(({ pricePerKwh }) => pricePerKwh)).toEqual([
      '0.2',
      '0.3',
      '0.9',
    ]);
  });

  test('a damaged session is named in its month, and no short list is given', async () => {
    const driver = await newDriver(server, { charges: 2 });
    await damage(server, chargeSessions, driver.charges[0]!.id);
    expect((await driver.month('2026-03')).damagedIds).toEqual([driver.charges[0]!.id]);
    await expect(charges(driver)).rejects.toEqual(refusal('record_damaged'));
  });
});
