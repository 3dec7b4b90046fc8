import type { ReadingStatus } from '@/domain/records';

const SHELF_STATUSES = new Map<string, ReadingStatus>([
  ['to-read', 'want'],
  ['want-to-read', 'want'],
  ['currently-reading', 'reading'],
  ['read', 'read'],
  ['did-not-finish', 'abandoned'],
  ['dropped', 'abandoned'],
  ['unfinished', 'abandoned'],
  ['dnf', 'abandoned'],
  ['abandoned', 'abandoned'],
  ['gave-up', 'abandoned'],
]);

/** Maps a shelf of Goodreads or The StoryGraph. Returns null for one that the reader made up. */
export function findShelfStatus(shelf: string): ReadingStatus | null {
  return SHELF_STATUSES.get(shelf.toLowerCase().replace(/[\s_]+/g, '-')) ?? null;
}
