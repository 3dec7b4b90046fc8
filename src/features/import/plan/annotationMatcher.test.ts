import type { Quote } from '@/domain/records';
import { buildBook, buildQuote } from '@test/builders';
import { createInMemoryDatabase, createSeededDatabase } from '@test/fakes/inMemoryDatabase';
import { buildClippings, buildGoodreadsCsv } from '@test/importFiles';
import { editAsReader, getOnlyRecord, importContent, listQuoteTexts } from '@test/importPipeline';

const ORIGINAL = { text: 'The roof was steep', location: '100-101', date: '4 March 2024 10:00:00' };
const RESIZED = {
  text: 'The roof was steep and wet.',
  location: '100-103',
  date: '5 March 2024 10:00:00',
};
const DELETED: Partial<Quote> = { deleted: true, deletionReason: 'user' };
const PURGED: Partial<Quote> = {
  ...DELETED,
  purged: true,
  text: '',
  location: null,
  importJobId: null,
};

async function importOriginal(readerChanges?: Partial<Quote>) {
  const database = await createInMemoryDatabase();
  await importContent(database, buildClippings([ORIGINAL]));
  if (readerChanges)
    await editAsReader(database, await getOnlyRecord(database, 'quote'), readerChanges);
  return database;
}

describe.each([
  ['the same file', buildClippings([ORIGINAL])],
  ['a file in which the highlight was resized', buildClippings([ORIGINAL, RESIZED])],
])('importing %s', (_, content) => {
  it('keeps only the corrected text of a quote that the reader corrected', async () => {
    const database = await importOriginal({ text: 'Corrected.' });

    await importContent(database, content);

    expect(await listQuoteTexts(database)).toEqual(['Corrected.']);
  });

  it('does not bring back a deleted quote', async () => {
    const database = await importOriginal(DELETED);

    await importContent(database, content);

    expect(await listQuoteTexts(database)).toEqual([]);
  });

  it('does not bring back a purged quote', async () => {
    const database = await importOriginal(PURGED);

    await importContent(database, content);

    expect(await listQuoteTexts(database)).toEqual([]);
  });
});

describe('a resized highlight', () => {
  it('replaces the stored version', async () => {
    const database = await importOriginal();

    await importContent(database, buildClippings([ORIGINAL, RESIZED]));

    expect(await listQuoteTexts(database)).toEqual([RESIZED.text]);
  });

  it('replaces a stored version that the file no longer has', async () => {
    const database = await importOriginal();

    await importContent(database, buildClippings([RESIZED]));

    expect(await listQuoteTexts(database)).toEqual([RESIZED.text]);
  });

  it('is not replaced by an older copy of the file', async () => {
    const database = await createInMemoryDatabase();
    await importContent(database, buildClippings([ORIGINAL, RESIZED]));

    await importContent(database, buildClippings([ORIGINAL]));

    expect(await listQuoteTexts(database)).toEqual([RESIZED.text]);
  });
});

describe('a highlight with the text of a stored quote', () => {
  it('is skipped when the reader typed that quote', async () => {
    const book = buildBook();
    const quote = buildQuote({ bookId: book.id, text: ORIGINAL.text, location: 'p. 12' });
    const database = await createSeededDatabase([book, quote]);

    expect((await importContent(database, buildClippings([ORIGINAL]))).quotes).toBe(0);
  });

  it('is added when it is at a distant location', async () => {
    const database = await importOriginal();

    const job = await importContent(
      database,
      buildClippings([{ ...ORIGINAL, location: '900-901' }]),
    );

    expect(job.quotes).toBe(1);
  });
});

describe('a review', () => {
  it('is not added again after the reader edits it', async () => {
    const content = buildGoodreadsCsv([{ 'My Review': 'Slow start.' }]);
    const database = await createInMemoryDatabase();
    await importContent(database, content);
    await editAsReader(database, await getOnlyRecord(database, 'note'), { text: 'Worth it.' });

    await importContent(database, content);

    expect((await getOnlyRecord(database, 'note')).text).toBe('Worth it.');
  });
});
