import { listKnownFiles, registerRecordFile, unregisterFiles } from '@/database/syncFileRepository';
import { splitIntoChunks } from '@/domain/collections';
import type { LibraryRecord } from '@/domain/records';

import { applyRemoteRecords } from './applyRemoteRecords';
import { deleteCloudFile, readCloudFile } from './cloudFiles';
import { decodeRecordFile, isRecordFile, isWrittenBy } from './fileFormat';
import type { SyncRun } from './SyncContext';

/**
 * Record ids are random, so each commit of a full file rewrites most pages of the id index. A larger
 * count saves more of those writes, but makes screens wait longer for the database.
 */
const TRANSACTION_FILE_COUNT = 4;

interface RecordFile {
  name: string;
  records: LibraryRecord[];
}

/** Omits each file that is damaged or not downloaded yet. */
async function readRecordFiles(run: SyncRun, names: readonly string[]): Promise<RecordFile[]> {
  const files: RecordFile[] = [];
  for (const name of names) {
    const result = await readCloudFile(run, name);
    if (result.status === 'intact') {
      const records = decodeRecordFile(result.bytes);
      if (records) files.push({ name, records });
    } else if (result.status === 'damaged' && isWrittenBy(name, run.installId)) {
      // The write was interrupted, so nothing relies on this file and nothing will complete it.
      await deleteCloudFile(run, name);
    }
  }
  return files;
}

async function listNewFileNames({ database, fileNames }: SyncRun): Promise<string[]> {
  const knownNames = new Set((await listKnownFiles(database)).map(({ name }) => name));
  return [...fileNames].filter((name) => isRecordFile(name) && !knownNames.has(name)).sort();
}

/** Applies every record file that is not known yet. Returns the count that could not be read. */
export async function pullNewFiles(run: SyncRun): Promise<number> {
  for (const names of splitIntoChunks(await listNewFileNames(run), TRANSACTION_FILE_COUNT)) {
    const files = await readRecordFiles(run, names);
    await run.database.runTransaction(async (transaction) => {
      for (const { name, records } of files) {
        await applyRemoteRecords(transaction, records);
        await registerRecordFile(transaction, name, records);
      }
    });
  }
  return (await listNewFileNames(run)).length;
}

/** A missing file deletes nothing: the records that it alone held become pending again. */
export async function requeueMissingFiles({ database, fileNames }: SyncRun): Promise<void> {
  const knownFiles = await listKnownFiles(database);
  const missingNames = knownFiles.map(({ name }) => name).filter((name) => !fileNames.has(name));
  if (missingNames.length === 0) return;
  await database.runTransaction((transaction) => unregisterFiles(transaction, missingNames));
}
