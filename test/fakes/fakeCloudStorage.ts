import { computeContentHash } from '@/domain/contentHash';
import {
  CloudStorageError,
  type CloudStorage,
  type CloudStorageKind,
  type PersonalCloud,
} from '@/services/CloudStorage';

export type CloudFault =
  | 'none'
  | 'signedOut'
  | 'directoryUnavailable'
  | 'storageFull'
  | 'failedWrites'
  | 'truncatedWrites'
  | 'notDownloaded'
  | 'newerFormat';

/** The files behind a fake storage. Fakes that share one are devices on the same account. */
export type CloudFiles = Omit<CloudStorage, 'kind' | 'quota'>;

export interface FakeCloudStorage extends CloudStorage {
  setFault(fault: CloudFault): void;
}

interface FakeCloudOptions {
  kind?: CloudStorageKind;
  files?: CloudFiles;
  maxByteCount?: number;
}

const NEWER_FORMAT_FILE_NAME = `v2_newer-device_00000001_${'0'.repeat(32)}.json`;

export function createInMemoryCloudFiles(files = new Map<string, Uint8Array>()): CloudFiles {
  return {
    listFiles: async () => [...files.keys()],
    readFile: async (name) => files.get(name) ?? null,
    writeFile: async (name, bytes) => void files.set(name, bytes),
    deleteFile: async (name) => void files.delete(name),
  };
}

export async function measureCloudFiles(files: CloudFiles): Promise<number> {
  const contents = await Promise.all((await files.listFiles()).map((name) => files.readFile(name)));
  return contents.reduce((byteCount, bytes) => byteCount + (bytes?.length ?? 0), 0);
}

export function createFakeCloudStorage({
  kind = 'icloud',
  files = createInMemoryCloudFiles(),
  maxByteCount,
}: FakeCloudOptions = {}): FakeCloudStorage {
  const ownFileNames = new Set<string>();
  let fault: CloudFault = 'none';
  return {
    kind,
    quota:
      maxByteCount === undefined
        ? undefined
        : { maxByteCount, getUsedByteCount: () => measureCloudFiles(files) },
    setFault(newFault) {
      fault = newFault;
    },
    async listFiles() {
      if (fault === 'signedOut' || fault === 'directoryUnavailable') {
        throw new CloudStorageError(fault);
      }
      const names = await files.listFiles();
      return fault === 'newerFormat' ? [...names, NEWER_FORMAT_FILE_NAME] : names;
    },
    readFile: async (name) =>
      fault === 'notDownloaded' && !ownFileNames.has(name) ? null : files.readFile(name),
    async writeFile(name, bytes) {
      if (fault === 'storageFull') throw new CloudStorageError('storageFull');
      if (fault === 'failedWrites') throw new CloudStorageError('failed');
      ownFileNames.add(name);
      await files.writeFile(name, fault === 'truncatedWrites' ? bytes.slice(0, -1) : bytes);
    },
    deleteFile: (name) => files.deleteFile(name),
  };
}

/** As on iOS, or as on Android when `directoryStorage` is given for the picker to return. */
export function createFakePersonalCloud(
  defaultStorage = createFakeCloudStorage(),
  directoryStorage?: CloudStorage,
): PersonalCloud & { defaultStorage: FakeCloudStorage } {
  return {
    defaultStorage,
    directoryPicker: directoryStorage
      ? {
          pickDirectory: async () => ({ uri: 'content://fake/tree/Endleaf', name: 'Endleaf' }),
          openDirectory: () => directoryStorage,
        }
      : null,
    hashContent: async (bytes) => computeContentHash(bytes),
  };
}
