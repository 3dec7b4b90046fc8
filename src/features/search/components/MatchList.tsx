import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { ScreenList } from '@/components/layout/ScreenList';
import { countMatches, type MatchQuery } from '@/database/searchRepository';
import { formatCount } from '@/domain/formatting';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { ListSummary } from './ListSummary';
import { SearchResultCard } from './SearchResultCard';
import { useScrollReset } from '../hooks/useScrollReset';
import { listKeywordResults } from '../keywordSearch';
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
    (database) => countMatches(database, query),
    { keepsPreviousData: true },
  );

  return (
    <ScreenList
      ref={listRef}
      data={results.items}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => <SearchResultCard result={item} />}
      onEndReached={results.loadNextPage}
      ListHeaderComponent={
        matchCount === undefined ? null : (
          <ListSummary text={formatCount(matchCount, 'match', 'matches')} />
        )
      }
      ListEmptyComponent={<QueryFallback query={results}>{noMatchesState}</QueryFallback>}
    />
  );
}
