import { Directory, Paths } from 'expo-file-system';

/** Deletes what an earlier launch left in the cache subdirectory `name`, and returns its handle. */
export function clearCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  return directory;
}
