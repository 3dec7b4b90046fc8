import type { Database } from '@/database/Database';
import type { CloudStorage, PersonalCloud } from '@/services/CloudStorage';
import type { FileSystem } from '@/services/FileSystem';

export interface SyncContext {
  installId: string;
  database: Database;
  storage: CloudStorage;
  fileSystem: FileSystem;
  hashContent: PersonalCloud['hashContent'];
  getNow: () => number;
  /** Once true, the run rejects instead of writing or deleting another file. */
  isCancelled: () => boolean;
  onCoverDownloaded: () => void;
}

/** The context of one run, which lists the storage only once. */
export interface SyncRun extends SyncContext {
  /** The listing, kept up to date with this run's own writes and deletions. */
  fileNames: Set<string>;
}

export async function startRun(context: SyncContext): Promise<SyncRun> {
  return { ...context, fileNames: new Set(await context.storage.listFiles()) };
}
