import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import type { SearchableType } from '@/database/searchRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { GroupedResults } from './GroupedResults';
import { searchBook, searchLibrary } from '../keywordSearch';

interface KeywordResultsProps {
  query: string;
  /** Limits the search to the notes and quotes of this book. */
  bookId?: string;
  noMatchesState: ReactElement;
  /** Called when the reader opens a result or a whole group. */
  onOpenResult?: () => void;
}

export function KeywordResults({
  query,
  bookId,
  noMatchesState,
  onOpenResult,
}: KeywordResultsProps): ReactElement {
  const navigation = useAppNavigation();
  const search = useDatabaseQuery(
    ['keywordSearch', query, bookId],
    (database) =>
      bookId === undefined ? searchLibrary(database, query) : searchBook(database, bookId, query),
    { keepsPreviousData: true },
  );

  function openGroup(type: SearchableType): void {
    onOpenResult?.();
    Keyboard.dismiss();
    if (type === 'book' || type === 'crossRef') navigation.navigate('AllMatches', { type, query });
    else navigation.navigate('Passages', { collection: `${type}s`, query, bookId });
  }

  return (
    <GroupedResults
      query={query}
      groups={search.isError ? undefined : search.data}
      emptyState={<QueryFallback query={search}>{noMatchesState}</QueryFallback>}
      onOpenResult={onOpenResult}
      onOpenGroup={openGroup}
    />
  );
}
