// Sync can change a record while its editor is open. Every editor saves through these functions.
import { restoreBooks } from '@/database/bookDeletion';
import type { Transaction } from '@/database/Database';
import { resolveMergedBookId } from '@/database/deletedRecordRepository';
import { getRecord } from '@/database/readRecords';
import { createRecordKeys, saveRecords } from '@/database/writeRecords';
import { createBookContent, markRestored } from '@/domain/recordContent';
import type { BookSummary, LibraryRecord } from '@/domain/records';
import { createConflictCopy, hasDisplacedText } from '@/features/sync/engine/conflicts';

/**
 * Resolves to the id of the live book that stands for `openedBook`: the one it was merged into, the
 * book itself, restored if necessary, or a new one with its fields when it was purged.
 */
export async function ensureLiveBook(
  transaction: Transaction,
  openedBook: BookSummary,
): Promise<string> {
  const bookId = await resolveMergedBookId(transaction, openedBook.id);
  const book = await getRecord(transaction, 'book', bookId);
  if (book && !book.purged) {
    await restoreBooks(transaction, [book.id]);
    return book.id;
  }

  // The purge has deleted the cover file.
  const { coverPath: _coverPath, ...fields } = openedBook;
  const newBook = createBookContent({
    ...fields,
    ...createRecordKeys(transaction),
    source: 'manual',
    importJobId: null,
    coverUri: null,
    coverSource: 'auto',
  });
  await saveRecords(transaction, [newBook], 'reader');
  return newBook.id;
}

/**
 * Applies `changes` to `storedRecord`, and restores it if it is deleted. Text that was saved after
 * the editor opened with `openedFields`, and that `changes` replaces, is kept as a conflict copy.
 */
export async function saveEditorChanges<StoredRecord extends LibraryRecord>(
  transaction: Transaction,
  storedRecord: StoredRecord,
  openedFields: Partial<StoredRecord>,
  changes: Partial<StoredRecord>,
): Promise<void> {
  const editedRecord = markRestored({ ...storedRecord, ...changes });
  const openedRecord = { ...storedRecord, ...openedFields };
  const hasConflict = hasDisplacedText(storedRecord, openedRecord, editedRecord);
  const conflictCopies = hasConflict ? [createConflictCopy(storedRecord)] : [];
  await saveRecords(transaction, [...conflictCopies, editedRecord], 'reader');
}
