/** Paper's colour roles, and `warning` and `success` named in the same way. */
export const lightPalette = {
  background: '#ffffff',
  surface: '#ffffff',
  surfaceBar: '#f8f8fd',
  surfaceVariant: '#f0f0f8',
  onSurface: '#1a1b2e',
  onSurfaceVariant: '#4b5563',
  outline: '#868ca0',
  outlineVariant: '#e5e7eb',
  primary: '#4f46e5',
  onPrimary: '#ffffff',
  primaryContainer: '#eeeefe',
  /** The accent as a fill, a shade darker than #6366f1 so that white text on it passes AA. */
  secondary: '#5f62ee',
  onSecondary: '#ffffff',
  tertiary: '#0e7490',
  tertiaryContainer: '#e7f6fa',
  error: '#c81e1e',
  errorContainer: '#fdeeee',
  warning: '#a14e08',
  warningContainer: '#fdf4e3',
  success: '#047857',
  successContainer: '#e6f6f0',
  backdrop: '#0a0b1499',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...lightPalette,
  background: '#0a0b14',
  surface: '#0d0e18',
  surfaceBar: '#111320',
  surfaceVariant: '#1a1d2e',
  onSurface: '#e2e8f0',
  onSurfaceVariant: '#94a3b8',
  outline: '#5f6785',
  outlineVariant: '#1e2038',
  primary: '#818cf8',
  onPrimary: '#0a0b14',
  primaryContainer: '#181a36',
  tertiary: '#38bdf8',
  tertiaryContainer: '#0f2030',
  error: '#f87171',
  errorContainer: '#28151d',
  warning: '#fbbf24',
  warningContainer: '#251e15',
  success: '#10b981',
  successContainer: '#0b2121',
  backdrop: '#000000b3',
};

/** What a colour means: the role of its text, and the role of the faint fill behind it. */
export const TONE_ROLES = {
  plain: ['onSurface', 'surfaceVariant'],
  muted: ['onSurfaceVariant', 'surfaceVariant'],
  accent: ['primary', 'primaryContainer'],
  info: ['tertiary', 'tertiaryContainer'],
  success: ['success', 'successContainer'],
  warning: ['warning', 'warningContainer'],
  error: ['error', 'errorContainer'],
} as const satisfies Record<string, readonly [keyof Palette, keyof Palette]>;

export type Tone = keyof typeof TONE_ROLES;
