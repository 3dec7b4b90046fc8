import { createBookIdentity, type BookIdentity } from '@/domain/duplicates';
import { normalizeLabels } from '@/domain/labels';

import { createBookIndex } from '../bookIndex';
import type { BookDetails, ParsedBook } from './ParsedFile';

const MAX_NAME_LENGTH = 2000;

/** Such a book is not collected: the duplicate rule takes quadratic time on some long names. */
export function hasOverlongName({ title, authors }: BookDetails): boolean {
  return title.length > MAX_NAME_LENGTH || authors.some(({ length }) => length > MAX_NAME_LENGTH);
}

/** Collects the distinct books of one file, in file order. */
interface BookCollector {
  books: ParsedBook[];
  /** Returns the new book, or the earlier one that `details` duplicates. */
  addBook(rowNumber: number, details: BookDetails): ParsedBook;
}

/** The first row keeps the fields that identify the book; the later one fills its other gaps. */
function mergeDetails(first: BookDetails, later: BookDetails): BookDetails {
  return {
    ...first,
    year: first.year ?? later.year,
    publisher: first.publisher ?? later.publisher,
    pages: first.pages ?? later.pages,
    // Readers shelve a book as wanted, then read another edition of it.
    status: first.status === 'want' ? (later.status ?? 'want') : (first.status ?? later.status),
    rating: first.rating ?? later.rating,
    finishedAt: first.finishedAt ?? later.finishedAt,
    createdAt: first.createdAt ?? later.createdAt,
    tags: normalizeLabels([...first.tags, ...later.tags]),
    themes: normalizeLabels([...first.themes, ...later.themes]),
  };
}

/** A row without an ISBN or a series number absorbs one edition or volume, not all of them. */
function mergeIdentities(first: BookIdentity, later: BookIdentity): BookIdentity {
  return {
    ...first,
    isbn13: first.isbn13 ?? later.isbn13,
    seriesNumber: first.seriesNumber ?? later.seriesNumber,
  };
}

export function createBookCollector(): BookCollector {
  const books: ParsedBook[] = [];
  const index = createBookIndex<{ book: ParsedBook; identity: BookIdentity }>();

  function addBook(rowNumber: number, details: BookDetails): ParsedBook {
    const identity = createBookIdentity(details);
    const [earlier] = index.findBooks(identity);
    if (earlier) {
      earlier.book.details = mergeDetails(earlier.book.details, details);
      earlier.identity = mergeIdentities(earlier.identity, identity);
      index.addBook(earlier.identity, earlier);
      return earlier.book;
    }
    const book: ParsedBook = { rowNumber, details, annotations: [] };
    books.push(book);
    index.addBook(identity, { book, identity });
    return book;
  }

  return { books, addBook };
}
