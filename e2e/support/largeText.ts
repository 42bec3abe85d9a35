import { createRequire } from 'node:module';
import { type Page, expect } from '@playwright/test';
import type * as Measures from '../../mobile/src/theme/measures';

// To Node the app's files are CommonJS, whose names an import does not find.
const { textScaleLimit }: typeof Measures = createRequire(import.meta.url)('../../mobile/src/theme/measures');

const FIXED_SCALE = 'fontScale:1,';

/** A browser has no system text size. This lets `doubleTextSize` set the one that React Native reports. */
export async function allowTextScaling(page: Page) {
  let script: string | undefined;
  await page.route('**/_expo/**/entry-*.js', async (route) => {
    script ??= await (await route.fetch()).text();
    expect(script.includes(FIXED_SCALE)).toBe(true);
    const body = script.replaceAll(FIXED_SCALE, 'fontScale:window.fontScale??1,');
    await route.fulfill({ contentType: 'text/javascript', body });
  });
}

/** Enlarges the open page as a phone does at 200%: each font up to its limit, but not tab labels or drawings. */
export async function doubleTextSize(page: Page) {
  const sizes = await page
    .locator('[style*="Inter"]')
    .evaluateAll((texts) => texts.map(({ style }) => [style.fontSize, style.lineHeight] as const));
  const rules = [...new Map(sizes.filter(([, line]) => line))].map(([size, line]) => {
    const scale = textScaleLimit(parseFloat(size));
    return `[style*="Inter"][style*="font-size: ${size}"]:not([role=tab] *, svg *) {
      font-size: calc(${size} * ${scale}) !important;
      line-height: calc(${line} * ${scale}) !important;
    }`;
  });
  expect(rules).not.toEqual([]);
  await page.addStyleTag({ content: rules.join('') });
  await page.evaluate("window.fontScale = 2; visualViewport.dispatchEvent(new Event('resize'))");
}
