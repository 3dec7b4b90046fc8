import BetterSqlite3 from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { createDatabaseEnvironment, createInMemoryDatabase } from '@test/fakes/inMemoryDatabase';
import { createNodeSqlDatabase } from '@test/fakes/nodeSqlDatabase';
import expectedRecords from '@test/fixtures/database/v9-records.json';

import { openDatabase } from '../openDatabase';
import { getRecord } from '../readRecords';
import { countRows } from '../sql';

const SCHEMA_QUERY = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

function openFixtureDatabase() {
  const bytes = gunzipSync(readFileSync('test/fixtures/database/v9.db.gz'));
  return openDatabase(createNodeSqlDatabase(new BetterSqlite3(bytes)), createDatabaseEnvironment());
}

describe('a database of schema version 9', () => {
  it.each(expectedRecords)('opens with every field of $type $id', async (record) => {
    expect(await getRecord(await openFixtureDatabase(), record.type, record.id)).toMatchObject(
      record,
    );
  });

  it('opens with its search index', async () => {
    const database = await openFixtureDatabase();

    expect(await countRows(database, "FROM notesSearch WHERE notesSearch MATCH 'harbour'")).toBe(1);
  });

  it('migrates to the schema of a new database', async () => {
    const expectedSchema = await (await createInMemoryDatabase()).query(SCHEMA_QUERY);

    expect(await (await openFixtureDatabase()).query(SCHEMA_QUERY)).toEqual(expectedSchema);
  });
});
