import { trips } from '@mileage/server/log/tables';
import { seedLog } from '@mileage/server/testing/seedLog';
import { eq } from 'drizzle-orm';
import { expect, expectAccessible, test } from './support';

const TRIPS = [
  { startAt: '2025-12-30T09:00:00Z', km: 100 },
  { startAt: '2026-01-10T09:00:00Z', km: 20.5 },
  { startAt: '2026-02-10T09:00:00Z', km: 42, reconstructed: true },
];

test('each year reconciles, and a gap marker leads to its trip', async ({ page, app }) => {
  const user = await app.setUpUser();
  const log = await seedLog(user, { trips: TRIPS });
  await app.open(user, '/odometer');
  await expect(page.getByTestId('startOdoKm')).toContainText('10,100.0');
  await expect(page.getByTestId('tripsKm')).toContainText('62.5');
  await expect(page.getByTestId('mismatchKm')).toHaveText(/Mismatch0\.000\skm/);
  await expectAccessible(page);

  await page.getByRole('radio', { name: '2025' }).click();
  await expect(page.getByTestId('endOdoKm')).toContainText('10,100.0');
  await expect(page.getByTestId('mismatchKm')).toHaveText(/Mismatch0\.000\skm/);
  await page.getByRole('radio', { name: '2026' }).click();
  await app.button(/^Gap on 10\/02\/2026/).click();
  await expect(page).toHaveURL(new RegExp(`/trip/${log.trips[2]!.id}`));
});

test('a trip that is missing from the database shows as a mismatch', async ({ page, app, world }) => {
  const user = await app.setUpUser();
  const log = await seedLog(user, { trips: TRIPS });
  await world.services.db.delete(trips).where(eq(trips.id, log.trips[1]!.id));
  await app.open(user, '/odometer');
  await expect(page.getByTestId('mismatchKm')).toContainText('20.500');
  await expect(app.text('The trips do not add up to the odometer.')).toBeVisible();
});
