import { findDuplicateInLibrary } from '@/database/bookRepository';
import type { Transaction } from '@/database/Database';
import {
  markIsbnUnknown,
  requestCover,
  setCachedCover,
  type CoverTask,
  type DetailsTask,
} from '@/database/lookupRepository';
import { getRecord } from '@/database/readRecords';
import { createRecordKeys, saveRecords } from '@/database/writeRecords';
import type { LookupResult } from '@/domain/bookMeta';
import type { Isbn } from '@/domain/isbn';
import { createBookContent } from '@/domain/recordContent';
import type { Book, RecordContent } from '@/domain/records';
import type { WriteOrigin } from '@/domain/versions';
import type { SqlReader } from '@/services/SqlDatabase';

import type { CachedCover } from './coverCache';

type BookContent = RecordContent<Book>;

/** Fills only the fields that are empty, so nothing that the reader typed is overwritten. */
function fillEmptyFields(book: BookContent, result: LookupResult): BookContent {
  if (result.kind !== 'found') return book;
  const { meta } = result;
  return {
    ...book,
    title: book.title || meta.title,
    authors: book.authors.length > 0 ? book.authors : meta.authors,
    year: book.year ?? meta.year,
    publisher: book.publisher ?? meta.publisher,
    pages: book.pages ?? meta.pages,
    coverUri: book.coverSource === 'auto' ? (book.coverUri ?? meta.coverUrl) : book.coverUri,
  };
}

async function saveLookedUpBook(
  transaction: Transaction,
  book: BookContent,
  result: LookupResult,
  origin: WriteOrigin,
): Promise<void> {
  await saveRecords(transaction, [book], origin);
  if (result.kind === 'notFound') await markIsbnUnknown(transaction, book.id);
  else if (book.isbn13 !== null) await requestCover(transaction, book.id, book.isbn13);
}

export interface ScannedBook {
  bookId: string;
  isDuplicate: boolean;
}

/** A scan checks this first, so that the ISBN of a book in the library is not sent anywhere. */
export async function findScannedBook(reader: SqlReader, isbn: Isbn): Promise<ScannedBook | null> {
  const duplicate = await findDuplicateInLibrary(reader, { ...isbn, title: '', authors: [] });
  return duplicate ? { bookId: duplicate.id, isDuplicate: true } : null;
}

/** Adds a book without the form, unless the library has it already. */
export async function addScannedBook(
  transaction: Transaction,
  isbn: Isbn,
  result: LookupResult,
  { isOnline }: { isOnline: boolean },
): Promise<ScannedBook> {
  const emptyBook = createBookContent({
    ...createRecordKeys(transaction),
    ...isbn,
    title: '',
    source: 'scan',
    status: isOnline && result.kind !== 'failed' ? 'want' : 'pendingLookup',
  });
  const book = fillEmptyFields(emptyBook, result);
  const duplicate = await findDuplicateInLibrary(transaction, book);
  if (duplicate) return { bookId: duplicate.id, isDuplicate: true };
  await saveLookedUpBook(transaction, book, result, 'reader');
  return { bookId: book.id, isDuplicate: false };
}

/** Returns null when the book was deleted or given another ISBN while its lookup ran. */
async function getCurrentBook(
  transaction: Transaction,
  task: DetailsTask | CoverTask,
): Promise<Book | null> {
  const book = await getRecord(transaction, 'book', task.id);
  return book && !book.deleted && book.isbn13 === task.isbn13 ? book : null;
}

/** Ends the book's pending state. Resolves to true when the book still needs a title. */
export async function completeDetailsTask(
  transaction: Transaction,
  task: DetailsTask,
  result: LookupResult,
): Promise<boolean> {
  const storedBook = await getCurrentBook(transaction, task);
  if (!storedBook) return false;
  const status = storedBook.status === 'pendingLookup' ? 'want' : storedBook.status;
  const book = fillEmptyFields({ ...storedBook, status }, result);
  await saveLookedUpBook(transaction, book, result, 'automatic');
  return book.title === '';
}

/** A null `cover` means that none is available. */
export async function completeCoverTask(
  transaction: Transaction,
  task: CoverTask,
  cover: CachedCover | null,
): Promise<void> {
  const book = await getCurrentBook(transaction, task);
  if (book?.coverSource !== 'auto' || book.coverUri !== task.coverUri) return;
  // The URL syncs, so that other devices get the cover without sending the ISBN.
  if (cover && cover.url !== book.coverUri) {
    await saveRecords(transaction, [{ ...book, coverUri: cover.url }], 'automatic');
  }
  await setCachedCover(transaction, book.id, cover?.path ?? null);
}
