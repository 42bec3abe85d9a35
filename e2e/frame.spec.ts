import { expect, expectAccessible, test } from './support';
import { layoutFaults } from './support/layoutFaults';

test('a signed-out visitor is led to Welcome from any page of the log', async ({ page, app }) => {
  await page.goto('/rules');
  await expect(page).toHaveURL('/welcome');
  await expect(app.text('not tax advice')).toBeVisible();
  await expectAccessible(page);
});

test('a 401 returns to Sign-in', async ({ page, app }) => {
  const { user } = await app.linkedUser();
  await app.open(user);
  await expect(app.heading('Trips')).toBeVisible();
  await user.call('endSession');
  await app.catchUp();
  await expect(page).toHaveURL('/sign-in');
  await expect(app.text('Your session has ended')).toBeVisible();
});

test('a user without a profile is led to Country setup', async ({ page, app, world }) => {
  await app.open(await world.signIn(), '/settings');
  await expect(page).toHaveURL('/setup');
});

test('back works after a deep link, and an unknown address leads home', async ({ page, app }) => {
  await app.open(await app.setUpUser(), '/settings-profile');
  await app.button('Back').click();
  await expect(page).toHaveURL('/settings');

  await page.goto('/no/such/page');
  await expect(app.text('Page not found')).toBeVisible();
  await app.button('Go to the start').click();
  await expect(page).toHaveURL('/trips');
});

test('a first start that cannot reach the server keeps its address and can be retried', async ({
  app,
  context,
}) => {
  await context.route('**/api/**', (route) => route.abort());
  await app.open(await app.setUpUser(), '/settings');
  await expect(app.text('The server cannot be reached')).toBeVisible();
  await context.unrouteAll();
  await app.button('Try again').click();
  await expect(app.heading('Settings')).toBeVisible();
});

test('Sign-in says when the server cannot be reached', async ({ app, context }) => {
  await context.route('**/api/**', (route) => route.abort());
  await app.open(null, '/sign-in');
  await expect(app.text('The server cannot be reached')).toBeVisible();
  await context.unrouteAll();
  await app.button('Try again').click();
  await expect(app.text('The server cannot be reached')).toHaveCount(0);
});

test('a page that fails to draw leaves Settings in reach, and can be tried again', async ({ page, app }) => {
  const { user } = await app.linkedUser();
  await page.addInitScript(() => {
    const format = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format')!;
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        if (!sessionStorage.mended) throw new Error('No numbers today');
        return format.get!.call(this);
      },
    });
  });
  await app.open(user, '/odometer');
  await expect(app.text('This page could not be shown')).toBeVisible();
  await expectAccessible(page);
  await app.openTab('Settings');
  await expect(app.button('Delete my data')).toBeVisible();

  await app.openTab('Odometer');
  await page.sessionStorage.setItem('mended', 'yes');
  await app.button('Try again').click();
  await expect(app.heading('Odometer')).toBeVisible();
});

test('the tab labels fit a small phone in every language', async ({ page, app }) => {
  const user = await app.setUpUser();
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open(user, '/settings');
  const languages = page.getByRole('radiogroup').last().getByRole('radio');
  await expect(languages).toHaveCount(7);
  for (const language of await languages.all()) {
    await language.click();
    await expect(language).toBeChecked();
    expect(await page.evaluate(layoutFaults)).toEqual([]);
  }
});

test("a date is typed or taken from the browser's calendar, and read back in words", async ({
  page,
  app,
}) => {
  await app.open(await app.setUpUser(), '/prices');
  await app.button('Add a price').click();
  await app.field('Valid from').fill('6/4/2025');
  await expect(app.text(/^Sun,? 6 Apr 2025$/)).toBeVisible();
  await expectAccessible(page);

  const calendar = page.locator('input[type=date]');
  await app.button('Calendar: Valid from').click();
  await expect(calendar.and(page.locator(':open'))).toHaveValue('2025-04-06');
  await calendar.fill('2025-12-31');
  await expect(app.field('Valid from')).toHaveValue('31/12/2025');

  await test.step('Escape asks before it throws typed text away', async () => {
    await app.field('Valid from').click();
    await page.keyboard.press('Escape');
    await app.button('Keep editing').click();
    await expect(app.field('Valid from')).toHaveValue('31/12/2025');
    await page.keyboard.press('Escape');
    await app.button('Discard').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test('the sample has a banner and a way out', async ({ page, app }) => {
  await page.goto('/');
  await app.button('Try with sample data').click();
  await app.openTab('Settings');
  await expect(app.text('Sample data. Nothing is saved.')).toBeVisible();

  await test.step('a notice does not follow to another tab', async () => {
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
    await app.button(/^Download my data/).click();
    await expect(app.text('Sample data cannot be changed')).toBeAttached();
    await app.openTab('Export');
    await page.clock.runFor(1000);
    await expect(page.getByText('Sample data cannot be changed')).toHaveCount(0);
    await page.clock.resume();
  });

  await app.button('Leave sample').click();
  await expect(page).toHaveURL('/welcome');
});

test.describe('privacy', () => {
  test.use({ serverEnv: { HOSTING_COUNTRY: 'FI' } });

  test('names the hosting country, and leads to the licences', async ({ page, app }) => {
    await page.goto('/');
    await app.button('Privacy').click();
    await expect(app.text('Hosting country: Finland')).toBeVisible();
    await expect(app.text('can see when and how far an account drove')).toBeVisible();
    await expectAccessible(page);

    await app.button('Third-party licences').click();
    await expect(app.text('OpenStreetMap contributors')).toBeVisible();
    await app.button('react-native-paper MIT').click();
    await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
    await expectAccessible(page);
  });
});
