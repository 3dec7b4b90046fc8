import { joinDetails } from '@/domain/formatting';
import type { AppearanceSettings } from '@/stores/appearanceStore';

export type Appearance = AppearanceSettings['appearance'];

export const APPEARANCES: readonly Appearance[] = ['system', 'light', 'dark'];

export const APPEARANCE_NAMES: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export const TEXT_SIZES = [
  { textScale: 1, name: 'Standard' },
  { textScale: 1.15, name: 'Large' },
  { textScale: 1.3, name: 'Larger' },
  { textScale: 1.5, name: 'Largest' },
] as const;

/** Names the appearance, and the text size when it is not the default. */
export function describeAppearance({ appearance, textScale }: AppearanceSettings): string {
  const textSize = TEXT_SIZES.find((size) => size.textScale === textScale);
  return joinDetails([
    appearance === 'system' ? 'Same as your phone' : APPEARANCE_NAMES[appearance],
    textScale !== 1 && textSize && `${textSize.name} text`,
  ]);
}
