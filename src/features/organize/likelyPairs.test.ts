import type { Book } from '@/domain/records';
import { buildBook } from '@test/builders';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';

import { listLikelyPairs } from './likelyPairs';

async function listPairsOf(first: Partial<Book>, second: Partial<Book>) {
  return listLikelyPairs(await createSeededDatabase([buildBook(first), buildBook(second)]));
}

it.each([
  ['two editions', { isbn13: '9780000000002' }, { isbn13: '9780000009135' }],
  [
    'one ISBN under two titles',
    { title: 'Salt', isbn13: '9780000000002' },
    { title: 'Sel', isbn13: '9780000000002' },
  ],
  ['a title with and without its subtitle', { title: 'Salt' }, { title: 'Salt: A History' }],
  ['a title with and without its article', { title: 'The Salt Road' }, { title: 'Salt Road' }],
  ['a title with and without its series', { title: 'Salt (Roads, #1)' }, { title: 'Salt' }],
  ['a book with and without its author', { authors: [] }, {}],
])('offers %s once', async (_description, first, second) => {
  expect(await listPairsOf(first, second)).toHaveLength(1);
});

it.each([
  ['different authors', { authors: ['Helena Voss'] }, {}],
  ['different subtitles', { title: 'Salt: Spring' }, { title: 'Salt: Winter' }],
  ['different volumes', { title: 'Salt (Roads, #1)' }, { title: 'Salt (Roads, #2)' }],
  ['a sequel with a longer title', { title: 'Salt' }, { title: 'Salt Rising' }],
  ['a deleted book', { deleted: true }, {}],
  [
    'two scans without titles',
    { title: '', isbn13: '9780000000002' },
    { title: '', isbn13: '9780000009135' },
  ],
])('does not offer %s', async (_description, first, second) => {
  expect(await listPairsOf(first, second)).toEqual([]);
});

it('orders pairs by title', async () => {
  const titles = ['Zenith', 'Zenith', 'Anchor', 'Anchor'];
  const books = titles.map((title, index) => buildBook({ id: `book-${index}`, title }));

  const pairs = await listLikelyPairs(await createSeededDatabase(books));

  expect(pairs.map(([book]) => book.title)).toEqual(['Anchor', 'Zenith']);
});
