import type { SqlReader } from '@/services/SqlDatabase';

import type { Database } from '../Database';

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} is newer than supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Throws NewerSchemaError for a database that a later release wrote. */
export async function readSupportedSchemaVersion(
  reader: SqlReader,
  migrations: readonly string[],
): Promise<number> {
  const [row] = await reader.query<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length)
    throw new NewerSchemaError(schemaVersion, migrations.length);
  return schemaVersion;
}

/** Runs each migration after `schemaVersion` in a transaction of its own. */
export async function applyMigrations(
  database: Database,
  migrations: readonly string[],
  schemaVersion: number,
): Promise<void> {
  for (const [index, script] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await database.runTransaction(async (transaction) => {
      await transaction.executeScript(script);
      await transaction.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
