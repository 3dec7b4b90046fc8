import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/themes/layout';
import { SPACING } from '@/themes/tokens';

export const TAB_BAR_HEIGHT = 64;

/** What lies at the bottom edge of the current Screen. */
export const BottomBarContext = createContext<'none' | 'tabBar' | 'footer'>('none');

/** The distance that bars and sheets keep from the bottom edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}

interface ContentPadding {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
}

/** Padding that keeps scrolled content inside a Screen clear of the edges and the tab bar. */
export function useContentPadding(): ContentPadding {
  const bottomInset = useBottomInset();
  const coveredHeights = { none: bottomInset, tabBar: bottomInset + TAB_BAR_HEIGHT, footer: 0 };
  return {
    paddingHorizontal: useLayout().gutter,
    paddingTop: SPACING.sm,
    paddingBottom: coveredHeights[use(BottomBarContext)] + SPACING.xl,
  };
}
