export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = { button: 8, card: 12, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** One centred column on a wide screen. */
export const centredColumn = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

/** How far the system's text size may enlarge a font: small type doubles, and a headline's words still fit a line. */
export function textScaleLimit(fontSize: number): number {
  return Math.min(2, Math.max(1.25, 30 / fontSize));
}
