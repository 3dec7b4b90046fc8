export const USER_COVER_DIRECTORY = 'covers';

const USER_COVER_PATH_PATTERN = new RegExp(`^${USER_COVER_DIRECTORY}/([0-9a-f]{32})\\.jpg$`);

/** The reader's own covers are named by content, so every device gives one image the same path. */
export function createUserCoverPath(contentHash: string): string {
  return `${USER_COVER_DIRECTORY}/${contentHash}.jpg`;
}

/** Returns null unless `path` came from createUserCoverPath. */
export function getUserCoverHash(path: string): string | null {
  return USER_COVER_PATH_PATTERN.exec(path)?.[1] ?? null;
}
