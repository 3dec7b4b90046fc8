import { getRecords } from '@/database/readRecords';
import { isSameValue } from '@/domain/changedFields';
import { groupByKey } from '@/domain/collections';
import { processBatches, type LongTask } from '@/domain/longTask';
import type { LibraryRecord } from '@/domain/records';
import { isLaterVersion } from '@/features/sync/engine/conflicts';
import type { SqlReader } from '@/services/SqlDatabase';

/** The records of a backup that differ visibly from the library, by the kind of difference. */
export interface RestorePlan {
  /** The merge adds these. */
  added: LibraryRecord[];
  /** The merge replaces an earlier version with these. */
  updated: LibraryRecord[];
  /** The merge replaces an earlier version with these tombstones. */
  removed: LibraryRecord[];
  /** The library has a later tombstone, which the merge keeps. */
  deletedSince: LibraryRecord[];
  /** The library has a later version, which the merge keeps. */
  changedSince: LibraryRecord[];
}

const METADATA_FIELDS = new Set(['updatedAt', 'updatedBy', 'versionVector', 'importJobId']);

function hasSameContent(first: LibraryRecord, second: Record<string, unknown>): boolean {
  // A lookup that finds a cover is not an edit of the reader's.
  const hasFetchedCover = first.type === 'book' && first.coverSource === 'auto';
  return Object.entries(first).every(
    ([field, value]) =>
      METADATA_FIELDS.has(field) ||
      (hasFetchedCover && field === 'coverUri') ||
      isSameValue(value, second[field]),
  );
}

function classifyRecord(
  record: LibraryRecord,
  local: LibraryRecord | undefined,
): keyof RestorePlan | null {
  if (!local) return record.deleted ? null : 'added';

  if (isLaterVersion(record, local)) {
    if (local.deleted) return record.deleted ? null : 'added';
    if (record.deleted) return 'removed';
    return hasSameContent(record, local) ? null : 'updated';
  }

  if (record.deleted || !isLaterVersion(local, record)) return null;
  // Merging books also moves their notes, and the two changes can only be reverted together.
  if (local.deleted && local.deletionReason !== 'merge') return 'deletedSince';
  return hasSameContent(record, local) ? null : 'changedSince';
}

interface VersionPair {
  record: LibraryRecord;
  local: LibraryRecord | undefined;
}

export async function pairWithLocalVersions(
  reader: SqlReader,
  records: readonly LibraryRecord[],
): Promise<VersionPair[]> {
  const pairs: VersionPair[] = [];
  for (const [type, group] of groupByKey(records, (record) => record.type)) {
    const ids = group.map(({ id }) => id);
    const localRecords = await getRecords(reader, type, ids);
    const localRecordsById = new Map(localRecords.map((local) => [local.id, local]));
    pairs.push(...group.map((record) => ({ record, local: localRecordsById.get(record.id) })));
  }
  return pairs;
}

/** Compares the `records` of a backup with the library, and writes nothing. */
export async function planRestore(
  reader: SqlReader,
  records: readonly LibraryRecord[],
  task: LongTask = {},
): Promise<RestorePlan> {
  const plan: RestorePlan = {
    added: [],
    updated: [],
    removed: [],
    deletedSince: [],
    changedSince: [],
  };
  await processBatches(records, task, async (batch) => {
    for (const { record, local } of await pairWithLocalVersions(reader, batch)) {
      const kind = classifyRecord(record, local);
      if (kind) plan[kind].push(record);
    }
  });
  return plan;
}
