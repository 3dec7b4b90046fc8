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
export async function listLabelUsages(reader: SqlReader, kind: LabelKind): Promise<LabelUsage[]> {
  const usages = await reader.query<LabelUsage>(
    `SELECT MIN(name) AS name,
       SUM(recordCount * (recordType = 'book')) AS bookCount,
       SUM(recordCount * (recordType = 'note')) AS noteCount,
       SUM(recordCount * (recordType = 'quote')) AS quoteCount
     FROM labelCounts WHERE kind = ? GROUP BY key`,
    [kind],
  );
  const collator = new Intl.Collator();
  return usages.sort((first, second) => collator.compare(first.name, second.name));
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

// Without INDEXED BY, SQLite builds a temporary index on `deleted` and compares every pair of books.
const SIMILARITY_CONDITIONS_BY_INDEX = {
  books_isbn13: 'second.isbn13 = first.isbn13',
  books_titleKey: "second.titleKey = first.titleKey AND first.title <> ''",
  // "!" follows the space, so this range holds the titles that begin with all the words of the first.
  books_titleOrder:
    "second.titleSortKey BETWEEN first.titleSortKey AND first.titleSortKey || '!' AND first.title <> ''",
};

/** Lists, once each, the pairs of books that share an ISBN, a title or the start of a title. */
export function listSimilarBookIdPairs(
  reader: SqlReader,
): Promise<{ firstId: string; secondId: string }[]> {
  const selections = Object.entries(SIMILARITY_CONDITIONS_BY_INDEX).map(
    ([indexName, condition]) => `
      SELECT MIN(first.id, second.id) AS firstId, MAX(first.id, second.id) AS secondId
      FROM books AS first CROSS JOIN books AS second INDEXED BY ${indexName} ON ${condition}
      WHERE first.deleted = 0 AND second.deleted = 0 AND first.rowId <> second.rowId`,
  );
  return reader.query(selections.join(' UNION '));
}
