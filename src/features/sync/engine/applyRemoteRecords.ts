import { queueCompaction } from '@/database/cleanupRepository';
import type { Transaction } from '@/database/Database';
import { getRecords } from '@/database/readRecords';
import { storeRecords } from '@/database/writeRecords';
import { groupByKey } from '@/domain/collections';
import type { LibraryRecord, RecordType } from '@/domain/records';

import {
  createConflictCopy,
  hasDisplacedText,
  isConcurrentEdit,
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

/** Keeps concurrent text as a conflict copy, and has purged text removed from the cloud. */
async function handleDisplacedText(
  transaction: Transaction,
  type: RecordType,
  pairs: readonly VersionPair[],
): Promise<void> {
  const displacements = pairs
    .filter(({ winner, loser }) => hasDisplacedText(loser, winner))
    .map((pair) => ({ ...pair, copy: createConflictCopy(pair.loser) }));
  const storedCopies = await getStoredVersionsById(
    transaction,
    type,
    displacements.map(({ copy }) => copy),
  );

  const newCopies = displacements
    .filter(
      ({ winner, loser, copy }) => isConcurrentEdit(loser, winner) && !storedCopies.has(copy.id),
    )
    .map(({ copy }) => copy);
  // The copies are pending, because another device may never see the losing version.
  await storeRecords(transaction, newCopies, { isPending: true });

  if (
    displacements.some(({ winner, copy }) => winner.purged || storedCopies.get(copy.id)?.purged)
  ) {
    await queueCompaction(transaction);
  }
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
    const pairs: VersionPair[] = [];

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
      pairs.push({ winner, loser });
    }

    await storeRecords(transaction, [...changedById.values()], { isPending });
    await handleDisplacedText(transaction, type, pairs);
  }
}
