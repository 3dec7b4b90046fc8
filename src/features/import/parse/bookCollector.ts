import { createBookIdentity, type BookIdentity } from '@/domain/duplicates';
import { normalizeLabels } from '@/domain/labels';

import { createDuplicateIndex } from '../duplicateIndex';
import type { BookDetails, ParsedBook } from './ParsedFile';

/** The duplicate rule takes quadratic time on some long names. */
export const MAX_NAME_LENGTH = 2000;
export const MAX_NAME_COUNT = 1000;
/** Keeps every record far below the size of one backup file. */
export const MAX_TEXT_LENGTH = 200_000;

export function hasOverlongDetails({
  title,
  authors,
  publisher,
  tags,
  themes,
}: BookDetails): boolean {
  const names = [title, publisher ?? '', authors, tags, themes].flat();
  return names.length > MAX_NAME_COUNT || names.some(({ length }) => length > MAX_NAME_LENGTH);
}

export function isOverlongText(text: string): boolean {
  return text.length > MAX_TEXT_LENGTH;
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
    // A row with status "want" can precede a row for the edition that was read.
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
  const index = createDuplicateIndex<{ book: ParsedBook; identity: BookIdentity }>();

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
