import { createMergeResolver } from '@/domain/bookMerge';
import type { Annotation, AnnotationType, Book, CrossRef, RecordType } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import { selectRecords } from './readRecords';
import { TABLE_NAMES } from './recordRows';
import { countRows, JSON_LIST, type PageRange } from './sql';

export interface RecordKey {
  type: RecordType;
  id: string;
}

const UNLIMITED: PageRange = { offset: 0, limit: -1 };

function isListedBook(alias: string): string {
  return `(${alias}.deleted = 1 AND ${alias}.purged = 0 AND ${alias}.deletionReason IS NOT 'merge')`;
}

/** True for a row of `table` that the entry of its row in `books` stands for. */
function isDeletedWithBook(table: string): string {
  return `(
    ${table}.deleted = 1 AND ${table}.purged = 0
    AND (books.deleted = 0 OR ${isListedBook('books')})
    AND (${table}.deletionReason = 'cascade'
      OR ${table}.deletionReason = 'importUndo' AND books.deletionReason = 'importUndo'))`;
}

function selectDeletedAnnotations(type: AnnotationType): string {
  const table = TABLE_NAMES[type];
  return `
    SELECT '${type}', ${table}.id, ${table}.updatedAt
    FROM ${table} LEFT JOIN books ON books.id = bookId
    WHERE ${table}.deleted = 1 AND ${table}.purged = 0 AND ${isDeletedWithBook(table)} IS NOT TRUE`;
}

/**
 * What remains when one device deletes a book that another is using: first a book that an edit
 * kept without its contents, then an annotation that was written in a deleted book.
 */
function selectDeletionConflicts(type: AnnotationType): string {
  const table = TABLE_NAMES[type];
  return `
    SELECT 'book', books.id, ${table}.updatedAt FROM ${table} CROSS JOIN books ON books.id = bookId
    WHERE books.deleted = 0 AND ${isDeletedWithBook(table)}
    UNION ALL
    SELECT '${type}', ${table}.id, ${table}.updatedAt FROM books CROSS JOIN ${table} ON bookId = books.id
    WHERE books.deleted = 1 AND ${table}.deleted = 0`;
}

const DELETION_CONFLICT_SELECTIONS = [
  selectDeletionConflicts('note'),
  selectDeletionConflicts('quote'),
];

const ENTRY_SELECTIONS = [
  `SELECT 'book' AS type, id, updatedAt FROM books WHERE ${isListedBook('books')}`,
  selectDeletedAnnotations('note'),
  selectDeletedAnnotations('quote'),
  ...DELETION_CONFLICT_SELECTIONS,
  `SELECT 'crossRef', link.id, link.updatedAt FROM crossRefs link
   JOIN books fromBook ON fromBook.id = fromBookId JOIN books toBook ON toBook.id = toBookId
   WHERE link.comment IS NOT NULL AND (link.deleted OR fromBook.deleted OR toBook.deleted)
     AND NOT (link.deletionReason IS 'cascade'
       AND (${isListedBook('fromBook')} OR ${isListedBook('toBook')}))`,
  `SELECT 'researchLink', id, updatedAt FROM researchLinks WHERE deleted = 1 AND purged = 0`,
];

/** Lists the entries of Recently deleted, latest first. */
export function listDeletedEntryKeys(reader: SqlReader, page = UNLIMITED): Promise<RecordKey[]> {
  return reader.query(
    `SELECT type, id FROM (${ENTRY_SELECTIONS.join(' UNION ALL ')})
     GROUP BY type, id ORDER BY MAX(updatedAt) DESC, id LIMIT ? OFFSET ?`,
    [page.limit, page.offset],
  );
}

function createDeletedWithBookClauses(type: AnnotationType): string {
  return `JOIN books ON books.id = bookId
    WHERE bookId IN ${JSON_LIST} AND ${isDeletedWithBook(TABLE_NAMES[type])}`;
}

export function countDeletedWithBook(
  reader: SqlReader,
  type: AnnotationType,
  bookId: string,
): Promise<number> {
  return countRows(reader, `FROM ${TABLE_NAMES[type]} ${createDeletedWithBookClauses(type)}`, [
    JSON.stringify([bookId]),
  ]);
}

export async function listDeletedWithBooks(
  reader: SqlReader,
  bookIds: readonly string[],
): Promise<(Annotation | CrossRef)[]> {
  const ids = JSON.stringify(bookIds);
  const crossRefClauses = `WHERE deletionReason = 'cascade' AND purged = 0
    AND (fromBookId IN ${JSON_LIST} OR toBookId IN ${JSON_LIST})`;
  return [
    ...(await selectRecords(reader, 'note', createDeletedWithBookClauses('note'), [ids])),
    ...(await selectRecords(reader, 'quote', createDeletedWithBookClauses('quote'), [ids])),
    ...(await selectRecords(reader, 'crossRef', crossRefClauses, [ids, ids])),
  ];
}

/** Lists the tombstones that point at another book: merged duplicates and conflict copies. */
export function listMergedBooks(reader: SqlReader): Promise<Book[]> {
  return selectRecords(reader, 'book', 'WHERE deleted = 1 AND mergedIntoId IS NOT NULL');
}

/** Lists the books that Undo import removed and that still have a live note or quote. */
export function listUndoneBooksInUse(reader: SqlReader): Promise<Book[]> {
  const hasLiveRow = (table: string): string =>
    `EXISTS (SELECT 1 FROM ${table} WHERE bookId = books.id AND ${table}.deleted = 0)`;
  return selectRecords(
    reader,
    'book',
    `WHERE deleted = 1 AND purged = 0 AND deletionReason = 'importUndo'
       AND (${hasLiveRow('notes')} OR ${hasLiveRow('quotes')})`,
  );
}

/** Resolves to the id of the book that `bookId` was merged into, or else to `bookId`. */
export async function resolveMergedBookId(reader: SqlReader, bookId: string): Promise<string> {
  return createMergeResolver(await listMergedBooks(reader))(bookId);
}

/** Unlike a BookSummary, this is available for a deleted book. */
export async function getCoverPath(reader: SqlReader, bookId: string): Promise<string | null> {
  const [row] = await reader.query<{ coverPath: string | null }>(
    'SELECT coverPath FROM books WHERE id = ?',
    [bookId],
  );
  return row?.coverPath ?? null;
}

/** Counts the records that are in Recently deleted because of concurrent changes. */
export function countConflicts(reader: SqlReader): Promise<number> {
  const copySelections = Object.entries(TABLE_NAMES).map(
    ([type, table]) =>
      `SELECT '${type}', id, updatedAt FROM ${table}
       WHERE deleted = 1 AND purged = 0 AND deletionReason = 'conflict'`,
  );
  const selections = [...copySelections, ...DELETION_CONFLICT_SELECTIONS];
  return countRows(reader, `FROM (${selections.join(' UNION ALL ')})`);
}
