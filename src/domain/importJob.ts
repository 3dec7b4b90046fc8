import type { Book } from './records';

export type ImportSourceType =
  'goodreads' | 'storygraph' | 'librarything' | 'calibre' | 'clippings' | 'endleaf';

export interface ImportCounts {
  /** Books that are created or restored. */
  added: number;
  /** Books that the library already has, and rows that repeat an earlier row. */
  duplicates: number;
  /** Books of the library that gain details. */
  updated: number;
  quotes: number;
  notes: number;
  errors: number;
}

export interface ImportJob extends ImportCounts {
  id: string;
  sourceType: ImportSourceType;
  fileName: string;
  at: number;
  undoneAt: number | null;
}

export type ImportableFields = Pick<
  Book,
  | 'title'
  | 'authors'
  | 'isbn13'
  | 'year'
  | 'publisher'
  | 'pages'
  | 'status'
  | 'rating'
  | 'finishedAt'
  | 'tags'
  | 'themes'
>;

/** The values that one import gave to one book. tags and themes list only those that it added. */
export interface ImportedFields {
  bookId: string;
  fields: Partial<ImportableFields>;
}

/** A note or quote that an import replaced with a later version. */
export interface ImportReplacement {
  replacedId: string;
  replacementId: string;
}
