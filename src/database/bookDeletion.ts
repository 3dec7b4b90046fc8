import { markDeleted, markRestored } from '@/domain/recordContent';
import type { Annotation, CrossRef } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import { getBookSummariesById } from './bookRepository';
import type { Transaction } from './Database';
import { getRecords, selectRecords } from './readRecords';
import { JSON_LIST } from './sql';
import { saveRecords } from './writeRecords';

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

function listOwnerBookIds(record: DependentRecord): string[] {
  return record.type === 'crossRef' ? [record.fromBookId, record.toBookId] : [record.bookId];
}

/** Soft-deletes books with their notes, quotes and cross-references. */
export async function deleteBooks(
  transaction: Transaction,
  bookIds: readonly string[],
): Promise<void> {
  const books = await getRecords(transaction, 'book', bookIds);
  const dependents = await listDependentRecords(transaction, bookIds);
  const tombstones = [...books, ...dependents]
    .filter((record) => !record.deleted)
    .map((record) => markDeleted(record, record.type === 'book' ? 'user' : 'cascade'));
  await saveRecords(transaction, tombstones, 'reader');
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

  const dependents = await listDependentRecords(transaction, bookIds);
  const liveBooks = await getBookSummariesById(transaction, dependents.flatMap(listOwnerBookIds));
  const restorableDependents = dependents.filter(
    (record) =>
      record.deletionReason === 'cascade' &&
      !record.purged &&
      listOwnerBookIds(record).every((bookId) => liveBooks.has(bookId)),
  );
  await saveRecords(transaction, restorableDependents.map(markRestored), 'reader');
}
