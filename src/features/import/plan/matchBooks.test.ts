import { deleteBooks } from '@/database/bookDeletion';
import type { Database } from '@/database/Database';
import { purgeEntries } from '@/features/sync/deleted/purgeEntries';
import { buildBook } from '@test/builders';
import {
  createInMemoryDatabase,
  createSeededDatabase,
  seedRecords,
} from '@test/fakes/inMemoryDatabase';
import { buildClippings, buildGoodreadsCsv } from '@test/importFiles';
import {
  editAsReader,
  getOnlyRecord,
  importContent,
  listLiveRecords,
  listQuoteTexts,
  readContent,
} from '@test/importPipeline';

import { planImport } from './planImport';

const FIRST_ENTRY = { text: 'First.', location: '10-11' };
const SECOND_ENTRY = { text: 'Second.', location: '90-91' };
const GROWN_CLIPPINGS = buildClippings([FIRST_ENTRY, SECOND_ENTRY]);

async function importBook(content: string) {
  const database = await createInMemoryDatabase();
  await importContent(database, content);
  return { database, book: await getOnlyRecord(database, 'book') };
}

async function importDeletedBook() {
  const { database, book } = await importBook(buildClippings([FIRST_ENTRY]));
  await database.runTransaction((transaction) => deleteBooks(transaction, [book.id]));
  return { database, book };
}

function purgeBook(database: Database, id: string) {
  return database.runTransaction((transaction) =>
    purgeEntries(transaction, [{ type: 'book', id }]),
  );
}

describe('a book that the library has', () => {
  it('gains the fields that it lacks', async () => {
    const database = await createSeededDatabase([buildBook()]);

    await importContent(
      database,
      buildGoodreadsCsv([{ ISBN13: '9780000000118', Publisher: 'Lantern' }]),
    );

    expect(await getOnlyRecord(database, 'book')).toMatchObject({
      isbn13: '9780000000118',
      isbn10: '0000000116',
      publisher: 'Lantern',
    });
  });

  it('keeps its status and rating', async () => {
    const database = await createSeededDatabase([buildBook({ status: 'want', rating: 2 })]);

    await importContent(
      database,
      buildGoodreadsCsv([{ 'Exclusive Shelf': 'read', 'My Rating': '5' }]),
    );

    expect(await getOnlyRecord(database, 'book')).toMatchObject({ status: 'want', rating: 2 });
  });

  it('takes the status of a tracker when it came from clippings, which give none', async () => {
    const { database } = await importBook(buildClippings([{}]));

    await importContent(database, buildGoodreadsCsv([{ 'Exclusive Shelf': 'read' }]));

    expect((await getOnlyRecord(database, 'book')).status).toBe('read');
  });

  it('does not regain a rating or a tag that the reader removed', async () => {
    const content = buildGoodreadsCsv([{ 'My Rating': '4', Bookshelves: 'sea' }]);
    const { database, book } = await importBook(content);
    await editAsReader(database, book, { rating: null, tags: [] });

    await importContent(database, content);

    expect(await getOnlyRecord(database, 'book')).toMatchObject({ rating: null, tags: [] });
  });

  it('does not regain a removed rating on a device that received the book through sync', async () => {
    const content = buildGoodreadsCsv([{ 'My Rating': '4' }]);
    const { book } = await importBook(content);
    const otherDatabase = await createSeededDatabase([{ ...book, rating: null }]);

    await importContent(otherDatabase, content);

    expect((await getOnlyRecord(otherDatabase, 'book')).rating).toBeNull();
  });

  it('gains a shelf that is new in the file', async () => {
    const { database, book } = await importBook(buildGoodreadsCsv([{ Bookshelves: 'sea' }]));
    await editAsReader(database, book, { tags: ['mine'] });

    await importContent(database, buildGoodreadsCsv([{ Bookshelves: 'sea, maps' }]));

    expect((await getOnlyRecord(database, 'book')).tags).toEqual(['mine', 'maps']);
  });

  it('matches only the first of two editions when it has no ISBN', async () => {
    const database = await createSeededDatabase([buildBook()]);
    const content = buildGoodreadsCsv([{ ISBN13: '9780000000439' }, { ISBN13: '9780000000446' }]);

    expect(await importContent(database, content)).toMatchObject({ added: 1, duplicates: 1 });
  });

  it('is recognised by its id after the reader renames it', async () => {
    const { database, book } = await importBook(buildGoodreadsCsv([{}]));
    await editAsReader(database, book, { title: 'Another Name' });

    expect((await importContent(database, buildGoodreadsCsv([{}]))).added).toBe(0);
  });

  it('is recognised by its imported quotes after the reader renames it', async () => {
    const book = buildBook();
    const database = await createSeededDatabase([book]);
    await importContent(database, buildClippings([FIRST_ENTRY]));
    await editAsReader(database, book, { title: 'Another Name' });

    expect(await importContent(database, GROWN_CLIPPINGS)).toMatchObject({ added: 0, quotes: 1 });
  });

  it('receives clippings whose title adds a subtitle', async () => {
    const database = await createSeededDatabase([buildBook()]);
    const content = buildClippings([{ header: 'The Salt Road: A Novel (Imogen Harte)' }]);

    expect((await importContent(database, content)).added).toBe(0);
  });

  it('does not receive clippings by its main title when another book shares it', async () => {
    const database = await createSeededDatabase([
      buildBook({ title: 'The Salt Road: Spring' }),
      buildBook({ title: 'The Salt Road: Winter' }),
    ]);

    expect((await importContent(database, buildClippings([{}]))).added).toBe(1);
  });
});

describe('a merged book', () => {
  it('passes new quotes to the book that it was merged into', async () => {
    const { database, book } = await importBook(buildClippings([FIRST_ENTRY]));
    const keptBook = buildBook({ title: 'La Route du sel' });
    await seedRecords(database, [
      keptBook,
      { ...book, deleted: true, deletionReason: 'merge', mergedIntoId: keptBook.id },
      { ...(await getOnlyRecord(database, 'quote')), bookId: keptBook.id },
    ]);

    await importContent(database, GROWN_CLIPPINGS);

    expect(await listLiveRecords(database, 'quote')).toMatchObject([
      { text: 'First.', bookId: keptBook.id },
      { text: 'Second.', bookId: keptBook.id },
    ]);
  });
});

describe('a deleted book', () => {
  it('has each of its entries listed as skipped', async () => {
    const { database } = await importDeletedBook();

    const plan = await planImport(database, await readContent(GROWN_CLIPPINGS));

    expect(plan.issues.map(({ reason }) => reason)).toEqual(['deletedBook', 'deletedBook']);
  });

  it('stays deleted', async () => {
    const { database } = await importDeletedBook();

    await importContent(database, GROWN_CLIPPINGS);

    expect(await listLiveRecords(database, 'book')).toEqual([]);
  });

  it('stays deleted after it is purged', async () => {
    const { database, book } = await importDeletedBook();
    await purgeBook(database, book.id);

    await importContent(database, GROWN_CLIPPINGS);

    expect(await listLiveRecords(database, 'book')).toEqual([]);
  });

  it('comes back with its old and new quotes on request', async () => {
    const { database, book } = await importDeletedBook();

    await importContent(database, GROWN_CLIPPINGS, { restoredBookIds: [book.id] });

    expect(await listQuoteTexts(database)).toEqual(['First.', 'Second.']);
  });

  it('is rebuilt from the file on request after it is purged', async () => {
    const { database, book } = await importDeletedBook();
    await purgeBook(database, book.id);

    await importContent(database, GROWN_CLIPPINGS, { restoredBookIds: [book.id] });

    expect(await getOnlyRecord(database, 'book')).toMatchObject({
      title: book.title,
      purged: false,
    });
    expect(await listQuoteTexts(database)).toEqual(['First.', 'Second.']);
  });

  it('gives way to a live duplicate', async () => {
    const { database } = await importDeletedBook();
    const liveBook = buildBook();
    await seedRecords(database, [liveBook]);

    await importContent(database, GROWN_CLIPPINGS);

    expect(await getOnlyRecord(database, 'quote')).toMatchObject({
      text: 'Second.',
      bookId: liveBook.id,
    });
  });
});
