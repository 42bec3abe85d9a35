import { saveAddresses } from '@mileage/server/addresses/store';
import { SPOTS, seedLog } from '@mileage/server/testing/seedLog';
import { PLACES } from '@mileage/simulator/town';
import { expect, expectAccessible, test } from './support';

test('setup finds home and work as typed, and offers the commute rules', async ({ page, app, world }) => {
  const town = { postcode: '10115', town: 'Berlin', country: 'DE', lng: 13.38 } as const;
  await saveAddresses(world.services.db, [
    { ...town, id: 'home', street: 'Lindwurmstraße', number: '12', lat: 52.53 },
    { ...town, id: 'work', street: 'Am Kontor', number: '8', lat: 52.55 },
  ]);
  const user = await world.signIn();
  await app.open(user, '/');
  await page.getByRole('radio', { name: 'Germany' }).click();
  await expect(app.field('Mileage rate')).toHaveValue('0.30');
  await app.field('Mileage rate').fill('0,30');
  await app.button('Continue').click();

  await app.field('Home address').fill('12 lindwurmstr.');
  await app.button(/Lindwurmstraße 12/).click();
  await app.field('Work address').fill('Nowhere Street 1');
  await expect(app.text('Address not found')).toBeVisible();
  await app.button('Continue').click();
  await expect(app.text('Choose a result, or clear the field')).toBeVisible();
  await app.field('Work address').fill('am kontr 8 berlin');
  await app.button(/Am Kontor 8/).click();
  await expectAccessible(page);
  await app.button('Continue').click();

  await expect(page).toHaveURL(/link-car/);
  const { profile, places, rules } = await user.call('getOverview');
  expect(profile?.typedRates).toEqual([]);
  expect(places.find(({ id }) => id === profile?.workPlaceId)?.lat).toBeCloseTo(52.55);
  expect(rules.map(({ fromPlace, toPlace, purpose }) => [fromPlace, toPlace, purpose])).toEqual([
    ['home', 'work', 'commute'],
    ['work', 'home', 'commute'],
  ]);
});

test('rules are added, ordered, switched off and deleted, and the preview is what applying changes', async ({
  page,
  app,
}) => {
  const user = await app.setUpUser();
  const starts = ['2026-03-02T07:00:00Z', '2026-03-03T21:30:00Z', '2026-03-07T07:00:00Z'];
  await seedLog(user, {
    trips: starts.map((startAt) => ({ startAt, km: 10, purpose: 'unclassified' as const })),
  });
  await user.call('createRule', {
    body: { name: 'All', fromPlace: 'any', toPlace: 'any', purpose: 'personal' },
  });
  await app.open(user, '/rules');

  await app.button('Add a rule').click();
  await app.field('Name').fill('Night shift');
  await app.button('Save').click();
  await expect(app.text('This is required.')).toBeVisible();
  await page.getByRole('radio', { name: 'Business' }).click();
  for (const day of ['Mon', 'Tue']) await page.getByRole('checkbox', { name: day }).click();
  await app.field('Starts from').fill('10 pm');
  await app.field('Starts before').fill('0900');
  await expectAccessible(page);
  await app.button('Save').click();
  await expect(app.text('Anywhere → Anywhere · Mon, Tue · 22:00–09:00')).toBeVisible();

  await app.button('Move up: Night shift').click();
  await expect(app.button('Move up: Night shift')).toBeDisabled();
  await page.getByRole('switch', { name: 'Use rule: All' }).click();
  await expect(page.getByRole('switch', { name: 'Use rule: All' })).not.toBeChecked();
  await expectAccessible(page);
  await app.button('Apply to unclassified past trips').click();
  await expect(app.heading('2 trips will change')).toBeVisible();
  await app.button('Apply').click();
  await expect(app.text('2 trips changed')).toBeVisible();
  expect((await user.call('listTrips', { query: {} })).trips.map(({ purpose }) => purpose)).toEqual([
    'unclassified',
    'business',
    'business',
  ]);

  await app.button(/^All /).click();
  await app.button('Delete rule').click();
  await app.button('Delete').click();
  await expect(app.heading('Rules')).toBeVisible();
  expect((await user.call('listRules')).map(({ name }) => name)).toEqual(['Night shift']);
});

test('a rule made from a trip gets places for its ends, which then cannot be deleted', async ({ app }) => {
  const user = await app.setUpUser();
  const { trips } = await seedLog(user, {
    trips: [{ startAt: '2026-03-02T07:00:00Z', km: 10, purpose: 'business' }],
  });
  await app.open(user, `/rule/new?tripId=${trips[0]!.id}&month=2026-03`);
  await app.button('Save').click();
  await expect(app.heading('Rules')).toBeVisible();

  const { rules, places } = await user.call('getOverview');
  const ends = [rules[0]!.fromPlace, rules[0]!.toPlace].map((end) => places.find(({ id }) => id === end));
  expect(ends).toMatchObject([SPOTS.home, SPOTS.work]);
  await app.open(user, `/place/${ends[0]!.id}`);
  await expect(app.text('This place cannot be deleted while a rule uses it')).toBeVisible();
});

test('home is set from where the car is parked, with a radius in range', async ({ page, app }) => {
  const { user } = await app.linkedUser();
  await app.open(user, '/places');
  await app.button(/^Home/).click();
  await app.button('Save').click();
  await expect(app.text('Choose a result, or use where the car is parked.')).toBeVisible();
  await app.button(/is parked$/).click();
  await app.field('Address').fill('The Old Mill');
  await app.field('Radius').fill('49');
  await app.button('Save').click();
  await expect(app.text('The radius must be between 50 and 2000 m.')).toBeVisible();
  await expectAccessible(page);
  await app.field('Radius').fill('1.000 m');
  await app.button('Save').click();

  await expect(app.button(/^Home The Old Mill/)).toBeVisible();
  expect(await user.call('listPlaces')).toMatchObject([
    { radiusM: 1000, lat: expect.closeTo(PLACES.home.lat, 4) },
  ]);
});
