import fc from 'fast-check';

import { buildGoodreadsCsv } from '@test/importFiles';
import { readContent } from '@test/importPipeline';

import { MAX_NAME_COUNT, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../bookCollector';

const GOODREADS_HEADER = 'Title,Author,Exclusive Shelf,My Review';
const LIBRARY_THING_HEADER = 'Title\tPrimary Author\tReview';

async function readNoteTexts(content: string) {
  return (await readContent(content)).books.flatMap(({ annotations }) =>
    annotations.map(({ text }) => text),
  );
}

describe.each([
  ['missingTitle', ',Nobody,read,'],
  ['unbalancedQuote', '"Never closed,Nobody,read,'],
  ['columnCount', 'One,Comma,Too many,read,'],
  ['columnCount', 'Cut off,Nob'],
])('a row with the error %s (%s)', (reason, row) => {
  const content = [
    GOODREADS_HEADER,
    'Before,A,read,"Two\nlines"',
    '',
    row,
    'After,"B, Jr.",read,',
  ].join('\n');

  it('is listed with its spreadsheet row number', async () => {
    expect((await readContent(content)).issues).toMatchObject([{ reason, rowNumber: 4 }]);
  });

  it('does not stop the other rows', async () => {
    const { books } = await readContent(content);

    expect(books.map(({ details }) => details.title)).toEqual(['Before', 'After']);
  });
});

describe('a value that is imported with a change', () => {
  it.each([
    ['roundedRating', { 'My Rating': '3,5' }, '3.5 becomes 4'],
    ['unreadableRating', { 'My Rating': '8' }, '8'],
    ['unreadableDate', { 'Date Read': '########' }, '########'],
    ['damagedIsbn', { ISBN13: '9.78E+12' }, '9.78E+12'],
    ['unreadableCharacters', { Author: 'In\uFFFDs' }, 'In\uFFFDs'],
  ])('is listed as %s', async (reason, row, detail) => {
    expect((await readContent(buildGoodreadsCsv([row]))).issues).toMatchObject([
      { reason, rowNumber: 2, detail },
    ]);
  });
});

describe('dates whose order the file does not show', () => {
  const content = buildGoodreadsCsv([{ 'Date Added': '04/03/2026' }]);

  it('are reported as ambiguousDate', async () => {
    expect((await readContent(content)).ambiguousDate).toBe('04/03/2026');
  });

  it('follow the dateOrder option', async () => {
    const { books } = await readContent(content, { dateOrder: 'monthFirst' });

    expect(books[0]?.details.createdAt).toBe(new Date(2026, 3, 3, 12).getTime());
  });
});

describe('a row that repeats a book', () => {
  const content = buildGoodreadsCsv([
    { 'Exclusive Shelf': 'to-read', 'My Review': 'First.' },
    { 'Exclusive Shelf': 'read', 'My Review': 'Second.' },
  ]);

  it('keeps its review', async () => {
    expect(await readNoteTexts(content)).toEqual(['First.', 'Second.']);
  });

  it('gives its status to a book with status "want"', async () => {
    expect((await readContent(content)).books).toMatchObject([{ details: { status: 'read' } }]);
  });
});

it('keeps two editions apart when a row without an ISBN precedes them', async () => {
  const content = buildGoodreadsCsv([{}, { ISBN13: '9780000000439' }, { ISBN13: '9780000000446' }]);

  expect((await readContent(content)).books).toHaveLength(2);
});

describe('quotation marks in a LibraryThing TSV', () => {
  it('are text, even around a whole review', async () => {
    const content = `${LIBRARY_THING_HEADER}\nEmma\tAusten, Jane\t"Handsome, clever."`;

    expect(await readNoteTexts(content)).toEqual(['"Handsome, clever."']);
  });

  it('are quoting after a spreadsheet has saved the file', async () => {
    const content = `${LIBRARY_THING_HEADER}\nEmma\t"Austen, Jane"\t"So ""clever""."`;

    expect(await readNoteTexts(content)).toEqual(['So "clever".']);
  });
});

it('reads a LibraryThing TSV in which a spreadsheet has quoted a line break', async () => {
  const content = `${LIBRARY_THING_HEADER}\nEmma\tAusten, Jane\t"One.\nTwo."`;

  expect(await readNoteTexts(content)).toEqual(['One.\nTwo.']);
});

it('lists a row whose title exceeds 2,000 characters as an error', async () => {
  const file = await readContent(buildGoodreadsCsv([{ Title: 'x'.repeat(2001) }]));

  expect(file).toMatchObject({ books: [], issues: [{ reason: 'tooLong' }] });
});

it('numbers rows continuously through a long file', async () => {
  const rows = Array.from({ length: 2500 }, (_, index) => ({ Title: `Volume ${index}` }));

  const file = await readContent(buildGoodreadsCsv([...rows, { Title: '' }]));

  expect(file).toMatchObject({ entryCount: 2501, issues: [{ rowNumber: 2502 }] });
});

it('refuses a file in which hundreds of quotation marks are unclosed', async () => {
  const content = `${GOODREADS_HEADER}\n${'"Open,A,read,x\n'.repeat(500)}`;

  await expect(readContent(content)).rejects.toThrow('quotation marks that are not closed');
});

it('reads the legacy LibraryThing CSV', async () => {
  const content = [
    `"'TITLE'","'AUTHOR (first, last)'","'DATE'","'ISBNs'","'TAGS'","'REVIEWS'"`,
    '"Emma","Jane Austen","1815","[0000000116]","comedy","Sly."',
  ].join('\n');

  expect((await readContent(content)).books).toMatchObject([
    {
      details: { authors: ['Jane Austen'], year: 1815, isbn13: '9780000000118', tags: ['comedy'] },
      annotations: [{ text: 'Sly.' }],
    },
  ]);
});

it('lists a LibraryThing JSON record of the wrong shape, and reads the others', async () => {
  const file = await readContent('{"1": {"books_id": "1", "title": "Emma"}, "2": "broken"}');

  expect(file).toMatchObject({
    books: [{ details: { title: 'Emma' } }],
    issues: [{ reason: 'malformedEntry', rowNumber: 2 }],
  });
});

it('names the columns that it ignores when the header belongs to no source', async () => {
  const file = await readContent('Title,Author,Score,Thoughts\nEmma,Jane Austen,5,Sly.');

  expect(file.ignoredColumns).toEqual(['Score', 'Thoughts']);
});

it('keeps any review without markup exactly', async () => {
  const unit = fc.oneof(
    fc.constantFrom('"', ',', '\n', '\t', ' '),
    fc.string({ unit: 'grapheme' }),
  );
  const reviewArbitrary = fc
    .string({ unit })
    .map((text) => text.replace(/[<&]/g, '').trim())
    .filter((text) => text !== '');

  await fc.assert(
    fc.asyncProperty(reviewArbitrary, async (review) => {
      expect(await readNoteTexts(buildGoodreadsCsv([{ 'My Review': review }]))).toEqual([review]);
    }),
  );
});

it('keeps the commas of a title that is the only value in its row', async () => {
  const { books } = await readContent('title,rating,tags\n"Eat, Pray, Love","",""');

  expect(books[0]?.details).toMatchObject({ title: 'Eat, Pray, Love', tags: [] });
});

it('finds the header below a title row that has the cell "Title"', async () => {
  const { books } = await readContent(
    'Title,My library,\nauthors,title,rating\nJane Austen,Emma,4',
  );

  expect(books.map(({ details }) => details)).toMatchObject([{ title: 'Emma', rating: 4 }]);
});

it.each([
  ['an author without "lf"', { authors: [{ fl: 'Jane Austen' }] }, { authors: ['Jane Austen'] }],
  ['false for an empty field', { publication: false }, { publisher: null }],
  ['a list in "originalisbn"', { originalisbn: ['000000913X'] }, { isbn13: '9780000009135' }],
])('reads a LibraryThing JSON record with %s', async (_, fields, expected) => {
  const content = JSON.stringify({ 1: { books_id: '1', title: 'Emma', ...fields } });

  expect((await readContent(content)).books[0]?.details).toMatchObject(expected);
});

it.each([
  ['MAX_TEXT_LENGTH', { 'My Review': 'a'.repeat(MAX_TEXT_LENGTH + 1) }],
  ['MAX_NAME_LENGTH', { Publisher: 'a'.repeat(MAX_NAME_LENGTH + 1) }],
  ['MAX_NAME_COUNT', { Bookshelves: [...Array(MAX_NAME_COUNT + 1).keys()].join() }],
])('reports a row that exceeds %s', async (_, row) => {
  const file = await readContent(buildGoodreadsCsv([row]));

  expect(file).toMatchObject({ books: [], issues: [{ reason: 'tooLong', rowNumber: 2 }] });
});
