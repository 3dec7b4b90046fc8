import { strToU8 } from 'fflate';

import { computeContentHash } from '@/domain/contentHash';
import { markDeleted } from '@/domain/recordContent';
import type { Book, LibraryRecord, RecordVersion } from '@/domain/records';

type VersionVector = RecordVersion['versionVector'];

/** A total order of versions, the same on every device. */
export function isLaterVersion(first: RecordVersion, second: RecordVersion): boolean {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt > second.updatedAt;
  return first.updatedBy > second.updatedBy;
}

/** Returns `first` itself when it already covers `second`. */
export function mergeVersionVectors(first: VersionVector, second: VersionVector): VersionVector {
  const laterEntries = Object.entries(second).filter(
    ([installId, writeCount]) => writeCount > (first[installId] ?? 0),
  );
  return laterEntries.length === 0 ? first : { ...first, ...Object.fromEntries(laterEntries) };
}

function listReaderTexts(record: LibraryRecord): (string | null)[] {
  switch (record.type) {
    case 'book':
      return [record.title, record.publisher, ...record.authors, ...record.tags, ...record.themes];
    case 'note':
      return [record.text, record.location, ...record.tags];
    case 'quote':
      return [record.text, record.comment, record.location, ...record.tags];
    case 'crossRef':
      return [record.comment];
    case 'researchLink':
      return [record.name, record.template];
  }
}

/** True when `loser` has text that none of `winners` has. */
export function hasDisplacedText(loser: LibraryRecord, ...winners: LibraryRecord[]): boolean {
  const keptTexts = winners.flatMap(listReaderTexts);
  return listReaderTexts(loser).some((text) => text && !keptTexts.includes(text));
}

/** A value is null unless a reader set it: a book starts as "want", and lookups fetch covers. */
function listBookValues(book: Book): (string | number | null)[] {
  const status = book.status === 'want' || book.status === 'pendingLookup' ? null : book.status;
  const userCoverPath = book.coverSource === 'user' ? book.coverUri : null;
  return [status, book.rating, book.finishedAt, book.isbn13, book.year, book.pages, userCoverPath];
}

/** Extends hasDisplacedText to the other details of a book, such as its rating and cover. */
export function hasDisplacedContent(loser: LibraryRecord, winner: LibraryRecord): boolean {
  if (hasDisplacedText(loser, winner)) return true;
  if (loser.type !== 'book' || winner.type !== 'book') return false;
  const keptValues = listBookValues(winner);
  return listBookValues(loser).some(
    (value, index) => value !== null && value !== keptValues[index],
  );
}

/** True when `winner` was written without knowledge of `loser`. */
export function isConcurrentVersion(loser: RecordVersion, winner: RecordVersion): boolean {
  const getWriteCount = ({ versionVector }: RecordVersion): number =>
    versionVector[loser.updatedBy] ?? 0;
  return getWriteCount(loser) > getWriteCount(winner);
}

/** Depends on `loser` alone, so every device that sees the conflict makes the same tombstone. */
export function createConflictCopy(loser: LibraryRecord): LibraryRecord {
  const id = computeContentHash(strToU8(`${loser.id}/${loser.updatedAt}/${loser.updatedBy}`));
  const copy = markDeleted({ ...loser, id, versionVector: {} }, 'conflict');
  if (copy.type === 'book') return { ...copy, importJobId: null, mergedIntoId: loser.id };
  return 'importJobId' in copy ? { ...copy, importJobId: null } : copy;
}
