import { type GivenTrip, SPOTS, type SeedOptions, seedLog } from '@mileage/server/testing/seedLog';
import type { TestUser } from '@mileage/server/testing/testServer';
import type { Trip } from '@mileage/core/schemas';
import type { Page } from '@playwright/test';
import { test as base } from './fixtures';

/** A row is found by its distance. */
function tripsScreen(page: Page) {
  const rows = page.getByTestId('trip');
  const row = (distance: string) => rows.filter({ has: page.getByText(distance, { exact: true }) });
  return {
    rows,
    row,
    chip: (distance: string) => row(distance).getByTestId('purpose-chip'),
    open: (distance: string) => row(distance).getByRole('button').first().click(),
    total: (purpose: string) => page.getByTestId(`total-${purpose}`),
    claim: page.getByTestId('claim'),
  };
}

export const WEEK: GivenTrip[] = [
  { startAt: '2026-03-02T07:00:00Z', km: 16, purpose: 'commute' },
  { startAt: '2026-03-03T09:00:00Z', km: 40, to: SPOTS.client, purpose: 'business' },
  { startAt: '2026-03-05T09:00:00Z', km: 7, to: SPOTS.shop },
  { startAt: '2026-03-05T11:00:00Z', km: 8, from: SPOTS.shop, to: SPOTS.home },
];

interface Fixtures {
  trips: ReturnType<typeof tripsScreen>;
  /** Opens a page for a new German user, who drove `WEEK` unless told otherwise. */
  openLog(log?: SeedOptions, path?: string): Promise<{ user: TestUser; logged: Trip[] }>;
}

export const test = base.extend<Fixtures>({
  trips: ({ page }, use) => use(tripsScreen(page)),
  openLog: ({ app, world }, use) =>
    use(async (log, path) => {
      const user = await world.signIn();
      const { trips: logged } = await seedLog(user, { trips: WEEK, ...log });
      await app.open(user, path);
      return { user, logged };
    }),
});

/** The purposes that the server holds, oldest first. */
export async function storedPurposes(user: TestUser) {
  const { trips } = await user.call('listTrips', { query: {} });
  return trips.map(({ purpose }) => purpose).reverse();
}
