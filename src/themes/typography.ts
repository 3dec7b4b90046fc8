import type { TextStyle } from 'react-native';

/** Each weight and slant is a font file of its own, so styles set no fontWeight or fontStyle. */
export const FONTS = {
  heading: 'PlayfairDisplay-SemiBold',
  regular: 'Lora-Regular',
  medium: 'Lora-Medium',
  semibold: 'Lora-SemiBold',
  italic: 'Lora-Italic',
  semiboldItalic: 'Lora-SemiBoldItalic',
} as const;

interface TextVariantStyle extends TextStyle {
  fontSize: number;
  lineHeight: number;
  /** Headings start large, so they grow less than body text, as on both platforms. */
  maxScale?: number;
}

const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.heading, fontSize: 30, lineHeight: 40, maxScale: 1.15 },
  title: { fontFamily: FONTS.heading, fontSize: 24, lineHeight: 31, maxScale: 1.5 },
  heading: { fontFamily: FONTS.heading, fontSize: 20, lineHeight: 27, maxScale: 1.7 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 17 },
  quote: { fontFamily: FONTS.italic, fontSize: 17, lineHeight: 26 },
  label: {
    fontFamily: FONTS.medium,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const DEFAULT_MAX_SCALE = 3;

export interface ResolvedTypography {
  style: TextStyle;
  maxFontSizeMultiplier: number;
}

/**
 * Applies the reader's `textScale` to `variant`. The platform then applies the system font scale,
 * and the product of the two stays within `maxScale`.
 */
export function resolveTypography(
  variant: TextVariant,
  textScale: number,
  maxScale?: number,
): ResolvedTypography {
  const { maxScale: variantMaxScale, ...style }: TextVariantStyle = TEXT_VARIANTS[variant];
  const scaleLimit = maxScale ?? variantMaxScale ?? DEFAULT_MAX_SCALE;
  const scale = Math.min(textScale, scaleLimit);
  return {
    style: { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale },
    maxFontSizeMultiplier: scaleLimit / scale,
  };
}
