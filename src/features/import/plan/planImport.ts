import { getAnnotationsById, listAnnotationsOfBooks } from '@/database/importRepository';
import { groupByKey } from '@/domain/collections';
import type { ImportCounts } from '@/domain/importJob';
import { mapBatches, type LongTask } from '@/domain/longTask';
import { markRestored } from '@/domain/recordContent';
import type { Annotation, AnnotationType } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import { filterIssues, type ImportIssue } from '../importIssues';
import { isRemovedByUndo } from '../recordStates';
import { createAnnotationMatcher } from './annotationMatcher';
import type { FileBook, ImportFile } from './importIds';
import type {
  ImportPlan,
  MatchedBook,
  PlannedAnnotation,
  PlannedBook,
  PlanOptions,
} from './ImportPlan';
import { matchBooks } from './matchBooks';

/** A book can have hundreds of notes and quotes. */
const BOOK_BATCH_SIZE = 10;

function listAnnotationIds({ annotations }: FileBook): string[] {
  return annotations.flatMap(({ id, earlierVersionIds }) => [id, ...earlierVersionIds]);
}

/** Restoring a book brings back what was deleted with it. What was purged comes from the file. */
function applyRestore(records: Annotation[]): Annotation[] {
  return records.flatMap((record) => {
    if (record.deletionReason !== 'cascade') return [record];
    return record.purged ? [] : [markRestored(record)];
  });
}

/** Appends the entries that are skipped to `issues`. */
function planAnnotations(
  { fileBook, outcome }: MatchedBook,
  records: Annotation[],
  issues: ImportIssue[],
): PlannedAnnotation[] {
  if (fileBook.annotations.length === 0 || outcome === 'deleted') return [];
  const decideAction = createAnnotationMatcher(
    outcome === 'restored' ? applyRestore(records) : records,
  );
  return fileBook.annotations.flatMap((annotation) => {
    const decision = decideAction(annotation);
    if (decision.action === 'add')
      return [{ annotation, replacedRecords: decision.replacedRecords }];
    const { rowNumber, text } = annotation;
    issues.push({
      reason: decision.reason,
      rowNumber,
      subject: fileBook.details.title,
      detail: text,
    });
    return [];
  });
}

function listDeletedBookIssues(file: ImportFile, books: readonly MatchedBook[]): ImportIssue[] {
  return books
    .filter(({ outcome }) => outcome === 'deleted')
    .flatMap(({ fileBook }) => {
      const entries = file.source === 'clippings' ? fileBook.annotations : [fileBook];
      const subject = fileBook.details.title;
      return entries.map(({ rowNumber }) => ({
        reason: 'deletedBook' as const,
        rowNumber,
        subject,
      }));
    });
}

export function countAdditions(books: readonly PlannedBook[], type: AnnotationType): number {
  const additions = books.flatMap((book) => book.additions);
  return additions.filter(({ annotation }) => annotation.type === type).length;
}

function countChanges(books: readonly PlannedBook[], issues: readonly ImportIssue[]): ImportCounts {
  const duplicates = books.filter(({ outcome }) => outcome === 'duplicate');
  return {
    added: books.filter(({ outcome }) => outcome === 'new' || outcome === 'restored').length,
    duplicates: duplicates.length + issues.filter(({ reason }) => reason === 'duplicateRow').length,
    updated: duplicates.filter(({ content }) => content !== null).length,
    quotes: countAdditions(books, 'quote'),
    notes: countAdditions(books, 'note'),
    errors: filterIssues(issues, 'error').length,
  };
}

/** The second step of the pipeline: compares `file` with the library, and writes nothing. */
export async function planImport(
  reader: SqlReader,
  file: ImportFile,
  options: PlanOptions = {},
  task: LongTask = {},
): Promise<ImportPlan> {
  async function loadAnnotations(
    ids: string[],
    readBatch: typeof getAnnotationsById,
    batchSize?: number,
  ): Promise<Annotation[]> {
    const records = await mapBatches(ids, task, (batch) => readBatch(reader, batch), batchSize);
    return records.filter((record) => !isRemovedByUndo(record));
  }

  const importedRecords = await loadAnnotations(
    file.books.flatMap(listAnnotationIds),
    getAnnotationsById,
  );
  const recordsById = new Map(importedRecords.map((record) => [record.id, record]));
  const matches = await matchBooks(reader, file, recordsById, options, task);

  const annotatedBookIds = matches
    .filter(({ fileBook }) => fileBook.annotations.length > 0)
    .map(({ bookId }) => bookId);
  const bookRecords = await loadAnnotations(
    annotatedBookIds,
    listAnnotationsOfBooks,
    BOOK_BATCH_SIZE,
  );
  const recordsByBookId = groupByKey(bookRecords, ({ bookId }) => bookId);

  const issues = [...file.issues, ...listDeletedBookIssues(file, matches)];
  function planBook(match: MatchedBook): PlannedBook {
    const records = [
      ...(recordsByBookId.get(match.bookId) ?? []),
      ...listAnnotationIds(match.fileBook).flatMap((id) => recordsById.get(id) ?? []),
    ];
    return { ...match, additions: planAnnotations(match, records, issues) };
  }
  const plannedBooks = await mapBatches(
    matches,
    task,
    (batch) => batch.map(planBook),
    BOOK_BATCH_SIZE,
  );
  // Clippings create a book only to hold a note or quote.
  const books = plannedBooks.filter(
    ({ outcome, additions }) =>
      file.source !== 'clippings' || outcome !== 'new' || additions.length > 0,
  );
  return { counts: countChanges(books, issues), books, issues };
}
