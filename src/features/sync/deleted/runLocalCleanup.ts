import {
  clearCleanupTasks,
  eraseDeletedText,
  filterUnusedCoverPaths,
  listCleanupTasks,
  type CleanupTask,
} from '@/database/cleanupRepository';
import type { Database } from '@/database/Database';
import { getUserCoverHash } from '@/domain/coverPaths';
import type { FileSystem } from '@/services/FileSystem';

function listSubjects(tasks: readonly CleanupTask[]): string[] {
  return tasks.map(({ subject }) => subject);
}

/** Only covers that a book has released are candidates, so one that is being saved is safe. */
async function deleteReleasedCovers(database: Database, fileSystem: FileSystem): Promise<void> {
  const userCoverTasks = await listCleanupTasks(database, 'userCover');
  const cachedCoverTasks = await listCleanupTasks(database, 'cachedCover');
  const releasedPaths = [
    // coverUri can come from a sync file, so it may name a file that is not a cover.
    ...listSubjects(userCoverTasks).filter((path) => getUserCoverHash(path) !== null),
    ...listSubjects(cachedCoverTasks),
  ];
  for (const path of await filterUnusedCoverPaths(database, releasedPaths)) {
    await fileSystem.deleteFile(path);
  }
  await clearCleanupTasks(database, [...userCoverTasks, ...cachedCoverTasks]);
}

/** Removes from this device what purged records and replaced covers have left behind. */
export async function runLocalCleanup(database: Database, fileSystem: FileSystem): Promise<void> {
  const textTasks = await listCleanupTasks(database, 'purgedText');
  if (textTasks.length > 0) await eraseDeletedText(database, listSubjects(textTasks));
  await clearCleanupTasks(database, textTasks);
  await deleteReleasedCovers(database, fileSystem);
}
