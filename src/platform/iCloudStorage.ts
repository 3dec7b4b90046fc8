import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import {
  CloudStorage as NativeCloudStorage,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import { CloudStorageError, type CloudStorage } from '@/services/CloudStorage';

import { runCloudOperation } from './cloudErrors';

/** iOS lists a file that is not downloaded as ".<name>.icloud". */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

/** The library reads and writes only strings, so bytes pass through a file, given by plain path. */
async function runWithTemporaryFile<Result>(
  work: (file: File, path: string) => Promise<Result>,
): Promise<Result> {
  const file = new File(Paths.cache, `${randomUUID()}.tmp`);
  try {
    return await work(file, decodeURIComponent(file.uri.replace(/^file:\/\//, '')));
  } finally {
    if (file.exists) file.delete();
  }
}

/** The root of the app's iCloud container, which the Files app does not show. */
export function createICloudStorage(): CloudStorage {
  const container = new NativeCloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.AppData,
  });

  return {
    kind: 'icloud',

    listFiles: () =>
      runCloudOperation(async () => {
        if (!(await container.isCloudAvailable())) throw new CloudStorageError('signedOut');
        return (await container.readdir('/')).map((name) =>
          name.replace(PLACEHOLDER_PATTERN, '$1'),
        );
      }),

    readFile: (name) =>
      runCloudOperation(async () => {
        if (!(await container.exists(name))) {
          if (await container.exists(`.${name}.icloud`)) await container.triggerSync(name);
          return null;
        }
        return runWithTemporaryFile(async (file, path) => {
          await container.downloadFile(name, path, CloudStorageScope.AppData);
          return file.bytes();
        });
      }),

    writeFile: (name, bytes) =>
      runCloudOperation(() => {
        // The library gives every failed write one code, so space for both copies is checked first.
        if (Paths.availableDiskSpace < 2 * bytes.length) throw new CloudStorageError('storageFull');
        return runWithTemporaryFile((file, path) => {
          file.write(bytes);
          return container.uploadFile(name, path, { mimeType: 'application/octet-stream' });
        });
      }),

    deleteFile: (name) =>
      runCloudOperation(async () => {
        for (const path of [name, `.${name}.icloud`]) {
          if (await container.exists(path)) await container.unlink(path);
        }
      }),
  };
}
