import { createLabelKey, type LabelKind } from '@/domain/labels';
import type { RecordOfType } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import { createBookFilterCondition, type BookFilter } from './bookRepository';
import { selectRecords } from './readRecords';
import type { IndexedType } from './recordIndexes';

export interface LabelUsage {
  name: string;
  bookCount: number;
  noteCount: number;
  quoteCount: number;
}

/** Lists every label of `kind`, in alphabetical order so that similar spellings are adjacent. */
export function listLabelUsages(reader: SqlReader, kind: LabelKind): Promise<LabelUsage[]> {
  return reader.query(
    `SELECT MIN(name) AS name,
       SUM(recordCount * (recordType = 'book')) AS bookCount,
       SUM(recordCount * (recordType = 'note')) AS noteCount,
       SUM(recordCount * (recordType = 'quote')) AS quoteCount
     FROM labelCounts WHERE kind = ? GROUP BY key ORDER BY key`,
    [kind],
  );
}

export function listRecordsWithLabel<Type extends IndexedType>(
  reader: SqlReader,
  type: Type,
  kind: LabelKind,
  name: string,
): Promise<RecordOfType<Type>[]> {
  return selectRecords(
    reader,
    type,
    'WHERE rowId IN (SELECT recordRowId FROM labels WHERE kind = ? AND key = ? AND recordType = ?)',
    [kind, createLabelKey(name), type],
  );
}

export async function listBookIds(reader: SqlReader, filter: BookFilter): Promise<string[]> {
  const { sql, parameters } = createBookFilterCondition(filter);
  const rows = await reader.query<{ id: string }>(`SELECT id FROM books WHERE ${sql}`, parameters);
  return rows.map(({ id }) => id);
}

const SIMILARITY_CONDITIONS = [
  'second.isbn13 = first.isbn13',
  "second.titleKey = first.titleKey AND first.title <> ''",
  // "!" follows the space, so this range holds the titles that begin with all the words of the first.
  "second.titleSortKey BETWEEN first.titleSortKey AND first.titleSortKey || '!' AND first.title <> ''",
];

/** Lists, once each, the pairs of books that share an ISBN, a title or the start of a title. */
export function listSimilarBookIdPairs(
  reader: SqlReader,
): Promise<{ firstId: string; secondId: string }[]> {
  const selections = SIMILARITY_CONDITIONS.map(
    (condition) => `
      SELECT MIN(first.id, second.id) AS firstId, MAX(first.id, second.id) AS secondId
      FROM books AS first CROSS JOIN books AS second ON ${condition}
      WHERE first.deleted = 0 AND second.deleted = 0 AND first.rowId <> second.rowId`,
  );
  return reader.query(selections.join(' UNION '));
}
