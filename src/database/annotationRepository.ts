import type {
  Annotation,
  AnnotationType,
  AnnotationWithBook,
  RecordOfType,
} from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import { getBookSummariesById } from './bookRepository';
import { selectRecords } from './readRecords';
import { TABLE_NAMES } from './recordRows';
import { countRows, type PageRange } from './sql';

/** Lists a book's notes or quotes in page order. */
export function listBookAnnotations<Type extends AnnotationType>(
  reader: SqlReader,
  type: Type,
  bookId: string,
  page: PageRange,
): Promise<RecordOfType<Type>[]> {
  return selectRecords(
    reader,
    type,
    'WHERE bookId = ? AND deleted = 0 ORDER BY locationSortKey, createdAt, rowId LIMIT ? OFFSET ?',
    [bookId, page.limit, page.offset],
  );
}

export function countBookAnnotations(
  reader: SqlReader,
  type: AnnotationType,
  bookId: string,
): Promise<number> {
  return countRows(reader, `FROM ${TABLE_NAMES[type]} WHERE bookId = ? AND deleted = 0`, [bookId]);
}

/** Pairs each annotation with its book, in order. One whose book is deleted or missing is dropped. */
export async function attachBooks<Item extends Annotation>(
  reader: SqlReader,
  annotations: readonly Item[],
): Promise<AnnotationWithBook<Item>[]> {
  const booksById = await getBookSummariesById(
    reader,
    annotations.map((annotation) => annotation.bookId),
  );
  return annotations.flatMap((annotation) => {
    const book = booksById.get(annotation.bookId);
    return book ? [{ annotation, book }] : [];
  });
}
