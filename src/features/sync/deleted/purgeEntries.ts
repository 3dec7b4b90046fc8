import type { Transaction } from '@/database/Database';
import {
  listDeletedEntryKeys,
  listDeletedWithBooks,
  listMergedBooks,
  type RecordKey,
} from '@/database/deletedRecordRepository';
import { getRecords } from '@/database/readRecords';
import { saveRecords } from '@/database/writeRecords';
import { createMergeResolver } from '@/domain/bookMerge';
import { groupByKey } from '@/domain/collections';
import {
  createBookContent,
  createCrossRefContent,
  createNoteContent,
  createQuoteContent,
  createResearchLinkContent,
  markDeleted,
} from '@/domain/recordContent';
import type { LibraryRecord, RecordContent } from '@/domain/records';

import { formatRecordKey } from './deletedEntries';

/** Starts from a blank record, so that a field added later cannot survive a purge by oversight. */
function createBlankContent(record: LibraryRecord): RecordContent {
  const keys = { id: record.id, createdAt: record.createdAt };
  switch (record.type) {
    case 'book':
      return createBookContent({
        ...keys,
        title: '',
        source: record.source,
        mergedIntoId: record.mergedIntoId,
      });
    case 'note':
      return createNoteContent({ ...keys, bookId: record.bookId, text: '' });
    case 'quote':
      return createQuoteContent({
        ...keys,
        bookId: record.bookId,
        text: '',
        origin: record.origin,
      });
    case 'crossRef':
      return createCrossRefContent({
        ...keys,
        fromBookId: record.fromBookId,
        toBookId: record.toBookId,
      });
    case 'researchLink':
      return createResearchLinkContent({ ...keys, name: '', template: '', order: record.order });
  }
}

export function createPurgedTombstone(record: LibraryRecord): RecordContent {
  const tombstone = markDeleted(createBlankContent(record), record.deletionReason ?? 'user');
  return { ...tombstone, purged: true };
}

/** Lists the deleted books among `bookIds`, the books merged into them, and their contents. */
async function listBookEntryRecords(
  transaction: Transaction,
  bookIds: readonly string[],
): Promise<LibraryRecord[]> {
  const books = (await getRecords(transaction, 'book', bookIds)).filter((book) => book.deleted);
  const deletedIds = new Set(books.map(({ id }) => id));
  const mergedBooks = await listMergedBooks(transaction);
  const resolveBookId = createMergeResolver(mergedBooks);
  const duplicates = mergedBooks.filter(
    (book) => book.deletionReason === 'merge' && deletedIds.has(resolveBookId(book.id)),
  );
  return [...books, ...duplicates, ...(await listDeletedWithBooks(transaction, bookIds))];
}

/**
 * Delete forever. An entry that sync has restored since the reader chose it is skipped. Returns the
 * ids of the purged records.
 */
export async function purgeEntries(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<string[]> {
  const chosenKeys = new Set(keys.map(formatRecordKey));
  const listedKeys = (await listDeletedEntryKeys(transaction)).filter((key) =>
    chosenKeys.has(formatRecordKey(key)),
  );
  const purgedIds: string[] = [];
  for (const [type, group] of groupByKey(listedKeys, (key) => key.type)) {
    const ids = group.map(({ id }) => id);
    const records =
      type === 'book'
        ? await listBookEntryRecords(transaction, ids)
        : await getRecords(transaction, type, ids);
    await saveRecords(transaction, records.map(createPurgedTombstone), 'reader');
    for (const { id } of records) purgedIds.push(id);
  }
  return purgedIds;
}
