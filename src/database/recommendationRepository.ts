import type { RecommendedBook } from '@/domain/recommendations/recommendationSchemas';
import { createMainTitleKey, createWorkKey } from '@/domain/recommendations/workKeys';
import type { BookSummary } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import { selectBookSummaries } from './bookRepository';
import { countRows, JSON_LIST } from './sql';

export interface LabelUsage {
  name: string;
  bookRowIds: number[];
  /** True when all of the books have the same first author. */
  hasSingleAuthor: boolean;
}

/** Lists the labels on most books first. A tag and a theme of one name are one label. */
export async function listLabelUsage(reader: SqlReader, limit: number): Promise<LabelUsage[]> {
  const rows = await reader.query<{ name: string; bookRowIds: string; hasSingleAuthor: number }>(
    `SELECT MIN(name) AS name, json_group_array(DISTINCT recordRowId) AS bookRowIds,
       MIN(authorSortKey) = MAX(authorSortKey) AND MIN(authors) != '[]' AS hasSingleAuthor
     FROM labels JOIN books ON books.rowId = recordRowId WHERE recordType = 'book'
     GROUP BY key ORDER BY json_array_length(bookRowIds) DESC, key LIMIT ?`,
    [limit],
  );
  return rows.map((row) => ({
    name: row.name,
    bookRowIds: JSON.parse(row.bookRowIds),
    hasSingleAuthor: row.hasSingleAuthor === 1,
  }));
}

export function countLabelledBooks(reader: SqlReader): Promise<number> {
  return countRows(
    reader,
    `FROM (SELECT DISTINCT recordRowId FROM labels WHERE recordType = 'book')`,
  );
}

/** Lists the books with fewest labels first, and among those the ones that were read. */
export function listBooksToLabel(reader: SqlReader, limit: number): Promise<BookSummary[]> {
  return selectBookSummaries(
    reader,
    `WHERE NOT deleted
     ORDER BY json_array_length(tags) + json_array_length(themes),
       status NOT IN ('read', 'reading'), createdAt DESC
     LIMIT ?`,
    [limit],
  );
}

/** Returns, for each of `works`, the id of any edition of it in the library, or null. */
export async function findEditionIds(
  reader: SqlReader,
  works: readonly RecommendedBook[],
): Promise<(string | null)[]> {
  const candidates = await selectBookSummaries(
    reader,
    `WHERE NOT deleted AND (isbn13 IN ${JSON_LIST}
       OR EXISTS (SELECT 1 FROM json_each(?) WHERE instr(replace(titleKey, ' ', ''), value)))`,
    [
      JSON.stringify(works.map(({ isbn13 }) => isbn13)),
      JSON.stringify(works.map(({ title }) => createMainTitleKey(title))),
    ],
  );
  const idsByIsbn = new Map(candidates.map((book) => [book.isbn13, book.id]));
  const idsByWorkKey = new Map(candidates.map((book) => [createWorkKey(book), book.id]));
  return works.map(
    (work) => idsByIsbn.get(work.isbn13) ?? idsByWorkKey.get(createWorkKey(work)) ?? null,
  );
}
