import { listKnownFiles, registerRecordFile, unregisterFiles } from '@/database/syncFileRepository';

import { applyRemoteRecords } from './applyRemoteRecords';
import { deleteCloudFile, readCloudFile } from './cloudFiles';
import { decodeRecordFile, isRecordFile, isWrittenBy } from './fileFormat';
import type { SyncRun } from './SyncContext';

/** Returns false when the file has to be tried again later. */
async function pullFile(run: SyncRun, name: string): Promise<boolean> {
  const file = await readCloudFile(run, name);
  if (file.status === 'damaged' && isWrittenBy(name, run.installId)) {
    // The write was interrupted, so nothing relies on this file and nothing will complete it.
    await deleteCloudFile(run, name);
    return true;
  }

  const records = file.status === 'intact' ? decodeRecordFile(file.bytes) : null;
  if (!records) return false;
  await run.database.runTransaction(async (transaction) => {
    await applyRemoteRecords(transaction, records);
    await registerRecordFile(transaction, name, records);
  });
  return true;
}

/** Applies every record file that is not known yet. Returns the count that could not be read. */
export async function pullNewFiles(run: SyncRun): Promise<number> {
  const knownNames = new Set((await listKnownFiles(run.database)).map(({ name }) => name));
  const newNames = [...run.fileNames].filter((name) => isRecordFile(name) && !knownNames.has(name));
  let unreadFileCount = 0;
  for (const name of newNames.sort()) {
    if (!(await pullFile(run, name))) unreadFileCount += 1;
  }
  return unreadFileCount;
}

/** A missing file deletes nothing: the records that it alone held become pending again. */
export async function requeueMissingFiles({ database, fileNames }: SyncRun): Promise<void> {
  const knownFiles = await listKnownFiles(database);
  const missingNames = knownFiles.map(({ name }) => name).filter((name) => !fileNames.has(name));
  if (missingNames.length === 0) return;
  await database.runTransaction((transaction) => unregisterFiles(transaction, missingNames));
}
