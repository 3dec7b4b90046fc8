import BetterSqlite3 from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

import type { Database, DatabaseContext } from '@/database/Database';
import { openDatabase } from '@/database/openDatabase';
import { saveRecords } from '@/database/writeRecords';
import type { RecordContent } from '@/domain/records';
import type { SqlDatabase } from '@/services/SqlDatabase';

import { createNodeSqlDatabase } from './nodeSqlDatabase';

export function createInMemoryConnection(): SqlDatabase {
  return createNodeSqlDatabase(new BetterSqlite3(':memory:'));
}

export function createDatabaseContext(overrides: Partial<DatabaseContext> = {}): DatabaseContext {
  return {
    installId: 'device-a',
    locale: 'en-GB',
    getNow: () => Date.now(),
    createUuid: () => randomUUID(),
    ...overrides,
  };
}

export function createInMemoryDatabase(context: Partial<DatabaseContext> = {}): Promise<Database> {
  return openDatabase(createInMemoryConnection(), createDatabaseContext(context));
}

/** Saves `records` as a reader's edit. */
export function seedRecords(database: Database, records: readonly RecordContent[]): Promise<void> {
  return database.runTransaction((transaction) => saveRecords(transaction, records, 'reader'));
}

export async function createSeededDatabase(records: readonly RecordContent[]): Promise<Database> {
  const database = await createInMemoryDatabase();
  await seedRecords(database, records);
  return database;
}
