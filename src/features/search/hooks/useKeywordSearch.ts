import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { searchBook, searchLibrary } from '../keywordSearch';
import type { SearchGroup } from '../searchResults';

/** One transaction keeps batches of import, sync and indexing from running between the reads. */
export function useKeywordSearch(query: string, bookId?: string): UseQueryResult<SearchGroup[]> {
  return useDatabaseQuery(
    ['keywordSearch', query, bookId],
    (database) =>
      database.runTransaction((transaction) =>
        bookId === undefined
          ? searchLibrary(transaction, query)
          : searchBook(transaction, bookId, query),
      ),
    { keepsPreviousData: true },
  );
}
