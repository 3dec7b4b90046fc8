import { getBookSummariesById } from '@/database/bookRepository';
import type { ImportCounts } from '@/domain/importJob';
import type { BookSummary } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import type { ImportIssue } from './importIssues';
import type { ImportFile } from './plan/importIds';
import type { PlannedBook, PlanOptions } from './plan/ImportPlan';
import { countAdditions, planImport } from './plan/planImport';

export interface PreviewBook extends Pick<PlannedBook, 'bookId' | 'outcome'> {
  rowNumber: number;
  /** The library's book when there is one, or else the file's. */
  book: Pick<BookSummary, 'title' | 'authors' | 'isbn13' | 'coverPath'>;
  quoteCount: number;
  noteCount: number;
}

export interface ImportPreview {
  counts: ImportCounts;
  books: PreviewBook[];
  issues: ImportIssue[];
}

export function isRestorable({ outcome }: PreviewBook): boolean {
  return outcome === 'deleted' || outcome === 'restored';
}

/** Books that need a decision come first, then those with the most highlights. */
function comparePreviewBooks(first: PreviewBook, second: PreviewBook): number {
  return (
    Number(isRestorable(second)) - Number(isRestorable(first)) ||
    second.quoteCount - first.quoteCount
  );
}

export async function readImportPreview(
  reader: SqlReader,
  file: ImportFile,
  options: PlanOptions,
): Promise<ImportPreview> {
  const { counts, books, issues } = await planImport(reader, file, options);
  const summaries = await getBookSummariesById(
    reader,
    books.map(({ bookId }) => bookId),
  );
  const previewBooks = books.map((plannedBook): PreviewBook => {
    const { bookId, outcome, fileBook } = plannedBook;
    const { title, authors, isbn13 } = fileBook.details;
    return {
      bookId,
      outcome,
      rowNumber: fileBook.rowNumber,
      book: summaries.get(bookId) ?? { title, authors, isbn13, coverPath: null },
      quoteCount: countAdditions([plannedBook], 'quote'),
      noteCount: countAdditions([plannedBook], 'note'),
    };
  });
  return { counts, books: previewBooks.sort(comparePreviewBooks), issues };
}
