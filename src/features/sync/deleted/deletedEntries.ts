import {
  countDeletedWithBook,
  getCoverPath,
  listDeletedEntryKeys,
  type RecordKey,
} from '@/database/deletedRecordRepository';
import { getRecord, getRecords } from '@/database/readRecords';
import type { PageRange } from '@/database/sql';
import { listReferencedBookIds } from '@/domain/recordContent';
import type { Book, LibraryRecord } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

/** A deleted book, or one in the library whose contents are still deleted. */
export interface BookEntry {
  kind: 'book';
  record: Book;
  /** For a conflict copy, the book as it is now. */
  currentBook: Book | null;
  coverPath: string | null;
  noteCount: number;
  quoteCount: number;
}

/** Any other record that is deleted, or whose book is. */
export interface TextEntry {
  kind: 'text';
  record: Exclude<LibraryRecord, Book>;
  /** The books that `record` refers to, tombstones included. */
  books: Book[];
}

export type DeletedEntry = BookEntry | TextEntry;

export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

async function createEntry(reader: SqlReader, record: LibraryRecord): Promise<DeletedEntry> {
  if (record.type !== 'book') {
    return {
      kind: 'text',
      record,
      books: await getRecords(reader, 'book', listReferencedBookIds(record)),
    };
  }
  const currentBook =
    record.mergedIntoId === null ? null : await getRecord(reader, 'book', record.mergedIntoId);
  // No cover is fetched for a conflict copy, so it shows that of its book unless it has its own.
  const coverOwner = currentBook && record.coverSource === 'auto' ? currentBook : record;
  return {
    kind: 'book',
    record,
    currentBook,
    coverPath: await getCoverPath(reader, coverOwner.id),
    noteCount: await countDeletedWithBook(reader, 'note', record.id),
    quoteCount: await countDeletedWithBook(reader, 'quote', record.id),
  };
}

export async function listDeletedEntries(
  reader: SqlReader,
  page?: PageRange,
): Promise<DeletedEntry[]> {
  const entries: DeletedEntry[] = [];
  for (const { type, id } of await listDeletedEntryKeys(reader, page)) {
    const record = await getRecord(reader, type, id);
    if (record) entries.push(await createEntry(reader, record));
  }
  return entries;
}
