import { splitIntoChunks } from '@/domain/collections';
import type { SqlDatabase, SqlReader, SqlValue } from '@/services/SqlDatabase';

export type SqlRow = Record<string, SqlValue>;

export interface PageRange {
  offset: number;
  limit: number;
}

/** Right side of IN for a list of any length, bound as one JSON.stringify(list) parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

const MAX_PARAMETER_COUNT = 8000;

/** Inserts `rows`, which all have the same keys, with as few statements as possible. */
export async function insertRows(
  connection: SqlDatabase,
  insertClause: string,
  rows: readonly SqlRow[],
  conflictClause = '',
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow);
  const columnList = columns.map((column) => `"${column}"`).join(',');
  const placeholders = `(${columns.map(() => '?').join(',')})`;

  for (const chunk of splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / columns.length))) {
    const parameters: SqlValue[] = [];
    for (const row of chunk) {
      for (const column of columns) parameters.push(row[column] ?? null);
    }
    const valueList = chunk.map(() => placeholders).join(',');
    await connection.run(
      `${insertClause} (${columnList}) VALUES ${valueList} ${conflictClause}`,
      parameters,
    );
  }
}

/** Returns the count of the rows that `fromClause` ("FROM … WHERE …") selects. */
export async function countRows(
  reader: SqlReader,
  fromClause: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const [row] = await reader.query<{ rowCount: number }>(
    `SELECT COUNT(*) AS rowCount ${fromClause}`,
    parameters,
  );
  return row?.rowCount ?? 0;
}
