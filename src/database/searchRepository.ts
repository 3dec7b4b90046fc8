import type {
  AnnotationType,
  AnnotationWithBook,
  Book,
  BookSummary,
  CrossRef,
  RecordOfType,
} from '@/domain/records';
import type { SearchTerm } from '@/domain/searchText';
import type { SqlReader } from '@/services/SqlDatabase';

import { attachBooks } from './annotationRepository';
import { getBookSummariesById } from './bookRepository';
import type { SqlCondition } from './labelRepository';
import { selectRecords } from './readRecords';
import { SEARCH_TABLE_NAMES, type IndexedType } from './recordIndexes';
import { TABLE_NAMES } from './recordRows';
import { createRowScope, type RowScope } from './rowScope';
import { createMatchExpression, createRankingExpression } from './searchExpression';
import { countRows, type PageRange } from './sql';

/** Terms with more matches than this are too common to rank by, and scoring them is slow. */
export const MAX_RANKED_MATCH_COUNT = 5000;

export type SearchableType = IndexedType | 'crossRef';

/** The bm25 weights follow the columns: title or text, authors or comment, labels. */
const SEARCH_INDEXES: Record<SearchableType, { table: string; weights: number[] }> = {
  book: { table: SEARCH_TABLE_NAMES.book, weights: [4, 2, 0.5] },
  note: { table: SEARCH_TABLE_NAMES.note, weights: [1, 0, 1] },
  quote: { table: SEARCH_TABLE_NAMES.quote, weights: [1, 0.5, 1] },
  crossRef: { table: SEARCH_TABLE_NAMES.crossRef, weights: [1] },
};

/** Sync can deliver a cross-reference before its books; it is hidden until both arrive. */
export const VISIBLE_CROSS_REF_SCOPE = createRowScope('crossRef', {
  sql: `EXISTS (SELECT 1 FROM books WHERE id = fromBookId AND NOT deleted)
    AND EXISTS (SELECT 1 FROM books WHERE id = toBookId AND NOT deleted)`,
  parameters: [],
});

export interface MatchQuery {
  type: SearchableType;
  terms: readonly SearchTerm[];
  /** Only the records that are in every one of these are searched. */
  scopes: RowScope[];
}

export interface MatchPage {
  totalCount: number;
  rowIds: number[];
}

export type LabelledBook = BookSummary & Pick<Book, 'tags' | 'themes'>;

export interface CrossRefWithBooks {
  crossRef: CrossRef;
  book: BookSummary;
  otherBook: BookSummary;
}

function createFromClause({ type, scopes }: MatchQuery, expression: string): SqlCondition {
  const { table } = SEARCH_INDEXES[type];
  // The unary plus stops SQLite from running the full-text query once for each rowid in scope.
  const scopeClauses = scopes.map(({ sql }) => `AND +rowid ${sql}`);
  return {
    sql: `FROM ${table} WHERE ${table} MATCH ? ${scopeClauses.join(' ')}`,
    parameters: [expression, ...scopes.flatMap(({ parameters }) => parameters)],
  };
}

async function countMatches(reader: SqlReader, query: MatchQuery): Promise<number> {
  if (query.terms.length === 0) return 0;
  const { sql, parameters } = createFromClause(query, createMatchExpression(query.terms));
  return countRows(reader, sql, parameters);
}

/** Orders by relevance, or by last added when there are over MAX_RANKED_MATCH_COUNT matches. */
export async function findMatches(
  reader: SqlReader,
  query: MatchQuery,
  page: PageRange,
): Promise<MatchPage> {
  const totalCount = await countMatches(reader, query);
  if (totalCount === 0) return { totalCount, rowIds: [] };

  const { type, terms } = query;
  const { table, weights } = SEARCH_INDEXES[type];
  const isRanked = totalCount <= MAX_RANKED_MATCH_COUNT;
  const expression = isRanked ? createRankingExpression(terms) : createMatchExpression(terms);
  const order = isRanked ? `bm25(${table}, ${weights.join(', ')}), rowid DESC` : 'rowid DESC';
  const { sql, parameters } = createFromClause(query, expression);
  const rows = await reader.query<{ rowId: number }>(
    `SELECT rowid AS rowId ${sql} ORDER BY ${order} LIMIT ? OFFSET ?`,
    [...parameters, page.limit, page.offset],
  );
  return { totalCount, rowIds: rows.map((row) => row.rowId) };
}

function getRecordsByRowId<Type extends SearchableType>(
  reader: SqlReader,
  type: Type,
  rowIds: readonly number[],
): Promise<RecordOfType<Type>[]> {
  return selectRecords(
    reader,
    type,
    `JOIN json_each(?) AS entry ON ${TABLE_NAMES[type]}.rowId = entry.value
     WHERE NOT deleted ORDER BY entry.key`,
    [JSON.stringify(rowIds)],
  );
}

/** Keeps the order of `rowIds`. */
export async function getLabelledBooks(
  reader: SqlReader,
  rowIds: readonly number[],
): Promise<LabelledBook[]> {
  const books = await getRecordsByRowId(reader, 'book', rowIds);
  const summariesById = await getBookSummariesById(
    reader,
    books.map((book) => book.id),
  );
  return books.flatMap(({ id, tags, themes }) => {
    const summary = summariesById.get(id);
    return summary ? [{ ...summary, tags, themes }] : [];
  });
}

/** Keeps the order of `rowIds`. A passage whose book is deleted or missing is dropped. */
export async function getPassages(
  reader: SqlReader,
  type: AnnotationType,
  rowIds: readonly number[],
): Promise<AnnotationWithBook[]> {
  return attachBooks(reader, await getRecordsByRowId(reader, type, rowIds));
}

/** Keeps the order of `rowIds`. A cross-reference to a deleted or missing book is dropped. */
export async function getCrossRefsWithBooks(
  reader: SqlReader,
  rowIds: readonly number[],
): Promise<CrossRefWithBooks[]> {
  const crossRefs = await getRecordsByRowId(reader, 'crossRef', rowIds);
  const booksById = await getBookSummariesById(
    reader,
    crossRefs.flatMap((crossRef) => [crossRef.fromBookId, crossRef.toBookId]),
  );
  return crossRefs.flatMap((crossRef) => {
    const book = booksById.get(crossRef.fromBookId);
    const otherBook = booksById.get(crossRef.toBookId);
    return book && otherBook ? [{ crossRef, book, otherBook }] : [];
  });
}
