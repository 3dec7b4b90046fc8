import type { BookSummary } from '@/domain/records';
import { parseSearchQuery } from '@/domain/searchText';
import type { SqlReader } from '@/services/SqlDatabase';

import { selectBookSummaries } from './bookRepository';
import { createMatchExpression } from './searchExpression';
import { JSON_LIST, type PageRange } from './sql';

export interface BookPickerFilter {
  /** An empty query matches every book. */
  query: string;
  excludedBookIds: readonly string[];
}

/** Lists matching books by title, those being read first. */
export function listPickableBooks(
  reader: SqlReader,
  { query, excludedBookIds }: BookPickerFilter,
  page: PageRange,
): Promise<BookSummary[]> {
  const terms = parseSearchQuery(query);
  const matchCondition =
    terms.length > 0
      ? 'AND rowId IN (SELECT rowid FROM booksSearch WHERE booksSearch MATCH ?)'
      : '';
  const matchParameters = terms.length > 0 ? [createMatchExpression(terms)] : [];
  return selectBookSummaries(
    reader,
    `WHERE deleted = 0 AND id NOT IN ${JSON_LIST} ${matchCondition}
     ORDER BY status <> 'reading', titleSortKey, rowId LIMIT ? OFFSET ?`,
    [JSON.stringify(excludedBookIds), ...matchParameters, page.limit, page.offset],
  );
}
