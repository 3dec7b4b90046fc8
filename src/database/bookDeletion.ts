import { splitIntoChunks } from '@/domain/collections';
import { listReferencedBookIds, markDeleted, markRestored } from '@/domain/recordContent';
import type { Annotation, CrossRef } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import { getBookSummariesById } from './bookRepository';
import type { Transaction } from './Database';
import { getRecords, selectRecords } from './readRecords';
import { JSON_LIST } from './sql';
import { saveRecords } from './writeRecords';

/** Bounds the number of notes and quotes that are read and converted in one step. */
const BOOK_BATCH_SIZE = 50;

type DependentRecord = Annotation | CrossRef;

/** Lists the notes, quotes and cross-references of `bookIds`, tombstones included. */
export async function listDependentRecords(
  reader: SqlReader,
  bookIds: readonly string[],
): Promise<DependentRecord[]> {
  const ids = JSON.stringify(bookIds);
  return [
    ...(await selectRecords(reader, 'note', `WHERE bookId IN ${JSON_LIST}`, [ids])),
    ...(await selectRecords(reader, 'quote', `WHERE bookId IN ${JSON_LIST}`, [ids])),
    ...(await selectRecords(
      reader,
      'crossRef',
      `WHERE fromBookId IN ${JSON_LIST} OR toBookId IN ${JSON_LIST}`,
      [ids, ids],
    )),
  ];
}

/**
 * Soft-deletes books with their notes, quotes and cross-references. Resolves to the ids of the
 * books that were not deleted already.
 */
export async function deleteBooks(
  transaction: Transaction,
  bookIds: readonly string[],
): Promise<string[]> {
  const books = (await getRecords(transaction, 'book', bookIds)).filter((book) => !book.deleted);
  await saveRecords(
    transaction,
    books.map((book) => markDeleted(book, 'user')),
    'reader',
  );

  for (const batchIds of splitIntoChunks(bookIds, BOOK_BATCH_SIZE)) {
    const tombstones = (await listDependentRecords(transaction, batchIds))
      .filter((record) => !record.deleted)
      .map((record) => markDeleted(record, 'cascade'));
    await saveRecords(transaction, tombstones, 'reader');
  }
  return books.map((book) => book.id);
}

async function restoreDependents(
  transaction: Transaction,
  bookIds: readonly string[],
): Promise<void> {
  const dependents = await listDependentRecords(transaction, bookIds);
  const liveBooks = await getBookSummariesById(
    transaction,
    dependents.flatMap(listReferencedBookIds),
  );
  const restorableDependents = dependents.filter(
    (record) =>
      record.deletionReason === 'cascade' &&
      !record.purged &&
      listReferencedBookIds(record).every((bookId) => liveBooks.has(bookId)),
  );
  await saveRecords(transaction, restorableDependents.map(markRestored), 'reader');
}

/** Restores books and what was deleted with them. A cross-reference needs both of its books. */
export async function restoreBooks(
  transaction: Transaction,
  bookIds: readonly string[],
): Promise<void> {
  const books = await getRecords(transaction, 'book', bookIds);
  const restorableBooks = books.filter((book) => book.deleted && !book.purged);
  if (restorableBooks.length === 0) return;
  await saveRecords(transaction, restorableBooks.map(markRestored), 'reader');

  for (const batchIds of splitIntoChunks(bookIds, BOOK_BATCH_SIZE))
    await restoreDependents(transaction, batchIds);
}
