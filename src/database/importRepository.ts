import type { ImportedFields, ImportJob, ImportReplacement } from '@/domain/importJob';
import type { Annotation, RecordOfType } from '@/domain/records';
import type { SqlReader, SqlValue } from '@/services/SqlDatabase';

import { listDependentRecords } from './bookDeletion';
import type { Transaction } from './Database';
import { getRecords, selectRecords } from './readRecords';
import type { IndexedType } from './recordIndexes';
import { insertRows, JSON_LIST, type PageRange } from './sql';

export async function insertImportJob(
  transaction: Transaction,
  job: ImportJob,
  importedFields: readonly ImportedFields[],
  replacements: readonly ImportReplacement[],
): Promise<void> {
  const jobId = job.id;
  await insertRows(transaction, 'INSERT INTO importJobs', [{ ...job }]);
  await insertRows(
    transaction,
    'INSERT INTO importedFields',
    importedFields.map(({ bookId, fields }) => ({ jobId, bookId, fields: JSON.stringify(fields) })),
  );
  await insertRows(
    transaction,
    'INSERT INTO importReplacements',
    replacements.map((replacement) => ({ ...replacement })),
  );
  transaction.markChanged('library');
}

/** Newest first. */
export function listImportJobs(reader: SqlReader, page: PageRange): Promise<ImportJob[]> {
  return reader.query('SELECT * FROM importJobs ORDER BY rowid DESC LIMIT ? OFFSET ?', [
    page.limit,
    page.offset,
  ]);
}

export async function markImportJobUndone(transaction: Transaction, jobId: string): Promise<void> {
  await transaction.run('UPDATE importJobs SET undoneAt = ? WHERE id = ?', [
    transaction.getNow(),
    jobId,
  ]);
  transaction.markChanged('library');
}

export function listUndoneJobs(reader: SqlReader): Promise<ImportJob[]> {
  return reader.query('SELECT * FROM importJobs WHERE undoneAt IS NOT NULL');
}

/** Includes tombstones. */
export function listJobRecords<Type extends IndexedType>(
  reader: SqlReader,
  type: Type,
  jobId: string,
): Promise<RecordOfType<Type>[]> {
  return selectRecords(reader, type, 'WHERE importJobId = ?', [jobId]);
}

/** Returns the ids that `replacementIds` replaced, and deletes those links. */
export async function takeReplacedIds(
  transaction: Transaction,
  replacementIds: readonly string[],
): Promise<string[]> {
  const clauses = `FROM importReplacements WHERE replacementId IN ${JSON_LIST}`;
  const parameters = [JSON.stringify(replacementIds)];
  const rows = await transaction.query<ImportReplacement>(`SELECT * ${clauses}`, parameters);
  await transaction.run(`DELETE ${clauses}`, parameters);
  return rows.map(({ replacedId }) => replacedId);
}

/** A book is in use if it has a note, a quote, a cross-reference or details of a job not undone. */
export async function listBookIdsInUse(
  reader: SqlReader,
  bookIds: readonly string[],
): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM books WHERE id IN ${JSON_LIST} AND (
       EXISTS (SELECT 1 FROM notes WHERE bookId = books.id AND NOT deleted)
       OR EXISTS (SELECT 1 FROM quotes WHERE bookId = books.id AND NOT deleted)
       OR EXISTS (SELECT 1 FROM crossRefs
                  WHERE (fromBookId = books.id OR toBookId = books.id) AND NOT deleted)
       OR EXISTS (SELECT 1 FROM importedFields JOIN importJobs ON importJobs.id = jobId
                  WHERE bookId = books.id AND undoneAt IS NULL))`,
    [JSON.stringify(bookIds)],
  );
  return rows.map(({ id }) => id);
}

async function selectImportedFields(
  reader: SqlReader,
  condition: string,
  parameter: SqlValue,
): Promise<ImportedFields[]> {
  const rows = await reader.query<{ bookId: string; fields: string }>(
    `SELECT bookId, fields FROM importedFields WHERE ${condition}`,
    [parameter],
  );
  return rows.map((row) => ({ ...row, fields: JSON.parse(row.fields) }));
}

export function listImportedFieldsOfJob(
  reader: SqlReader,
  jobId: string,
): Promise<ImportedFields[]> {
  return selectImportedFields(reader, 'jobId = ?', jobId);
}

export function listImportedFieldsOfBooks(
  reader: SqlReader,
  bookIds: readonly string[],
): Promise<ImportedFields[]> {
  return selectImportedFields(reader, `bookId IN ${JSON_LIST}`, JSON.stringify(bookIds));
}

export function deleteImportedFields(
  transaction: Transaction,
  bookIds: readonly string[],
  jobIds: readonly string[],
): Promise<void> {
  return transaction.run(
    `DELETE FROM importedFields WHERE bookId IN ${JSON_LIST} AND jobId IN ${JSON_LIST}`,
    [JSON.stringify(bookIds), JSON.stringify(jobIds)],
  );
}

/** Finds notes and quotes alike, tombstones included. */
export async function getAnnotationsById(
  reader: SqlReader,
  ids: readonly string[],
): Promise<Annotation[]> {
  return [...(await getRecords(reader, 'note', ids)), ...(await getRecords(reader, 'quote', ids))];
}

/** Includes tombstones. */
export async function listAnnotationsOfBooks(
  reader: SqlReader,
  bookIds: readonly string[],
): Promise<Annotation[]> {
  const records = await listDependentRecords(reader, bookIds);
  return records.filter((record) => record.type !== 'crossRef');
}
