import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

export function getImportFixturePath(name: string): string {
  return path.join(__dirname, 'fixtures/import', name);
}

export function readImportFixture(name: string): Uint8Array {
  return Uint8Array.from(readFileSync(getImportFixturePath(name)));
}

export interface ClippingFields {
  header?: string;
  kind?: 'Highlight' | 'Note' | 'Bookmark';
  location?: string;
  date?: string;
  text?: string;
}

/** Writes a Kindle clippings file in English. */
export function buildClippings(entries: readonly ClippingFields[]): string {
  return entries
    .map(
      ({
        header = 'The Salt Road (Harte, Imogen)',
        kind = 'Highlight',
        location = '100-102',
        date = 'Monday, March 4, 2024 9:05:09 PM',
        text = 'The tide was out.',
      }) =>
        `${header}\r\n- Your ${kind} on Location ${location} | Added on ${date}\r\n\r\n${text}\r\n==========\r\n`,
    )
    .join('');
}

const DEFAULT_GOODREADS_ROW = {
  Title: 'The Salt Road',
  Author: 'Imogen Harte',
  ISBN13: '',
  'My Rating': '0',
  Publisher: '',
  'Date Read': '',
  'Date Added': '2020/03/14',
  Bookshelves: '',
  'Exclusive Shelf': 'read',
  'My Review': '',
};

export type GoodreadsRow = Partial<typeof DEFAULT_GOODREADS_ROW>;

export function buildGoodreadsCsv(rows: readonly GoodreadsRow[]): string {
  return Papa.unparse(
    rows.map((row) => ({ ...DEFAULT_GOODREADS_ROW, ...row })),
    { newline: '\n' },
  );
}
