import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Database } from '@/database/Database';
import type { PageRange } from '@/database/sql';

import { useDatabase } from './useDatabase';

export const PAGE_SIZE = 60;
/** A reload reads every loaded page, so a hidden list with more waits until it is shown again. */
export const MAX_BACKGROUND_PAGE_COUNT = 3;

export interface PagedQuery<Item> {
  items: Item[];
  /** True until the first page of the first `key` has loaded. */
  isPending: boolean;
  /** True while `items` still belong to the previous `key`. */
  isPlaceholderData: boolean;
  isError: boolean;
  loadNextPage: () => void;
  refetch: () => void;
}

/** Pages a list from SQL, and reloads it after each commit that changes the library. */
export function usePagedQuery<Item>(
  key: readonly unknown[],
  readPage: (database: Database, page: PageRange) => Promise<Item[]>,
): PagedQuery<Item> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: ['library', ...key],
    queryFn: ({ pageParam }) => readPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length < PAGE_SIZE ? undefined : lastOffset + PAGE_SIZE,
    placeholderData: keepPreviousData,
    enabled: ({ state }) =>
      isFocused || (state.data?.pages.length ?? 0) <= MAX_BACKGROUND_PAGE_COUNT,
  });
  const items = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);

  async function loadNextPage(): Promise<void> {
    const pageCount = query.data?.pages.length;
    let result = query;
    // A call adds no page when it joins a running reload, or when a commit cancels it.
    while (result.isEnabled && result.hasNextPage && result.data?.pages.length === pageCount) {
      result = await query.fetchNextPage({ cancelRefetch: false });
      if (result.isError) return;
    }
  }

  return {
    items,
    isPending: query.isPending,
    isPlaceholderData: query.isPlaceholderData,
    isError: query.isError,
    loadNextPage: () => void loadNextPage(),
    refetch: () => void query.refetch(),
  };
}
