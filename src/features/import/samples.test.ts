import { format } from 'date-fns/format';

import type { Database } from '@/database/Database';
import type { Annotation } from '@/domain/records';
import { createInMemoryDatabase } from '@test/fakes/inMemoryDatabase';
import expectedResults from '@test/fixtures/import/expected.json';
import { readImportFixture } from '@test/importFiles';
import { editAsReader, importContent, listLiveRecords, readContent } from '@test/importPipeline';

import { parseStoredPosition } from './parse/clippings/position';

const IMPORT_TIME = Date.UTC(2030, 0, 1);
const CLIPPING_SKIP_REASONS = [
  'bookmarks',
  'empty',
  'limit',
  'articleClips',
  'repeated',
  'superseded',
];

const samples = Object.entries(expectedResults.files).flatMap(([name, sample]) =>
  'books' in sample ? [{ name, ...sample }] : [],
);

async function importSamples(...names: string[]) {
  const database = await createInMemoryDatabase({ getNow: () => IMPORT_TIME });
  const jobs = [];
  for (const name of names) jobs.push(await importContent(database, readImportFixture(name)));
  return { database, lastJob: jobs.at(-1) };
}

function describeClipping({ text, location, createdAt }: Annotation) {
  const { page, range } = parseStoredPosition(location);
  return {
    text,
    page,
    location: range && [range.start, range.end].filter(Boolean).join('-'),
    addedOn: format(createdAt, "yyyy-MM-dd'T'HH:mm:ss"),
  };
}

/** The stored library, in the shape that expected.json uses for `source`. */
async function describeLibrary(database: Database, source: string) {
  const notes = await listLiveRecords(database, 'note');
  const quotes = await listLiveRecords(database, 'quote');
  return (await listLiveRecords(database, 'book')).map((book) => ({
    ...book,
    dateAdded: book.createdAt === IMPORT_TIME ? null : format(book.createdAt, 'yyyy-MM-dd'),
    quotes: quotes.filter(({ bookId }) => bookId === book.id).map(describeClipping),
    notes: notes
      .filter(({ bookId }) => bookId === book.id)
      .map((note) => (source === 'clippings' ? describeClipping(note) : note.text)),
  }));
}

describe.each(samples)('$name', ({ name, source, counts, books }) => {
  it(`is detected as ${source}`, async () => {
    expect((await readContent(readImportFixture(name))).source).toBe(source);
  });

  it('gives the expected counts', async () => {
    const file = await readContent(readImportFixture(name));
    const { lastJob } = await importSamples(name);
    const skipCounts = CLIPPING_SKIP_REASONS.map((reason) => [
      reason,
      file.issues.filter((issue) => issue.reason === reason).length,
    ]);

    expect({
      ...lastJob,
      ...Object.fromEntries(skipCounts),
      rows: file.entryCount,
      entries: file.entryCount,
      books: lastJob?.added,
      booksWithIsbn: file.books.filter(({ details }) => details.isbn13 !== null).length,
    }).toMatchObject(counts);
  });

  it('stores the expected books, notes and quotes', async () => {
    const { database } = await importSamples(name);

    expect(await describeLibrary(database, source)).toMatchObject(books);
  });

  it('changes nothing when it is imported again', async () => {
    const { lastJob } = await importSamples(name, name);

    expect(lastJob).toMatchObject({ added: 0, updated: 0, quotes: 0, notes: 0 });
  });
});

describe('scenarios', () => {
  it('rejects a file without a title column', async () => {
    await expect(readContent(readImportFixture('goodreads/no-title-column.csv'))).rejects.toThrow(
      expectedResults.files['goodreads/no-title-column.csv'].error,
    );
  });

  it('attaches clippings to tracker books that are spelled differently', async () => {
    const { database, lastJob } = await importSamples(
      'goodreads/isbn-forms.csv',
      'clippings/basic.txt',
    );

    expect(lastJob).toMatchObject({ added: 0, duplicates: 2, quotes: 3 });
    expect(await listLiveRecords(database, 'book')).toHaveLength(5);
  });

  it('keeps a status that the reader set when a stale export is imported', async () => {
    const { database } = await importSamples('goodreads/shelves.csv');
    const listTargets = async () =>
      (await listLiveRecords(database, 'book')).filter(({ title }) => title === 'Second Crossing');
    for (const book of await listTargets()) await editAsReader(database, book, { status: 'read' });

    const job = await importContent(database, readImportFixture('goodreads/shelves.csv'));

    expect(job).toMatchObject({ added: 0, duplicates: 7 });
    expect(await listTargets()).toMatchObject([{ status: 'read' }]);
  });

  it('detects Calibre when Goodreads is selected', async () => {
    const file = await readContent(readImportFixture('calibre/all-fields.csv'), {
      selectedSource: 'goodreads',
    });

    expect(file.source).toBe('calibre');
  });
});
