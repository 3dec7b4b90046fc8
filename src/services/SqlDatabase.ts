export type SqlValue = string | number | Uint8Array | null;

export interface SqlReader {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection with FTS5. */
export interface SqlDatabase extends SqlReader {
  /** Runs one statement that returns no rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs any number of statements without parameters. */
  executeScript(script: string): Promise<void>;
}
