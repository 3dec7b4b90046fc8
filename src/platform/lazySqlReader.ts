import type { SqlReader } from '@/services/SqlDatabase';

/** Calls `openReader` at the first query, and again at the next query after it has failed. */
export function createLazySqlReader(openReader: () => Promise<SqlReader>): SqlReader {
  let readerPromise: Promise<SqlReader> | null = null;
  return {
    async query(sql, parameters) {
      readerPromise ??= openReader().catch((error: unknown) => {
        readerPromise = null;
        throw error;
      });
      return (await readerPromise).query(sql, parameters);
    },
  };
}
