import { normalizeLabels } from './labels';
import { markDeleted } from './recordContent';
import type { Annotation, Book, BookStatus, CrossRef } from './records';

/** A merge keeps the status that says more. */
const STATUS_RANKS: Record<BookStatus, number> = {
  pendingLookup: 0,
  want: 1,
  reading: 2,
  read: 2,
  abandoned: 2,
};

function getCoverRank({ coverUri, coverSource }: Book): number {
  if (coverUri === null) return 0;
  return coverSource === 'user' ? 2 : 1;
}

/** Returns `survivor` with its gaps filled from `duplicate`, and the labels of both. */
export function mergeBookFields(survivor: Book, duplicate: Book): Book {
  const { isbn13, isbn10 } = survivor.isbn13 === null ? duplicate : survivor;
  const { coverUri, coverSource } =
    getCoverRank(duplicate) > getCoverRank(survivor) ? duplicate : survivor;
  const { status } =
    STATUS_RANKS[duplicate.status] > STATUS_RANKS[survivor.status] ? duplicate : survivor;
  return {
    ...survivor,
    isbn13,
    isbn10,
    coverUri,
    coverSource,
    status,
    title: survivor.title || duplicate.title,
    authors: survivor.authors.length > 0 ? survivor.authors : duplicate.authors,
    year: survivor.year ?? duplicate.year,
    publisher: survivor.publisher ?? duplicate.publisher,
    pages: survivor.pages ?? duplicate.pages,
    rating: survivor.rating ?? duplicate.rating,
    finishedAt: survivor.finishedAt ?? duplicate.finishedAt,
    createdAt: Math.min(survivor.createdAt, duplicate.createdAt),
    tags: normalizeLabels([...survivor.tags, ...duplicate.tags]),
    themes: normalizeLabels([...survivor.themes, ...duplicate.themes]),
  };
}

/** Points `record` at surviving books. A cross-reference that would link a book to itself is deleted. */
export function moveToSurvivor(
  record: Annotation | CrossRef,
  resolveBookId: (bookId: string) => string,
): Annotation | CrossRef {
  if (record.type !== 'crossRef') return { ...record, bookId: resolveBookId(record.bookId) };
  const fromBookId = resolveBookId(record.fromBookId);
  const toBookId = resolveBookId(record.toBookId);
  return fromBookId === toBookId
    ? markDeleted(record, 'merge')
    : { ...record, fromBookId, toBookId };
}

/**
 * Returns a function that follows mergedIntoId to the surviving book. Two devices can merge the
 * same books in opposite directions; the lowest id in such a cycle survives.
 */
export function createMergeResolver(mergedBooks: readonly Book[]): (bookId: string) => string {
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
