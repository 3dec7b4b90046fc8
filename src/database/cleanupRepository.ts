import type { SqlReader } from '@/services/SqlDatabase';

import type { Database, Transaction } from './Database';
import { readMetadata, writeMetadata } from './metadata';
import { SEARCH_TABLE_NAMES } from './recordIndexes';
import { JSON_LIST } from './sql';

const PERIODIC_COMPACTION_KEY = 'periodicCompactionAt';

type CleanupKind = 'compaction' | 'purgedText' | 'userCover' | 'cachedCover';

/** Triggers queue these, so a purge is followed up whichever device made it. */
export interface CleanupTask {
  sequence: number;
  /** A record type for "purgedText", a path for a cover, and empty for "compaction". */
  subject: string;
}

export function listCleanupTasks(reader: SqlReader, kind: CleanupKind): Promise<CleanupTask[]> {
  return reader.query('SELECT sequence, subject FROM cleanupTasks WHERE kind = ?', [kind]);
}

export function queueCompaction(transaction: Transaction): Promise<void> {
  return transaction.run(`REPLACE INTO cleanupTasks (kind, subject) VALUES ('compaction', '')`);
}

/** Queues a compaction once every `intervalMs`, counted from the first call. */
export async function queuePeriodicCompaction(
  transaction: Transaction,
  intervalMs: number,
): Promise<void> {
  const now = transaction.getNow();
  const lastQueuedAt = await readMetadata(transaction, PERIODIC_COMPACTION_KEY);
  if (lastQueuedAt !== null) {
    // The clock may have been set back since.
    if (Math.abs(now - Number(lastQueuedAt)) < intervalMs) return;
    await queueCompaction(transaction);
  }
  await writeMetadata(transaction, PERIODIC_COMPACTION_KEY, String(now));
}

/** A task that was queued again after `tasks` were listed has a new sequence, so it stays. */
export async function clearCleanupTasks(
  database: Database,
  tasks: readonly CleanupTask[],
): Promise<void> {
  if (tasks.length === 0) return;
  await database.runTransaction((transaction) =>
    transaction.run(`DELETE FROM cleanupTasks WHERE sequence IN ${JSON_LIST}`, [
      JSON.stringify(tasks.map(({ sequence }) => sequence)),
    ]),
  );
}

/** Returns those of `paths` that no book uses. A deleted book uses its cover until it is purged. */
export async function filterUnusedCoverPaths(
  reader: SqlReader,
  paths: readonly string[],
): Promise<string[]> {
  if (paths.length === 0) return [];
  const rows = await reader.query<{ value: string }>(
    `SELECT value FROM json_each(?)
     EXCEPT SELECT coverUri FROM books EXCEPT SELECT cachedCoverPath FROM books`,
    [JSON.stringify(paths)],
  );
  return rows.map(({ value }) => value);
}

/**
 * FTS5 keeps the terms of a deleted row until its segments are merged, and the write-ahead log
 * keeps earlier versions of pages. This removes both from the files on disk.
 */
export async function eraseDeletedText(
  database: Database,
  recordTypes: readonly string[],
): Promise<void> {
  for (const [type, table] of Object.entries(SEARCH_TABLE_NAMES)) {
    if (!recordTypes.includes(type)) continue;
    await database.runTransaction((transaction) =>
      transaction.run(`INSERT INTO ${table} (${table}) VALUES ('optimize')`),
    );
  }
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)');
}
