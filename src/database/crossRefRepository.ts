import { createCrossRefContent } from '@/domain/recordContent';
import type { BookSummary, CrossRef } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import { getBookSummariesById } from './bookRepository';
import type { Transaction } from './Database';
import { selectRecords } from './readRecords';
import { createRecordKeys, saveRecords } from './writeRecords';

/** A cross-reference as seen from one of its books; `book` is the other one. */
export interface LinkedBook {
  crossRef: CrossRef;
  book: BookSummary;
}

export async function listLinkedBooks(reader: SqlReader, bookId: string): Promise<LinkedBook[]> {
  const crossRefs = await selectRecords(
    reader,
    'crossRef',
    'WHERE (fromBookId = ? OR toBookId = ?) AND deleted = 0 ORDER BY createdAt, rowId',
    [bookId, bookId],
  );
  const getOtherBookId = ({ fromBookId, toBookId }: CrossRef): string =>
    fromBookId === bookId ? toBookId : fromBookId;
  const booksById = await getBookSummariesById(reader, crossRefs.map(getOtherBookId));
  return crossRefs.flatMap((crossRef) => {
    const book = booksById.get(getOtherBookId(crossRef));
    return book ? [{ crossRef, book }] : [];
  });
}

/** Links two books. When they are linked already, a new `comment` is appended to the link's own. */
export async function linkBooks(
  transaction: Transaction,
  fields: Pick<CrossRef, 'fromBookId' | 'toBookId' | 'comment'>,
): Promise<void> {
  const linkedBooks = await listLinkedBooks(transaction, fields.fromBookId);
  const existing = linkedBooks.find(({ book }) => book.id === fields.toBookId)?.crossRef;
  if (existing && (existing.comment ?? '').includes(fields.comment ?? '')) return;

  const crossRef = existing
    ? {
        ...existing,
        comment: [existing.comment, fields.comment].filter(Boolean).join('\n') || null,
      }
    : createCrossRefContent({ ...createRecordKeys(transaction), ...fields });
  await saveRecords(transaction, [crossRef], 'reader');
}
