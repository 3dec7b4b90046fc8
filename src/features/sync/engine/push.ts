import {
  clearPendingChanges,
  getRecordsByRowKey,
  listPendingChanges,
  type RecordRowKey,
} from '@/database/pendingChangeRepository';
import { registerRecordFile, takeFileSequence } from '@/database/syncFileRepository';

import { writeCloudFile } from './cloudFiles';
import { createRecordFileName, encodeRecordFile, MAX_FILE_RECORD_COUNT } from './fileFormat';
import { reserveSpace, type WritePurpose } from './quota';
import type { SyncRun } from './SyncContext';

/** Writes the current versions of the records with `keys` to one new file. */
export async function writeRecordFile(
  run: SyncRun,
  keys: readonly RecordRowKey[],
  purpose: WritePurpose,
): Promise<void> {
  const { database } = run;
  const records = await getRecordsByRowKey(database, keys);
  const bytes = encodeRecordFile(records);
  await reserveSpace(run, purpose, bytes.length);

  const sequence = await database.runTransaction(takeFileSequence);
  const name = createRecordFileName(run.installId, sequence, await run.hashContent(bytes));
  await writeCloudFile(run, name, bytes);
  await database.runTransaction((transaction) => registerRecordFile(transaction, name, records));
}

export async function pushPendingChanges(run: SyncRun): Promise<void> {
  for (;;) {
    const changes = await listPendingChanges(run.database, MAX_FILE_RECORD_COUNT);
    if (changes.length === 0) return;
    await writeRecordFile(run, changes, 'push');
    await run.database.runTransaction((transaction) => clearPendingChanges(transaction, changes));
  }
}
