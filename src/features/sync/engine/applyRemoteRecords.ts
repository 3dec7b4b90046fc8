import { queueCompaction } from '@/database/cleanupRepository';
import type { Transaction } from '@/database/Database';
import { getRecords } from '@/database/readRecords';
import { saveRecords, storeRecords } from '@/database/writeRecords';
import { mergeBookFields } from '@/domain/bookMerge';
import { groupByKey } from '@/domain/collections';
import type { Book, LibraryRecord, RecordType } from '@/domain/records';
import { isEditedByReader } from '@/features/import/recordStates';

import {
  createConflictCopy,
  hasDisplacedContent,
  isConcurrentVersion,
  isLaterVersion,
  mergeVersionVectors,
} from './conflicts';

interface VersionPair {
  winner: LibraryRecord;
  loser: LibraryRecord;
}

async function getStoredVersionsById(
  transaction: Transaction,
  type: RecordType,
  records: readonly LibraryRecord[],
): Promise<Map<string, LibraryRecord>> {
  const ids = records.map(({ id }) => id);
  const storedRecords = await getRecords(transaction, type, ids);
  return new Map(storedRecords.map((record) => [record.id, record]));
}

/**
 * Keeps concurrent edits as conflict copies, and has purged text removed from the cloud. An
 * unedited import gets no copy, which would bring back text that the reader corrected or purged.
 */
async function storeConflictCopies(
  transaction: Transaction,
  type: RecordType,
  pairs: readonly VersionPair[],
): Promise<void> {
  const displacements = pairs.map((pair) => ({ ...pair, copy: createConflictCopy(pair.loser) }));
  const storedCopies = await getStoredVersionsById(
    transaction,
    type,
    displacements.map(({ copy }) => copy),
  );

  const newCopies = displacements
    .filter(({ winner, loser }) => isEditedByReader(loser) && isConcurrentVersion(loser, winner))
    .map(({ copy }) => copy)
    .filter((copy) => !storedCopies.has(copy.id));
  // The copies are pending, because another device may never see the losing version.
  await storeRecords(transaction, newCopies, { isPending: true });

  if (
    displacements.some(({ winner, copy }) => winner.purged || storedCopies.get(copy.id)?.purged)
  ) {
    await queueCompaction(transaction);
  }
}

function isUneditedBook(record: LibraryRecord | undefined): record is Book {
  return record?.type === 'book' && !record.deleted && !isEditedByReader(record);
}

/** Two devices can import one book from different files, each of which has details of its own. */
async function combineImportedBooks(
  transaction: Transaction,
  pairs: readonly VersionPair[],
): Promise<void> {
  const losers = pairs
    .filter(({ winner, loser }) => isConcurrentVersion(loser, winner))
    .map(({ loser }) => loser)
    .filter(isUneditedBook);
  const winnersById = await getStoredVersionsById(transaction, 'book', losers);
  const combinedBooks = losers.flatMap((loser) => {
    const winner = winnersById.get(loser.id);
    if (!isUneditedBook(winner)) return [];
    const combinedBook = mergeBookFields(winner, loser);
    return hasDisplacedContent(combinedBook, winner) ? [combinedBook] : [];
  });
  await saveRecords(transaction, combinedBooks, 'automatic');
}

/**
 * Merges versions from outside into the library; the later version of each record wins. The winner
 * takes both version vectors, so that no device ever reuses one of its write counts. Pass
 * `isPending` for records that do not come from the cloud.
 */
export async function applyRemoteRecords(
  transaction: Transaction,
  remoteRecords: readonly LibraryRecord[],
  { isPending } = { isPending: false },
): Promise<void> {
  for (const [type, group] of groupByKey(remoteRecords, (record) => record.type)) {
    const storedById = await getStoredVersionsById(transaction, type, group);
    const changedById = new Map<string, LibraryRecord>();
    const displacements: VersionPair[] = [];

    for (const remote of group) {
      const local = changedById.get(remote.id) ?? storedById.get(remote.id);
      if (!local) {
        changedById.set(remote.id, remote);
        continue;
      }
      const [winner, loser] = isLaterVersion(remote, local) ? [remote, local] : [local, remote];
      const versionVector = mergeVersionVectors(local.versionVector, remote.versionVector);
      if (winner === remote || versionVector !== local.versionVector) {
        changedById.set(remote.id, { ...winner, versionVector });
      }
      if (hasDisplacedContent(loser, winner)) displacements.push({ winner, loser });
    }

    await storeRecords(transaction, [...changedById.values()], { isPending });
    if (displacements.length === 0) continue;
    await storeConflictCopies(transaction, type, displacements);
    await combineImportedBooks(transaction, displacements);
  }
}
