import { chooseCoverDesign } from '@/components/books/coverDesign';
import { DARK_COLORS, LIGHT_COLORS } from '@/themes/colors';

export const CARD_STYLES = [
  { value: 'paper', label: 'Paper' },
  { value: 'cloth', label: 'Cloth' },
  { value: 'ink', label: 'Ink' },
] as const;

export type CardStyle = (typeof CARD_STYLES)[number]['value'];

export interface CardPalette {
  background: string;
  text: string;
  secondaryText: string;
  ornament: string;
}

/** A card looks the same in both appearances. Cloth has the colour of the book's generated cover. */
export function getCardPalette(style: CardStyle, bookTitle: string): CardPalette {
  if (style === 'cloth') {
    const { onPrimary, gilt } = LIGHT_COLORS;
    const { clothColor } = chooseCoverDesign(bookTitle);
    return { background: clothColor, text: onPrimary, secondaryText: gilt, ornament: gilt };
  }
  const colors = style === 'paper' ? LIGHT_COLORS : DARK_COLORS;
  return {
    background: colors.surface,
    text: colors.onSurface,
    secondaryText: colors.onSurfaceVariant,
    ornament: colors.accent,
  };
}

/** Longer quotes get smaller type. Past the smallest size the card grows instead. */
export function chooseQuoteFontSize(text: string): number {
  if (text.length <= 70) return 27;
  if (text.length <= 140) return 22;
  if (text.length <= 240) return 18;
  return text.length <= 420 ? 15 : 13;
}
