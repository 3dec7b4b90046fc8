import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLayout } from '@/themes/layout';
import { SPACING } from '@/themes/tokens';

/** One row that scrolls sideways, out into the gutter of its parent. */
export function HorizontalScroller({ children }: { children: ReactNode }): ReactElement {
  const overflowWidth = Math.min(useLayout().gutter, SPACING.xl);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -overflowWidth }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: overflowWidth }]}
    >
      {children}
    </ScrollView>
  );
}

// The vertical padding holds the hitSlop of chips, which cannot reach outside a scroll view.
const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginVertical: -SPACING.sm },
  content: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
});
