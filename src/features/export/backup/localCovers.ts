import { listUserCoverPaths } from '@/database/syncFileRepository';
import { createUserCoverPath, getUserCoverHash } from '@/domain/coverPaths';
import type { SqlReader } from '@/services/SqlDatabase';

import type { BackupContext } from './BackupContext';

/** coverUri can come from outside, so a path that does not name a cover is ignored. */
export async function listUsedCoverHashes(reader: SqlReader): Promise<string[]> {
  return (await listUserCoverPaths(reader)).flatMap((path) => getUserCoverHash(path) ?? []);
}

/** Returns null when the cover is missing from this device or damaged. */
export async function readIntactCover(
  { fileSystem, hashContent }: BackupContext,
  contentHash: string,
): Promise<Uint8Array | null> {
  const path = createUserCoverPath(contentHash);
  if (!(await fileSystem.hasFile(path))) return null;
  const bytes = await fileSystem.readFile(path);
  return (await hashContent(bytes)) === contentHash ? bytes : null;
}
