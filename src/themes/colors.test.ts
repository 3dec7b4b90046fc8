import { CLOTH_COLORS } from '@/components/books/coverDesign';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

const TEXT_COLORS = ['onSurface', 'onSurfaceVariant', 'accent', 'success', 'error'];
const BACKGROUND_COLORS = ['background', 'surface', 'surfaceVariant', 'primaryContainer'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUND_COLORS.map((background) => [text, background])),
  ['onPrimary', 'primary'],
  ['onSurface', 'highlight'],
  ['onQuoteSurface', 'quoteSurface'],
  ['onQuoteSurfaceVariant', 'quoteSurface'],
];
const GRAPHIC_PAIRS = [
  ['outline', 'background'],
  ['outline', 'surface'],
  ['rating', 'background'],
  ['primary', 'quoteSurface'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colours', (_name, colors: Record<string, string>) => {
  it.each(TEXT_PAIRS)('gives %s text on %s a contrast of 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(GRAPHIC_PAIRS)('gives %s graphics on %s a contrast of 3', (graphic, background) => {
    expect(getContrastRatio(colors[graphic], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

it.each(CLOTH_COLORS)('gives cover lettering on %s a contrast of 4.5', (clothColor) => {
  expect(getContrastRatio(LIGHT_COLORS.gilt, clothColor)).toBeGreaterThanOrEqual(4.5);
});
