import { groupByKey, splitIntoChunks } from '@/domain/collections';
import type {
  LibraryRecord,
  RecordContent,
  RecordOfType,
  RecordType,
  RecordVersion,
} from '@/domain/records';
import { createNextVersion, type WriteOrigin } from '@/domain/versions';

import type { Transaction } from './Database';
import { getRecord } from './readRecords';
import { updateRecordIndexes, type StoredRecord } from './recordIndexes';
import { convertRecordToRow, TABLE_NAMES } from './recordRows';
import { insertRows, JSON_LIST } from './sql';

const WRITE_BATCH_SIZE = 500;

interface VersionRow {
  id: string;
  updatedAt: number;
  updatedBy: string;
  versionVector: string;
}

/** Splits `records` into batches of one type. Of two entries with one id, the last is kept. */
function splitIntoBatches<Item extends RecordContent>(
  records: readonly Item[],
): [RecordType, Item[]][] {
  return [...groupByKey(records, (record) => record.type)].flatMap(([type, group]) => {
    const uniqueRecords = [...new Map(group.map((record) => [record.id, record])).values()];
    return splitIntoChunks(uniqueRecords, WRITE_BATCH_SIZE).map((batch): [RecordType, Item[]] => [
      type,
      batch,
    ]);
  });
}

function queryColumnsById<Row>(
  transaction: Transaction,
  type: RecordType,
  columns: string,
  records: readonly RecordContent[],
): Promise<Row[]> {
  return transaction.query<Row>(
    `SELECT id, ${columns} FROM ${TABLE_NAMES[type]} WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(records.map((record) => record.id))],
  );
}

async function stampVersions(
  transaction: Transaction,
  type: RecordType,
  contents: RecordContent[],
  origin: WriteOrigin,
): Promise<LibraryRecord[]> {
  const rows = await queryColumnsById<VersionRow>(
    transaction,
    type,
    'updatedAt, updatedBy, versionVector',
    contents,
  );
  const versionsById = new Map<string, RecordVersion>(
    rows.map((row) => [row.id, { ...row, versionVector: JSON.parse(row.versionVector) }]),
  );
  const context = { origin, installId: transaction.installId, now: transaction.getNow() };
  return contents.map((content) => ({
    ...content,
    ...createNextVersion(versionsById.get(content.id), context),
  }));
}

async function upsertRows(
  transaction: Transaction,
  type: RecordType,
  records: LibraryRecord[],
): Promise<StoredRecord[]> {
  const rows = records.map((record) => convertRecordToRow(record, transaction.locale));
  const assignments = Object.keys(rows[0] ?? {})
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`);
  await insertRows(
    transaction,
    `INSERT INTO ${TABLE_NAMES[type]}`,
    rows,
    `ON CONFLICT (id) DO UPDATE SET ${assignments.join(',')}`,
  );

  const keys = await queryColumnsById<{ id: string; rowId: number }>(
    transaction,
    type,
    'rowId',
    records,
  );
  const recordsById = new Map(records.map((record) => [record.id, record]));
  // FTS5 flushes its buffer whenever a rowid is lower than the one before.
  return keys
    .sort((first, second) => first.rowId - second.rowId)
    .flatMap(({ id, rowId }) => {
      const record = recordsById.get(id);
      return record ? [{ rowId, record }] : [];
    });
}

/**
 * Writes `records` with the versions that they carry, and updates the indexes. Sync and restore
 * call it directly; every other write goes through saveRecords.
 */
export async function storeRecords(
  transaction: Transaction,
  records: readonly LibraryRecord[],
  { isPending }: { isPending: boolean },
): Promise<void> {
  for (const [type, batch] of splitIntoBatches(records)) {
    const storedRecords = await upsertRows(transaction, type, batch);
    await updateRecordIndexes(transaction, type, storedRecords);
    transaction.markChanged('library');

    if (isPending) {
      const rows = storedRecords.map(({ rowId }) => ({ recordType: type, recordRowId: rowId }));
      await insertRows(transaction, 'REPLACE INTO pendingChanges', rows);
      transaction.markChanged('pendingChanges');
    }
  }
}

/** The write path: stamps a new version on each record, stores it and marks it pending. */
export async function saveRecords(
  transaction: Transaction,
  contents: readonly RecordContent[],
  origin: WriteOrigin,
): Promise<void> {
  for (const [type, batch] of splitIntoBatches(contents)) {
    const records = await stampVersions(transaction, type, batch, origin);
    await storeRecords(transaction, records, { isPending: true });
  }
}

/** Saves a reader's edit of some fields, leaving the others as they are stored now. */
export async function editRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  id: string,
  changes: Partial<RecordOfType<Type>>,
): Promise<void> {
  const record: LibraryRecord | null = await getRecord(transaction, type, id);
  if (!record || record.purged) throw new Error(`${type} with id ${id} does not exist`);
  await saveRecords(transaction, [{ ...record, ...changes }], 'reader');
}

/** The id and creation time of a record that is created now. */
export function createRecordKeys(transaction: Transaction): { id: string; createdAt: number } {
  return { id: transaction.createUuid(), createdAt: transaction.getNow() };
}
