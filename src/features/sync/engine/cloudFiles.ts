import { unregisterFiles } from '@/database/syncFileRepository';
import { CloudStorageError } from '@/services/CloudStorage';

import { hasContentHash } from './fileFormat';
import type { SyncRun } from './SyncContext';

type ReadResult =
  | { status: 'intact'; bytes: Uint8Array }
  /** "damaged" means that the content does not match the hash in the name. */
  | { status: 'damaged' | 'unavailable' };

function throwIfCancelled(run: SyncRun): void {
  if (run.isCancelled()) throw new Error('The sync run was cancelled');
}

/** A failed read is a result and not an error, so that one file blocks no other. */
export async function readCloudFile(run: SyncRun, name: string): Promise<ReadResult> {
  const bytes = await run.storage.readFile(name).catch(() => null);
  if (!bytes) return { status: 'unavailable' };
  const isIntact = hasContentHash(name, await run.hashContent(bytes));
  return isIntact ? { status: 'intact', bytes } : { status: 'damaged' };
}

/** Resolves only when the file has been read back intact. */
export async function writeCloudFile(run: SyncRun, name: string, bytes: Uint8Array): Promise<void> {
  throwIfCancelled(run);
  await run.storage.writeFile(name, bytes);
  const { status } = await readCloudFile(run, name);
  if (status !== 'intact') {
    await run.storage.deleteFile(name);
    throw new CloudStorageError('failed');
  }
  run.fileNames.add(name);
}

export async function deleteCloudFile(run: SyncRun, name: string): Promise<void> {
  throwIfCancelled(run);
  await run.storage.deleteFile(name);
  run.fileNames.delete(name);
  await run.database.runTransaction((transaction) => unregisterFiles(transaction, [name]));
}
