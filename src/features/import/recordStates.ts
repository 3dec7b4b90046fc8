import type { LibraryRecord } from '@/domain/records';

/** Automatic writes count updatedAt up from 1; only a reader's edit sets it to a timestamp. */
const MAX_AUTOMATIC_UPDATED_AT = 1_000_000;

export function isEditedByReader({ updatedAt }: LibraryRecord): boolean {
  return updatedAt > MAX_AUTOMATIC_UPDATED_AT;
}

/** An import treats such a tombstone as if the record had never existed. */
export function isRemovedByUndo({ deletionReason }: LibraryRecord): boolean {
  return deletionReason === 'importUndo';
}

/** The record was merged into another, or replaced by a later version. */
export function isReplaced({ deletionReason }: LibraryRecord): boolean {
  return deletionReason === 'merge';
}
