import { listDependentRecords } from '@/database/bookDeletion';
import type { Transaction } from '@/database/Database';
import { listUndoneBooksInUse } from '@/database/deletedRecordRepository';
import { saveRecords } from '@/database/writeRecords';
import { markRestored } from '@/domain/recordContent';
import { isEditedByReader } from '@/features/import/recordStates';

/** Undo import keeps a book that the reader wrote in, but cannot see another device's writing. */
export async function restoreUndoneBooksInUse(transaction: Transaction): Promise<void> {
  for (const book of await listUndoneBooksInUse(transaction)) {
    const records = await listDependentRecords(transaction, [book.id]);
    // An unedited record may belong to the same import, with its tombstone in a later file.
    if (records.some((record) => !record.deleted && isEditedByReader(record))) {
      await saveRecords(transaction, [markRestored(book)], 'automatic');
    }
  }
}
