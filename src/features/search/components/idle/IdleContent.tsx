import { memo, type ReactElement } from 'react';

import { BrowseSection } from './BrowseSection';
import { DailyQuoteSection } from './DailyQuoteSection';
import { RecentSearchSection } from './RecentSearchSection';
import type { Search } from '../../hooks/useSearch';
import { IndexingProgress } from '../../thematic/components/IndexingProgress';

/** Memoized, because it stays mounted while the reader types. */
export const IdleContent = memo(function IdleContent({
  mode,
  hasFocusedField,
  repeatSearch,
}: Pick<Search, 'mode' | 'hasFocusedField' | 'repeatSearch'>): ReactElement {
  // Recent searches move to the top when the keyboard would cover them.
  const recentSearches = <RecentSearchSection onSelect={repeatSearch} />;
  return (
    <>
      {mode === 'thematic' && <IndexingProgress />}
      {hasFocusedField && recentSearches}
      <DailyQuoteSection />
      <BrowseSection />
      {!hasFocusedField && recentSearches}
    </>
  );
});
