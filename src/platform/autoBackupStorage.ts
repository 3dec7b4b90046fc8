import { Directory, Paths } from 'expo-file-system';

import type { CloudStorage } from '@/services/CloudStorage';
import type { FileSystem } from '@/services/FileSystem';

import { runCloudOperation } from './cloudErrors';

/** plugins/withBackupRules.js names the same directory. */
export const AUTO_BACKUP_DIRECTORY = 'sync';

const AUTO_BACKUP_QUOTA_BYTES = 25_000_000;

/** The one directory in app storage that Android's Auto Backup copies to the Google account. */
export function createAutoBackupStorage(fileSystem: FileSystem): CloudStorage {
  const prefix = `${AUTO_BACKUP_DIRECTORY}/`;
  return {
    kind: 'autoBackup',
    listFiles: () =>
      runCloudOperation(async () =>
        (await fileSystem.listFiles(AUTO_BACKUP_DIRECTORY)).map((path) =>
          path.slice(prefix.length),
        ),
      ),
    readFile: (name) =>
      runCloudOperation(async () =>
        (await fileSystem.hasFile(prefix + name)) ? fileSystem.readFile(prefix + name) : null,
      ),
    writeFile: (name, bytes) => runCloudOperation(() => fileSystem.writeFile(prefix + name, bytes)),
    deleteFile: (name) => runCloudOperation(() => fileSystem.deleteFile(prefix + name)),
    quota: {
      maxByteCount: AUTO_BACKUP_QUOTA_BYTES,
      async getUsedByteCount() {
        const directory = new Directory(Paths.document, AUTO_BACKUP_DIRECTORY);
        return directory.exists ? (directory.size ?? 0) : 0;
      },
    },
  };
}
