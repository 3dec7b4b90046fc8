import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useContentPadding } from '@/components/layout/useContentPadding';
import { SPACING } from '@/themes/tokens';

import { BrowseSection } from './BrowseSection';
import { DailyQuoteSection } from './DailyQuoteSection';
import { RecentSearchSection } from './RecentSearchSection';
import type { Search } from '../../hooks/useSearch';

export function IdleContent({ search }: { search: Search }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  // Recent searches move to the top when the keyboard would cover them.
  const recentSearches = <RecentSearchSection onSelect={search.repeatSearch} />;

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, useContentPadding()]}
    >
      {search.hasFocusedField && recentSearches}
      <DailyQuoteSection />
      <BrowseSection />
      {!search.hasFocusedField && recentSearches}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xl } });
