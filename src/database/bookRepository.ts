import { createMergeResolver } from '@/domain/bookMerge';
import {
  createBookIdentity,
  findDuplicateBook,
  type DuplicateCandidate,
} from '@/domain/duplicates';
import type { BookStatus, BookSummary } from '@/domain/records';
import type { SqlReader, SqlValue } from '@/services/SqlDatabase';

import { listMergedBooks } from './deletedRecordRepository';
import { createLabelCondition, type SqlCondition } from './labelRepository';
import { JSON_LIST, type PageRange } from './sql';

export const BOOK_SORTS = ['dateAdded', 'title', 'author'] as const;
export type BookSort = (typeof BOOK_SORTS)[number];

/** A book must have the status and every listed tag and theme. */
export interface BookFilter {
  status: BookStatus | null;
  tags: string[];
  themes: string[];
}

export type StatusCounts = Record<BookStatus, number>;

const ORDER_CLAUSES: Record<BookSort, string> = {
  dateAdded: 'createdAt DESC, rowId DESC',
  title: 'titleSortKey, rowId',
  author: 'authorSortKey, titleSortKey, rowId',
};

/** For repositories: `clauses` is the SQL that follows "FROM books". */
export async function selectBookSummaries(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<BookSummary[]> {
  const rows = await reader.query<Omit<BookSummary, 'authors'> & { authors: string }>(
    `SELECT books.id, title, authors, isbn13, status, rating, coverPath FROM books ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, authors: JSON.parse(row.authors) }));
}

export function createBookFilterCondition(filter: BookFilter): SqlCondition {
  const conditions: SqlCondition[] = [
    { sql: 'deleted = 0', parameters: [] },
    ...(filter.status ? [{ sql: 'status = ?', parameters: [filter.status] }] : []),
    ...filter.tags.map((tag) => createLabelCondition('book', 'tag', tag)),
    ...filter.themes.map((theme) => createLabelCondition('book', 'theme', theme)),
  ];
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND '),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export function listBooks(
  reader: SqlReader,
  filter: BookFilter,
  sort: BookSort,
  page: PageRange,
): Promise<BookSummary[]> {
  const { sql, parameters } = createBookFilterCondition(filter);
  return selectBookSummaries(
    reader,
    `WHERE ${sql} ORDER BY ${ORDER_CLAUSES[sort]} LIMIT ? OFFSET ?`,
    [...parameters, page.limit, page.offset],
  );
}

/** Deleted books are left out. */
export async function getBookSummariesById(
  reader: SqlReader,
  bookIds: readonly string[],
): Promise<Map<string, BookSummary>> {
  const books = await selectBookSummaries(reader, `WHERE id IN ${JSON_LIST} AND NOT deleted`, [
    JSON.stringify(bookIds),
  ]);
  return new Map(books.map((book) => [book.id, book]));
}

export async function getBookSummary(
  reader: SqlReader,
  bookId: string,
): Promise<BookSummary | null> {
  return (await getBookSummariesById(reader, [bookId])).get(bookId) ?? null;
}

/** Counts the books that have every listed tag and theme. */
export async function countBooksByStatus(
  reader: SqlReader,
  { tags, themes }: Omit<BookFilter, 'status'> = { tags: [], themes: [] },
): Promise<StatusCounts> {
  const counts: StatusCounts = { want: 0, reading: 0, read: 0, abandoned: 0, pendingLookup: 0 };
  const { sql, parameters } = createBookFilterCondition({ status: null, tags, themes });
  const rows = await reader.query<{ status: BookStatus; bookCount: number }>(
    tags.length + themes.length === 0
      ? 'SELECT status, bookCount FROM statusCounts'
      : `SELECT status, COUNT(*) AS bookCount FROM books WHERE ${sql} GROUP BY status`,
    parameters,
  );
  for (const { status, bookCount } of rows) counts[status] = bookCount;
  return counts;
}

/** Resolves to the id of the book into which a duplicate of `candidate` was merged. */
async function findSurvivorId(
  reader: SqlReader,
  candidate: DuplicateCandidate,
): Promise<string | null> {
  const mergedBooks = await listMergedBooks(reader);
  const mergedBook = findDuplicateBook(
    candidate,
    mergedBooks.filter((book) => book.deletionReason === 'merge'),
  );
  return mergedBook && createMergeResolver(mergedBooks)(mergedBook.id);
}

/** `ignoredBookId` is the book being edited, which is no duplicate of itself. */
export async function findDuplicateInLibrary(
  reader: SqlReader,
  candidate: DuplicateCandidate,
  ignoredBookId: string | null = null,
): Promise<BookSummary | null> {
  const books = await selectBookSummaries(
    reader,
    'WHERE (isbn13 = ? OR titleKey = ?) AND NOT deleted AND id IS NOT ?',
    [candidate.isbn13, createBookIdentity(candidate).titleKey, ignoredBookId],
  );
  const duplicate = findDuplicateBook(candidate, books);
  if (duplicate) return duplicate;

  const survivorId = await findSurvivorId(reader, candidate);
  return survivorId === null || survivorId === ignoredBookId
    ? null
    : getBookSummary(reader, survivorId);
}

export interface LastAddedBook {
  /** Increases with each book that is added. It is 0 before the first. */
  rowId: number;
  /** True when `installId` wrote the book last, and it does not pass the filter. */
  isFilteredOut: boolean;
}

export async function getLastAddedBook(
  reader: SqlReader,
  filter: BookFilter,
  installId: string,
): Promise<LastAddedBook> {
  const { sql, parameters } = createBookFilterCondition(filter);
  const [row] = await reader.query<{ rowId: number; isFilteredOut: number }>(
    `SELECT rowId, deleted = 0 AND updatedBy = ? AND NOT (${sql}) AS isFilteredOut
     FROM books ORDER BY rowId DESC LIMIT 1`,
    [installId, ...parameters],
  );
  return { rowId: row?.rowId ?? 0, isFilteredOut: row?.isFilteredOut === 1 };
}
