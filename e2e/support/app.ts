import type { Language, ProfilePatch } from '@mileage/core/schemas';
import { subscribe } from '@mileage/server/testing/subscribe';
import type { TestUser } from '@mileage/server/testing/testServer';
import type { LinkOptions, World } from '@mileage/server/testing/world';
import type { Car, DrivePlan } from '@mileage/simulator/cars';
import type { Page } from '@playwright/test';

const MINUTE = 60_000;
/** The longest that an open app waits between syncs. */
const SYNC_INTERVAL = MINUTE;

/** As if chosen in Settings. What is left out follows the browser. */
export interface Look {
  language?: Language;
  theme?: 'light' | 'dark';
}

/** Short cuts to the states that tests start from, and one clock for server, cars and browser. */
export function createApp(page: Page, world: World) {
  /** Moves the browser's clock to the world's, which also fires the app's sync timer. */
  async function catchUp() {
    await page.clock.setSystemTime(world.clock.now() - SYNC_INTERVAL);
    await page.clock.fastForward(SYNC_INTERVAL);
  }

  async function runUntil(time: string | number) {
    await world.runUntil(time);
    await catchUp();
  }

  /** A Dutch profile, unless told otherwise. No car yet. */
  async function setUpUser(profile: ProfilePatch = {}) {
    const user = await world.signIn();
    await user.call('updateProfile', { body: { country: 'NL', timeZone: 'Europe/Amsterdam', ...profile } });
    return user;
  }

  return {
    catchUp,
    runUntil,
    setUpUser,

    /** Subscribed, with one car that is awake at home at 10,000 km and has had its first reading. */
    async linkedUser(profile: ProfilePatch = {}, car: LinkOptions = {}) {
      const user = await setUpUser(profile);
      await subscribe(user);
      return { user, ...(await world.linkCar(user, car)) };
    },

    /** Opens a page, signed in as `user`, or as a visitor. */
    async open(user: Pick<TestUser, 'token'> | null, path = '/trips', look?: Look) {
      await page.goto('/health');
      await page.localStorage.removeItem('mileage.token');
      if (user) await page.localStorage.setItem('mileage.token', user.token);
      if (look) await page.localStorage.setItem('mileage.preferences', JSON.stringify(look));
      await page.clock.setSystemTime(world.clock.now());
      await page.goto(path);
    },

    /** Drives for half an hour, starting in a minute, and polls until the trip has been logged. */
    async drive(car: Car, plan: Omit<DrivePlan, 'at'> & Partial<DrivePlan>) {
      const trip = car.script.drive({ at: world.clock.now() + MINUTE, minutes: 30, ...plan });
      await runUntil(trip.endAt + 10 * MINUTE);
      return trip;
    },

    button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    heading: (name: string | RegExp) => page.getByRole('heading', { name, exact: true }),
    field: (name: string | RegExp) => page.getByRole('textbox', { name, exact: true }),
    radio: (name: string | RegExp) => page.getByRole('radio', { name, exact: true }),
    /** Pages behind the open one stay mounted, so hidden text is left out. */
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
  };
}

export type App = ReturnType<typeof createApp>;
