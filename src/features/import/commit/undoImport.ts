import type { Transaction } from '@/database/Database';
import {
  deleteImportedFields,
  getAnnotationsById,
  listBookIdsInUse,
  listImportedFieldsOfJob,
  listJobRecords,
  listUndoneJobs,
  markImportJobUndone,
  takeReplacedIds,
} from '@/database/importRepository';
import { getRecords } from '@/database/readRecords';
import { saveRecords } from '@/database/writeRecords';
import { groupByKey } from '@/domain/collections';
import type { ImportJob } from '@/domain/importJob';
import { processBatches } from '@/domain/longTask';
import { markDeleted, markRestored } from '@/domain/recordContent';
import type { Annotation, Book, LibraryRecord } from '@/domain/records';

import { revertFields } from '../plan/bookFields';
import { isEditedByReader, isRemovedByUndo, isReplaced } from '../recordStates';

export interface UndoResult {
  /** Books, notes and quotes of the import that stay in the library. */
  keptCount: number;
}

function listIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

function isLive({ deleted }: LibraryRecord): boolean {
  return !deleted;
}

/** A record that `job` revived from a purged tombstone inherits the time of that purge. */
function isEditedSince(record: LibraryRecord, job: ImportJob): boolean {
  return isEditedByReader(record) && record.updatedAt >= job.at;
}

function saveInBatches(transaction: Transaction, records: readonly LibraryRecord[]): Promise<void> {
  return processBatches(records, {}, (batch) => saveRecords(transaction, batch, 'automatic'));
}

function removeRecords(transaction: Transaction, records: readonly LibraryRecord[]): Promise<void> {
  const tombstones = records.map((record) => markDeleted(record, 'importUndo'));
  return saveInBatches(transaction, tombstones);
}

/** Restores the versions that `removedIds` replaced, going back past any that were undone too. */
async function restoreReplacedVersions(
  transaction: Transaction,
  removedIds: string[],
): Promise<void> {
  const records = await getAnnotationsById(
    transaction,
    await takeReplacedIds(transaction, removedIds),
  );
  if (records.length === 0) return;
  const restorableRecords = records.filter((record) => isReplaced(record) && !record.purged);
  await saveInBatches(transaction, restorableRecords.map(markRestored));
  await restoreReplacedVersions(transaction, listIds(records.filter(isRemovedByUndo)));
}

async function removeAnnotations(
  transaction: Transaction,
  annotations: Annotation[],
): Promise<void> {
  // A version that a later import replaced is marked too, so that it can be imported again.
  const removedAnnotations = annotations.filter((record) => isLive(record) || isReplaced(record));
  await removeRecords(transaction, removedAnnotations);
  await restoreReplacedVersions(transaction, listIds(removedAnnotations.filter(isLive)));
}

/** Takes back the details that the job gave to books that it did not create. Returns their ids. */
async function revertFilledBooks(transaction: Transaction, jobId: string): Promise<string[]> {
  const rows = await listImportedFieldsOfJob(transaction, jobId);
  const rowsByBookId = groupByKey(rows, ({ bookId }) => bookId);
  const books = await getRecords(transaction, 'book', [...rowsByBookId.keys()]);
  const revertedBooks = books
    .filter((book) => isLive(book) && book.importJobId !== jobId)
    .map((book) =>
      (rowsByBookId.get(book.id) ?? []).map(({ fields }) => fields).reduce(revertFields, book),
    );
  await saveInBatches(transaction, revertedBooks);
  await deleteImportedFields(transaction, listIds(revertedBooks), [jobId]);
  return listIds(revertedBooks);
}

/** Removes those of `bookIds` that an undone job created, unless they are edited or in use. */
async function removeUnusedBooks(transaction: Transaction, bookIds: string[]): Promise<Book[]> {
  const undoneJobs = await listUndoneJobs(transaction);
  const usedBookIds = new Set(await listBookIdsInUse(transaction, bookIds));
  const unusedBooks = (await getRecords(transaction, 'book', bookIds)).filter(
    (book) =>
      isLive(book) &&
      !usedBookIds.has(book.id) &&
      undoneJobs.some((job) => job.id === book.importJobId && !isEditedSince(book, job)),
  );
  await removeRecords(transaction, unusedBooks);
  await deleteImportedFields(transaction, listIds(unusedBooks), listIds(undoneJobs));
  return unusedBooks;
}

/** Removes what the job added, except what the reader has since edited or annotated. */
export async function undoImport(transaction: Transaction, job: ImportJob): Promise<UndoResult> {
  const jobId = job.id;
  const books = await listJobRecords(transaction, 'book', jobId);
  const annotations = [
    ...(await listJobRecords(transaction, 'note', jobId)),
    ...(await listJobRecords(transaction, 'quote', jobId)),
  ];
  await markImportJobUndone(transaction, jobId);
  await removeAnnotations(
    transaction,
    annotations.filter((record) => !isEditedSince(record, job)),
  );
  const filledBookIds = await revertFilledBooks(transaction, jobId);

  // An earlier undo may have kept a book only for what this job added to it.
  const bookIds = [...listIds(books), ...filledBookIds, ...annotations.map(({ bookId }) => bookId)];
  const removedBookIds = new Set(
    listIds(await removeUnusedBooks(transaction, [...new Set(bookIds)])),
  );

  const keptRecords = [
    ...books.filter(({ id }) => !removedBookIds.has(id)),
    ...annotations.filter((record) => isEditedSince(record, job)),
  ];
  return { keptCount: keptRecords.filter(isLive).length };
}
