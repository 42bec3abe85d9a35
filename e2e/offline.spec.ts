import { seedLog } from '@mileage/server/testing/seedLog';
import { expect, test } from './support';
import { WEEK, storedPurposes, tripsScreen } from './support/tripsScreen';

test('check 8: an offline edit shows at once and syncs after reconnecting', async ({
  app,
  page,
  context,
  world,
}) => {
  const trips = tripsScreen(page);
  const user = await world.signIn();
  await seedLog(user, { trips: WEEK });
  await app.open(user);
  await expect(trips.total('business')).toHaveText('40.0 km');

  await context.setOffline(true);
  await trips.chip('8.0 km').click();
  await expect(trips.chip('8.0 km')).toHaveText(/Business/);
  await expect(trips.total('business')).toHaveText('48.0 km');
  await expect(app.text(/Last synced 09\/03\/2026 07:0\d\. 1 change is waiting/)).toBeVisible();
  expect((await storedPurposes(user)).at(-1)).toBe('unclassified');

  await context.setOffline(false);
  await expect.poll(async () => (await storedPurposes(user)).at(-1)).toBe('business');
  await expect(app.text('You are offline')).toBeHidden();
});

test('a queued edit survives a reload and a 401, and an uncached year shows no totals', async ({
  app,
  page,
  world,
}) => {
  const trips = tripsScreen(page);
  const user = await world.signIn();
  await seedLog(user, { trips: [{ startAt: '2023-06-01T08:00:00Z', km: 23 }, ...WEEK] });
  await app.open(user);
  await expect(trips.claim).toBeVisible();

  // The page itself must still load, as an installed app would.
  await page.route('**/api/**', (route) => route.abort());
  await trips.chip('8.0 km').click();
  await page.reload();
  await expect(trips.chip('8.0 km')).toHaveText(/Business/);
  await app.button('Filter').click();
  await page.getByRole('radio', { name: '2023' }).click();
  await app.button('Show trips').click();
  await expect(app.text('This period is not on this device')).toBeVisible();
  await expect(trips.claim).toBeHidden();

  await user.call('endSession');
  await page.unroute('**/api/**');
  await app.catchUp();
  await expect(page).toHaveURL(/sign-in/);

  const again = await world.signIn(user.email);
  expect((await storedPurposes(again)).at(-1)).toBe('unclassified');
  await app.open(again);
  await expect.poll(async () => (await storedPurposes(again)).at(-1)).toBe('business');
});
