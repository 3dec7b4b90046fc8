import type { SqlDatabase } from '@/services/SqlDatabase';

import { createDatabase, type Database, type DatabaseEnvironment } from './Database';
import { MIGRATIONS } from './migrations/migrationList';
import { applyMigrations, readSupportedSchemaVersion } from './migrations/migrator';
import { refreshSortKeys } from './refreshSortKeys';

// secure_delete and temp_store keep removed text out of free pages and temporary files.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
`;

export async function openDatabase(
  connection: SqlDatabase,
  environment: DatabaseEnvironment,
): Promise<Database> {
  const schemaVersion = await readSupportedSchemaVersion(connection, MIGRATIONS);
  await connection.executeScript(CONNECTION_SETTINGS);
  const database = createDatabase(connection, environment);
  await applyMigrations(database, MIGRATIONS, schemaVersion);
  await database.runTransaction(refreshSortKeys);
  return database;
}
