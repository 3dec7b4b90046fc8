import type { Transaction } from '@/database/Database';
import { getRecord } from '@/database/readRecords';
import { createRecordKeys, saveRecords } from '@/database/writeRecords';
import { createBookContent } from '@/domain/recordContent';
import type { Book, BookSummary } from '@/domain/records';

import { ensureLiveBook, saveEditorChanges } from './editorWrites';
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

/**
 * `openedBook` is the book as it was when the form opened. Resolves to the id of the book that took
 * the changes, which differs after a merge or a purge.
 */
export async function updateBook(
  transaction: Transaction,
  openedBook: Book & BookSummary,
  changes: Partial<Book>,
): Promise<string> {
  if (Object.keys(changes).length === 0) return openedBook.id;
  const bookId = await ensureLiveBook(transaction, openedBook);
  const book = await getRecord(transaction, 'book', bookId);
  if (!book) throw new Error(`book with id ${bookId} does not exist`);

  // What a lookup on this device filled in meanwhile needs no conflict copy.
  const openedFields = book.updatedBy === transaction.installId ? book : openedBook;
  const statusFields = createStatusFields(book, changes, transaction.getNow());
  await saveEditorChanges(transaction, book, openedFields, { ...changes, ...statusFields });
  return bookId;
}
