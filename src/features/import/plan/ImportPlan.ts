import type { ImportableFields, ImportCounts } from '@/domain/importJob';
import type { Annotation, Book, RecordContent } from '@/domain/records';

import type { ImportIssue } from '../importIssues';
import type { FileAnnotation, FileBook } from './importIds';

export interface MatchedBook {
  fileBook: FileBook;
  /** The id of the book that receives the file's details, notes and quotes. */
  bookId: string;
  /** A "deleted" book is skipped; it becomes "restored" when the reader asks for it. */
  outcome: 'new' | 'duplicate' | 'deleted' | 'restored';
  /** The book as it will be saved, or null when it does not change. */
  content: RecordContent<Book> | null;
  /** The part of `content` that comes from the file. */
  newFields: Partial<ImportableFields>;
}

export interface PlannedAnnotation {
  annotation: FileAnnotation;
  /** Earlier versions in the library, which this one replaces. */
  replacedRecords: Annotation[];
}

export interface PlannedBook extends MatchedBook {
  additions: PlannedAnnotation[];
}

/** What importing a file would do to the library as it is now. */
export interface ImportPlan {
  counts: ImportCounts;
  books: PlannedBook[];
  issues: ImportIssue[];
}

export interface PlanOptions {
  /** Deleted books that the reader chose to bring back. */
  restoredBookIds?: readonly string[];
  /** The createdAt of books that the file gives no date for. */
  now?: number;
}
