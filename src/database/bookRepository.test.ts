import { buildBook } from '@test/builders';
import {
  createDatabaseEnvironment,
  createInMemoryConnection,
  createInMemoryDatabase,
  createSeededDatabase,
  seedRecords,
} from '@test/fakes/inMemoryDatabase';

import {
  countBooksByStatus,
  findDuplicateInLibrary,
  listBooks,
  type BookFilter,
  type BookSort,
} from './bookRepository';
import type { Database } from './Database';
import { openDatabase } from './openDatabase';

async function listTitles(database: Database, sort: BookSort, filter: Partial<BookFilter> = {}) {
  const books = await listBooks(database, { status: null, tags: [], themes: [], ...filter }, sort, {
    offset: 0,
    limit: 20,
  });
  return books.map((book) => book.title);
}

function buildBooksInReverse(titles: string[]) {
  return titles.map((title) => buildBook({ title })).reverse();
}

describe('listBooks', () => {
  it.each([
    ['en-GB', ['Eagle', 'Émile', 'end', 'Zebra']],
    ['en-GB', ['Book 2', 'Book 10']],
    ['en-GB', ['The Apple', 'Mango', 'A Pear']],
    ['de-DE', ['Äpfel', 'Birne', 'Zebra']],
    ['sv-SE', ['Zebra', 'Åsa', 'Äpple', 'Öl']],
    ['es-ES', ['Nube', 'Ñandú', 'Oso']],
    ['pl-PL', ['Lustro', 'Łąka', 'Morze']],
    ['ru-RU', ['Дом', 'Ёж', 'Жук']],
  ])('sorts titles in %s as %j', async (locale, titles) => {
    const database = await createInMemoryDatabase({ locale });
    await seedRecords(database, buildBooksInReverse(titles));

    expect(await listTitles(database, 'title')).toEqual(titles);
  });

  it('sorts by the new locale after the locale changes', async () => {
    const connection = createInMemoryConnection();
    await seedRecords(
      await openDatabase(connection, createDatabaseEnvironment()),
      buildBooksInReverse(['Zebra', 'Åsa']),
    );

    const database = await openDatabase(connection, createDatabaseEnvironment({ locale: 'sv-SE' }));

    expect(await listTitles(database, 'title')).toEqual(['Zebra', 'Åsa']);
  });

  it('sorts authors by surname, with anonymous books last', async () => {
    const database = await createSeededDatabase([
      buildBook({ title: 'Third', authors: [] }),
      buildBook({ title: 'Second', authors: ['Anna Young'] }),
      buildBook({ title: 'First', authors: ['Zoe Abbott'] }),
    ]);

    expect(await listTitles(database, 'author')).toEqual(['First', 'Second', 'Third']);
  });

  it('sorts by date added, newest first', async () => {
    const database = await createSeededDatabase([
      buildBook({ title: 'New', createdAt: 2 }),
      buildBook({ title: 'Old', createdAt: 1 }),
    ]);

    expect(await listTitles(database, 'dateAdded')).toEqual(['New', 'Old']);
  });

  it('requires the status, the tag and the theme together', async () => {
    const filter: BookFilter = { status: 'read', tags: ['history'], themes: ['exile'] };
    const match = { ...filter, status: 'read' as const };
    const database = await createSeededDatabase([
      buildBook({ ...match, title: 'Match' }),
      buildBook({ ...match, status: 'want' }),
      buildBook({ ...match, tags: [] }),
      buildBook({ ...match, themes: [] }),
    ]);

    expect(await listTitles(database, 'title', filter)).toEqual(['Match']);
  });
});

describe('countBooksByStatus', () => {
  const book = buildBook({ status: 'want' });

  it('moves a book between counts when its status changes', async () => {
    const database = await createSeededDatabase([book]);

    await seedRecords(database, [{ ...book, status: 'read' }]);

    expect(await countBooksByStatus(database)).toMatchObject({ want: 0, read: 1 });
  });

  it('excludes a deleted book', async () => {
    const database = await createSeededDatabase([book]);

    await seedRecords(database, [{ ...book, deleted: true }]);

    expect(await countBooksByStatus(database)).toMatchObject({ want: 0 });
  });
});

describe('findDuplicateInLibrary', () => {
  const book = buildBook();

  it('finds a stored duplicate', async () => {
    expect(await findDuplicateInLibrary(await createSeededDatabase([book]), book)).toMatchObject({
      id: book.id,
    });
  });

  it('finds the book into which a duplicate was merged', async () => {
    const mergedBook = buildBook({
      title: 'Sel',
      deleted: true,
      deletionReason: 'merge',
      mergedIntoId: book.id,
    });
    const database = await createSeededDatabase([book, mergedBook]);

    expect(await findDuplicateInLibrary(database, mergedBook)).toMatchObject({ id: book.id });
  });

  it('skips ignoredBookId', async () => {
    expect(
      await findDuplicateInLibrary(await createSeededDatabase([book]), book, book.id),
    ).toBeNull();
  });

  it('skips a deleted book', async () => {
    expect(
      await findDuplicateInLibrary(await createSeededDatabase([{ ...book, deleted: true }]), book),
    ).toBeNull();
  });
});
