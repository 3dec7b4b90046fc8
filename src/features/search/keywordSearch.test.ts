import fc from 'fast-check';

import { deleteBooks } from '@/database/bookDeletion';
import { MAX_RANKED_MATCH_COUNT } from '@/database/searchRepository';
import type { RecordContent } from '@/domain/records';
import { buildBook, buildCrossRef, buildNote, buildQuote } from '@test/builders';
import { createSeededDatabase, seedRecords } from '@test/fakes/inMemoryDatabase';
import { queryWithSyntax } from '@test/searchArbitraries';

import {
  createPassageMatchQuery,
  LAST_GROUP_RESULT_COUNT,
  listKeywordResults,
  searchBook,
  searchLibrary,
} from './keywordSearch';
import { PREVIEW_RESULT_COUNT } from './resultGroups';
import type { SearchGroup } from './searchResults';

const book = buildBook({ title: 'The Salt Road', authors: ['Imogen Harte'] });
const bookId = book.id;

function buildQuotes(texts: string[]) {
  return texts.map((text) => buildQuote({ bookId, text }));
}

function createNumberedTexts(count: number) {
  return Array.from({ length: count }, (_, index) => `tide ${index}`);
}

async function searchRecords(records: RecordContent[], query: string) {
  return searchLibrary(await createSeededDatabase([book, ...records]), query);
}

function listExcerpts(groups: SearchGroup[]) {
  return groups.flatMap((group) => group.results.map((result) => result.excerpt.text));
}

describe('matching', () => {
  it('groups results by record type', async () => {
    const otherBook = buildBook({ title: 'Tides' });
    const groups = await searchRecords(
      [
        buildQuote({ bookId, text: 'High tide' }),
        buildNote({ bookId, text: 'Low tide' }),
        buildCrossRef({ fromBookId: bookId, toBookId: otherBook.id, comment: 'Both on tides' }),
        otherBook,
      ],
      'tid',
    );
    expect(groups.map((group) => group.type)).toEqual(['book', 'crossRef', 'note', 'quote']);
  });

  it('requires every term, in any order', async () => {
    const groups = await searchRecords(buildQuotes(['moon and tide', 'only tide']), 'tide moon');
    expect(listExcerpts(groups)).toEqual(['moon and tide']);
  });

  it('finds a book by an author typed without accents', async () => {
    const groups = await searchRecords(
      [buildBook({ title: 'Fjord', authors: ['Søren'] })],
      'SOREN',
    );
    expect(listExcerpts(groups)).toEqual(['Fjord']);
  });

  it('finds a book by its hyphenated ISBN-10', async () => {
    const numberedBook = buildBook({ title: 'Fjord', isbn13: '9780000009135' });
    expect(listExcerpts(await searchRecords([numberedBook], '0-00-000913-x'))).toEqual(['Fjord']);
  });

  it('stops matching text that was edited out', async () => {
    const note = buildNote({ bookId, text: 'tide' });
    const database = await createSeededDatabase([book, note]);
    await seedRecords(database, [{ ...note, text: 'moon' }]);
    expect(await searchLibrary(database, 'tide')).toEqual([]);
  });

  it('leaves out a deleted book and its quotes', async () => {
    const database = await createSeededDatabase([book, ...buildQuotes(['salt'])]);
    await database.runTransaction((transaction) => deleteBooks(transaction, [bookId]));
    expect(await searchLibrary(database, 'salt')).toEqual([]);
  });

  it('leaves out a note whose book has not arrived', async () => {
    expect(await searchRecords([buildNote({ bookId: 'absent', text: 'tide' })], 'tide')).toEqual(
      [],
    );
  });

  it('counts no quote whose book has not arrived, however many there are', async () => {
    const hiddenQuotes = Array.from({ length: 30 }, () =>
      buildQuote({ bookId: 'absent', text: 'tide' }),
    );
    const records = [...buildQuotes(['the tide was high']), ...hiddenQuotes];
    expect(await searchRecords(records, 'tide')).toMatchObject([
      { totalCount: 1, results: [{ excerpt: { text: 'the tide was high' } }] },
    ]);
  });

  it('leaves out a cross-reference whose other book has not arrived', async () => {
    const crossRef = buildCrossRef({ fromBookId: bookId, toBookId: 'absent', comment: 'tide' });
    expect(await searchRecords([crossRef], 'tide')).toEqual([]);
  });

  it('searches only the given book in searchBook', async () => {
    const otherBook = buildBook();
    const otherQuote = buildQuote({ bookId: otherBook.id, text: 'salt elsewhere' });
    const records = [book, otherBook, otherQuote, ...buildQuotes(['salt here'])];
    const groups = await searchBook(await createSeededDatabase(records), bookId, 'salt');
    expect(listExcerpts(groups)).toEqual(['salt here']);
  });

  it('resolves for any query', async () => {
    const database = await createSeededDatabase([
      { ...book, authors: ['Sea'] },
      ...buildQuotes(['sea and 书']),
    ]);
    await fc.assert(
      fc.asyncProperty(queryWithSyntax, async (query) => {
        await expect(searchLibrary(database, query)).resolves.toBeDefined();
      }),
    );
  });
});

describe('matched fields', () => {
  it.each([
    ['tag', buildBook({ tags: ['poetry', 'Exile'] }), 'Exile'],
    ['theme', buildBook({ tags: ['poetry'], themes: ['love', 'exile'] }), 'exile'],
    ['tag', buildNote({ bookId, tags: ['exile', 'sea'] }), 'exile'],
    ['comment', buildQuote({ bookId, comment: 'On exile' }), 'On exile'],
  ])('shows the matching %s (case %#)', async (kind, record, text) => {
    const [group] = await searchRecords([record], 'exil');
    expect(group?.results[0]?.matchedFields).toMatchObject([{ kind, content: { text } }]);
  });

  it('omits a comment and tags that do not match', async () => {
    const quote = buildQuote({ bookId, text: 'tide', comment: 'On exile', tags: ['sea'] });
    const [group] = await searchRecords([quote], 'tide');
    expect(group?.results[0]?.matchedFields).toEqual([]);
  });
});

describe('an author with other terms', () => {
  it('searches the books by that author', async () => {
    const otherBook = buildBook({ authors: ['Vera Ashdown'] });
    const otherQuote = buildQuote({ bookId: otherBook.id, text: 'tide elsewhere' });
    const records = [otherBook, otherQuote, ...buildQuotes(['tide here', 'moon'])];
    expect(listExcerpts(await searchRecords(records, 'harte tide'))).toEqual(['tide here']);
  });

  it('treats the name of a second author as an ordinary term', async () => {
    const records = [buildBook({ authors: ['Una Power'] }), ...buildQuotes(['on power'])];
    expect(listExcerpts(await searchRecords(records, 'harte power'))).toEqual(['on power']);
  });

  it('shows the matching author', async () => {
    const [group] = await searchRecords(buildQuotes(['tide']), 'tide imogen harte');
    expect(group?.results[0]?.matchedFields).toMatchObject([
      { kind: 'author', content: { text: 'Imogen Harte' } },
    ]);
  });

  it('prefers passages that contain every term', async () => {
    const groups = await searchRecords(buildQuotes(['Harte on the tide', 'tide']), 'harte tide');
    expect(listExcerpts(groups)).toEqual(['Harte on the tide']);
  });
});

describe('ranking', () => {
  it('puts a whole word before a longer word', async () => {
    const texts = ['a word on art today', 'an article'];
    expect(listExcerpts(await searchRecords(buildQuotes(texts), 'art'))).toEqual(texts);
  });

  it('puts adjacent terms before scattered ones', async () => {
    const texts = ['a fear of death here', 'death of all our fear'];
    expect(listExcerpts(await searchRecords(buildQuotes(texts), 'fear of death'))).toEqual(texts);
  });

  it('puts a title before an author, and an author before a tag', async () => {
    const books = [
      buildBook({ title: 'Winter', authors: ['Ash'], tags: ['sea'] }),
      buildBook({ title: 'Second', authors: ['Winter'], tags: ['sea'] }),
      buildBook({ title: 'Third', authors: ['Ash'], tags: ['winter'] }),
    ];
    expect(listExcerpts(await searchRecords(books, 'winter'))).toEqual([
      'Winter',
      'Second',
      'Third',
    ]);
  });

  it('puts the last added first past MAX_RANKED_MATCH_COUNT', async () => {
    const texts = [...createNumberedTexts(MAX_RANKED_MATCH_COUNT), 'a weak match for tides'];
    const groups = await searchRecords(buildQuotes(texts), 'tide');
    expect(listExcerpts(groups)[0]).toBe('a weak match for tides');
  });
});

describe('paging', () => {
  const texts = createNumberedTexts(30);

  it('counts every match but reads only the first of each group', async () => {
    const notes = texts.map((text) => buildNote({ bookId, text }));
    const groups = await searchRecords([...notes, ...buildQuotes(texts)], 'tide');
    expect(groups.map(({ totalCount, results }) => [totalCount, results.length])).toEqual([
      [30, PREVIEW_RESULT_COUNT],
      [30, LAST_GROUP_RESULT_COUNT],
    ]);
  });

  it('lists each match on exactly one page', async () => {
    const database = await createSeededDatabase([book, ...buildQuotes(texts)]);
    const query = createPassageMatchQuery({ type: 'quote' }, 'tide');
    const pages = await Promise.all(
      [0, 12, 24].map((offset) => listKeywordResults(database, query, { offset, limit: 12 })),
    );
    const excerpts = pages.flat().map((result) => result.excerpt.text);
    expect(excerpts.sort()).toEqual([...texts].sort());
  });
});
