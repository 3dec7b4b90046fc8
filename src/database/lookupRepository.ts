import type { Book } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import type { Transaction } from './Database';
import { JSON_LIST } from './sql';

// These two conditions repeat those of the partial indexes, so that SQLite uses them.
const LACKS_DETAILS = "deleted = 0 AND (status = 'pendingLookup' OR title = '')";
const LACKS_COVER = "deleted = 0 AND coverSource = 'auto' AND cachedCoverPath IS NULL";

// A stored coverUri came from a provider, so downloading it tells that provider no new ISBN.
const IS_COVER_QUEUED =
  "(coverState IS 'requested' OR (coverState IS NULL AND coverUri IS NOT NULL))";
const NEEDS_COVER_CONSENT = `(coverState IS 'cancelled'
  OR (coverState IS NULL AND coverUri IS NULL AND isbn13 IS NOT NULL))`;
const IS_IN_IMPORT_JOB = 'importJobId IS IFNULL(?, importJobId)';

export interface DetailsTask {
  id: string;
  isbn13: string;
}

export interface CoverTask extends Pick<Book, 'id' | 'isbn13' | 'coverUri'> {
  /** Null when no ISBN may be sent to the providers. */
  coverIsbn13: string | null;
}

/** Counts of the books that have no cover. */
export interface CoverCounts {
  unrequestedCount: number;
  queuedCount: number;
  unavailableCount: number;
}

export function listDetailsTasks(
  reader: SqlReader,
  excludedBookIds: readonly string[],
  limit: number,
): Promise<DetailsTask[]> {
  return reader.query(
    `SELECT id, isbn13 FROM books
     WHERE ${LACKS_DETAILS} AND isbn13 IS NOT NULL AND id NOT IN ${JSON_LIST}
       AND (status = 'pendingLookup' OR NOT isIsbnUnknown)
     ORDER BY createdAt LIMIT ?`,
    [JSON.stringify(excludedBookIds), limit],
  );
}

/** The newest books come first, as in the library. */
export function listCoverTasks(
  reader: SqlReader,
  excludedBookIds: readonly string[],
  limit: number,
): Promise<CoverTask[]> {
  return reader.query(
    `SELECT id, isbn13, coverUri, IIF(coverState = 'requested', coverIsbn13, NULL) AS coverIsbn13
     FROM books INDEXED BY books_withoutCover
     WHERE ${LACKS_COVER} AND ${IS_COVER_QUEUED} AND id NOT IN ${JSON_LIST}
     ORDER BY createdAt DESC LIMIT ?`,
    [JSON.stringify(excludedBookIds), limit],
  );
}

export function markIsbnUnknown(transaction: Transaction, bookId: string): Promise<void> {
  return transaction.run(
    "UPDATE books SET isIsbnUnknown = 1, coverState = 'unavailable' WHERE id = ?",
    [bookId],
  );
}

/** Allows `isbn13` to be sent to the providers to find the book's cover. */
export async function requestCover(
  transaction: Transaction,
  bookId: string,
  isbn13: string,
): Promise<void> {
  await transaction.run(
    `UPDATE books SET coverState = 'requested', coverIsbn13 = ? WHERE id = ? AND ${LACKS_COVER}`,
    [isbn13, bookId],
  );
  transaction.markChanged('library');
}

/** A null `importJobId` selects the whole library. */
export async function requestMissingCovers(
  transaction: Transaction,
  importJobId: string | null,
): Promise<void> {
  await transaction.run(
    `UPDATE books SET coverState = 'requested', coverIsbn13 = IFNULL(isbn13, coverIsbn13)
     WHERE ${LACKS_COVER} AND ${NEEDS_COVER_CONSENT} AND ${IS_IN_IMPORT_JOB}`,
    [importJobId],
  );
  transaction.markChanged('library');
}

export async function cancelCoverRequests(transaction: Transaction): Promise<void> {
  await transaction.run(
    `UPDATE books SET coverState = 'cancelled' WHERE ${LACKS_COVER} AND ${IS_COVER_QUEUED}`,
  );
  transaction.markChanged('library');
}

/** A null `path` records that no cover is available, which ends the attempts. */
export async function setCachedCover(
  transaction: Transaction,
  bookId: string,
  path: string | null,
): Promise<void> {
  await transaction.run('UPDATE books SET cachedCoverPath = ?, coverState = ? WHERE id = ?', [
    path,
    path === null ? 'unavailable' : null,
    bookId,
  ]);
  transaction.markChanged('library');
}

/** A null `importJobId` selects the whole library. */
export async function countMissingCovers(
  reader: SqlReader,
  importJobId: string | null,
): Promise<CoverCounts> {
  const [counts] = await reader.query<CoverCounts>(
    `SELECT COUNT(*) FILTER (WHERE ${NEEDS_COVER_CONSENT}) AS unrequestedCount,
       COUNT(*) FILTER (WHERE ${IS_COVER_QUEUED}) AS queuedCount,
       COUNT(*) FILTER (WHERE coverState = 'unavailable') AS unavailableCount
     FROM books WHERE ${LACKS_COVER} AND ${IS_IN_IMPORT_JOB}`,
    [importJobId],
  );
  return counts ?? { unrequestedCount: 0, queuedCount: 0, unavailableCount: 0 };
}

/** Includes the covers of deleted books, which the reader can restore. */
export async function listCachedCoverPaths(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ cachedCoverPath: string }>(
    'SELECT cachedCoverPath FROM books WHERE cachedCoverPath IS NOT NULL',
  );
  return rows.map((row) => row.cachedCoverPath);
}
