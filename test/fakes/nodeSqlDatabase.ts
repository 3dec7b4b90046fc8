import type BetterSqlite3 from 'better-sqlite3';

import type { SqlDatabase, SqlValue } from '@/services/SqlDatabase';

/** SqlDatabase on a real SQLite connection in Node. */
export function createNodeSqlDatabase(connection: BetterSqlite3.Database): SqlDatabase {
  return {
    query: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      connection.prepare<[SqlValue[]], Row>(sql).all(parameters),
    run: async (sql, parameters = []) => {
      connection.prepare(sql).run(parameters);
    },
    executeScript: async (script) => {
      connection.exec(script);
    },
  };
}
