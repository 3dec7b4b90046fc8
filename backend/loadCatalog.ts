import { createWorkKey } from '@/domain/recommendations/workKeys';

import type { CatalogBook } from './CatalogBook';
import { readSeedCatalog } from './readSeedCatalog';
import { readWorks } from './readWorks';

/** Returns the seed catalog, followed by the works in `bookDataDirectory` that it lacks. */
export function loadCatalog(bookDataDirectory: string | undefined): CatalogBook[] {
  const works = bookDataDirectory === undefined ? [] : readWorks(bookDataDirectory);
  const catalog: CatalogBook[] = [];
  const knownKeys = new Set<string>();
  for (const book of [...readSeedCatalog(), ...works]) {
    const workKey = createWorkKey(book);
    if (knownKeys.has(book.isbn13) || knownKeys.has(workKey)) continue;
    knownKeys.add(book.isbn13).add(workKey);
    catalog.push(book);
  }
  return catalog;
}
