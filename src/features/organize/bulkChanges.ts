import type { Transaction } from '@/database/Database';
import { getRecords } from '@/database/readRecords';
import { createReaderChange, type RecordChange } from '@/database/undoableChanges';
import { normalizeLabels } from '@/domain/labels';
import type { Book, ReadingStatus } from '@/domain/records';
import { createStatusChange } from '@/features/library/statusChange';

async function listLiveBooks(
  transaction: Transaction,
  bookIds: readonly string[],
): Promise<Book[]> {
  return (await getRecords(transaction, 'book', bookIds)).filter((book) => !book.deleted);
}

export async function planStatusChanges(
  transaction: Transaction,
  bookIds: readonly string[],
  status: ReadingStatus,
): Promise<RecordChange[]> {
  return (await listLiveBooks(transaction, bookIds))
    .filter((book) => book.status !== status)
    .map((book) =>
      createReaderChange(book, createStatusChange(book, status, transaction.getNow())),
    );
}

export async function planLabelAdditions(
  transaction: Transaction,
  bookIds: readonly string[],
  { tags, themes }: Pick<Book, 'tags' | 'themes'>,
): Promise<RecordChange[]> {
  return (await listLiveBooks(transaction, bookIds)).flatMap((book) => {
    const labels = {
      tags: normalizeLabels([...book.tags, ...tags]),
      themes: normalizeLabels([...book.themes, ...themes]),
    };
    // A needless write would win against a real edit on another device.
    const isChanged =
      labels.tags.length > normalizeLabels(book.tags).length ||
      labels.themes.length > normalizeLabels(book.themes).length;
    return isChanged ? [createReaderChange(book, labels)] : [];
  });
}
