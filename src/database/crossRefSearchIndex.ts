import { normalizeSearchText } from '@/domain/searchText';

import type { Transaction } from './Database';
import type { StoredRecord } from './recordIndexes';
import { insertRows, JSON_LIST } from './sql';

/** Replaces the search entries of cross-references. One that is deleted or has no comment has none. */
export async function updateCrossRefSearchIndex(
  transaction: Transaction,
  storedRecords: readonly StoredRecord[],
): Promise<void> {
  await transaction.run(`DELETE FROM crossRefsSearch WHERE rowid IN ${JSON_LIST}`, [
    JSON.stringify(storedRecords.map(({ rowId }) => rowId)),
  ]);
  const rows = storedRecords.flatMap(({ rowId, record }) =>
    record.type === 'crossRef' && !record.deleted && record.comment !== null
      ? [{ rowid: rowId, primaryText: normalizeSearchText(record.comment) }]
      : [],
  );
  await insertRows(transaction, 'INSERT INTO crossRefsSearch', rows);
}
