import type { Transaction } from '@/database/Database';
import { saveRecords } from '@/database/writeRecords';
import { groupByKey } from '@/domain/collections';
import { createUserCoverPath } from '@/domain/coverPaths';
import {
  createSubtask,
  processBatches,
  processSlowItems,
  throwIfCancelled,
  type LongTask,
} from '@/domain/longTask';
import { listReferencedBookIds } from '@/domain/recordContent';
import type { LibraryRecord } from '@/domain/records';
import { applyRemoteRecords } from '@/features/sync/engine/applyRemoteRecords';
import { createConflictCopy, hasDisplacedContent } from '@/features/sync/engine/conflicts';
import { followMerges } from '@/features/sync/engine/merges';

import type { BackupContext } from './BackupContext';
import { listUsedCoverHashes, readIntactCover } from './localCovers';
import { pairWithLocalVersions, planRestore, type RestorePlan } from './planRestore';
import type { Backup } from './readBackup';
import { readZipEntry } from '../zip/zipReader';

/** The progress at the end of each step. */
const PROGRESS = { plan: 0.1, merge: 0.8, revert: 0.9 };

/** What to take from the backup although the library has a later version. */
export interface RestoreOptions {
  revertsDeletions: boolean;
  revertsChanges: boolean;
}

export const MERGE_ONLY: RestoreOptions = { revertsDeletions: false, revertsChanges: false };

export interface RestoreResult extends Pick<RestorePlan, 'added' | 'updated' | 'removed'> {
  reverted: LibraryRecord[];
  /** Cover files that this device lacked. */
  coverCount: number;
}

/** Each batch of the result writes to few pages of the indexes on bookId. */
function orderByBook(records: readonly LibraryRecord[]): LibraryRecord[] {
  const groups = groupByKey(records, (record) =>
    'bookId' in record ? record.type + record.bookId : record.type,
  );
  return [...groups.values()].flat();
}

export function selectRecordsToRevert(plan: RestorePlan, options: RestoreOptions): LibraryRecord[] {
  const changedRecords = options.revertsChanges ? plan.changedSince : [];
  // A note that returns to a deleted book would be hidden, so that book returns with it.
  const requiredBookIds = new Set(changedRecords.flatMap(listReferencedBookIds));
  const deletedRecords = plan.deletedSince.filter(
    ({ id }) => options.revertsDeletions || requiredBookIds.has(id),
  );
  return [...deletedRecords, ...changedRecords];
}

/**
 * Saves `records` as new edits, so that they win on every device. What they replace goes to
 * Recently deleted.
 */
async function revertRecords(transaction: Transaction, records: LibraryRecord[]): Promise<void> {
  const copies = (await pairWithLocalVersions(transaction, records)).flatMap(({ record, local }) =>
    local && hasDisplacedContent(local, record) ? [createConflictCopy(local)] : [],
  );
  await saveRecords(transaction, [...records, ...copies], 'reader');
}

/** Writes the `covers` that this device lacks. Each path is first added to `writtenPaths`. */
async function restoreCovers(
  context: BackupContext,
  covers: Backup['covers'],
  writtenPaths: string[],
  task: LongTask,
): Promise<void> {
  await processSlowItems(covers, task, async ({ contentHash, entry }) => {
    if (await readIntactCover(context, contentHash)) return;
    const path = createUserCoverPath(contentHash);
    writtenPaths.push(path);
    await context.fileSystem.writeFile(path, readZipEntry(entry));
  });
}

/** Merges `backup` into the library. A failure or a cancellation leaves no record and no file. */
export async function restoreBackup(
  context: BackupContext,
  backup: Backup,
  options: RestoreOptions,
  task: LongTask = {},
): Promise<RestoreResult> {
  const writtenPaths: string[] = [];

  async function applyBackup(transaction: Transaction): Promise<RestoreResult> {
    // Sync may have changed the library since the preview, so the plan is made again.
    const plan = await planRestore(
      transaction,
      backup.records,
      createSubtask(task, 0, PROGRESS.plan),
    );
    const mergeTask = createSubtask(task, PROGRESS.plan, PROGRESS.merge);
    await processBatches(orderByBook(backup.records), mergeTask, (records) =>
      applyRemoteRecords(transaction, records, { isPending: true }),
    );

    const reverted = selectRecordsToRevert(plan, options);
    const revertTask = createSubtask(task, PROGRESS.merge, PROGRESS.revert);
    await processBatches(reverted, revertTask, (records) => revertRecords(transaction, records));
    await followMerges(transaction);

    const usedHashes = new Set(await listUsedCoverHashes(transaction));
    const usedCovers = backup.covers.filter(({ contentHash }) => usedHashes.has(contentHash));
    await restoreCovers(context, usedCovers, writtenPaths, createSubtask(task, PROGRESS.revert, 1));
    throwIfCancelled(task);
    task.onProgress?.(1);

    const { added, updated, removed } = plan;
    return { added, updated, removed, reverted, coverCount: writtenPaths.length };
  }

  try {
    return await context.database.runTransaction(applyBackup);
  } catch (error) {
    await Promise.allSettled(writtenPaths.map((path) => context.fileSystem.deleteFile(path)));
    throw error;
  }
}
