import { strToU8 } from 'fflate';

import { restoreBooks } from '@/database/bookDeletion';
import { getBookSummary } from '@/database/bookRepository';
import { linkBooks } from '@/database/crossRefRepository';
import type { Transaction } from '@/database/Database';
import {
  listDeletedWithBooks,
  resolveMergedBookId,
  type RecordKey,
} from '@/database/deletedRecordRepository';
import { getRecord } from '@/database/readRecords';
import { createRecordKeys, saveRecords } from '@/database/writeRecords';
import { mergeBookFields } from '@/domain/bookMerge';
import { computeContentHash } from '@/domain/contentHash';
import { createBookContent, createNoteContent, markRestored } from '@/domain/recordContent';
import type { Book, CrossRef } from '@/domain/records';

import { createPurgedTombstone } from './purgeEntries';
import { createConflictCopy, hasDisplacedContent } from '../engine/conflicts';

export const RECOVERY_BOOK_TITLE = 'Recovered notes';

/** Unlike restoreBooks, this also covers an undone import and a book that is no longer deleted. */
async function restoreBookWithContents(transaction: Transaction, bookId: string): Promise<void> {
  const contents = await listDeletedWithBooks(transaction, [bookId]);
  const annotations = contents.filter((record) => record.type !== 'crossRef');
  await saveRecords(transaction, annotations.map(markRestored), 'reader');
  for (const crossRef of contents.filter((record) => record.type === 'crossRef')) {
    const otherBookId = crossRef.fromBookId === bookId ? crossRef.toBookId : crossRef.fromBookId;
    if (await getBookSummary(transaction, otherBookId)) {
      await saveRecords(transaction, [markRestored(crossRef)], 'reader');
    }
  }
  await restoreBooks(transaction, [bookId]);
}

/**
 * Returns the id of a book in the library for a record that refers to `bookId`. That is the book
 * itself, the one that it was merged into or, when it is purged or missing, a recovery book.
 */
async function restoreOwnerBook(transaction: Transaction, bookId: string): Promise<string> {
  const survivorId = await resolveMergedBookId(transaction, bookId);
  const book = await getRecord(transaction, 'book', survivorId);
  if (book && !book.purged) {
    if (book.deleted) await restoreBookWithContents(transaction, survivorId);
    return survivorId;
  }

  // The derived id brings the records of one purged book together again.
  const id = computeContentHash(strToU8(`recovery/${survivorId}`));
  if (await getRecord(transaction, 'book', id)) return restoreOwnerBook(transaction, id);
  const recoveryBook = createBookContent({
    id,
    createdAt: transaction.getNow(),
    title: RECOVERY_BOOK_TITLE,
    source: 'manual',
  });
  await saveRecords(transaction, [recoveryBook], 'reader');
  return id;
}

/** Puts the details of `copy` back on its book. Details that they replace become a copy in turn. */
async function restoreBookDetails(transaction: Transaction, copy: Book): Promise<void> {
  const bookId = await restoreOwnerBook(transaction, copy.id);
  const book = await getRecord(transaction, 'book', bookId);
  if (!book) throw new Error(`book with id ${bookId} does not exist`);

  const restoredBook = markRestored({
    ...mergeBookFields(copy, book),
    id: book.id,
    importJobId: book.importJobId,
    mergedIntoId: null,
  });
  const newCopies = hasDisplacedContent(book, restoredBook) ? [createConflictCopy(book)] : [];
  await saveRecords(
    transaction,
    [restoredBook, createPurgedTombstone(copy), ...newCopies],
    'reader',
  );
}

/** The books may have been linked again or merged since, so the comment moves to a new record. */
async function restoreCrossRef(transaction: Transaction, crossRef: CrossRef): Promise<void> {
  await saveRecords(transaction, [createPurgedTombstone(crossRef)], 'reader');
  const { comment } = crossRef;
  const fromBookId = await restoreOwnerBook(transaction, crossRef.fromBookId);
  const toBookId = await restoreOwnerBook(transaction, crossRef.toBookId);
  if (fromBookId !== toBookId) {
    await linkBooks(transaction, { fromBookId, toBookId, comment });
  } else if (comment !== null) {
    const fields = { ...createRecordKeys(transaction), bookId: toBookId, text: comment };
    await saveRecords(transaction, [createNoteContent(fields)], 'reader');
  }
}

/** Restores an entry of Recently deleted, with the book that it needs. It replaces no text. */
export async function restoreEntry(transaction: Transaction, key: RecordKey): Promise<void> {
  const record = await getRecord(transaction, key.type, key.id);
  if (!record || record.purged) throw new Error(`${key.type} with id ${key.id} has been purged`);

  switch (record.type) {
    case 'book':
      return record.deletionReason === 'conflict'
        ? restoreBookDetails(transaction, record)
        : restoreBookWithContents(transaction, record.id);
    case 'note':
    case 'quote': {
      const bookId = await restoreOwnerBook(transaction, record.bookId);
      return saveRecords(transaction, [markRestored({ ...record, bookId })], 'reader');
    }
    case 'crossRef':
      return restoreCrossRef(transaction, record);
    case 'researchLink':
      return saveRecords(transaction, [markRestored(record)], 'reader');
  }
}
