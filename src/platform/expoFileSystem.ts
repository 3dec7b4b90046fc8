import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileSystem } from '@/services/FileSystem';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

export function createExpoFileSystem(): FileSystem {
  const documentUri = Paths.document.uri;

  return {
    // Every cover calls this on every render, so it creates no native File object.
    getUri: (path) => Paths.join(documentUri, path),
    hasFile: async (path) => getFile(path).exists,
    readFile: (path) => getFile(path).bytes(),

    async writeFile(path, bytes) {
      // Moving a complete file into position means that an interrupted write leaves no partial one.
      const temporaryFile = new File(Paths.cache, `${randomUUID()}.tmp`);
      temporaryFile.write(bytes);
      const file = getFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await temporaryFile.move(file, { overwrite: true });
    },

    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },

    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => `${directoryPath}/${file.name}`);
    },
  };
}
