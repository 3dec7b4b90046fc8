import { restoreBooks } from '@/database/bookDeletion';
import type { Transaction } from '@/database/Database';
import { getRecord } from '@/database/readRecords';
import { createRecordKeys, editRecord, saveRecords } from '@/database/writeRecords';
import { createBookContent } from '@/domain/recordContent';
import type { Book } from '@/domain/records';
import { createConflictCopy, hasDisplacedText } from '@/features/sync/engine/conflicts';

import { createStatusChange } from './statusChange';

/** Resolves to the id of the new book. */
export async function addBook(transaction: Transaction, fields: Partial<Book>): Promise<string> {
  const book = createBookContent({
    ...createRecordKeys(transaction),
    title: '',
    source: 'manual',
    ...fields,
  });
  await saveRecords(transaction, [book], 'reader');
  return book.id;
}

function createStatusFields(book: Book, changes: Partial<Book>, now: number): Partial<Book> {
  if (changes.status && changes.status !== 'pendingLookup') {
    return createStatusChange(book, changes.status, now);
  }
  // No lookup can end the pending state of a book without an ISBN.
  return book.status === 'pendingLookup' && changes.isbn13 === null ? { status: 'want' } : {};
}

/** `openedBook` is the book as it was when the form opened. */
export async function updateBook(
  transaction: Transaction,
  openedBook: Book,
  changes: Partial<Book>,
): Promise<void> {
  const bookId = openedBook.id;
  if (Object.keys(changes).length === 0) return;
  // Another device may have deleted the book while the form was open.
  await restoreBooks(transaction, [bookId]);
  const book = await getRecord(transaction, 'book', bookId);
  if (!book) throw new Error(`book with id ${bookId} does not exist`);

  // Text that another device saved since the form opened goes to Recently deleted.
  const hasRemoteText =
    book.updatedBy !== transaction.installId && hasDisplacedText(book, openedBook);
  if (hasRemoteText && hasDisplacedText(book, { ...book, ...changes })) {
    await saveRecords(transaction, [createConflictCopy(book)], 'reader');
  }
  const statusFields = createStatusFields(book, changes, transaction.getNow());
  await editRecord(transaction, 'book', bookId, { ...changes, ...statusFields });
}
