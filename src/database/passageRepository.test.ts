import type { Quote } from '@/domain/records';
import { parseSearchQuery } from '@/domain/searchText';
import { buildBook, buildNote, buildQuote } from '@test/builders';
import { createSeededDatabase, seedRecords } from '@test/fakes/inMemoryDatabase';

import type { Database } from './Database';
import {
  countPassages,
  listPassageBooks,
  listPassages,
  listPassageTags,
  type PassageCounts,
  type PassageFilter,
} from './passageRepository';

const saltBook = buildBook({ title: 'Salt' });
const moonBook = buildBook({ title: 'Moon' });
let database: Database;

beforeAll(async () => {
  const bookId = saltBook.id;
  database = await createSeededDatabase([
    saltBook,
    moonBook,
    buildBook({ title: 'Unquoted' }),
    buildQuote({ bookId, text: 'first', createdAt: 1, location: '9', tags: ['sea', 'exile'] }),
    buildQuote({ bookId, text: 'second', createdAt: 2, location: '10', tags: ['sea'] }),
    buildQuote({ bookId: moonBook.id, text: 'third', createdAt: 3, favorite: true, tags: ['sky'] }),
    buildQuote({ bookId, text: 'deleted', deleted: true, deletionReason: 'user' }),
    buildQuote({ bookId: 'absent', text: 'without a book' }),
    buildNote({ bookId, tags: ['craft'] }),
  ]);
});

async function listQuoteTexts(filter: Partial<PassageFilter>) {
  const page = { offset: 0, limit: 3 };
  const passages = await listPassages(database, { type: 'quote', ...filter }, page);
  return passages.map(({ annotation }) => annotation.text);
}

async function listBookCounts(query: string) {
  const entries = await listPassageBooks(database, { type: 'quote' }, parseSearchQuery(query), 10);
  return entries.map(({ book, passageCount }) => `${book.title} ${passageCount}`);
}

describe('listPassages', () => {
  it('fills the page with visible passages, newest first', async () => {
    expect(await listQuoteTexts({})).toEqual(['third', 'second', 'first']);
  });

  it('lists one book in page order', async () => {
    expect(await listQuoteTexts({ bookId: saltBook.id })).toEqual(['first', 'second']);
  });

  it('requires every tag', async () => {
    expect(await listQuoteTexts({ tags: ['Sea', 'exile'] })).toEqual(['first']);
  });

  it('lists only favourites with isFavoriteOnly', async () => {
    expect(await listQuoteTexts({ isFavoriteOnly: true })).toEqual(['third']);
  });
});

describe('countPassages', () => {
  it('counts visible passages and their books', async () => {
    const counts = await countPassages(database, { type: 'quote' });
    expect(counts).toEqual({ passageCount: 3, bookCount: 2 });
  });

  it('counts within a filter', async () => {
    const counts = await countPassages(database, { type: 'quote', tags: ['sea'] });
    expect(counts).toEqual({ passageCount: 2, bookCount: 1 });
  });

  it.each<[string, Partial<Quote>[], PassageCounts]>([
    ['an edit', [{ text: 'edited' }], { passageCount: 2, bookCount: 2 }],
    ['a move', [{ bookId: moonBook.id }], { passageCount: 2, bookCount: 1 }],
    ['a deletion', [{ deleted: true }], { passageCount: 1, bookCount: 1 }],
    [
      'a repeated deletion',
      [{ deleted: true }, { deleted: true }],
      { passageCount: 1, bookCount: 1 },
    ],
    ['a restore', [{ deleted: true }, { deleted: false }], { passageCount: 2, bookCount: 2 }],
  ])('stays exact after %s', async (_name, edits, expected) => {
    const quote = buildQuote({ bookId: saltBook.id });
    const otherQuote = buildQuote({ bookId: moonBook.id });
    const editedDatabase = await createSeededDatabase([saltBook, moonBook, quote, otherQuote]);
    for (const edit of edits) await seedRecords(editedDatabase, [{ ...quote, ...edit }]);
    expect(await countPassages(editedDatabase, { type: 'quote' })).toEqual(expected);
  });
});

describe('listPassageTags', () => {
  it('lists the tags within the filter, most used first', async () => {
    const tags = await listPassageTags(database, { type: 'quote', bookId: saltBook.id });
    expect(tags.map((tag) => tag.name)).toEqual(['sea', 'exile']);
  });
});

describe('listPassageBooks', () => {
  it('lists the books that have passages, most first', async () => {
    expect(await listBookCounts('')).toEqual(['Salt 2', 'Moon 1']);
  });

  it('narrows the books by bookTerms', async () => {
    expect(await listBookCounts('moo')).toEqual(['Moon 1']);
  });
});
