import { CloudStorageError } from '@/services/CloudStorage';

import { deleteCloudFile } from './cloudFiles';
import { isCoverFile } from './fileFormat';
import type { SyncRun } from './SyncContext';

/**
 * The fraction of the quota up to which each kind of write may fill the storage. Compaction writes
 * before it deletes, so it has a reserve; the rest is for the backup archive's own overhead.
 */
const MAX_FILL_FRACTIONS = { cover: 0.8, push: 0.9, compaction: 0.97 };

export type WritePurpose = keyof typeof MAX_FILL_FRACTIONS;

export async function hasSpace(
  { storage: { quota } }: SyncRun,
  purpose: WritePurpose,
  byteCount: number,
): Promise<boolean> {
  if (!quota) return true;
  const maxByteCount = quota.maxByteCount * MAX_FILL_FRACTIONS[purpose];
  return (await quota.getUsedByteCount()) + byteCount <= maxByteCount;
}

/** Text comes before covers, so covers are evicted until `byteCount` more bytes fit. */
export async function reserveSpace(
  run: SyncRun,
  purpose: WritePurpose,
  byteCount: number,
): Promise<void> {
  while (!(await hasSpace(run, purpose, byteCount))) {
    const coverName = [...run.fileNames].find(isCoverFile);
    if (coverName === undefined) throw new CloudStorageError('storageFull');
    await deleteCloudFile(run, coverName);
  }
}
