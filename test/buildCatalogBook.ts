import { convertToIsbn13 } from '@/domain/isbn';

import type { CatalogBook, DescriptorWeights } from '../backend/CatalogBook';

let bookCount = 0;

/** Builds a book with an ISBN, title and author of its own. */
export function buildCatalogBook(
  descriptorWeights: DescriptorWeights,
  overrides: Partial<CatalogBook> = {},
): CatalogBook {
  bookCount += 1;
  return {
    isbn13: convertToIsbn13(String(100_000_000 + bookCount)),
    title: `Title ${bookCount}`,
    authors: [`Author ${bookCount}`],
    year: 2000,
    popularity: 0.5,
    descriptorWeights,
    ...overrides,
  };
}
