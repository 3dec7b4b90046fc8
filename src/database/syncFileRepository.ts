import { groupByKey } from '@/domain/collections';
import { RECORD_TYPES, type LibraryRecord, type RecordType } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import type { Transaction } from './Database';
import { readMetadata, writeMetadata } from './metadata';
import type { RecordRowKey } from './pendingChangeRepository';
import { TABLE_NAMES } from './recordRows';
import { JSON_LIST } from './sql';

const FILE_SEQUENCE_KEY = 'syncFileSequence';

/** A cloud file that this device has written or read, and found intact. */
export interface KnownFile {
  name: string;
  /** Null for a cover. */
  recordCount: number | null;
  /** When this device stopped relying on the file, or null while it does. */
  obsoleteAt: number | null;
}

/** Pairs each `entry` of each file with the stored `record` that it is a version of. */
function joinFileEntries(type: RecordType): string {
  return `
    FROM syncFiles
    CROSS JOIN syncFileRecords entry
      ON entry.fileId = syncFiles.fileId AND entry.recordType = '${type}'
    CROSS JOIN ${TABLE_NAMES[type]} record ON record.rowId = entry.recordRowId`;
}

export function listKnownFiles(reader: SqlReader): Promise<KnownFile[]> {
  return reader.query('SELECT name, recordCount, obsoleteAt FROM syncFiles ORDER BY fileId');
}

export async function takeFileSequence(transaction: Transaction): Promise<number> {
  const sequence = Number((await readMetadata(transaction, FILE_SEQUENCE_KEY)) ?? 0) + 1;
  await writeMetadata(transaction, FILE_SEQUENCE_KEY, String(sequence));
  return sequence;
}

export function registerCoverFile(transaction: Transaction, name: string): Promise<void> {
  return transaction.run('REPLACE INTO syncFiles (name) VALUES (?)', [name]);
}

/** Some version of each of `records` must be stored already. */
export async function registerRecordFile(
  transaction: Transaction,
  name: string,
  records: readonly LibraryRecord[],
): Promise<void> {
  await transaction.run('INSERT INTO syncFiles (name, recordCount) VALUES (?, ?)', [
    name,
    records.length,
  ]);
  for (const [type, group] of groupByKey(records, (record) => record.type)) {
    const versions = group.map(({ id, updatedAt, updatedBy }) => [id, updatedAt, updatedBy]);
    await transaction.run(
      `REPLACE INTO syncFileRecords
       SELECT (SELECT fileId FROM syncFiles WHERE name = ?), ?, record.rowId, value ->> 1, value ->> 2
       FROM json_each(?) CROSS JOIN ${TABLE_NAMES[type]} record ON record.id = value ->> 0`,
      [name, type, JSON.stringify(versions)],
    );
  }
}

export function markFilesObsolete(
  transaction: Transaction,
  names: readonly string[],
): Promise<void> {
  return transaction.run(`UPDATE syncFiles SET obsoleteAt = ? WHERE name IN ${JSON_LIST}`, [
    transaction.getNow(),
    JSON.stringify(names),
  ]);
}

/** Forgets files, and marks as pending each record whose current version no other file holds. */
export async function unregisterFiles(
  transaction: Transaction,
  names: readonly string[],
): Promise<void> {
  const nameList = JSON.stringify(names);
  await markFilesObsolete(transaction, names);
  for (const type of RECORD_TYPES) {
    await transaction.run(
      `INSERT OR IGNORE INTO pendingChanges (recordType, recordRowId)
       SELECT entry.recordType, entry.recordRowId ${joinFileEntries(type)}
       WHERE syncFiles.name IN ${JSON_LIST} AND NOT EXISTS (
         SELECT 1 FROM syncFileRecords other CROSS JOIN syncFiles otherFile USING (fileId)
         WHERE (other.recordType, other.recordRowId) = (entry.recordType, entry.recordRowId)
           AND (other.updatedAt, other.updatedBy) = (record.updatedAt, record.updatedBy)
           AND otherFile.obsoleteAt IS NULL)`,
      [nameList],
    );
  }
  await transaction.run(`DELETE FROM syncFiles WHERE name IN ${JSON_LIST}`, [nameList]);
  transaction.markChanged('pendingChanges');
}

export function listFileRecordKeys(reader: SqlReader, name: string): Promise<RecordRowKey[]> {
  return reader.query(
    'SELECT recordType, recordRowId FROM syncFiles JOIN syncFileRecords USING (fileId) WHERE name = ?',
    [name],
  );
}

/** Lists the files that hold a version which is no longer its record's current one. */
export async function listOutdatedFileNames(reader: SqlReader): Promise<string[]> {
  const selections = RECORD_TYPES.map(
    (type) => `
      SELECT syncFiles.name ${joinFileEntries(type)}
      WHERE (entry.updatedAt, entry.updatedBy) != (record.updatedAt, record.updatedBy)`,
  );
  const rows = await reader.query<{ name: string }>(selections.join(' UNION '));
  return rows.map(({ name }) => name);
}

/** Includes the covers of deleted books, which can still be restored. */
export async function listUserCoverPaths(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ coverUri: string }>(
    `SELECT DISTINCT coverUri FROM books WHERE coverSource = 'user' AND coverUri IS NOT NULL`,
  );
  return rows.map(({ coverUri }) => coverUri);
}
