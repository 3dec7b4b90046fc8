import { mergeBookFields } from '@/domain/bookMerge';
import {
  formatAuthors,
  formatBookTitle,
  formatCount,
  formatDate,
  formatList,
  formatRecordCounts,
  formatYear,
  joinDetails,
  STATUS_NAMES,
} from '@/domain/formatting';
import { formatLocation } from '@/domain/locations';
import type { Book, DeletionReason, LibraryRecord } from '@/domain/records';

import type { BookEntry, DeletedEntry, TextEntry } from './deletedEntries';
import { RECOVERY_BOOK_TITLE } from './restoreEntry';

const TYPE_NOUNS = {
  note: 'Note',
  quote: 'Quote',
  crossRef: 'Cross-reference',
  researchLink: 'Research link',
};

const REASONS: Record<Exclude<DeletionReason, 'user'>, string> = {
  cascade: 'Deleted with its book',
  importUndo: 'Import undone',
  merge: 'Duplicate',
  conflict: 'Replaced by a later change',
};

export interface EntryDescription {
  noun: string;
  /** Why the entry is in Recently deleted. */
  reason: string;
  /** The title of a book, or the text of anything else. */
  text: string;
  details: string;
  /** What Restore does, when that is more than bringing the entry back. */
  restoreHint: string | null;
  /** Completes "… will be removed". */
  purgeSubject: string;
}

function formatReason({ deletionReason, updatedAt }: LibraryRecord): string {
  if (deletionReason === null) return 'Its book was deleted';
  return deletionReason === 'user' ? `Deleted ${formatDate(updatedAt)}` : REASONS[deletionReason];
}

function listBookDetails(book: Book): string[] {
  const details = [
    formatAuthors(book.authors),
    STATUS_NAMES[book.status],
    book.rating !== null && formatCount(book.rating, 'star'),
    book.finishedAt !== null && `Finished ${formatDate(book.finishedAt)}`,
    book.publisher,
    book.year !== null && formatYear(book.year),
    book.pages !== null && formatCount(book.pages, 'page'),
    book.isbn13 !== null && `ISBN ${book.isbn13}`,
    ...book.tags,
    ...book.themes,
  ];
  return details.filter((detail) => typeof detail === 'string');
}

/** Names only what restoring `copy` would change on `currentBook`. */
function formatDisplacedDetails(copy: Book, currentBook: Book | null): string {
  if (!currentBook) return joinDetails(listBookDetails(copy));
  const restoredBook = mergeBookFields(copy, currentBook);
  const currentDetails = listBookDetails(currentBook);
  return joinDetails([
    restoredBook.title !== currentBook.title && 'This title',
    restoredBook.coverUri !== currentBook.coverUri && copy.coverSource === 'user' && 'This cover',
    ...listBookDetails(restoredBook).filter((detail) => !currentDetails.includes(detail)),
  ]);
}

function describeBookEntry(entry: BookEntry): EntryDescription {
  const { record: book } = entry;
  const text = formatBookTitle(book);
  const contents = formatRecordCounts({ note: entry.noteCount, quote: entry.quoteCount });

  if (!book.deleted) {
    return {
      noun: 'Notes and quotes',
      reason: 'Deleted with their book',
      text,
      details: contents,
      restoreHint: 'The book was kept because it was edited on another device.',
      purgeSubject: contents,
    };
  }
  if (book.deletionReason === 'conflict') {
    return {
      noun: 'Book details',
      reason: formatReason(book),
      text,
      details: formatDisplacedDetails(book, entry.currentBook),
      restoreHint:
        'Restoring puts these details back on the book. Any that they replace are kept here.',
      purgeSubject: 'These details',
    };
  }
  return {
    noun: 'Book',
    reason: formatReason(book),
    text,
    details: [formatAuthors(book.authors), contents].filter(Boolean).join('\n'),
    restoreHint: contents ? `Restoring also brings back ${contents}.` : null,
    purgeSubject: contents ? `This book, with ${contents},` : 'This book',
  };
}

function formatTextRestoreHint({ record, books }: TextEntry): string | null {
  if (books.some((book) => book.purged)) {
    return `Its book was deleted forever, so restoring puts it in “${RECOVERY_BOOK_TITLE}”.`;
  }
  if (books.some((book) => book.deleted && book.mergedIntoId === null)) {
    return 'Restoring also brings back its book.';
  }
  return record.deletionReason === 'conflict' ? 'Restoring keeps both versions.' : null;
}

function getEntryText({ record }: TextEntry): string {
  if (record.type === 'researchLink') return record.name;
  return record.type === 'crossRef' ? (record.comment ?? '') : record.text;
}

function formatTextDetails({ record, books }: TextEntry): string {
  if (record.type === 'researchLink') return record.template;
  const titles = formatList(books.filter((book) => !book.purged).map(formatBookTitle));
  if (record.type === 'crossRef') return titles;
  return joinDetails([
    titles,
    record.location && formatLocation(record.location),
    record.tags.join(', '),
  ]);
}

function describeTextEntry(entry: TextEntry): EntryDescription {
  const { record } = entry;
  const noun = TYPE_NOUNS[record.type];
  return {
    noun,
    reason: formatReason(record),
    text: getEntryText(entry),
    details: formatTextDetails(entry),
    restoreHint: formatTextRestoreHint(entry),
    purgeSubject: `This ${noun.toLowerCase()}`,
  };
}

export function describeEntry(entry: DeletedEntry): EntryDescription {
  return entry.kind === 'book' ? describeBookEntry(entry) : describeTextEntry(entry);
}
