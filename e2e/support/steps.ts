import type { World } from '@mileage/server/testing/world';
import { expect } from '@playwright/test';
import type { App } from './app';

/** From the Sign-in page to the mail in the inbox. */
export async function askForLink(app: App, world: World, email: string) {
  await app.field('E-mail address').fill(email);
  await app.button('Send me a link').click();
  await expect(app.heading('Check your e-mail')).toBeVisible();
  return lastLink(world);
}

export function lastLink(world: World) {
  const link = /^http\S+/m.exec(world.mails.at(-1)!.text)![0];
  return { link, code: new URL(link).searchParams.get('code')! };
}

/** Through Country setup without home and work, up to Link car. */
export async function finishSetup(app: App, country: string) {
  await app.radio(country).click();
  await app.button('Continue').click();
  await app.button('Skip for now').click();
  await expect(app.heading('Link your car')).toBeVisible();
}
