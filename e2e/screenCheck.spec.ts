import { expect, test } from '@playwright/test';
import { screenFaults } from './support/accessibility';

const THUMB = 'width: 44px; height: 44px';
const NARROW = 'width: 60px; white-space: nowrap';

const FAULTY = {
  'color-contrast': '<p style="color: #ccc">Faint</p>',
  'button-name': `<button style="${THUMB}"></button>`,
  'field without a label': `<input placeholder="Name" style="${THUMB}">`,
  'small target': '<button style="width: 44px; height: 43px">Go</button>',
  'clipped text: Sideways': `<p style="${NARROW}; overflow: hidden; text-overflow: ellipsis">Sideways and on</p>`,
  'clipped text: One': '<p style="height: 20px; overflow: hidden">One<br>two</p>',
  'overflowing text': `<p style="${NARROW}">Out of its own box</p>`,
  'text off the screen': '<p style="position: fixed; left: 380px">Beyond</p>',
  'broken word': '<p style="width: 60px; overflow-wrap: break-word">Kilometerpauschale</p>',
};

const SOUND = `
  <button style="${THUMB}">Go</button>
  <input aria-label="Name" style="${THUMB}">
  <p style="width: 60px">Words that wrap</p>
  <p data-excerpt style="${NARROW}; overflow: hidden">Shortened on purpose</p>
  <p tabindex="0" style="height: 20px; overflow-y: auto">It<br>scrolls</p>`;

test('the screen check finds each kind of fault, and none in a sound page', async ({ page }) => {
  async function faultsIn(body: string) {
    await page.setContent(`<!doctype html><html lang="en"><title>Check</title><main>${body}</main></html>`);
    return screenFaults(page);
  }
  expect(await faultsIn(SOUND)).toEqual([]);
  for (const [fault, body] of Object.entries(FAULTY))
    expect(await faultsIn(body)).toEqual([expect.stringContaining(fault)]);
});
