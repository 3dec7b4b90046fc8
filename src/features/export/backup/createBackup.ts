import { strToU8 } from 'fflate';

import type { Transaction } from '@/database/Database';
import { countAllRecords } from '@/database/exportRepository';
import { scanRecords } from '@/database/readRecords';
import { splitIntoChunks } from '@/domain/collections';
import { createUserCoverPath } from '@/domain/coverPaths';
import {
  createSubtask,
  processBatches,
  processSlowItems,
  throwIfCancelled,
  type LongTask,
} from '@/domain/longTask';
import { libraryRecordSchema, RECORD_TYPES, type LibraryRecord } from '@/domain/records';
import { yieldToEventLoop } from '@/domain/scheduling';
import { encodeRecordFile } from '@/features/sync/engine/fileFormat';
import type { SharedFile } from '@/services/ShareSheet';

import type { BackupContext } from './BackupContext';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupRejectedError,
  createRecordFilePath,
  createSizeBudget,
  MANIFEST_PATH,
  type Manifest,
  type SizeBudget,
} from './backupFormat';
import { listUsedCoverHashes, readIntactCover } from './localCovers';
import { createDatedFileName } from '../exportFormatting';
import { createZipWriter, ZIP_MIME_TYPE, type ZipWriter } from '../zip/zipWriter';

const RECORDS_PROGRESS_FRACTION = 0.8;

export interface CreatedBackup {
  file: SharedFile;
  /** Covers that are missing from this device, damaged, or past the limits. */
  omittedCoverCount: number;
}

interface BackupRun extends BackupContext {
  transaction: Transaction;
  zipWriter: ZipWriter;
  budget: SizeBudget;
  manifest: Manifest;
}

/** Adds `records` as one file, or as several when one would exceed maxFileBytes. */
async function addRecordFiles(run: BackupRun, records: LibraryRecord[]): Promise<void> {
  const bytes = encodeRecordFile(records);
  if (bytes.length > run.limits.maxFileBytes && records.length > 1) {
    for (const half of splitIntoChunks(records, Math.ceil(records.length / 2))) {
      await addRecordFiles(run, half);
    }
    return;
  }
  if (!run.budget.reserveFile(bytes.length)) {
    throw new BackupRejectedError(
      'tooLarge',
      `A record file of ${bytes.length} bytes exceeds the limits`,
    );
  }
  const contentHash = await run.hashContent(bytes);
  run.zipWriter.addFile(createRecordFilePath(contentHash), bytes);
  run.manifest.recordFileHashes.push(contentHash);
}

async function addRecords(run: BackupRun, task: LongTask): Promise<void> {
  const totalCount = await countAllRecords(run.transaction);
  let addedCount = 0;
  for (const type of RECORD_TYPES) {
    await scanRecords(run.transaction, type, async (records) => {
      // Validation makes a record that restore would refuse fail now, while the library exists.
      await processBatches(records, { signal: task.signal }, (batch) =>
        addRecordFiles(
          run,
          batch.map((record) => libraryRecordSchema.parse(record)),
        ),
      );
      addedCount += records.length;
      task.onProgress?.(addedCount / totalCount);
      await yieldToEventLoop();
    });
  }
}

/** Returns the count of omitted covers. */
async function addCovers(run: BackupRun, task: LongTask): Promise<number> {
  const usedHashes = await listUsedCoverHashes(run.transaction);
  await processSlowItems(usedHashes, task, async (contentHash) => {
    const bytes = await readIntactCover(run, contentHash);
    if (!bytes || !run.budget.reserveFile(bytes.length)) return;
    run.zipWriter.addFile(createUserCoverPath(contentHash), bytes);
    run.manifest.coverHashes.push(contentHash);
  });
  return usedHashes.length - run.manifest.coverHashes.length;
}

/**
 * Zips every record, tombstones included, and the reader's own covers. The transaction keeps sync
 * from changing the library meanwhile. Throws BackupRejectedError when the records exceed the limits.
 */
export function createBackup(context: BackupContext, task: LongTask = {}): Promise<CreatedBackup> {
  return context.database.runTransaction(async (transaction) => {
    const zipWriter = createZipWriter();
    const manifest: Manifest = {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt: transaction.getNow(),
      recordFileHashes: [],
      coverHashes: [],
    };
    const budget = createSizeBudget(context.limits);
    const run = { ...context, transaction, zipWriter, budget, manifest };

    await addRecords(run, createSubtask(task, 0, RECORDS_PROGRESS_FRACTION));
    const omittedCoverCount = await addCovers(
      run,
      createSubtask(task, RECORDS_PROGRESS_FRACTION, 1),
    );
    throwIfCancelled(task);
    zipWriter.addFile(MANIFEST_PATH, strToU8(JSON.stringify(manifest, null, 2)));
    const bytes = zipWriter.finishArchive();
    task.onProgress?.(1);

    const name = createDatedFileName('backup', 'zip');
    return { file: { name, mimeType: ZIP_MIME_TYPE, bytes }, omittedCoverCount };
  });
}
