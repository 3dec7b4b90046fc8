import { listDependentRecords } from '@/database/bookDeletion';
import { listLinkedBooks } from '@/database/crossRefRepository';
import type { Transaction } from '@/database/Database';
import { getRecord } from '@/database/readRecords';
import { createReaderChange, type RecordChange } from '@/database/undoableChanges';
import { createRecordKeys } from '@/database/writeRecords';
import { mergeBookFields, moveToSurvivor } from '@/domain/bookMerge';
import { groupByKey } from '@/domain/collections';
import { createNoteContent, markDeleted } from '@/domain/recordContent';
import type { Annotation, Book, CrossRef } from '@/domain/records';

async function getLiveBook(transaction: Transaction, bookId: string): Promise<Book> {
  const book = await getRecord(transaction, 'book', bookId);
  if (!book || book.deleted) throw new Error(`book with id ${bookId} is missing or deleted`);
  return book;
}

/** Of several links to one book, those with no comment or a repeated one add nothing. */
async function listRedundantLinks(
  transaction: Transaction,
  bookIds: string[],
): Promise<CrossRef[]> {
  const links = await Promise.all(bookIds.map((bookId) => listLinkedBooks(transaction, bookId)));
  return [...groupByKey(links.flat(), ({ book }) => book.id).values()].flatMap((group) => {
    const comments = group.map(({ crossRef }) => crossRef.comment);
    const hasComment = comments.some((comment) => comment !== null);
    return group
      .map(({ crossRef }) => crossRef)
      .filter(
        ({ comment }, index) =>
          (comment === null && hasComment) || comments.indexOf(comment) < index,
      );
  });
}

/** The tombstone has no comment, which keeps it out of Recently deleted. */
function planLinkRemoval(before: CrossRef): RecordChange {
  return { before, after: markDeleted({ ...before, comment: null }, 'merge'), origin: 'automatic' };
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
    if (before.type !== 'crossRef' || !after.deleted || before.comment === null)
      return [{ before, after, origin: 'automatic' }];

    // The two books were linked to each other; the link's comment becomes a note.
    const note = createNoteContent({
      ...createRecordKeys(transaction),
      bookId: survivorId,
      text: before.comment,
    });
    return [
      planLinkRemoval(before),
      { before: markDeleted(note, 'merge'), after: note, origin: 'reader' },
    ];
  }

  const dependents = await listDependentRecords(transaction, [duplicateId]);
  const redundantLinks = await listRedundantLinks(transaction, [survivorId, duplicateId]);
  const redundantIds = new Set(redundantLinks.map(({ id }) => id));
  return [
    createReaderChange(survivor, mergeBookFields(survivor, duplicate)),
    createReaderChange(duplicate, {
      deleted: true,
      deletionReason: 'merge',
      mergedIntoId: survivorId,
    }),
    ...redundantLinks.map(planLinkRemoval),
    ...dependents.filter(({ id, deleted }) => !deleted && !redundantIds.has(id)).flatMap(planMove),
  ];
}
