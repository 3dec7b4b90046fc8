import { Directory, File } from 'expo-file-system';

import {
  CloudStorageError,
  type CloudDirectoryPicker,
  type CloudStorage,
  type PickedDirectory,
} from '@/services/CloudStorage';

import { runCloudOperation } from './cloudErrors';

function formatUris(entries: readonly (Directory | File)[]): string {
  return entries.map(({ uri }) => uri).join('\n');
}

/**
 * A provider's document URI need not contain the file name. expo-file-system gives names only from
 * info(), in the order of list(), so the two are paired if the directory did not change in between.
 */
function readNamesByUri(
  directory: Directory,
  entries: readonly (Directory | File)[],
): Map<string, string> {
  const names = directory.info().files ?? [];
  if (names.length !== entries.length || formatUris(directory.list()) !== formatUris(entries)) {
    throw new CloudStorageError('failed');
  }
  return new Map(entries.map(({ uri }, index) => [uri, names[index] ?? '']));
}

/** A directory of Android's Storage Access Framework. Files are found through the last listing. */
function openDirectory(uri: string): CloudStorage {
  const directory = new Directory(uri);
  const filesByName = new Map<string, File>();
  let namesByUri = new Map<string, string>();

  function listFiles(): string[] {
    if (!directory.exists) throw new CloudStorageError('directoryUnavailable');
    const entries = directory.list();
    // info() also measures every file, so it is called only when there is a new one.
    if (entries.some((entry) => !namesByUri.has(entry.uri))) {
      namesByUri = readNamesByUri(directory, entries);
    }
    filesByName.clear();
    for (const entry of entries) {
      if (entry instanceof File) filesByName.set(namesByUri.get(entry.uri) ?? '', entry);
    }
    return [...filesByName.keys()];
  }

  function deleteFile(name: string): void {
    const file = filesByName.get(name);
    if (file?.exists) file.delete();
    filesByName.delete(name);
  }

  function writeFile(name: string, bytes: Uint8Array): void {
    // Providers rename a second file with the same name, and do not all truncate on overwrite.
    deleteFile(name);
    // With this MIME type a provider appends no extension to `name`.
    const file = directory.createFile(name, 'application/octet-stream');
    filesByName.set(name, file);
    namesByUri.set(file.uri, name);
    file.write(bytes);
  }

  return {
    kind: 'directory',
    listFiles: () => runCloudOperation(listFiles),
    readFile: (name) =>
      runCloudOperation(() => {
        const file = filesByName.get(name);
        return file?.exists ? file.bytes() : null;
      }),
    writeFile: (name, bytes) => runCloudOperation(() => writeFile(name, bytes)),
    deleteFile: (name) => runCloudOperation(() => deleteFile(name)),
  };
}

async function pickDirectory(): Promise<PickedDirectory | null> {
  try {
    // The module takes a persistable permission, so the URI stays valid after a restart.
    const { uri, name } = await Directory.pickDirectoryAsync();
    // A top-level directory's name starts with its volume, as in "primary:Notebook".
    return { uri, name: name.slice(name.lastIndexOf(':') + 1) };
  } catch (error) {
    const isCancelled =
      error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
    if (isCancelled) return null;
    throw error;
  }
}

export function createDirectoryPicker(): CloudDirectoryPicker {
  return { pickDirectory, openDirectory };
}
