import { restoreBooks } from '@/database/bookDeletion';
import type { Transaction } from '@/database/Database';
import { listMergedBooks } from '@/database/deletedRecordRepository';
import { getRecord } from '@/database/readRecords';
import { createRecordKeys, saveRecords } from '@/database/writeRecords';
import { createMergeResolver } from '@/domain/bookMerge';
import {
  createBookContent,
  createNoteContent,
  createQuoteContent,
  markDeleted,
  markRestored,
} from '@/domain/recordContent';
import type { Annotation, BookSummary, RecordContent } from '@/domain/records';

import {
  convertToAnnotationFields,
  createAnnotationDraft,
  pickChangedFields,
  type AnnotationDraft,
  type EditorTarget,
} from './annotationDraft';

function createAnnotation(
  transaction: Transaction,
  { type, bookId }: EditorTarget,
  draft: AnnotationDraft,
): RecordContent<Annotation> {
  const { comment, favorite, origin, ...sharedFields } = convertToAnnotationFields(draft.input);
  const fields = { ...createRecordKeys(transaction), bookId, ...sharedFields };
  return type === 'note'
    ? createNoteContent(fields)
    : createQuoteContent({ ...fields, comment, favorite, origin });
}

/** True when `draft` would overwrite text or a comment that was saved after the editor opened. */
function hasConflict(stored: Annotation, draft: AnnotationDraft): boolean {
  const changes = pickChangedFields(draft);
  const { input: storedInput } = createAnnotationDraft(stored);
  return (['text', 'comment'] as const).some(
    (name) =>
      name in changes &&
      storedInput[name] !== draft.initialInput[name] &&
      storedInput[name] !== (changes[name] ?? ''),
  );
}

/**
 * Returns the id of the live book that stands for `bookId`: the one it was merged into, the book
 * itself, restored if necessary, or a new one made from `openedBook` when it was purged.
 */
async function ensureLiveBook(
  transaction: Transaction,
  bookId: string,
  openedBook: BookSummary,
): Promise<string> {
  const resolveBookId = createMergeResolver(await listMergedBooks(transaction));
  const book = await getRecord(transaction, 'book', resolveBookId(bookId));
  if (book && !book.purged) {
    await restoreBooks(transaction, [book.id]);
    return book.id;
  }

  const { title, authors, isbn13, status, rating } = openedBook;
  const keys = createRecordKeys(transaction);
  const newBook = createBookContent({
    ...keys,
    title,
    authors,
    isbn13,
    status,
    rating,
    source: 'manual',
  });
  await saveRecords(transaction, [newBook], 'reader');
  return newBook.id;
}

/**
 * Saves an editor's draft. Another device may have written since the editor opened on
 * `openedBook`: its changes to other fields stay, text that the draft replaces is kept as a
 * conflict tombstone, and a deletion is undone.
 */
export async function saveAnnotation(
  transaction: Transaction,
  target: EditorTarget,
  draft: AnnotationDraft,
  openedBook: BookSummary,
): Promise<void> {
  const stored =
    target.annotationId === undefined
      ? null
      : await getRecord(transaction, target.type, target.annotationId);
  const bookId = await ensureLiveBook(transaction, stored?.bookId ?? target.bookId, openedBook);

  if (!stored || stored.purged) {
    const annotation = createAnnotation(transaction, { ...target, bookId }, draft);
    await saveRecords(transaction, [annotation], 'reader');
    return;
  }

  const changes = pickChangedFields(draft);
  if (Object.keys(changes).length === 0 && !stored.deleted) return;
  const conflictCopies = hasConflict(stored, draft)
    ? [markDeleted({ ...stored, id: transaction.createUuid() }, 'conflict')]
    : [];
  await saveRecords(
    transaction,
    [...conflictCopies, markRestored({ ...stored, ...changes, bookId })],
    'reader',
  );
}
