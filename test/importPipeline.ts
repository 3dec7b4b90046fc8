import type { Database } from '@/database/Database';
import { selectRecords } from '@/database/readRecords';
import { editRecord } from '@/database/writeRecords';
import type { ImportJob } from '@/domain/importJob';
import type { LongTask } from '@/domain/longTask';
import type { LibraryRecord, RecordType } from '@/domain/records';
import { commitImport } from '@/features/import/commit/commitImport';
import { undoImport } from '@/features/import/commit/undoImport';
import type { ParseOptions } from '@/features/import/parse/ParsedFile';
import { readImportFile } from '@/features/import/readImportFile';

import { createPickedDocument } from './fakes/fakePickedDocument';

type FileContent = string | Uint8Array;

const FILE_NAME = 'export';

export function readContent(content: FileContent, options?: ParseOptions) {
  return readImportFile(createPickedDocument(FILE_NAME, content), options);
}

export async function importContent(
  database: Database,
  content: FileContent,
  { restoredBookIds, task }: { restoredBookIds?: string[]; task?: LongTask } = {},
): Promise<ImportJob> {
  const request = { file: await readContent(content), fileName: FILE_NAME, restoredBookIds };
  const { job } = await database.runTransaction((transaction) =>
    commitImport(transaction, request, task),
  );
  return job;
}

export function undoJob(database: Database, job: ImportJob) {
  return database.runTransaction((transaction) => undoImport(transaction, job));
}

/** In insertion order. */
export function listLiveRecords<Type extends RecordType>(database: Database, type: Type) {
  return selectRecords(database, type, 'WHERE NOT deleted ORDER BY rowId');
}

export async function getOnlyRecord<Type extends RecordType>(database: Database, type: Type) {
  const records = await listLiveRecords(database, type);
  const [record] = records;
  if (!record || records.length > 1) throw new Error(`Expected 1 ${type}, found ${records.length}`);
  return record;
}

export async function listQuoteTexts(database: Database) {
  return (await listLiveRecords(database, 'quote')).map(({ text }) => text);
}

export function editAsReader<Item extends LibraryRecord>(
  database: Database,
  { type, id }: Item,
  changes: Partial<Item>,
) {
  return database.runTransaction((transaction) =>
    editRecord<RecordType>(transaction, type, id, changes),
  );
}
