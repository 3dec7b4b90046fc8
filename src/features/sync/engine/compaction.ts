import {
  clearCleanupTasks,
  listCleanupTasks,
  queuePeriodicCompaction,
} from '@/database/cleanupRepository';
import type { RecordRowKey } from '@/database/pendingChangeRepository';
import {
  listFileRecordKeys,
  listKnownFiles,
  listOutdatedFileNames,
  markFilesObsolete,
  type KnownFile,
} from '@/database/syncFileRepository';

import { deleteCloudFile } from './cloudFiles';
import { MAX_FILE_RECORD_COUNT } from './fileFormat';
import { writeRecordFile } from './push';
import type { SyncRun } from './SyncContext';

const DAY_MS = 86_400_000;

/** Lets a replacement reach the other devices before the files that it replaces are deleted. */
export const GRACE_PERIOD_MS = DAY_MS;
/** Bounds the time for which overwritten text stays in the cloud. */
export const COMPACTION_INTERVAL_MS = 7 * DAY_MS;
export const MAX_SMALL_FILE_COUNT = 40;

function isSmallFile({ recordCount }: KnownFile): boolean {
  return recordCount !== null && recordCount < MAX_FILE_RECORD_COUNT / 2;
}

function formatRowKey({ recordType, recordRowId }: RecordRowKey): string {
  return `${recordType}/${recordRowId}`;
}

/** No other device reads the Auto Backup directory, and its quota has no room for two copies. */
function getGracePeriodMs({ storage }: SyncRun): number {
  return storage.kind === 'autoBackup' ? 0 : GRACE_PERIOD_MS;
}

export async function deleteExpiredFiles(run: SyncRun): Promise<void> {
  const maxObsoleteAt = run.getNow() - getGracePeriodMs(run);
  for (const { name, obsoleteAt } of await listKnownFiles(run.database)) {
    if (obsoleteAt !== null && obsoleteAt <= maxObsoleteAt) await deleteCloudFile(run, name);
  }
}

/** Files to be replaced by one new file, which will hold the records with `keys`. */
interface FileGroup {
  names: string[];
  keys: RecordRowKey[];
}

/** A record that several files hold goes into the first group only. */
async function groupFiles(run: SyncRun, files: readonly KnownFile[]): Promise<FileGroup[]> {
  const groups: FileGroup[] = [];
  const groupedKeys = new Set<string>();
  for (const { name } of files) {
    const fileKeys = await listFileRecordKeys(run.database, name);
    const keys = fileKeys.filter((key) => !groupedKeys.has(formatRowKey(key)));
    keys.forEach((key) => groupedKeys.add(formatRowKey(key)));

    const group = groups.at(-1);
    if (group && group.keys.length + keys.length <= MAX_FILE_RECORD_COUNT) {
      group.names.push(name);
      group.keys.push(...keys);
    } else {
      groups.push({ names: [name], keys });
    }
  }
  return groups;
}

/**
 * Replaces small files once there are too many and, after a purge or COMPACTION_INTERVAL_MS, every
 * file that holds an outdated version. A file becomes obsolete only after this device has written
 * all of its records again, so two devices never each rely on a file that the other deletes.
 */
export async function compactFiles(run: SyncRun): Promise<void> {
  const { database } = run;
  await database.runTransaction((transaction) =>
    queuePeriodicCompaction(transaction, COMPACTION_INTERVAL_MS),
  );
  const tasks = await listCleanupTasks(database, 'compaction');
  const outdatedNames = new Set(tasks.length > 0 ? await listOutdatedFileNames(database) : []);
  const files = (await listKnownFiles(database)).filter(({ obsoleteAt }) => obsoleteAt === null);
  const hasTooManySmallFiles = files.filter(isSmallFile).length > MAX_SMALL_FILE_COUNT;
  const replacedFiles = files.filter(
    (file) => outdatedNames.has(file.name) || (hasTooManySmallFiles && isSmallFile(file)),
  );

  for (const { names, keys } of await groupFiles(run, replacedFiles)) {
    await writeRecordFile(run, keys, 'compaction');
    await database.runTransaction((transaction) => markFilesObsolete(transaction, names));
    await deleteExpiredFiles(run);
  }
  await clearCleanupTasks(database, tasks);
}
