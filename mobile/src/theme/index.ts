export { FONT_ASSETS, textScaleLimit } from './fonts';
export * from './icons';
export * from './measures';
export type { Tone } from './palettes';
export * from './themes';
