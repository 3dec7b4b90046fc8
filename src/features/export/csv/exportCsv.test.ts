import fc from 'fast-check';

import type { Book, Quote } from '@/domain/records';
import { unescapeCellText } from '@/domain/spreadsheetText';
import { buildBook, buildNote, buildQuote } from '@test/builders';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';
import { generateLibrary } from '@test/generatedLibrary';
import { decodeFile, parseCsvFile } from '@test/sharedFiles';

import { MAX_CELL_LENGTH } from './csvRows';
import { exportAnnotationsCsv, exportBooksCsv } from './exportCsv';

async function exportBook(fields: Partial<Book>) {
  return exportBooksCsv(await createSeededDatabase([buildBook(fields)]));
}

async function exportQuoteRows(fields: Partial<Quote>, book = buildBook()) {
  const database = await createSeededDatabase([book, buildQuote({ bookId: book.id, ...fields })]);
  return parseCsvFile(await exportAnnotationsCsv(database));
}

describe('exportBooksCsv', () => {
  it('writes each field in its column', async () => {
    const file = await exportBook({
      authors: ['Imogen Harte', 'Tomás Ruiz, Jr.'],
      isbn13: '9780000009135',
      year: 1998,
      publisher: 'Harbour Press',
      pages: 312,
      status: 'read',
      rating: 4,
      tags: ['travel', 'sea'],
      themes: ['exile'],
      createdAt: new Date(2024, 2, 12).getTime(),
      finishedAt: new Date(2024, 3, 1, 23, 30).getTime(),
    });

    expect(parseCsvFile(file)).toEqual([
      {
        Title: 'The Salt Road',
        Authors: 'Imogen Harte; Tomás Ruiz, Jr.',
        ISBN: '978-0000009135',
        Year: '1998',
        Publisher: 'Harbour Press',
        Pages: '312',
        Status: 'Read',
        Rating: '4',
        Tags: 'travel; sea',
        Themes: 'exile',
        'Date added': '2024-03-12',
        'Date finished': '2024-04-01',
      },
    ]);
  });

  it('starts with a UTF-8 byte order mark', async () => {
    expect([...(await exportBook({})).bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('quotes a field as RFC 4180 requires', async () => {
    const file = await exportBook({ title: 'Salt, "Sea"' });

    expect(decodeFile(file)).toContain('\r\n"Salt, ""Sea""",');
  });

  it('writes a negative year without a minus sign', async () => {
    expect(parseCsvFile(await exportBook({ year: -375 }))).toMatchObject([{ Year: '375 BC' }]);
  });

  it('omits a deleted book', async () => {
    expect(parseCsvFile(await exportBook({ deleted: true }))).toEqual([]);
  });
});

describe('exportAnnotationsCsv', () => {
  it('writes the fields of a quote with its book', async () => {
    const rows = await exportQuoteRows({
      text: 'Salt',
      comment: 'Yes',
      tags: ['sea'],
      favorite: true,
    });

    expect(rows).toMatchObject([
      {
        Type: 'Quote',
        Book: 'The Salt Road',
        Text: 'Salt',
        Comment: 'Yes',
        Tags: 'sea',
        Favourite: 'Yes',
      },
    ]);
  });

  it('writes a page range so that it is not read as a date', async () => {
    expect(await exportQuoteRows({ location: '3-4' })).toMatchObject([{ Location: 'pp. 3-4' }]);
  });

  it('escapes a formula in every column that holds reader text', async () => {
    const formula = '=1+1\n+1';
    const book = buildBook({ title: formula, authors: [formula] });
    const fields = { text: formula, location: formula, comment: formula, tags: [formula] };

    const cells = (await exportQuoteRows(fields, book)).flatMap(Object.values);

    expect(cells.filter((cell) => cell.includes(formula))).toEqual(Array(6).fill(`'${formula}`));
  });

  it('continues text longer than MAX_CELL_LENGTH in another row, between characters', async () => {
    const start = 'a'.repeat(MAX_CELL_LENGTH - 1);

    expect(await exportQuoteRows({ text: `${start}📚b` })).toMatchObject([
      { Type: 'Quote', Text: start },
      { Type: 'Quote (continued)', Text: '📚b' },
    ]);
  });

  it('orders the notes of a book by location', async () => {
    const book = buildBook();
    const notes = ['100', 'xii', '9'].map((location) => buildNote({ bookId: book.id, location }));

    const file = await exportAnnotationsCsv(await createSeededDatabase([book, ...notes]));

    expect(parseCsvFile(file).map((row) => row.Location)).toEqual(['xii', 'p. 9', 'p. 100']);
  });

  it('omits a deleted quote', async () => {
    expect(await exportQuoteRows({ deleted: true })).toEqual([]);
  });

  it('writes every row of a library that takes several batches', async () => {
    const { books, annotations } = generateLibrary({ bookCount: 60, annotationCount: 900 });

    const file = await exportAnnotationsCsv(await createSeededDatabase([...books, ...annotations]));

    expect(parseCsvFile(file)).toHaveLength(900);
  });

  it('keeps any text recoverable', async () => {
    const unit = fc.constantFrom(...'",;\r\n\t =\'aé漢📚');
    const property = fc.asyncProperty(fc.string({ unit }), async (text) => {
      const rows = await exportQuoteRows({ text });

      expect(rows.map((row) => unescapeCellText(row.Text ?? ''))).toEqual([text]);
    });
    await fc.assert(property, { numRuns: 40 });
  });
});
