import type { RecordOfType, RecordType } from '@/domain/records';
import type { SqlReader, SqlValue } from '@/services/SqlDatabase';

import { convertRowToRecord, TABLE_NAMES } from './recordRows';
import { JSON_LIST, type SqlRow } from './sql';

const SCAN_BATCH_SIZE = 1000;

/** For repositories: `clauses` is the SQL that follows "FROM <table>". */
export async function selectRecords<Type extends RecordType>(
  reader: SqlReader,
  type: Type,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<RecordOfType<Type>[]> {
  const table = TABLE_NAMES[type];
  const rows = await reader.query<SqlRow>(`SELECT ${table}.* FROM ${table} ${clauses}`, parameters);
  return rows.map((row) => convertRowToRecord(type, row));
}

/** Includes tombstones, in no particular order. */
export function getRecords<Type extends RecordType>(
  reader: SqlReader,
  type: Type,
  ids: readonly string[],
): Promise<RecordOfType<Type>[]> {
  return selectRecords(reader, type, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

/** Includes tombstones. */
export async function getRecord<Type extends RecordType>(
  reader: SqlReader,
  type: Type,
  id: string,
): Promise<RecordOfType<Type> | null> {
  const [record] = await selectRecords(reader, type, 'WHERE id = ?', [id]);
  return record ?? null;
}

/** Passes every record of `type`, tombstones included, to `handleBatch` in insertion order. */
export async function scanRecords<Type extends RecordType>(
  reader: SqlReader,
  type: Type,
  handleBatch: (records: RecordOfType<Type>[]) => Promise<void> | void,
): Promise<void> {
  const sql = `SELECT * FROM ${TABLE_NAMES[type]} WHERE rowId > ? ORDER BY rowId LIMIT ?`;
  let rows = await reader.query<SqlRow>(sql, [0, SCAN_BATCH_SIZE]);
  while (rows.length > 0) {
    await handleBatch(rows.map((row) => convertRowToRecord(type, row)));
    rows = await reader.query<SqlRow>(sql, [Number(rows.at(-1)?.rowId), SCAN_BATCH_SIZE]);
  }
}
