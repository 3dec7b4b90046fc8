/** "autoBackup" is the directory that Android backs up; "directory" is one that the reader chose. */
export type CloudStorageKind = 'icloud' | 'autoBackup' | 'directory';

export type CloudFailureReason = 'signedOut' | 'storageFull' | 'directoryUnavailable' | 'failed';

/** An expected failure of the storage, which is shown to the reader and not reported as a crash. */
export class CloudStorageError extends Error {
  readonly reason: CloudFailureReason;

  constructor(reason: CloudFailureReason, cause?: unknown) {
    super(`Cloud storage operation failed with reason "${reason}"`, { cause });
    this.name = 'CloudStorageError';
    this.reason = reason;
  }
}

/** One flat directory in the reader's personal cloud. */
export interface CloudStorage {
  kind: CloudStorageKind;
  /** Includes files that are not downloaded yet. */
  listFiles(): Promise<string[]>;
  /** Returns null when the file is missing or not downloaded yet. */
  readFile(name: string): Promise<Uint8Array | null>;
  /** Replaces an existing file. */
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(name: string): Promise<void>;
  /** Present when the app itself has to keep the directory under a size limit. */
  quota?: { maxByteCount: number; getUsedByteCount(): Promise<number> };
}

export interface PickedDirectory {
  uri: string;
  name: string;
}

export interface CloudDirectoryPicker {
  /** Returns null when the reader cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  openDirectory(uri: string): CloudStorage;
}

export interface PersonalCloud {
  defaultStorage: CloudStorage;
  /** Null when defaultStorage is the platform's only choice. */
  directoryPicker: CloudDirectoryPicker | null;
  /** Gives the result of computeContentHash without blocking the JavaScript thread. */
  hashContent(bytes: Uint8Array): Promise<string>;
}
