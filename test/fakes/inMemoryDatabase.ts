import BetterSqlite3 from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

import type { Database, DatabaseEnvironment } from '@/database/Database';
import { openDatabase } from '@/database/openDatabase';
import { saveRecords } from '@/database/writeRecords';
import type { RecordContent } from '@/domain/records';
import type { SqlDatabase } from '@/services/SqlDatabase';

import { createNodeSqlDatabase } from './nodeSqlDatabase';

export function createInMemoryConnection(): SqlDatabase {
  return createNodeSqlDatabase(new BetterSqlite3(':memory:'));
}

export function createDatabaseEnvironment(
  overrides: Partial<DatabaseEnvironment> = {},
): DatabaseEnvironment {
  return {
    installId: 'device-a',
    locale: 'en-GB',
    getNow: () => Date.now(),
    createUuid: () => randomUUID(),
    ...overrides,
  };
}

export function createInMemoryDatabase(
  environment: Partial<DatabaseEnvironment> = {},
): Promise<Database> {
  return openDatabase(createInMemoryConnection(), createDatabaseEnvironment(environment));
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
