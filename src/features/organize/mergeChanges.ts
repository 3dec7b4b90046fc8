import { listDependentRecords } from '@/database/bookDeletion';
import type { Transaction } from '@/database/Database';
import { getRecord } from '@/database/readRecords';
import { createReaderChange, type RecordChange } from '@/database/undoableChanges';
import { createRecordKeys } from '@/database/writeRecords';
import { mergeBookFields, moveToSurvivor } from '@/domain/bookMerge';
import { createNoteContent, markDeleted } from '@/domain/recordContent';
import type { Annotation, Book, CrossRef } from '@/domain/records';

async function getLiveBook(transaction: Transaction, bookId: string): Promise<Book> {
  const book = await getRecord(transaction, 'book', bookId);
  if (!book || book.deleted) throw new Error(`book with id ${bookId} is missing or deleted`);
  return book;
}

/** Moves everything of `duplicateId` to `survivorId`, and leaves a tombstone that imports follow. */
export async function planBookMerge(
  transaction: Transaction,
  survivorId: string,
  duplicateId: string,
): Promise<RecordChange[]> {
  if (survivorId === duplicateId)
    throw new Error(`survivorId and duplicateId are both ${survivorId}`);
  const survivor = await getLiveBook(transaction, survivorId);
  const duplicate = await getLiveBook(transaction, duplicateId);

  // A move is an automatic write, so it never wins against an edit of the text on another device.
  function planMove(before: Annotation | CrossRef): RecordChange[] {
    const after = moveToSurvivor(before, (bookId) =>
      bookId === duplicateId ? survivorId : bookId,
    );
    if (after.type !== 'crossRef' || !after.deleted || after.comment === null)
      return [{ before, after, origin: 'automatic' }];

    // The two books were linked to each other; the link's comment becomes a note.
    const note = createNoteContent({
      ...createRecordKeys(transaction),
      bookId: survivorId,
      text: after.comment,
    });
    return [
      { before, after: { ...after, comment: null }, origin: 'automatic' },
      { before: markDeleted(note, 'merge'), after: note, origin: 'reader' },
    ];
  }

  const dependents = await listDependentRecords(transaction, [duplicateId]);
  return [
    createReaderChange(survivor, mergeBookFields(survivor, duplicate)),
    createReaderChange(duplicate, {
      deleted: true,
      deletionReason: 'merge',
      mergedIntoId: survivorId,
    }),
    ...dependents.filter((record) => !record.deleted).flatMap(planMove),
  ];
}
