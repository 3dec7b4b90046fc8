import { groupByKey } from '@/domain/collections';
import {
  RECORD_TYPES,
  type Annotation,
  type AnnotationType,
  type Book,
  type Note,
  type Quote,
  type RecordOfType,
} from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import { countPassages } from './passageRepository';
import { selectRecords } from './readRecords';
import { TABLE_NAMES } from './recordRows';
import { countRows, JSON_LIST } from './sql';

const TITLE_ORDER = 'ORDER BY titleSortKey, rowId';

export interface LibraryCounts {
  book: number;
  note: number;
  quote: number;
}

export interface AnnotatedBook {
  book: Book;
  quotes: Quote[];
  notes: Note[];
}

/** Counts what the reader sees, so no tombstones. */
export async function countLibrary(reader: SqlReader): Promise<LibraryCounts> {
  return {
    book: await countRows(reader, 'FROM books WHERE deleted = 0'),
    note: (await countPassages(reader, { type: 'note' })).passageCount,
    quote: (await countPassages(reader, { type: 'quote' })).passageCount,
  };
}

/** Includes tombstones. */
export async function countAllRecords(reader: SqlReader): Promise<number> {
  let recordCount = 0;
  for (const type of RECORD_TYPES)
    recordCount += await countRows(reader, `FROM ${TABLE_NAMES[type]}`);
  return recordCount;
}

export async function listBookIdsByTitle(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM books WHERE deleted = 0 ${TITLE_ORDER}`,
  );
  return rows.map(({ id }) => id);
}

export async function listLinkedBookIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT fromBookId AS id FROM crossRefs WHERE deleted = 0
     UNION SELECT toBookId FROM crossRefs WHERE deleted = 0`,
  );
  return rows.map(({ id }) => id);
}

/** Omits deleted books. */
export function listBooksByTitle(reader: SqlReader, bookIds: readonly string[]): Promise<Book[]> {
  // "deleted = 0" would make SQLite scan the whole partial index on titleSortKey.
  return selectRecords(reader, 'book', `WHERE id IN ${JSON_LIST} AND NOT deleted ${TITLE_ORDER}`, [
    JSON.stringify(bookIds),
  ]);
}

async function getAnnotationsByBookId<Type extends AnnotationType>(
  reader: SqlReader,
  type: Type,
  bookIds: readonly string[],
): Promise<Map<string, RecordOfType<Type>[]>> {
  const annotations = await selectRecords(
    reader,
    type,
    `WHERE bookId IN ${JSON_LIST} AND deleted = 0 ORDER BY bookId, locationSortKey, createdAt, rowId`,
    [JSON.stringify(bookIds)],
  );
  return groupByKey(annotations, (annotation) => (annotation as Annotation).bookId);
}

/** Lists books by title, each with its quotes and notes in page order. */
export async function listAnnotatedBooks(
  reader: SqlReader,
  bookIds: readonly string[],
): Promise<AnnotatedBook[]> {
  const quotesByBookId = await getAnnotationsByBookId(reader, 'quote', bookIds);
  const notesByBookId = await getAnnotationsByBookId(reader, 'note', bookIds);
  return (await listBooksByTitle(reader, bookIds)).map((book) => ({
    book,
    quotes: quotesByBookId.get(book.id) ?? [],
    notes: notesByBookId.get(book.id) ?? [],
  }));
}
