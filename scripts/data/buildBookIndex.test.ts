import BetterSqlite3 from 'better-sqlite3';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findEdition, readBookDataCredit } from '@/database/bookIndex';
import { createNodeSqlDatabase } from '@test/fakes/nodeSqlDatabase';
import { SAMPLE_CODES } from '@test/fakes/sampleCodes';

import { buildBookIndex } from './buildBookIndex';

const SALT_ROW = `${SAMPLE_CODES.unknown},"Salt, Again",I. Harte|T. Okonjo,,,`;

let directory: string;

function writeEditions(...rows: string[]) {
  const header = 'isbn13,title,authors,year,publisher,pages';
  writeFileSync(path.join(directory, 'editions.csv'), [header, ...rows].join('\n'));
}

function buildIndex(bookDataDirectory = directory) {
  return buildBookIndex({ outputPath: path.join(directory, 'index.db'), bookDataDirectory });
}

function openIndex() {
  return createNodeSqlDatabase(new BetterSqlite3(readFileSync(path.join(directory, 'index.db'))));
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'book-index-'));
  writeEditions(SALT_ROW);
});
afterEach(() => rmSync(directory, { recursive: true }));

describe('buildBookIndex', () => {
  it('includes the editions of bookDataDirectory', async () => {
    buildIndex();

    expect(await findEdition(openIndex(), SAMPLE_CODES.unknown)).toMatchObject({
      title: 'Salt, Again',
      authors: ['I. Harte', 'T. Okonjo'],
      year: null,
    });
  });

  it('adds publisher and pages to a book of the seed catalog', async () => {
    writeEditions(`${SAMPLE_CODES.tier1},Other title,G. Eliot,2003,Heron Books,900`);

    buildIndex();

    expect(await findEdition(openIndex(), SAMPLE_CODES.tier1)).toMatchObject({
      title: 'Middlemarch',
      publisher: 'Heron Books',
      pages: 900,
    });
  });

  it('stores the credit with the book data', async () => {
    buildIndex();

    expect(await readBookDataCredit(openIndex())).toContain('CC BY-SA 4.0');
  });

  it('stores no credit for the seed catalog alone', async () => {
    buildIndex('');

    expect(await readBookDataCredit(openIndex())).toBeNull();
  });

  it('does nothing when its inputs are unchanged', () => {
    buildIndex();

    expect(buildIndex()).toBe(false);
  });

  it('builds again when an input changes', () => {
    buildIndex();
    writeEditions();

    expect(buildIndex()).toBe(true);
  });

  it('names the row that has an invalid ISBN', () => {
    writeEditions(SALT_ROW, '9780000000001,Salt,I. Harte,,,');

    expect(buildIndex).toThrow(/row 2:\n.*Invalid ISBN-13/);
  });
});
