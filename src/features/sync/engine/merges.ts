import { listDependentRecords } from '@/database/bookDeletion';
import type { Transaction } from '@/database/Database';
import { listMergedBooks } from '@/database/deletedRecordRepository';
import { saveRecords } from '@/database/writeRecords';
import { markDeleted, markRestored } from '@/domain/recordContent';
import type { Annotation, Book, CrossRef } from '@/domain/records';

type ResolveBookId = (bookId: string) => string;

/**
 * Returns a function that follows mergedIntoId to the surviving book. Two devices can merge the
 * same books in opposite directions; the lowest id in such a cycle survives.
 */
export function createMergeResolver(mergedBooks: readonly Book[]): ResolveBookId {
  const targetsById = new Map(mergedBooks.map((book) => [book.id, book.mergedIntoId]));
  return (bookId) => {
    const visitedIds: string[] = [];
    let id = bookId;
    while (!visitedIds.includes(id)) {
      const targetId = targetsById.get(id);
      if (!targetId) return id;
      visitedIds.push(id);
      id = targetId;
    }
    return visitedIds.slice(visitedIds.indexOf(id)).sort()[0] ?? id;
  };
}

function moveToSurvivor(
  record: Annotation | CrossRef,
  resolveBookId: ResolveBookId,
): Annotation | CrossRef {
  if (record.type !== 'crossRef') return { ...record, bookId: resolveBookId(record.bookId) };
  const fromBookId = resolveBookId(record.fromBookId);
  const toBookId = resolveBookId(record.toBookId);
  return fromBookId === toBookId
    ? markDeleted(record, 'merge')
    : { ...record, fromBookId, toBookId };
}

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
