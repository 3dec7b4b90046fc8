import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '@/services/SqlDatabase';

/** `directory` defaults to expo-sqlite's own. */
export async function openExpoSqlDatabase(
  fileName: string,
  directory?: string,
): Promise<SqlDatabase> {
  // FTS5 finalizes its own statements on close; finalizing them a second time crashes.
  const connection = await openDatabaseAsync(
    fileName,
    { finalizeUnusedStatementsBeforeClosing: false },
    directory,
  );
  return {
    query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    run: async (sql, parameters = []) => {
      await connection.runAsync(sql, parameters);
    },
    executeScript: (script) => connection.execAsync(script),
  };
}
