import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { ScreenList } from '@/components/layout/ScreenList';
import type { MatchQuery } from '@/database/searchRepository';
import { formatCount } from '@/domain/formatting';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { ListSummary } from './ListSummary';
import { SearchResultCard } from './SearchResultCard';
import { useResultAnnouncement } from '../hooks/useResultAnnouncement';
import { useScrollReset } from '../hooks/useScrollReset';
import { countKeywordMatches, listKeywordResults } from '../keywordSearch';
import type { SearchResult } from '../searchResults';

interface MatchListProps {
  query: MatchQuery;
  noMatchesState: ReactElement;
}

/** Every keyword match of one group, paged. */
export function MatchList({ query, noMatchesState }: MatchListProps): ReactElement {
  const listRef = useScrollReset<SearchResult>(JSON.stringify(query));
  const results = usePagedQuery(['keywordResults', query], (database, page) =>
    listKeywordResults(database, query, page),
  );
  const { data: matchCount } = useDatabaseQuery(
    ['keywordMatchCount', query],
    (database) => countKeywordMatches(database, query),
    { keepsPreviousData: true },
  );
  useResultAnnouncement(matchCount === 0 ? 'No matches' : null);

  return (
    <ScreenList
      ref={listRef}
      data={results.items}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => <SearchResultCard result={item} />}
      onEndReached={results.loadNextPage}
      ListHeaderComponent={
        matchCount ? <ListSummary text={formatCount(matchCount, 'match', 'matches')} /> : null
      }
      ListEmptyComponent={<QueryFallback query={results}>{noMatchesState}</QueryFallback>}
    />
  );
}
