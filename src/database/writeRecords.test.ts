import { buildBook, buildCrossRef, buildNote, buildQuote, buildResearchLink } from '@test/builders';
import {
  createInMemoryDatabase,
  createSeededDatabase,
  seedRecords,
} from '@test/fakes/inMemoryDatabase';

import { listLabels } from './labelRepository';
import { getRecord } from './readRecords';
import { countRows } from './sql';
import { editRecord, saveRecords, storeRecords } from './writeRecords';

const book = buildBook({ tags: ['history'], themes: ['exile'] });

describe('saveRecords', () => {
  it("stamps a reader's edit with the current time and installId", async () => {
    const database = await createInMemoryDatabase({ installId: 'phone', getNow: () => 5000 });

    await seedRecords(database, [book]);

    expect(await getRecord(database, 'book', book.id)).toMatchObject({
      updatedAt: 5000,
      updatedBy: 'phone',
      versionVector: { phone: 1 },
    });
  });

  it('starts an automatic write at updatedAt 1', async () => {
    const database = await createInMemoryDatabase();

    await database.runTransaction((transaction) => saveRecords(transaction, [book], 'automatic'));

    expect(await getRecord(database, 'book', book.id)).toMatchObject({ updatedAt: 1 });
  });

  it('keeps one pending change for a record that is saved twice', async () => {
    const database = await createSeededDatabase([book]);

    await seedRecords(database, [book]);

    expect(await countRows(database, 'FROM pendingChanges')).toBe(1);
  });

  it('writes more records than one batch holds', async () => {
    const notes = Array.from({ length: 1200 }, () => buildNote({ bookId: book.id }));

    const database = await createSeededDatabase(notes);

    expect(await countRows(database, "FROM notesSearch WHERE notesSearch MATCH 'note'")).toBe(1200);
  });

  it('replaces the labels of an edited record', async () => {
    const database = await createSeededDatabase([book]);

    await seedRecords(database, [{ ...book, tags: ['travel'] }]);

    expect(await listLabels(database, 'tag', ['book'])).toEqual([
      { name: 'travel', recordCount: 1 },
    ]);
  });

  it('counts labels that differ in case as one', async () => {
    const database = await createSeededDatabase([book, buildBook({ tags: ['History'] })]);

    expect(await listLabels(database, 'tag', ['book'])).toMatchObject([{ recordCount: 2 }]);
  });
});

describe('storeRecords', () => {
  it.each([
    book,
    buildNote({ bookId: book.id, tags: ['idea'], location: '12' }),
    buildQuote({ bookId: book.id, favorite: true, comment: 'So true' }),
    buildCrossRef({ fromBookId: book.id, toBookId: 'other' }),
    buildResearchLink({ enabled: false, order: 0 }),
  ])('stores every field of a $type unchanged', async (record) => {
    const database = await createInMemoryDatabase();

    await database.runTransaction((transaction) =>
      storeRecords(transaction, [record], { isPending: false }),
    );

    expect(await getRecord(database, record.type, record.id)).toEqual(record);
  });

  it('marks nothing pending when isPending is false', async () => {
    const database = await createInMemoryDatabase();

    await database.runTransaction((transaction) =>
      storeRecords(transaction, [book], { isPending: false }),
    );

    expect(await countRows(database, 'FROM pendingChanges')).toBe(0);
  });
});

describe('editRecord', () => {
  it('changes only the given fields', async () => {
    const database = await createSeededDatabase([book]);

    await database.runTransaction((transaction) =>
      editRecord(transaction, 'book', book.id, { rating: 4 }),
    );

    expect(await getRecord(database, 'book', book.id)).toMatchObject({
      rating: 4,
      title: book.title,
    });
  });

  it('rejects an id that does not exist', async () => {
    const database = await createInMemoryDatabase();

    const result = database.runTransaction((transaction) =>
      editRecord(transaction, 'book', 'missing', { rating: 4 }),
    );

    await expect(result).rejects.toThrow('book with id missing does not exist');
  });
});
