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

export interface MatchQuery {
  type: SearchableType;
  terms: readonly SearchTerm[];
  /** A condition on the table of `type` that limits which records are searched. */
  scope?: SqlCondition;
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

/** Its parameters are an FTS5 expression, then those of `scope`. */
function createFromClause({ type, scope }: MatchQuery): string {
  const { table } = SEARCH_INDEXES[type];
  // The unary plus stops SQLite from running the full-text query once for each rowid in scope.
  const scopeClause = scope
    ? `AND +rowid IN (SELECT rowId FROM ${TABLE_NAMES[type]} WHERE ${scope.sql})`
    : '';
  return `FROM ${table} WHERE ${table} MATCH ? ${scopeClause}`;
}

async function countMatches(reader: SqlReader, query: MatchQuery): Promise<number> {
  const { terms, scope } = query;
  if (terms.length === 0) return 0;
  const parameters = [createMatchExpression(terms), ...(scope?.parameters ?? [])];
  return countRows(reader, createFromClause(query), parameters);
}

/** Orders by relevance, or by last added when there are over MAX_RANKED_MATCH_COUNT matches. */
export async function findMatches(
  reader: SqlReader,
  query: MatchQuery,
  page: PageRange,
): Promise<MatchPage> {
  const totalCount = await countMatches(reader, query);
  if (totalCount === 0) return { totalCount, rowIds: [] };

  const { type, terms, scope } = query;
  const { table, weights } = SEARCH_INDEXES[type];
  const isRanked = totalCount <= MAX_RANKED_MATCH_COUNT;
  const expression = isRanked ? createRankingExpression(terms) : createMatchExpression(terms);
  const order = isRanked ? `bm25(${table}, ${weights.join(', ')}), rowid DESC` : 'rowid DESC';
  const rows = await reader.query<{ rowId: number }>(
    `SELECT rowid AS rowId ${createFromClause(query)} ORDER BY ${order} LIMIT ? OFFSET ?`,
    [expression, ...(scope?.parameters ?? []), page.limit, page.offset],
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
