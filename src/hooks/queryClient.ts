import { QueryCache, QueryClient } from '@tanstack/react-query';

import type { ChangeTopic, Database } from '@/database/Database';
import type { CrashReporter } from '@/services/CrashReporter';

/** Every database query's key starts with its ChangeTopic; a commit invalidates that topic here. */
export function createQueryClient(database: Database, crashReporter: CrashReporter): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => crashReporter.reportError(error) }),
    defaultOptions: {
      // gcTime 0: a form must never open on values cached before the last write.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  async function invalidateTopic(topic: ChangeTopic): Promise<void> {
    // invalidateQueries alone reuses a first fetch that is in flight, which may predate the commit.
    await queryClient.cancelQueries({ queryKey: [topic] });
    await queryClient.invalidateQueries({ queryKey: [topic] });
  }

  database.subscribe((topics) => topics.forEach((topic) => void invalidateTopic(topic)));
  return queryClient;
}
