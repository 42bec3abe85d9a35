import { PLACES } from '@mileage/simulator/town';
import { askForLink, expect, expectAccessible, finishSetup, test } from './support';

test('check 1: after signing in and choosing Germany, the unit is km and the currency EUR', async ({
  page,
  app,
  world,
}) => {
  await page.goto('/');
  await app.button('Sign in').click();
  const { link } = await askForLink(app, world, 'anna@example.com');
  await page.goto(link);

  await app.radio('United Kingdom').click();
  await expect(app.text('Miles (mi)')).toBeVisible();
  await app.radio('Germany').click();
  await expect(app.text('Kilometres (km)')).toBeVisible();
  await expect(app.radio('EUR')).toBeChecked();

  await finishSetup(app, 'Germany');
  await app.button('Later').click();
  await app.openTab('Settings');
  await expect(app.text('Germany · km · EUR')).toBeVisible();
  const user = await world.signIn('anna@example.com');
  expect(await user.call('getProfile')).toMatchObject({ country: 'DE', unit: 'km', currency: 'EUR' });
});

test('a new user goes from Welcome to a first trip', async ({ page, app, world }) => {
  const car = world.newCar();
  world.tesla.addAccount({ cars: [car] });

  await page.goto('/');
  await app.button('Sign in').click();
  await page.goto((await askForLink(app, world, 'joost@example.com')).link);
  await finishSetup(app, 'Netherlands');

  await expect(app.text('The car shows a location icon')).toBeVisible();
  await expectAccessible(page);
  await app.button('Continue to Tesla').click();
  await app.button('Allow').click();
  await app.button('Start logging 1 car').click();

  await expect(app.text('7 days free')).toHaveCount(2);
  await expectAccessible(page);
  await app.button('Start free trial').click();
  await expect(app.text('No trips yet')).toBeVisible();

  await world.poller.pollDue();
  await app.drive(car, { to: PLACES.work, km: 17.4 });
  await expect(page.getByTestId('trip')).toContainText('17.4 km');
});
