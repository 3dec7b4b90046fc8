import { createAuthorSortKey, createTitleSortKey } from '@/domain/sortKeys';

import type { Transaction } from './Database';
import { readMetadata, writeMetadata } from './metadata';
import { selectRecords } from './readRecords';

const SORT_LOCALE_KEY = 'sortLocale';

/** Rebuilds the books' sort keys when the locale differs from the one that they were built for. */
export async function refreshSortKeys(transaction: Transaction): Promise<void> {
  const { locale } = transaction;
  if ((await readMetadata(transaction, SORT_LOCALE_KEY)) === locale) return;

  const books = await selectRecords(transaction, 'book', '');
  const sortKeys = books.map((book) => [
    book.id,
    createTitleSortKey(book.title, locale),
    createAuthorSortKey(book.authors, locale),
  ]);
  await transaction.run(
    `UPDATE books SET titleSortKey = entry.value ->> 1, authorSortKey = entry.value ->> 2
     FROM json_each(?) AS entry WHERE books.id = entry.value ->> 0`,
    [JSON.stringify(sortKeys)],
  );
  await writeMetadata(transaction, SORT_LOCALE_KEY, locale);
}
