import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { useThematicEngine, useThematicStatus } from './useThematicEngine';
import type { SearchGroup } from '../../searchResults';
import { searchByMeaning } from '../searchByMeaning';

/** The data is null when the model knows no word of `query`. `bookId` limits it to one book. */
export function useThematicSearch(
  query: string,
  bookId?: string,
): UseQueryResult<SearchGroup[] | null> {
  const engine = useThematicEngine();
  const indexRevision = useThematicStatus('indexRevision');
  return useDatabaseQuery(
    ['thematicSearch', query, bookId, indexRevision],
    () => searchByMeaning(engine, query, bookId),
    { enabled: query !== '', keepsPreviousData: true },
  );
}
