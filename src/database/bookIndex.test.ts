import { assert, asyncProperty, string } from 'fast-check';

import { createInMemoryBookIndex } from '@test/fakes/seedBookIndex';

import { searchEditions } from './bookIndex';

const TITLES = [
  'Life Itself',
  'Italian Hours',
  'It',
  'Les Misérables',
  'The Waves',
  'The Waves: A Novel',
];

const bookIndex = createInMemoryBookIndex(
  TITLES.map((title, index) => ({
    isbn13: String(index),
    title,
    authors: ['Imogen Harte'],
    year: null,
    publisher: null,
    pages: null,
  })),
);

async function searchTitles(text: string) {
  return (await searchEditions(bookIndex, text, 3)).map((edition) => edition.title);
}

describe('searchEditions', () => {
  it('matches an unfinished word without its accents', async () => {
    expect(await searchTitles('les miser')).toEqual(['Les Misérables']);
  });

  it('ranks an exact title above a prefix, and a prefix above a later word', async () => {
    expect(await searchTitles('it')).toEqual(['It', 'Italian Hours', 'Life Itself']);
  });

  it('lists one edition of each work', async () => {
    expect(await searchTitles('waves')).toEqual(['The Waves']);
  });

  it('treats any input as text', () =>
    assert(
      asyncProperty(string(), async (text) => {
        expect(await searchTitles(`qqq "${text}`)).toEqual([]);
      }),
    ));
});
