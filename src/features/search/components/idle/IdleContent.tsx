import type { ReactElement } from 'react';

import { BrowseSection } from './BrowseSection';
import { DailyQuoteSection } from './DailyQuoteSection';
import { RecentSearchSection } from './RecentSearchSection';
import type { Search } from '../../hooks/useSearch';
import { IndexingProgress } from '../../thematic/components/IndexingProgress';

export function IdleContent({ search }: { search: Search }): ReactElement {
  // Recent searches move to the top when the keyboard would cover them.
  const recentSearches = <RecentSearchSection onSelect={search.repeatSearch} />;
  return (
    <>
      {search.mode === 'thematic' && <IndexingProgress />}
      {search.hasFocusedField && recentSearches}
      <DailyQuoteSection />
      <BrowseSection />
      {!search.hasFocusedField && recentSearches}
    </>
  );
}
