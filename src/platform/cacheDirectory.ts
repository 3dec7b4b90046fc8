import { Directory, Paths } from 'expo-file-system';

/** Deletes what an earlier launch left in the cache subdirectory `name`, and returns its handle. */
export function clearCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  try {
    if (directory.exists) directory.delete();
  } catch (error) {
    // This runs at launch, outside the error boundary, and the app works without it.
    console.warn(`Cache directory ${name} could not be cleared`, error);
  }
  return directory;
}
