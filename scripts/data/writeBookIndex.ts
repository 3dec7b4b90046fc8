import type BetterSqlite3 from 'better-sqlite3';

import { BOOK_INDEX_SCHEMA, type Edition } from '@/database/bookIndex';
import { createWorkKey } from '@/domain/recommendations/workKeys';
import { normalizeSearchText } from '@/domain/searchText';

import { readSeedCatalog } from '../../backend/readSeedCatalog';

/** The most widely read come first. */
export function readSeedEditions(catalogPath?: string): Edition[] {
  return readSeedCatalog(catalogPath)
    .sort((first, second) => second.popularity - first.popularity)
    .map(({ isbn13, title, authors, year }) => ({
      isbn13,
      title,
      authors,
      year,
      publisher: null,
      pages: null,
    }));
}

/**
 * Fills the empty database of `connection`. Titles are suggested in the order of `editions`, and a
 * repeated ISBN contributes only its publisher and page count.
 */
export function writeBookIndex(
  connection: BetterSqlite3.Database,
  editions: readonly Edition[],
  metadata: Record<string, string> = {},
): void {
  connection.exec(BOOK_INDEX_SCHEMA);
  const insertEdition = connection.prepare(
    `INSERT INTO editions VALUES (@isbn13, @title, @authors, @year, @publisher, @pages)
     ON CONFLICT DO UPDATE SET publisher = excluded.publisher, pages = excluded.pages`,
  );
  const insertTitle = connection.prepare('INSERT INTO titles VALUES (?, ?)');
  const insertMetadata = connection.prepare('INSERT INTO metadata VALUES (?, ?)');
  const writtenIsbns = new Set<string>();
  const writtenWorkKeys = new Set<string>();

  connection.transaction(() => {
    for (const edition of editions) {
      insertEdition.run({ ...edition, authors: JSON.stringify(edition.authors) });

      const workKey = createWorkKey(edition);
      if (!writtenIsbns.has(edition.isbn13) && !writtenWorkKeys.has(workKey)) {
        insertTitle.run(normalizeSearchText(edition.title), edition.isbn13);
      }
      writtenIsbns.add(edition.isbn13);
      writtenWorkKeys.add(workKey);
    }
    for (const entry of Object.entries(metadata)) insertMetadata.run(entry);
  })();
  connection.exec("INSERT INTO titles (titles) VALUES ('optimize'); VACUUM");
}
