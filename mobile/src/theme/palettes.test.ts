import { describe, expect, it } from 'vitest';
import { TONE_ROLES, darkPalette, lightPalette } from './palettes';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  it.each(Object.entries(TONE_ROLES))('keeps %s text at WCAG AA on every ground', (_tone, [text, fill]) => {
    for (const ground of ['background', 'surface', 'surfaceBar', 'surfaceVariant', fill] as const) {
      expect(contrast(palette[text], palette[ground]), ground).toBeGreaterThanOrEqual(4.5);
    }
  });

  it('keeps labels on filled controls, and the edges of fields, visible', () => {
    expect(contrast(palette.onSecondary, palette.secondary)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.onPrimary, palette.primary)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.outline, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
