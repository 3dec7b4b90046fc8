import type { SqlDatabase } from '@/services/SqlDatabase';

import { createDatabase, type Database, type DatabaseContext } from './Database';
import { MIGRATIONS } from './migrations/migrationList';
import { applyMigrations, readSupportedSchemaVersion } from './migrations/migrator';
import { refreshSortKeys } from './refreshSortKeys';

// secure_delete overwrites removed text instead of leaving it in free pages.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -16000;
`;

export async function openDatabase(
  connection: SqlDatabase,
  context: DatabaseContext,
): Promise<Database> {
  const schemaVersion = await readSupportedSchemaVersion(connection, MIGRATIONS);
  await connection.executeScript(CONNECTION_SETTINGS);
  const database = createDatabase(connection, context);
  await applyMigrations(database, MIGRATIONS, schemaVersion);
  await database.runTransaction(refreshSortKeys);
  return database;
}
