import { listMergedBooks } from '@/database/deletedRecordRepository';
import { listImportedFieldsOfBooks } from '@/database/importRepository';
import { scanRecords } from '@/database/readRecords';
import type { ImportableFields } from '@/domain/importJob';
import { mapBatches, processItems, type LongTask } from '@/domain/longTask';
import { createBookContent, markRestored } from '@/domain/recordContent';
import type { Annotation, Book } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import { isEditedByReader } from '../recordStates';
import { applyFields, findNewFields } from './bookFields';
import { createBookMatcher } from './bookMatcher';
import type { FileBook, ImportFile } from './importIds';
import type { MatchedBook, PlanOptions } from './ImportPlan';

type Fields = Partial<ImportableFields>;
type BookChange = Pick<MatchedBook, 'content' | 'newFields'>;

const NO_CHANGE: BookChange = { content: null, newFields: {} };

function createBook({ details }: FileBook, id: string, now: number): BookChange {
  const createdAt = details.createdAt ?? now;
  const emptyBook = createBookContent({ id, createdAt, title: details.title, source: 'import' });
  const newFields = findNewFields(emptyBook, details, []);
  return { content: applyFields(emptyBook, newFields), newFields };
}

function findFieldsToFill(book: Book, { id, details }: FileBook, earlierFields: Fields[]): Fields {
  // Another device imported this entry, so an empty field may be one that the reader cleared.
  const isImportedElsewhere = book.id === id && earlierFields.length === 0;
  if (isImportedElsewhere && isEditedByReader(book)) return {};

  // "want" counts as empty only where an import set it for lack of a status.
  const hasDefaultStatus = earlierFields.length > 0 && !isEditedByReader(book);
  return findNewFields(
    book,
    hasDefaultStatus ? details : { ...details, status: null },
    earlierFields,
  );
}

/** Decides for each book of `file` whether it is new, and what it adds to a stored one. */
export async function matchBooks(
  reader: SqlReader,
  file: ImportFile,
  annotationsById: ReadonlyMap<string, Annotation>,
  { restoredBookIds = [], now = Date.now() }: PlanOptions,
  task: LongTask,
): Promise<MatchedBook[]> {
  const matcher = createBookMatcher(await listMergedBooks(reader), annotationsById, {
    ignoresSubtitles: file.source === 'clippings',
  });
  const fieldsByBookId = new Map<string, Fields[]>();

  function addFields(bookId: string, fields: Fields): void {
    fieldsByBookId.set(bookId, [...(fieldsByBookId.get(bookId) ?? []), fields]);
  }

  function fillBook(book: Book, fileBook: FileBook): BookChange {
    const newFields = findFieldsToFill(book, fileBook, fieldsByBookId.get(book.id) ?? []);
    if (Object.keys(newFields).length === 0) return NO_CHANGE;
    // Later rows must see the change: a book that gains an ISBN no longer matches another edition.
    const filledBook = applyFields(book, newFields);
    matcher.setBook(filledBook);
    addFields(book.id, newFields);
    return { content: markRestored(filledBook), newFields };
  }

  function matchBook(fileBook: FileBook): MatchedBook {
    const book = matcher.findStoredBook(fileBook);
    const match = { fileBook, bookId: book?.id ?? fileBook.id };
    if (!book) return { ...match, outcome: 'new', ...createBook(fileBook, fileBook.id, now) };
    if (!book.deleted) return { ...match, outcome: 'duplicate', ...fillBook(book, fileBook) };
    if (!restoredBookIds.includes(book.id)) return { ...match, outcome: 'deleted', ...NO_CHANGE };
    const change = book.purged ? createBook(fileBook, book.id, now) : fillBook(book, fileBook);
    return { ...match, outcome: 'restored', ...change };
  }

  await scanRecords(reader, 'book', async (books) => {
    await processItems(books, task, matcher.setBook);
    const bookIds = books.map(({ id }) => id);
    for (const { bookId, fields } of await listImportedFieldsOfBooks(reader, bookIds)) {
      addFields(bookId, fields);
    }
  });
  return mapBatches(file.books, task, (batch) => batch.map(matchBook));
}
