import { restoreBooks } from '@/database/bookDeletion';
import type { Transaction } from '@/database/Database';
import { insertImportJob } from '@/database/importRepository';
import { saveRecords } from '@/database/writeRecords';
import type { ImportedFields, ImportJob, ImportReplacement } from '@/domain/importJob';
import { processBatches, throwIfCancelled, type LongTask } from '@/domain/longTask';
import { createNoteContent, createQuoteContent, markDeleted } from '@/domain/recordContent';
import type { RecordContent } from '@/domain/records';

import { filterIssues, type ImportIssue } from '../importIssues';
import { formatPosition } from '../parse/clippings/position';
import type { FileAnnotation, ImportFile } from '../plan/importIds';
import type { PlannedBook } from '../plan/ImportPlan';
import { planImport } from '../plan/planImport';

export interface ImportRequest {
  file: ImportFile;
  fileName: string;
  restoredBookIds?: readonly string[];
}

export interface ImportResult {
  job: ImportJob;
  errors: ImportIssue[];
}

function createAnnotationContent(
  annotation: FileAnnotation,
  bookId: string,
  job: ImportJob,
): RecordContent {
  const fields = {
    id: annotation.id,
    bookId,
    text: annotation.text,
    location: formatPosition(annotation.position),
    createdAt: annotation.createdAt ?? job.at,
    importJobId: job.id,
  };
  return annotation.type === 'note'
    ? createNoteContent(fields)
    : createQuoteContent({ ...fields, origin: 'clippings' });
}

function listRecordContents(books: readonly PlannedBook[], job: ImportJob): RecordContent[] {
  const bookContents = books.flatMap(({ content, outcome }) => {
    if (!content) return [];
    return [outcome === 'new' ? { ...content, importJobId: job.id } : content];
  });
  const annotationContents = books.flatMap(({ bookId, additions }) =>
    additions.flatMap(({ annotation, replacedRecords }) => [
      ...replacedRecords.map((record) => markDeleted(record, 'merge')),
      createAnnotationContent(annotation, bookId, job),
    ]),
  );
  return [...bookContents, ...annotationContents];
}

function listImportedFields(books: readonly PlannedBook[]): ImportedFields[] {
  return books
    .filter(({ content }) => content !== null)
    .map(({ bookId, newFields }) => ({ bookId, fields: newFields }));
}

function listReplacements(books: readonly PlannedBook[]): ImportReplacement[] {
  return books
    .flatMap(({ additions }) => additions)
    .flatMap(({ annotation, replacedRecords }) =>
      replacedRecords.map(({ id }) => ({ replacedId: id, replacementId: annotation.id })),
    );
}

/** The last step of the pipeline. A failure or a cancelled `task` rolls `transaction` back. */
export async function commitImport(
  transaction: Transaction,
  { file, fileName, restoredBookIds = [] }: ImportRequest,
  task: LongTask = {},
): Promise<ImportResult> {
  const now = transaction.getNow();
  // Sync may have changed the library since the preview, so the plan is made again.
  const { counts, books, issues } = await planImport(
    transaction,
    file,
    { restoredBookIds, now },
    { signal: task.signal },
  );
  const job: ImportJob = {
    ...counts,
    id: transaction.createUuid(),
    sourceType: file.source,
    fileName,
    at: now,
    undoneAt: null,
  };

  await restoreBooks(transaction, restoredBookIds);
  await processBatches(listRecordContents(books, job), task, (batch) =>
    saveRecords(transaction, batch, 'automatic'),
  );
  await insertImportJob(transaction, job, listImportedFields(books), listReplacements(books));
  throwIfCancelled(task);
  return { job, errors: filterIssues(issues, 'error') };
}
