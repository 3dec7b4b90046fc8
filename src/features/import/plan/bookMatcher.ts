import { createMergeResolver } from '@/domain/bookMerge';
import {
  createBookIdentity,
  type BookIdentity,
  type DuplicateCandidate,
} from '@/domain/duplicates';
import type { Annotation, Book } from '@/domain/records';

import { createDuplicateIndex } from '../duplicateIndex';
import { isRemovedByUndo } from '../recordStates';
import type { FileBook } from './importIds';

export interface BookMatcher {
  /** Adds a stored book or tombstone, or replaces the one with its id. */
  setBook(book: Book): void;
  /** Returns the stored book that `fileBook` stands for. A deleted one is the last choice. */
  findStoredBook(fileBook: FileBook): Book | null;
}

/** The identity of the title before its colon, or null when it has no subtitle. */
function createMainTitleIdentity(book: DuplicateCandidate): BookIdentity | null {
  const colonIndex = book.title.indexOf(':');
  if (colonIndex === -1) return null;
  return createBookIdentity({ ...book, title: book.title.slice(0, colonIndex), isbn13: null });
}

export function createBookMatcher(
  mergedBooks: readonly Book[],
  annotationsById: ReadonlyMap<string, Annotation>,
  { ignoresSubtitles }: { ignoresSubtitles: boolean },
): BookMatcher {
  const resolveBookId = createMergeResolver(mergedBooks);
  const booksById = new Map<string, Book>();
  const titleIndex = createDuplicateIndex<string>();
  const mainTitleIndex = createDuplicateIndex<string>();

  function setBook(book: Book): void {
    if (isRemovedByUndo(book) || book.deletionReason === 'conflict') return;
    booksById.set(book.id, book);
    if (book.purged) return;
    titleIndex.addBook(createBookIdentity(book), book.id);
    const mainTitleIdentity = ignoresSubtitles && createMainTitleIdentity(book);
    if (mainTitleIdentity) mainTitleIndex.addBook(mainTitleIdentity, book.id);
  }

  function resolveBooks(bookIds: readonly string[]): Book[] {
    return [...new Set(bookIds.flatMap((bookId) => booksById.get(resolveBookId(bookId)) ?? []))];
  }

  function findBySubtitle({ identity, details }: FileBook): Book | null {
    const mainTitleIdentity = createMainTitleIdentity(details);
    const books = resolveBooks([
      ...mainTitleIndex.findBooks(identity),
      ...(mainTitleIdentity ? titleIndex.findBooks(mainTitleIdentity) : []),
    ]);
    const liveBooks = books.filter((book) => !book.deleted);
    const [book = null, ...otherBooks] = liveBooks.length > 0 ? liveBooks : books;
    return otherBooks.length === 0 ? book : null;
  }

  function findStoredBook(fileBook: FileBook): Book | null {
    const duplicates = resolveBooks([fileBook.id, ...titleIndex.findBooks(fileBook.identity)]);
    // Notes and quotes that were imported before still lead to a book that has been renamed.
    const owners = resolveBooks(
      fileBook.annotations.flatMap(({ id }) => annotationsById.get(id)?.bookId ?? []),
    );
    const books = duplicates.length > 0 ? duplicates : owners;
    const book = books.find(({ deleted }) => !deleted) ?? books[0];
    return book ?? (ignoresSubtitles ? findBySubtitle(fileBook) : null);
  }

  return { setBook, findStoredBook };
}
