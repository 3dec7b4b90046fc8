import { parseIsbn } from '@/domain/isbn';
import { DESCRIPTOR_KEYS } from '@/domain/recommendations/descriptors';

import { readSeedCatalog } from './readSeedCatalog';

const books = readSeedCatalog();

describe('readSeedCatalog', () => {
  it('reads at least 600 books', () => {
    expect(books.length).toBeGreaterThanOrEqual(600);
  });

  it('reads only valid ISBNs', () => {
    expect(books.filter(({ isbn13 }) => parseIsbn(isbn13) === null)).toEqual([]);
  });

  it('reads no ISBN twice', () => {
    expect(new Set(books.map(({ isbn13 }) => isbn13)).size).toBe(books.length);
  });

  it('splits co-authors', () => {
    const book = books.find(({ title }) => title === 'Good Omens');

    expect(book?.authors).toEqual(['Terry Pratchett', 'Neil Gaiman']);
  });

  it('has at least five books with a weight above 0.6 for every descriptor', () => {
    const uncoveredKeys = DESCRIPTOR_KEYS.filter(
      (key) => books.filter((book) => (book.descriptorWeights[key] ?? 0) > 0.6).length < 5,
    );

    expect(uncoveredKeys).toEqual([]);
  });
});
