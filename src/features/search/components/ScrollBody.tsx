import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useListPadding } from '@/components/layout/useContentPadding';
import { SPACING } from '@/themes/tokens';

interface ScrollBodyProps {
  isHidden?: boolean;
  /** Scrolls to the top each time that it becomes true. */
  shouldShowTop?: boolean;
  children: ReactNode;
}

/** A scrolling column for a search view that is not a list. */
export function ScrollBody({ isHidden, shouldShowTop, children }: ScrollBodyProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  useEffect(() => {
    if (shouldShowTop) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [shouldShowTop]);

  return (
    <ScrollView
      ref={scrollRef}
      style={isHidden && styles.hidden}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[useListPadding(), styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  content: { gap: SPACING.xl, paddingTop: SPACING.lg },
});
