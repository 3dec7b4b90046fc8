import type { AnnotationType, AnnotationWithBook, BookSummary } from '@/domain/records';
import type { SearchTerm } from '@/domain/searchText';
import type { SqlReader } from '@/services/SqlDatabase';

import { attachBooks } from './annotationRepository';
import { MATCHING_BOOK_CONDITION } from './authorMatchQuery';
import { getBookSummariesById } from './bookRepository';
import { createLabelCondition, type LabelCount, type SqlCondition } from './labelRepository';
import { selectRecords } from './readRecords';
import { TABLE_NAMES } from './recordRows';
import { createMatchExpression } from './searchExpression';
import type { PageRange } from './sql';

/** A passage is a note or a quote. It must pass every field that is set. */
export interface PassageFilter {
  type: AnnotationType;
  /** Valid only when `type` is "quote". */
  isFavoriteOnly?: boolean;
  bookId?: string;
  tags?: readonly string[];
}

export interface PassageCounts {
  passageCount: number;
  bookCount: number;
}

export interface BookWithPassageCount {
  book: BookSummary;
  passageCount: number;
}

/**
 * Sync can deliver a passage before its book; it is hidden until the book arrives. The unary plus
 * stops SQLite from choosing the bookId index, which would sort every row to read one page.
 */
export const VISIBLE_PASSAGE_CONDITION =
  'deleted = 0 AND +bookId IN (SELECT id FROM books WHERE NOT deleted)';

export function createPassageCondition({
  type,
  isFavoriteOnly,
  bookId,
  tags = [],
}: PassageFilter): SqlCondition {
  const conditions = tags.map((tag) => createLabelCondition(type, 'tag', tag));
  if (isFavoriteOnly) conditions.push({ sql: 'favorite = 1', parameters: [] });
  if (bookId !== undefined) conditions.push({ sql: 'bookId = ?', parameters: [bookId] });
  return {
    sql: [...conditions.map(({ sql }) => sql), VISIBLE_PASSAGE_CONDITION].join(' AND '),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** Lists the newest first, or in page order when `filter` has a bookId. */
export async function listPassages(
  reader: SqlReader,
  filter: PassageFilter,
  page: PageRange,
): Promise<AnnotationWithBook[]> {
  const { sql, parameters } = createPassageCondition(filter);
  const order =
    filter.bookId === undefined
      ? 'createdAt DESC, rowId DESC'
      : 'locationSortKey, createdAt, rowId';
  const annotations = await selectRecords(
    reader,
    filter.type,
    `WHERE ${sql} ORDER BY ${order} LIMIT ? OFFSET ?`,
    [...parameters, page.limit, page.offset],
  );
  return attachBooks(reader, annotations);
}

export async function countPassages(
  reader: SqlReader,
  filter: PassageFilter,
): Promise<PassageCounts> {
  const { sql, parameters } = createPassageCondition(filter);
  const [counts] = await reader.query<PassageCounts>(
    `SELECT COUNT(*) AS passageCount, COUNT(DISTINCT bookId) AS bookCount
     FROM ${TABLE_NAMES[filter.type]} WHERE ${sql}`,
    parameters,
  );
  return counts ?? { passageCount: 0, bookCount: 0 };
}

/** Lists the tags on the passages that pass `filter`, most used first. */
export function listPassageTags(reader: SqlReader, filter: PassageFilter): Promise<LabelCount[]> {
  const { sql, parameters } = createPassageCondition(filter);
  return reader.query<LabelCount>(
    `SELECT MIN(name) AS name, COUNT(*) AS recordCount FROM labels
     WHERE recordType = ?
       AND +recordRowId IN (SELECT rowId FROM ${TABLE_NAMES[filter.type]} WHERE ${sql})
     GROUP BY key ORDER BY recordCount DESC, key`,
    [filter.type, ...parameters],
  );
}

/** Lists the books that match `bookTerms` and have passages that pass `filter`, most first. */
export async function listPassageBooks(
  reader: SqlReader,
  filter: PassageFilter,
  bookTerms: readonly SearchTerm[],
  limit: number,
): Promise<BookWithPassageCount[]> {
  const { sql, parameters } = createPassageCondition(filter);
  const hasTerms = bookTerms.length > 0;
  const matchClause = hasTerms ? `AND ${MATCHING_BOOK_CONDITION}` : '';
  const matchParameters = hasTerms ? [createMatchExpression(bookTerms)] : [];
  const rows = await reader.query<{ bookId: string; passageCount: number }>(
    `SELECT bookId, COUNT(*) AS passageCount FROM ${TABLE_NAMES[filter.type]}
     WHERE ${sql} ${matchClause}
     GROUP BY bookId ORDER BY passageCount DESC, MAX(createdAt) DESC, bookId LIMIT ?`,
    [...parameters, ...matchParameters, limit],
  );
  const booksById = await getBookSummariesById(
    reader,
    rows.map((row) => row.bookId),
  );
  return rows.flatMap(({ bookId, passageCount }) => {
    const book = booksById.get(bookId);
    return book ? [{ book, passageCount }] : [];
  });
}
