import type { FileSystem } from '@/services/FileSystem';
import type { KeyValueStore } from '@/services/KeyValueStore';

export function createInMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

export function createInMemoryFileSystem(): FileSystem {
  const files = new Map<string, Uint8Array>();
  return {
    getUri: (path) => `file:///documents/${path}`,
    hasFile: async (path) => files.has(path),
    writeFile: async (path, bytes) => void files.set(path, bytes),
    deleteFile: async (path) => void files.delete(path),
    listFiles: async (directory) =>
      [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),
    async readFile(path) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`File ${path} does not exist`);
      return bytes;
    },
  };
}
