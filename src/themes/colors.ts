const SHARED_COLORS = {
  primary: '#8b2e2e',
  onPrimary: '#faf5ec',
  onQuoteSurface: '#2b231c',
  onQuoteSurfaceVariant: '#5a4a3a',
  quoteDivider: '#5a4a3a33',
  /** The gilt frame and lettering of generated covers. */
  gilt: '#ecd9a8',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#f4ebe0',
  surface: '#faf5ec',
  surfaceVariant: '#ebe0d0',
  outlineVariant: '#d9cbb6',
  outline: '#8f7d66',
  onSurface: '#3a3028',
  onSurfaceVariant: '#665646',
  accent: '#8b2e2e',
  primaryContainer: '#f0dfd6',
  quoteSurface: '#fffcf6',
  highlight: '#f3dc9b',
  rating: '#96690a',
  success: '#3a5a40',
  error: '#a3301c',
  gridRowDivider: '#c4a57f',
  scrim: '#00000080',
  shadow: '#5a4a3a38',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#12100e',
  surface: '#1c1a17',
  surfaceVariant: '#0c0b09',
  outlineVariant: '#332e29',
  outline: '#7a7167',
  onSurface: '#e6dccd',
  onSurfaceVariant: '#a9a193',
  accent: '#e09a8e',
  primaryContainer: '#33201d',
  quoteSurface: '#e4d9c8',
  highlight: '#54421a',
  rating: '#d9ab4a',
  success: '#9dbb8f',
  error: '#f0907f',
  gridRowDivider: '#3b2d23',
  scrim: '#000000a6',
  shadow: '#00000080',
};

/** `color` has the form #rrggbb, and `opacity` is between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
