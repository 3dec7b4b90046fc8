import { findDuplicateInLibrary } from '@/database/bookRepository';
import type { Transaction } from '@/database/Database';
import { listQuoteTexts } from '@/database/sharingRepository';
import { createRecordKeys, saveRecords } from '@/database/writeRecords';
import { parseIsbn } from '@/domain/isbn';
import { createQuoteContent } from '@/domain/recordContent';
import type { BookSummary } from '@/domain/records';
import { collapseWhitespace } from '@/domain/text';
import { addBook } from '@/features/library/saveBookForm';
import type { SqlReader } from '@/services/SqlDatabase';

import type { SharedItem, SharedQuote } from './link/sharedItem';
import { ELLIPSIS } from './link/truncateText';

/** The parts of a shared item that the library already has. */
export interface LibraryMatch {
  book: BookSummary | null;
  quoteId: string | null;
}

/** A truncated quote also matches the full text that it was cut from. */
async function findQuoteId(
  reader: SqlReader,
  bookId: string,
  quote: SharedQuote,
): Promise<string | null> {
  const sharedText = collapseWhitespace(quote.text);
  const prefix = quote.isTruncated ? sharedText.slice(0, -ELLIPSIS.length) : '';
  const match = (await listQuoteTexts(reader, bookId)).find(({ text }) => {
    const storedText = collapseWhitespace(text);
    return prefix === '' ? storedText === sharedText : storedText.startsWith(prefix);
  });
  return match?.id ?? null;
}

export async function findLibraryMatch(reader: SqlReader, item: SharedItem): Promise<LibraryMatch> {
  const book = await findDuplicateInLibrary(reader, item.book);
  const quoteId = book && item.quote ? await findQuoteId(reader, book.id, item.quote) : null;
  return { book, quoteId };
}

/** Adds the book and the quote of `item`, each only if the library lacks it. */
export async function saveSharedItem(transaction: Transaction, item: SharedItem): Promise<void> {
  const match = await findLibraryMatch(transaction, item);
  const isbns = parseIsbn(item.book.isbn13 ?? '');
  const bookId =
    match.book?.id ?? (await addBook(transaction, { ...item.book, ...isbns, source: 'share' }));
  if (item.quote === null || match.quoteId !== null) return;

  const { text, location } = item.quote;
  const keys = createRecordKeys(transaction);
  const quote = createQuoteContent({ ...keys, bookId, text, location, origin: 'share' });
  await saveRecords(transaction, [quote], 'reader');
}
