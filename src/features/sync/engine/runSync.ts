import { queueCompaction } from '@/database/cleanupRepository';
import { listKnownFiles } from '@/database/syncFileRepository';
import { CloudStorageError } from '@/services/CloudStorage';

import { deleteCloudFile, readCloudFile } from './cloudFiles';
import { compactFiles, deleteExpiredFiles } from './compaction';
import { markUnusedCoversObsolete, pullCovers, pushCovers } from './covers';
import { isCoverFile, isNewerFormatFile, isRecordFile } from './fileFormat';
import { followMerges } from './merges';
import { pullNewFiles, requeueMissingFiles } from './pull';
import { pushPendingChanges } from './push';
import { hasSpace } from './quota';
import { startRun, type SyncContext, type SyncRun } from './SyncContext';
import { restoreUndoneBooksInUse } from './undoneImports';

export interface SyncResult {
  /** Files that are damaged or not downloaded yet. The next run tries them again. */
  unreadFileCount: number;
  hasNewerFormat: boolean;
  isNearlyFull: boolean;
}

/** When the quota stops a push, outdated versions are dropped to make room for another attempt. */
async function pushWithinQuota(run: SyncRun): Promise<void> {
  try {
    await pushPendingChanges(run);
  } catch (error) {
    const isFull = error instanceof CloudStorageError && error.reason === 'storageFull';
    if (!isFull || !run.storage.quota) throw error;
    await run.database.runTransaction(queueCompaction);
    await compactFiles(run);
    await pushPendingChanges(run);
  }
}

/** One full exchange with the storage. It may fail at any step; runs must not overlap. */
export async function runSync(context: SyncContext): Promise<SyncResult> {
  const run = await startRun(context);

  const unreadFileCount = await pullNewFiles(run);
  await run.database.runTransaction(followMerges);
  await run.database.runTransaction(restoreUndoneBooksInUse);
  await pullCovers(run);
  await requeueMissingFiles(run);

  await pushWithinQuota(run);
  await compactFiles(run);
  await markUnusedCoversObsolete(run);
  await deleteExpiredFiles(run);
  const hasAllCovers = await pushCovers(run);

  return {
    unreadFileCount,
    hasNewerFormat: [...run.fileNames].some(isNewerFormatFile),
    isNearlyFull: !hasAllCovers || !(await hasSpace(run, 'cover', 0)),
  };
}

/**
 * Deletes the app's files from the storage. They are read first, because on a restored phone they
 * can be the only copy; for the same reason a backup made by a newer app is left untouched.
 */
export async function emptyStorage(context: SyncContext): Promise<void> {
  const run = await startRun(context);
  const names = [...run.fileNames];
  if (names.length === 0 || names.some(isNewerFormatFile)) return;

  await pullNewFiles(run);
  await pullCovers(run);
  const appliedNames = new Set((await listKnownFiles(run.database)).map(({ name }) => name));
  for (const name of names.filter(isRecordFile)) {
    if (appliedNames.has(name) || (await readCloudFile(run, name)).status === 'damaged') {
      await deleteCloudFile(run, name);
    }
  }
  // A record file that could not be read stays for the next attempt, and may need these covers.
  if ([...run.fileNames].some(isRecordFile)) return;
  for (const name of names.filter(isCoverFile)) await deleteCloudFile(run, name);
}
