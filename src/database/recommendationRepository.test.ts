import type { Book } from '@/domain/records';
import { buildBook } from '@test/builders';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';

import { findEditionIds, listBooksToLabel } from './recommendationRepository';

const WORK = {
  isbn13: '9780142437247',
  title: 'Moby-Dick',
  authors: ['Herman Melville'],
  year: 1851,
};

describe('findEditionIds', () => {
  it.each<[string, Partial<Book>]>([
    ['the same ISBN', { title: '', authors: [], isbn13: WORK.isbn13 }],
    ['another ISBN', { isbn13: '9780000009135' }],
    ['a subtitle', { title: 'Moby-Dick; or, The Whale' }],
    ['other spacing', { title: 'Moby Dick' }],
    ['a leading article', { title: 'The Moby-Dick' }],
  ])('finds an edition with %s', async (_description, fields) => {
    const book = buildBook({ title: WORK.title, authors: WORK.authors, ...fields });

    expect(await findEditionIds(await createSeededDatabase([book]), [WORK])).toEqual([book.id]);
  });

  it.each<[string, Partial<Book>]>([
    ['another author', { authors: ['Imogen Harte'] }],
    ['a longer title', { title: 'Moby-Dick Returns' }],
    ['a tombstone', { deleted: true, deletionReason: 'user' }],
  ])('returns null for %s', async (_description, fields) => {
    const book = buildBook({ title: WORK.title, authors: WORK.authors, ...fields });

    expect(await findEditionIds(await createSeededDatabase([book]), [WORK])).toEqual([null]);
  });
});

describe('listBooksToLabel', () => {
  it('lists unlabelled books first, those that were read before the others', async () => {
    const database = await createSeededDatabase([
      buildBook({ title: 'Labelled', status: 'read', themes: ['exile'] }),
      buildBook({ title: 'Unread', status: 'want' }),
      buildBook({ title: 'Read', status: 'read' }),
    ]);

    const books = await listBooksToLabel(database, 3);

    expect(books.map(({ title }) => title)).toEqual(['Read', 'Unread', 'Labelled']);
  });
});
