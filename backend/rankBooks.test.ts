import fc from 'fast-check';

import { DESCRIPTOR_KEYS, type DescriptorKey } from '@/domain/recommendations/descriptors';
import { buildCatalogBook } from '@test/buildCatalogBook';

import { buildCatalogIndex } from './buildCatalogIndex';
import type { CatalogBook, DescriptorWeights } from './CatalogBook';
import { rankBooks } from './rankBooks';
import { readSeedCatalog } from './readSeedCatalog';

function buildBooks(
  count: number,
  weights: DescriptorWeights,
  overrides: Partial<CatalogBook> = {},
) {
  return Array.from({ length: count }, () => buildCatalogBook(weights, overrides));
}

function rankTitles(catalog: CatalogBook[], weights: DescriptorWeights): string[] {
  const descriptors = Object.entries(weights).map(([key, weight]) => ({
    key: key as DescriptorKey,
    weight,
  }));
  return rankBooks(buildCatalogIndex(catalog), descriptors).map(({ book }) => book.title);
}

describe('rankBooks', () => {
  it('ranks a rare descriptor above a common one of equal weight', () => {
    const catalog = [
      ...buildBooks(20, { fantasy: 1 }),
      buildCatalogBook({ sea: 1 }, { title: 'Rare' }),
    ];

    expect(rankTitles(catalog, { fantasy: 1, sea: 1 })[0]).toBe('Rare');
  });

  it('ranks a book that joins two interests first', () => {
    const catalog = [
      ...buildBooks(5, { sea: 1 }),
      ...buildBooks(5, { war: 1 }),
      buildCatalogBook({ sea: 0.8, war: 0.8 }, { title: 'Both' }),
    ];

    expect(rankTitles(catalog, { sea: 1, war: 1 })[0]).toBe('Both');
  });

  it('gives separate interests results in proportion to their weights', () => {
    const catalog = [
      ...buildBooks(50, { fantasy: 1 }),
      ...buildBooks(50, { food: 1 }, { title: 'Food' }),
    ];

    const titles = rankTitles(catalog, { fantasy: 3, food: 1 });

    expect(titles.slice(0, 8).filter((title) => title === 'Food')).toHaveLength(2);
  });

  it('orders equal matches by popularity', () => {
    const catalog = [
      buildCatalogBook({ sea: 1 }, { title: 'Obscure', popularity: 0 }),
      buildCatalogBook({ sea: 1 }, { title: 'Popular', popularity: 1 }),
    ];

    expect(rankTitles(catalog, { sea: 1 })).toEqual(['Popular', 'Obscure']);
  });

  it('ranks an obscure strong match above a popular weak match', () => {
    const catalog = [
      buildCatalogBook({ sea: 0.6 }, { title: 'Popular', popularity: 1 }),
      buildCatalogBook({ sea: 1 }, { title: 'Obscure', popularity: 0 }),
    ];

    expect(rankTitles(catalog, { sea: 1 })).toEqual(['Obscure', 'Popular']);
  });

  it('returns at most two books of an author, however the name is punctuated', () => {
    const catalog = [['C. S. Reed'], ['C.S. Reed'], ['Ann Lowe', 'CS Reed']].map((authors) =>
      buildCatalogBook({ sea: 1 }, { authors }),
    );

    expect(rankTitles(catalog, { sea: 1 })).toHaveLength(2);
  });

  it('lists a second book of an author after the other authors', () => {
    const catalog = [
      ...buildBooks(2, { sea: 1 }, { title: 'Reed', authors: ['C. S. Reed'] }),
      buildCatalogBook({ sea: 0.5 }, { title: 'Other' }),
    ];

    expect(rankTitles(catalog, { sea: 1 })).toEqual(['Reed', 'Other', 'Reed']);
  });

  it('omits a later volume of a series', () => {
    const catalog = [
      buildCatalogBook({ sea: 1 }, { title: 'First' }),
      buildCatalogBook({ sea: 1 }, { title: 'Second', isLaterVolume: true }),
    ];

    expect(rankTitles(catalog, { sea: 1 })).toEqual(['First']);
  });

  it('demotes a book for children when that audience is not requested', () => {
    const catalog = [
      buildCatalogBook({ animals: 1, childrens: 1 }, { title: 'Children' }),
      buildCatalogBook({ animals: 0.7 }, { title: 'Adults' }),
    ];

    expect(rankTitles(catalog, { animals: 1 })).toEqual(['Adults', 'Children']);
  });

  it('prefers non-fiction on a shared subject when the other interests are non-fiction', () => {
    const catalog = [
      ...buildBooks(2, { economics: 1, 'non-fiction': 1 }),
      buildCatalogBook({ war: 1, fiction: 1 }, { title: 'Novel' }),
      buildCatalogBook({ war: 1, 'non-fiction': 1 }, { title: 'History' }),
    ];

    const titles = rankTitles(catalog, { economics: 1, war: 1 });

    expect(titles.indexOf('History')).toBeLessThan(titles.indexOf('Novel'));
  });

  it('returns at most 40 books', () => {
    expect(rankTitles(buildBooks(45, { sea: 1 }), { sea: 1 })).toHaveLength(40);
  });

  it('returns no book when none has a requested descriptor', () => {
    expect(rankTitles(buildBooks(3, { sea: 1 }), { war: 1 })).toEqual([]);
  });

  it('returns distinct seed books for any valid request', () => {
    const index = buildCatalogIndex(readSeedCatalog());
    const descriptor = fc.record({
      key: fc.constantFrom(...DESCRIPTOR_KEYS),
      weight: fc.double({ min: Number.MIN_VALUE, max: Number.MAX_VALUE, noNaN: true }),
    });

    fc.assert(
      fc.property(fc.array(descriptor, { minLength: 1, maxLength: 12 }), (descriptors) => {
        const isbns = rankBooks(index, descriptors).map(({ book }) => book.isbn13);
        return isbns.length > 0 && new Set(isbns).size === isbns.length;
      }),
    );
  });
});
