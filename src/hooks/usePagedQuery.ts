import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Database } from '@/database/Database';
import type { PageRange } from '@/database/sql';

import { useDatabase } from './useDatabase';

export const PAGE_SIZE = 60;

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
  const query = useInfiniteQuery({
    queryKey: ['library', ...key],
    queryFn: ({ pageParam }) => readPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length < PAGE_SIZE ? undefined : lastOffset + PAGE_SIZE,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Cancelling a refetch would leave the loaded pages stale, so it is awaited.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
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
