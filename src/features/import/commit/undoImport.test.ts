import { saveRecords } from '@/database/writeRecords';
import { purgeEntries } from '@/features/sync/deleted/purgeEntries';
import { buildBook, buildCrossRef, buildNote } from '@test/builders';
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
  undoJob,
} from '@test/importPipeline';

const ORIGINAL = { text: 'The roof', location: '100-101' };
const RESIZED = { text: 'The roof was steep', location: '100-102' };
const RESIZED_AGAIN = { text: 'The roof was steep and wet.', location: '100-103' };
const CLIPPINGS = buildClippings([ORIGINAL]);

async function importClippings() {
  let now = Date.UTC(2025, 0, 1);
  const database = await createInMemoryDatabase({ getNow: () => (now += 1000) });
  const job = await importContent(database, CLIPPINGS);
  return { database, job, book: await getOnlyRecord(database, 'book') };
}

describe('undoImport', () => {
  it('removes the books and quotes that the import added', async () => {
    const { database, job } = await importClippings();

    await undoJob(database, job);

    expect(await listLiveRecords(database, 'book')).toEqual([]);
    expect(await listQuoteTexts(database)).toEqual([]);
  });

  it('keeps a book that the reader has edited', async () => {
    const { database, job, book } = await importClippings();
    await editAsReader(database, book, { rating: 5 });

    await undoJob(database, job);

    expect(await listLiveRecords(database, 'book')).toMatchObject([{ id: book.id }]);
  });

  it('keeps a book in which the reader has written a note', async () => {
    const { database, job, book } = await importClippings();
    await seedRecords(database, [buildNote({ bookId: book.id })]);

    await undoJob(database, job);

    expect(await listLiveRecords(database, 'book')).toMatchObject([{ id: book.id }]);
  });

  it('keeps a book that the reader has cross-referenced', async () => {
    const { database, job, book } = await importClippings();
    const otherBook = buildBook({ title: 'Tide Tables' });
    await seedRecords(database, [
      otherBook,
      buildCrossRef({ fromBookId: otherBook.id, toBookId: book.id }),
    ]);

    await undoJob(database, job);

    expect(await listLiveRecords(database, 'book')).toHaveLength(2);
  });

  it('keeps an edited quote with its book, and counts both', async () => {
    const { database, job } = await importClippings();
    await editAsReader(database, await getOnlyRecord(database, 'quote'), { favorite: true });

    expect(await undoJob(database, job)).toEqual({ keptCount: 2 });
    expect(await listQuoteTexts(database)).toEqual([ORIGINAL.text]);
  });

  it('removes a book whose only change is a fetched cover', async () => {
    const { database, job, book } = await importClippings();
    await database.runTransaction((transaction) =>
      saveRecords(
        transaction,
        [{ ...book, coverUri: 'https://covers.example/1.jpg' }],
        'automatic',
      ),
    );

    await undoJob(database, job);

    expect(await listLiveRecords(database, 'book')).toEqual([]);
  });

  it('takes back the details that it gave to an existing book', async () => {
    const database = await createSeededDatabase([buildBook({ tags: ['mine'] })]);
    const job = await importContent(
      database,
      buildGoodreadsCsv([{ 'My Rating': '4', Bookshelves: 'sea' }]),
    );

    await undoJob(database, job);

    expect(await getOnlyRecord(database, 'book')).toMatchObject({ rating: null, tags: ['mine'] });
  });

  it('keeps a filled detail that the reader has since changed', async () => {
    const book = buildBook();
    const database = await createSeededDatabase([book]);
    const job = await importContent(database, buildGoodreadsCsv([{ 'My Rating': '4' }]));
    await editAsReader(database, book, { rating: 2 });

    await undoJob(database, job);

    expect((await getOnlyRecord(database, 'book')).rating).toBe(2);
  });

  it('restores a highlight that the import replaced', async () => {
    const { database } = await importClippings();
    const job = await importContent(database, buildClippings([ORIGINAL, RESIZED]));

    await undoJob(database, job);

    expect(await listQuoteTexts(database)).toEqual([ORIGINAL.text]);
  });

  it('restores the first version when two later imports are undone oldest first', async () => {
    const { database } = await importClippings();
    const secondJob = await importContent(database, buildClippings([ORIGINAL, RESIZED]));
    const thirdJob = await importContent(
      database,
      buildClippings([ORIGINAL, RESIZED, RESIZED_AGAIN]),
    );

    await undoJob(database, secondJob);
    await undoJob(database, thirdJob);

    expect(await listQuoteTexts(database)).toEqual([ORIGINAL.text]);
  });

  it('keeps a book to which a later import gave details', async () => {
    const { database, job } = await importClippings();
    await importContent(database, buildGoodreadsCsv([{ 'My Rating': '4' }]));

    await undoJob(database, job);

    expect((await getOnlyRecord(database, 'book')).rating).toBe(4);
  });

  it('removes a book once both imports that used it are undone', async () => {
    const { database, job } = await importClippings();
    const laterJob = await importContent(database, buildGoodreadsCsv([{ 'My Review': 'Fine.' }]));

    await undoJob(database, job);
    await undoJob(database, laterJob);

    expect(await listLiveRecords(database, 'book')).toEqual([]);
  });

  it('lets the file be imported again', async () => {
    const { database, job } = await importClippings();
    await undoJob(database, job);

    await importContent(database, CLIPPINGS);

    expect(await listQuoteTexts(database)).toEqual([ORIGINAL.text]);
  });

  it('works on an import that revived purged records', async () => {
    const { database, job, book } = await importClippings();
    await undoJob(database, job);
    await database.runTransaction((transaction) => purgeEntries(transaction, [book]));
    const secondJob = await importContent(database, CLIPPINGS);

    await undoJob(database, secondJob);

    expect(secondJob).toMatchObject({ added: 1, quotes: 1 });
    expect(await listLiveRecords(database, 'book')).toEqual([]);
  });
});
