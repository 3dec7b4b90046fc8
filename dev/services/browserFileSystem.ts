import type { FileSystem } from '@/services/FileSystem';

import { DEVICE_NAME, openStorageDirectory } from './deviceStorage';

/** An image view fails to load this, as it does a missing file. */
const MISSING_FILE_URI = 'data:,';

/** Keeps files in one flat directory of the origin private file system, named by encoded path. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const directory = await openStorageDirectory(`${DEVICE_NAME}-files`);
  const urisByPath = new Map<string, string>();

  async function getFile(path: string): Promise<File> {
    return (await directory.getFileHandle(encodeURIComponent(path))).getFile();
  }

  for await (const name of directory.keys()) {
    const path = decodeURIComponent(name);
    urisByPath.set(path, URL.createObjectURL(await getFile(path)));
  }

  return {
    getUri: (path) => urisByPath.get(path) ?? MISSING_FILE_URI,
    hasFile: async (path) => urisByPath.has(path),
    readFile: async (path) => new Uint8Array(await (await getFile(path)).arrayBuffer()),
    listFiles: async (directoryPath) =>
      [...urisByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`)),

    async writeFile(path, bytes) {
      const blob = new Blob([bytes.slice()]);
      const handle = await directory.getFileHandle(encodeURIComponent(path), { create: true });
      await blob.stream().pipeTo(await handle.createWritable());
      urisByPath.set(path, URL.createObjectURL(blob));
    },

    async deleteFile(path) {
      if (urisByPath.delete(path)) await directory.removeEntry(encodeURIComponent(path));
    },
  };
}
