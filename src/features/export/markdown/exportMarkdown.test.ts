import { strFromU8, unzipSync } from 'fflate';

import { buildBook, buildCrossRef, buildNote, buildQuote } from '@test/builders';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';

import { exportBookMarkdown, exportLibraryMarkdown } from './exportMarkdown';

const createdAt = new Date(2024, 2, 12).getTime();
const book = buildBook({ createdAt, rating: 4, tags: ['sea stories'] });
const otherBook = buildBook({ title: 'Tide Tables', authors: ['Anna Voss'] });
const records = [
  book,
  otherBook,
  buildBook({ title: 'Deleted', deleted: true }),
  buildQuote({ bookId: book.id, createdAt, text: 'Salt keeps.', location: '42', comment: 'True.' }),
  buildNote({ bookId: book.id, createdAt, text: 'Slow start.', tags: ['pace'] }),
  buildCrossRef({ fromBookId: book.id, toBookId: otherBook.id, comment: 'The same coast.' }),
];

async function exportLibraryFiles() {
  const { bytes } = await exportLibraryMarkdown(await createSeededDatabase(records));
  return new Map(Object.entries(unzipSync(bytes)).map(([name, file]) => [name, strFromU8(file)]));
}

it('writes a book with its quotes, notes and cross-references', async () => {
  const { bytes } = await exportBookMarkdown(await createSeededDatabase(records), book.id);

  expect(strFromU8(bytes)).toBe(`---
title: "The Salt Road"
authors: ["Imogen Harte"]
status: "Want to read"
rating: 4
tags: ["sea-stories"]
added: "2024-03-12"
---

# The Salt Road

Imogen Harte

## Quotes

> Salt keeps.

True.

*p. 42 · 2024-03-12*

## Notes

Slow start.

*2024-03-12 · Tags: pace*

## Cross-references

**Tide Tables** · Anna Voss

The same coast.
`);
});

it('zips one file for each book that is not deleted', async () => {
  expect([...(await exportLibraryFiles()).keys()]).toEqual(['The Salt Road.md', 'Tide Tables.md']);
});

it('links a cross-reference to the other file in the zip', async () => {
  const files = await exportLibraryFiles();

  expect(files.get('Tide Tables.md')).toContain('[The Salt Road](<The Salt Road.md>)');
});
