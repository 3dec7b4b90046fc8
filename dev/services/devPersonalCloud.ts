import { formatContentHash } from '@/domain/contentHash';
import type { PersonalCloud } from '@/services/CloudStorage';
import {
  createFakeCloudStorage,
  createFakePersonalCloud,
  measureCloudFiles,
  type CloudFault,
  type CloudFiles,
} from '@test/fakes/fakeCloudStorage';

import { DEVICE_NAME, openStorageDirectory } from './deviceStorage';

const AUTO_BACKUP_QUOTA_BYTES = 25_000_000;
const NEARLY_FULL_FRACTION = 0.85;

export type DevCloudState = CloudFault | 'nearlyFull';

/** Given as ?cloud=android; the preview has iCloud otherwise. */
export const CLOUD_PLATFORM =
  new URLSearchParams(location.search).get('cloud') === 'android' ? 'android' : 'ios';

export interface DevPersonalCloud extends PersonalCloud {
  setState(state: DevCloudState): void;
  deleteSharedFiles(): Promise<void>;
}

function ignoreMissingFile(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** A directory of the origin private file system, which every window of the preview can open. */
function createBrowserCloudFiles(directoryName: string): CloudFiles {
  const openDirectory = (): Promise<FileSystemDirectoryHandle> =>
    openStorageDirectory(directoryName);
  return {
    listFiles: async () => Array.fromAsync((await openDirectory()).keys()),
    async readFile(name) {
      const handle = await (await openDirectory()).getFileHandle(name).catch(ignoreMissingFile);
      return handle && new Uint8Array(await (await handle.getFile()).arrayBuffer());
    },
    async writeFile(name, bytes) {
      const handle = await (await openDirectory()).getFileHandle(name, { create: true });
      await new Blob([bytes.slice()]).stream().pipeTo(await handle.createWritable());
    },
    async deleteFile(name) {
      await (await openDirectory()).removeEntry(name).catch(ignoreMissingFile);
    },
  };
}

async function hashContent(bytes: Uint8Array): Promise<string> {
  return formatContentHash(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())));
}

export function createDevPersonalCloud(): DevPersonalCloud {
  let isNearlyFull = false;
  const sharedFiles = createBrowserCloudFiles('cloud');
  const backupFiles = createBrowserCloudFiles(`${DEVICE_NAME}-backup`);
  const iCloud = createFakeCloudStorage({ files: sharedFiles });
  const directory = createFakeCloudStorage({ kind: 'directory', files: sharedFiles });
  const autoBackup = {
    ...createFakeCloudStorage({ kind: 'autoBackup', files: backupFiles }),
    quota: {
      maxByteCount: AUTO_BACKUP_QUOTA_BYTES,
      getUsedByteCount: async () =>
        isNearlyFull
          ? AUTO_BACKUP_QUOTA_BYTES * NEARLY_FULL_FRACTION
          : measureCloudFiles(backupFiles),
    },
  };

  return {
    ...(CLOUD_PLATFORM === 'android'
      ? createFakePersonalCloud(autoBackup, directory)
      : createFakePersonalCloud(iCloud)),
    hashContent,
    setState(state) {
      isNearlyFull = state === 'nearlyFull';
      for (const storage of [iCloud, autoBackup, directory]) {
        storage.setFault(state === 'nearlyFull' ? 'none' : state);
      }
    },
    async deleteSharedFiles() {
      for (const name of await sharedFiles.listFiles()) await sharedFiles.deleteFile(name);
    },
  };
}
