// Draws the app's icons into assets/: a route from a ring to a pin. Needs Chromium on PATH.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from '../../e2e/support/chromium';
import { lightPalette } from '../src/theme/palettes';

const { secondary: ground, onSecondary: ink } = lightPalette;

const ROUTE = `<g fill="none" stroke="${ink}" stroke-width="6" stroke-linecap="round">
  <circle cx="28" cy="73" r="6.5" />
  <path d="M35 73H65a9.5 9.5 0 0 0 0-19H36a9.5 9.5 0 0 1 0-19H51" />
  <path fill="${ink}" stroke="none" fill-rule="evenodd"
    d="M70 45C63 38 58.5 33.5 58.5 27.5a11.5 11.5 0 0 1 23 0C81.5 33.5 77 38 70 45ZM70 23a4.5 4.5 0 1 0 0 9a4.5 4.5 0 0 0 0-9Z" />
</g>`;

const ICONS = [
  { name: 'icon', size: 1024, drawing: `<rect width="100" height="100" fill="${ground}" />${ROUTE}` },
  { name: 'badge', size: 512, drawing: `<rect width="100" height="100" rx="24" fill="${ground}" />${ROUTE}` },
  // Android crops the outer third.
  { name: 'adaptive-icon', size: 1024, drawing: `<g transform="translate(19 19) scale(.62)">${ROUTE}</g>` },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, drawing } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`);
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
