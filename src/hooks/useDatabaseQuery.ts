import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ChangeTopic, Database } from '@/database/Database';

import { useDatabase } from './useDatabase';

interface DatabaseQueryOptions {
  /** The query runs again after each commit that changes this topic. */
  topic?: ChangeTopic;
  enabled?: boolean;
  /** Keeps the result of the previous `key` on screen while the next one loads. */
  keepsPreviousData?: boolean;
}

/** `key` lists the query's name and every value that `read` depends on. */
export function useDatabaseQuery<Data>(
  key: readonly unknown[],
  read: (database: Database) => Promise<Data>,
  { topic = 'library', enabled = true, keepsPreviousData = false }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: [topic, ...key],
    queryFn: () => read(database),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
