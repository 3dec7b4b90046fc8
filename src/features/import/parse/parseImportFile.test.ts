import fc from 'fast-check';
import Papa from 'papaparse';

import { buildClippings, buildGoodreadsCsv, readImportFixture } from '@test/importFiles';
import { readContent } from '@test/importPipeline';

import { MAX_IMPORT_BYTES, readImportFile } from '../readImportFile';
import { ImportFileError } from './ImportFileError';

type Rows = string[][];

const CSV_FIXTURES = [
  'goodreads/isbn-forms.csv',
  'goodreads/reviews.csv',
  'storygraph/ratings-and-uids.csv',
  'librarything/spreadsheet.csv',
  'calibre/all-fields.csv',
];

function mapHeader([header = [], ...rows]: Rows, mapName: (name: string) => string): string {
  return Papa.unparse([header.map(mapName), ...rows]);
}

/** Excel with a semicolon as its delimiter reads each line of a CSV file as a row of that form. */
function saveLinesAsCells(csv: string): string {
  const rows = csv.split(/\r?\n/).map((line) => [...line.split(';'), '']);
  return rows.map((row) => Papa.unparse([row], { delimiter: ';' })).join('\r\n');
}

const RESAVE_FORMS: [string, (rows: Rows) => string | Uint8Array][] = [
  ['semicolons', (rows) => Papa.unparse(rows, { delimiter: ';' })],
  ['tabs', (rows) => Papa.unparse(rows, { delimiter: '\t' })],
  ['CR line ends', (rows) => Papa.unparse(rows, { newline: '\r' })],
  ['an upper-case header', (rows) => mapHeader(rows, (name) => name.toUpperCase())],
  ['a lower-case, padded header', (rows) => mapHeader(rows, (name) => ` ${name.toLowerCase()} `)],
  ['empty rows', (rows) => Papa.unparse(rows.flatMap((row) => [row.map(() => ''), row]))],
  ['a title row', (rows) => Papa.unparse([['My books, by title'], [], ...rows])],
  ['lines as semicolon-separated cells', (rows) => saveLinesAsCells(Papa.unparse(rows))],
  ['each row as one quoted cell', (rows) => Papa.unparse(rows.map((row) => [Papa.unparse([row])]))],
  ['reversed columns', (rows) => Papa.unparse(rows.map((row) => [...row].reverse()))],
  ['UTF-16', (rows) => Buffer.from(`\uFEFF${Papa.unparse(rows)}`, 'utf16le')],
];

async function summarizeContent(content: string | Uint8Array) {
  const { source, books } = await readContent(content);
  return {
    source,
    books: books.map(({ details, annotations }) => [details, annotations.map(({ id }) => id)]),
  };
}

describe.each(CSV_FIXTURES)('%s', (name) => {
  const bytes = readImportFixture(name);
  const rows = Papa.parse<string[]>(Buffer.from(bytes).toString(), { skipEmptyLines: true }).data;

  it.each(RESAVE_FORMS)('gives the same result when saved with %s', async (_, saveRows) => {
    expect(await summarizeContent(saveRows(rows))).toEqual(await summarizeContent(bytes));
  });
});

describe('a file that is refused', () => {
  it.each([
    ['an empty file', '', 'This file is empty'],
    [
      'a binary file',
      Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 13),
      'This is not a text file',
    ],
    ['an Excel workbook', 'PK\x03\x04\0\0', 'This is a spreadsheet or a zip file'],
    [
      'a Calibre database',
      'SQLite format 3\0\nSELECT id, title, sort\na, b, c',
      'This is not a text file',
    ],
    ['a web page', '<!DOCTYPE html>\nshow(id, title, url)\nadd(a, b, c)', 'This is a web page'],
    [
      'clippings saved as rich text',
      `{\\rtf1 ${buildClippings([{}])}}`,
      'This is a formatted document',
    ],
    ['a table without a title column', 'Name,Author\nEmma,Austen', 'This file has no title column'],
    ['truncated JSON', '{"1": {"books_id": "1", "ti', 'This JSON file is damaged'],
    ['JSON of another program', '{"books": []}', 'This JSON file has no LibraryThing books'],
    [
      'clippings in another language',
      '책\n- 하이라이트 | 2024\n\n글\n==========\n',
      'This looks like Kindle',
    ],
  ])('names the cause for %s', async (_, content, cause) => {
    await expect(readContent(content)).rejects.toThrow(`Unrecognised file format. ${cause}`);
  });

  it('is not read when it exceeds MAX_IMPORT_BYTES', async () => {
    const document = { name: 'large.csv', byteCount: MAX_IMPORT_BYTES + 1, readBytes: jest.fn() };

    await expect(readImportFile(document)).rejects.toThrow('That file is too large to import');

    expect(document.readBytes).not.toHaveBeenCalled();
  });
});

describe('source detection', () => {
  it('is not misled by a highlight that reads "title"', async () => {
    expect((await readContent(buildClippings([{ text: 'title' }]))).source).toBe('clippings');
  });

  it('is not misled by a book title that opens with a bracket', async () => {
    const content = buildClippings([{ header: '[Series 1] Embers (Harte, Imogen)' }]);

    expect((await readContent(content)).source).toBe('clippings');
  });

  it('is not misled by a review that quotes a clipping', async () => {
    const content = buildGoodreadsCsv([{ 'My Review': buildClippings([{}]) }]);

    expect((await readContent(content)).source).toBe('goodreads');
  });

  it('uses selectedSource when the header has no signature column', async () => {
    const file = await readContent('Title,Author\nEmma,Jane Austen', {
      selectedSource: 'storygraph',
    });

    expect(file.source).toBe('storygraph');
  });
});

it('throws nothing but ImportFileError for a fixture with any part overwritten', async () => {
  const fixtures = [...CSV_FIXTURES, 'librarything/export.json', 'clippings/languages.txt'];
  const fixtureArbitrary = fc.constantFrom(...fixtures.map(readImportFixture));

  await fc.assert(
    fc.asyncProperty(fixtureArbitrary, fc.nat(), fc.uint8Array(), async (bytes, offset, damage) => {
      const damagedBytes = Array.from(bytes);
      damagedBytes.splice(offset % bytes.length, damage.length, ...damage);

      const outcome = await readContent(Uint8Array.from(damagedBytes)).catch((error) => error);

      expect(outcome instanceof ImportFileError || 'books' in outcome).toBe(true);
    }),
  );
});
