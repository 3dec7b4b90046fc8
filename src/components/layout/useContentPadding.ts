import { createContext, use } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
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

/** useContentPadding for a list under a search field: its last row also clears the keyboard. */
export function useListPadding(): ContentPadding {
  const padding = useContentPadding();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return {
    ...padding,
    paddingBottom: Math.max(padding.paddingBottom, keyboardHeight + SPACING.xl),
  };
}
