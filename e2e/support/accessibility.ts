import { type Page, expect } from '@playwright/test';
import axe from 'axe-core';
import { layoutFaults } from './layoutFaults';

/** Axe's serious violations, targets under 44 px, unlabelled controls, and text that is cut, broken or overflows. */
export async function screenFaults(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  await page.evaluate(() => document.fonts.ready);
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run({ resultTypes: ['violations'] })");
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  return [...serious, ...(await page.evaluate(layoutFaults))];
}

/** Fails on any fault in what the page shows, once it has come to rest. */
export async function expectAccessible(page: Page) {
  await expect.poll(() => screenFaults(page), { timeout: 15_000 }).toEqual([]);
}
