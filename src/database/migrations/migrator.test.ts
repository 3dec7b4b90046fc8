import { createDatabaseEnvironment, createInMemoryConnection } from '@test/fakes/inMemoryDatabase';

import { createDatabase } from '../Database';
import { applyMigrations, NewerSchemaError, readSupportedSchemaVersion } from './migrator';

const MIGRATIONS = [
  'CREATE TABLE items (name); INSERT INTO items VALUES (1)',
  'INSERT INTO items VALUES (2)',
];

async function createDatabaseAtVersion(schemaVersion: number) {
  const database = createDatabase(createInMemoryConnection(), createDatabaseEnvironment());
  await applyMigrations(database, MIGRATIONS.slice(0, schemaVersion), 0);
  return database;
}

it('stores the number of applied migrations as the schema version', async () => {
  expect(await readSupportedSchemaVersion(await createDatabaseAtVersion(2), MIGRATIONS)).toBe(2);
});

it('applies only the migrations after schemaVersion', async () => {
  const database = await createDatabaseAtVersion(1);

  await applyMigrations(database, MIGRATIONS, 1);

  expect(await database.query('SELECT name FROM items')).toEqual([{ name: 1 }, { name: 2 }]);
});

it('leaves the data unchanged when a migration fails', async () => {
  const database = await createDatabaseAtVersion(1);

  await expect(
    applyMigrations(database, [MIGRATIONS[0], 'DELETE FROM items; NOT SQL'], 1),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

  expect(await database.query('SELECT name FROM items')).toEqual([{ name: 1 }]);
});

it('throws NewerSchemaError for a database of a later release', async () => {
  const database = await createDatabaseAtVersion(2);

  await expect(readSupportedSchemaVersion(database, MIGRATIONS.slice(0, 1))).rejects.toThrow(
    NewerSchemaError,
  );
});
