import { createLabelKey } from '@/domain/labels';
import type { AnnotationType, AnnotationWithBook, BookSummary } from '@/domain/records';
import type { SearchTerm } from '@/domain/searchText';
import type { SqlReader } from '@/services/SqlDatabase';

import { attachBooks } from './annotationRepository';
import { MATCHING_BOOK_CONDITION } from './authorMatchQuery';
import { getBookSummariesById } from './bookRepository';
import type { LabelCount, SqlCondition } from './labelRepository';
import { selectRecords } from './readRecords';
import { TABLE_NAMES } from './recordRows';
import { createRowScope, type RowScope } from './rowScope';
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

/** Sync can deliver a passage before its book; it is hidden until the book arrives. */
function createVisibleScope(type: AnnotationType): RowScope {
  // ORDER BY lets SQLite merge the two indexes instead of building a temporary table.
  return {
    sql: `NOT IN (SELECT rowId FROM ${TABLE_NAMES[type]} WHERE bookId IN (
      SELECT bookId FROM passageCounts WHERE recordType = ? AND passageCount > 0
      EXCEPT SELECT id FROM books WHERE NOT deleted ORDER BY 1))`,
    parameters: [type],
  };
}

function isNarrowed({ isFavoriteOnly, bookId, tags = [] }: PassageFilter): boolean {
  return isFavoriteOnly === true || bookId !== undefined || tags.length > 0;
}

/** A condition on the table of `type`. */
export function createPassageCondition({
  type,
  isFavoriteOnly,
  bookId,
  tags = [],
}: PassageFilter): SqlCondition {
  const conditions: SqlCondition[] = tags.map((tag) => ({
    sql: `+rowId IN (SELECT recordRowId FROM labels WHERE kind = 'tag' AND key = ? AND recordType = ?)`,
    parameters: [createLabelKey(tag), type],
  }));
  if (isFavoriteOnly) conditions.push({ sql: 'favorite = 1', parameters: [] });
  if (bookId !== undefined) conditions.push({ sql: 'bookId = ?', parameters: [bookId] });
  const visibleScope = createVisibleScope(type);
  conditions.push({ ...visibleScope, sql: `deleted = 0 AND rowId ${visibleScope.sql}` });
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND '),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export function createPassageScope(filter: PassageFilter): RowScope {
  return isNarrowed(filter)
    ? createRowScope(filter.type, createPassageCondition(filter))
    : createVisibleScope(filter.type);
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

function createCountStatement(filter: PassageFilter): SqlCondition {
  if (!isNarrowed(filter)) {
    return {
      sql: `SELECT IFNULL(SUM(passageCount), 0) AS passageCount, COUNT(*) AS bookCount
            FROM books CROSS JOIN passageCounts ON recordType = ? AND bookId = id
            WHERE NOT deleted AND passageCount > 0`,
      parameters: [filter.type],
    };
  }
  const { sql, parameters } = createPassageCondition(filter);
  return {
    sql: `SELECT COUNT(*) AS passageCount, COUNT(DISTINCT bookId) AS bookCount
          FROM ${TABLE_NAMES[filter.type]} WHERE ${sql}`,
    parameters,
  };
}

export async function countPassages(
  reader: SqlReader,
  filter: PassageFilter,
): Promise<PassageCounts> {
  const { sql, parameters } = createCountStatement(filter);
  const [counts] = await reader.query<PassageCounts>(sql, parameters);
  return counts ?? { passageCount: 0, bookCount: 0 };
}

/** Lists the tags on the passages that pass `filter`, most used first. */
export function listPassageTags(reader: SqlReader, filter: PassageFilter): Promise<LabelCount[]> {
  const { sql, parameters } = createPassageScope(filter);
  return reader.query<LabelCount>(
    `SELECT MIN(name) AS name, COUNT(*) AS recordCount FROM labels
     WHERE recordType = ? AND +recordRowId ${sql}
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
