import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { useThematicEngine, useThematicStatus } from './useThematicEngine';
import type { SearchGroup } from '../../searchResults';
import { searchByTheme } from '../searchByTheme';

/** Half a word means something else or nothing, so the search waits for a pause in typing. */
const DEBOUNCE_DELAY_MS = 300;

function useDebouncedQuery(query: string): string {
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return debouncedQuery;
}

/** The data is null when the model knows no word of `query`. `bookId` limits it to one book. */
export function useThematicSearch(
  query: string,
  bookId?: string,
): UseQueryResult<SearchGroup[] | null> {
  const engine = useThematicEngine();
  const indexRevision = useThematicStatus('indexRevision');
  const debouncedQuery = useDebouncedQuery(query);
  return useDatabaseQuery(
    ['thematicSearch', debouncedQuery, bookId, indexRevision],
    () => searchByTheme(engine, debouncedQuery, bookId),
    { keepsPreviousData: true },
  );
}
