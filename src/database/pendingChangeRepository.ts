import { groupByKey } from '@/domain/collections';
import type { LibraryRecord, RecordType } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import type { Transaction } from './Database';
import { selectRecords } from './readRecords';
import { countRows, JSON_LIST } from './sql';

export interface RecordRowKey {
  recordType: RecordType;
  recordRowId: number;
}

interface PendingChange extends RecordRowKey {
  sequence: number;
}

export function countPendingChanges(reader: SqlReader): Promise<number> {
  return countRows(reader, 'FROM pendingChanges');
}

/** Oldest first. */
export function listPendingChanges(reader: SqlReader, limit: number): Promise<PendingChange[]> {
  return reader.query('SELECT * FROM pendingChanges ORDER BY sequence LIMIT ?', [limit]);
}

/** A record that was written again after `changes` were listed has a new sequence, so it stays. */
export async function clearPendingChanges(
  transaction: Transaction,
  changes: readonly PendingChange[],
): Promise<void> {
  await transaction.run(`DELETE FROM pendingChanges WHERE sequence IN ${JSON_LIST}`, [
    JSON.stringify(changes.map(({ sequence }) => sequence)),
  ]);
  transaction.markChanged('pendingChanges');
}

export async function getRecordsByRowKey(
  reader: SqlReader,
  keys: readonly RecordRowKey[],
): Promise<LibraryRecord[]> {
  const records: LibraryRecord[] = [];
  for (const [type, group] of groupByKey(keys, ({ recordType }) => recordType)) {
    const rowIds = JSON.stringify(group.map(({ recordRowId }) => recordRowId));
    records.push(...(await selectRecords(reader, type, `WHERE rowId IN ${JSON_LIST}`, [rowIds])));
  }
  return records;
}
