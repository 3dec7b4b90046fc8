import {
  listKnownFiles,
  listUserCoverPaths,
  markFilesObsolete,
  registerCoverFile,
} from '@/database/syncFileRepository';
import { getUserCoverHash, USER_COVER_DIRECTORY } from '@/domain/coverPaths';

import { readCloudFile, writeCloudFile } from './cloudFiles';
import { createCoverFileName, hasContentHash, isCoverFile } from './fileFormat';
import { hasSpace } from './quota';
import type { SyncRun } from './SyncContext';

interface UsedCover {
  path: string;
  /** Its name in the cloud. */
  name: string;
  isOnDevice: boolean;
}

async function listUsedCovers({ database, fileSystem }: SyncRun): Promise<UsedCover[]> {
  const localPaths = new Set(await fileSystem.listFiles(USER_COVER_DIRECTORY));
  return (await listUserCoverPaths(database)).flatMap((path) => {
    // coverUri can come from a sync file, so any other path is neither read nor written.
    const contentHash = getUserCoverHash(path);
    if (contentHash === null) return [];
    return [{ path, name: createCoverFileName(contentHash), isOnDevice: localPaths.has(path) }];
  });
}

async function listVerifiedCoverNames({ database }: SyncRun): Promise<Set<string>> {
  const files = (await listKnownFiles(database)).filter(({ obsoleteAt }) => obsoleteAt === null);
  return new Set(files.map(({ name }) => name).filter(isCoverFile));
}

/** Reads each used cover that this device lacks or has not verified. */
export async function pullCovers(run: SyncRun): Promise<void> {
  const verifiedNames = await listVerifiedCoverNames(run);
  for (const { path, name, isOnDevice } of await listUsedCovers(run)) {
    if (!run.fileNames.has(name) || (isOnDevice && verifiedNames.has(name))) continue;
    const file = await readCloudFile(run, name);
    // Treating a damaged cover as missing makes pushCovers replace it.
    if (file.status === 'damaged' && isOnDevice) run.fileNames.delete(name);
    if (file.status !== 'intact') continue;

    if (!isOnDevice) {
      await run.fileSystem.writeFile(path, file.bytes);
      run.onCoverDownloaded();
    }
    await run.database.runTransaction((transaction) => registerCoverFile(transaction, name));
  }
}

/** Writes each used cover that the cloud lacks. Returns false when the quota stops it. */
export async function pushCovers(run: SyncRun): Promise<boolean> {
  for (const { path, name, isOnDevice } of await listUsedCovers(run)) {
    if (!isOnDevice || run.fileNames.has(name)) continue;
    const bytes = await run.fileSystem.readFile(path);
    if (!hasContentHash(name, await run.hashContent(bytes))) continue;
    if (!(await hasSpace(run, 'cover', bytes.length))) return false;
    await writeCloudFile(run, name, bytes);
    await run.database.runTransaction((transaction) => registerCoverFile(transaction, name));
  }
  return true;
}

/** A cover that this device never used is left alone: its book may not have arrived yet. */
export async function markUnusedCoversObsolete(run: SyncRun): Promise<void> {
  const unusedNames = await listVerifiedCoverNames(run);
  for (const { name } of await listUsedCovers(run)) unusedNames.delete(name);
  if (unusedNames.size === 0) return;
  await run.database.runTransaction((transaction) =>
    markFilesObsolete(transaction, [...unusedNames]),
  );
}
