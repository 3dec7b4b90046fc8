import { listDependentRecords } from '@/database/bookDeletion';
import type { Transaction } from '@/database/Database';
import { listMergedBooks } from '@/database/deletedRecordRepository';
import { saveRecords } from '@/database/writeRecords';
import { createMergeResolver, moveToSurvivor } from '@/domain/bookMerge';
import { markRestored } from '@/domain/recordContent';

/** Moves what one device wrote in a book that another device merged into a different one. */
export async function followMerges(transaction: Transaction): Promise<void> {
  const mergedBooks = await listMergedBooks(transaction);
  const resolveBookId = createMergeResolver(mergedBooks);

  const cycleSurvivors = mergedBooks
    .filter((book) => resolveBookId(book.id) === book.id && !book.purged)
    .map((book) => markRestored({ ...book, mergedIntoId: null }));
  const replacedIds = mergedBooks.map(({ id }) => id).filter((id) => resolveBookId(id) !== id);
  const movedRecords = (await listDependentRecords(transaction, replacedIds))
    .filter((record) => !record.deleted)
    .map((record) => moveToSurvivor(record, resolveBookId));
  await saveRecords(transaction, [...cycleSurvivors, ...movedRecords], 'automatic');
}
