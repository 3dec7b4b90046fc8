import { deleteBooks } from '@/database/bookDeletion';
import type { Database } from '@/database/Database';
import { getRecord, selectRecords } from '@/database/readRecords';
import { markDeleted } from '@/domain/recordContent';
import type { Quote } from '@/domain/records';
import { buildBook, buildQuote } from '@test/builders';
import { createSeededDatabase, seedRecords } from '@test/fakes/inMemoryDatabase';

import { createAnnotationDraft, type AnnotationInput } from './annotationDraft';
import { saveAnnotation } from './saveAnnotation';

const book = buildBook();
const quote = buildQuote({ bookId: book.id, text: 'Original' });
let database: Database;

beforeEach(async () => {
  database = await createSeededDatabase([book, quote]);
});

/** Saves `changes` from an editor that was opened on `openedQuote`, or on a new quote. */
function saveChanges(changes: Partial<AnnotationInput>, openedQuote: Quote | null = quote) {
  const { initialInput } = createAnnotationDraft(openedQuote);
  const target = { type: 'quote', bookId: book.id, annotationId: openedQuote?.id } as const;
  const draft = { initialInput, input: { ...initialInput, ...changes } };
  return database.runTransaction((transaction) =>
    saveAnnotation(transaction, target, draft, { ...book, coverPath: null }),
  );
}

function listLiveQuotes() {
  return selectRecords(database, 'quote', 'WHERE NOT deleted');
}

function listConflictCopies() {
  return selectRecords(database, 'quote', "WHERE deletionReason = 'conflict'");
}

it('writes no version when nothing changed', async () => {
  const quotesBefore = await listLiveQuotes();
  await saveChanges({ text: 'Original ' });
  expect(await listLiveQuotes()).toEqual(quotesBefore);
});

it('makes no conflict copy for an ordinary edit', async () => {
  await saveChanges({ text: 'Local' });
  expect(await listConflictCopies()).toEqual([]);
});

describe('after a remote edit', () => {
  it('keeps the remote change to another field', async () => {
    await seedRecords(database, [{ ...quote, text: 'Remote' }]);
    await saveChanges({ location: '12' });
    expect(await listLiveQuotes()).toMatchObject([{ text: 'Remote', location: '12' }]);
  });

  it('replaces the remote text', async () => {
    await seedRecords(database, [{ ...quote, text: 'Remote' }]);
    await saveChanges({ text: 'Local' });
    expect(await listLiveQuotes()).toMatchObject([{ id: quote.id, text: 'Local' }]);
  });

  it.each(['text', 'comment', 'location'])(
    'keeps the replaced %s in a conflict copy',
    async (field) => {
      await seedRecords(database, [{ ...quote, [field]: 'Remote' }]);
      await saveChanges({ [field]: 'Local' });
      expect(await listConflictCopies()).toMatchObject([{ [field]: 'Remote', deleted: true }]);
    },
  );

  it('makes no conflict copy when both sides wrote the same text', async () => {
    await seedRecords(database, [{ ...quote, text: 'Corrected' }]);
    await saveChanges({ text: 'Corrected' });
    expect(await listConflictCopies()).toEqual([]);
  });
});

describe('after a remote deletion', () => {
  it('restores the quote with the edit', async () => {
    await seedRecords(database, [markDeleted(quote, 'user')]);
    await saveChanges({ text: 'Local' });
    expect(await listLiveQuotes()).toMatchObject([{ id: quote.id, text: 'Local' }]);
  });

  it('restores the quote when it is saved unchanged', async () => {
    await seedRecords(database, [markDeleted(quote, 'user')]);
    await saveChanges({});
    expect(await listLiveQuotes()).toMatchObject([{ id: quote.id }]);
  });

  it('creates a new quote when the old one was purged', async () => {
    await seedRecords(database, [{ ...markDeleted(quote, 'user'), text: '', purged: true }]);
    await saveChanges({ location: '12' });
    expect(await listLiveQuotes()).toMatchObject([{ text: 'Original', location: '12' }]);
  });

  it('restores the book', async () => {
    await database.runTransaction((transaction) => deleteBooks(transaction, [book.id]));
    await saveChanges({ text: 'Local' });
    expect(await getRecord(database, 'book', book.id)).toMatchObject({ deleted: false });
  });

  it('adds the book again when it was purged', async () => {
    await seedRecords(database, [{ ...markDeleted(book, 'user'), title: '', purged: true }]);
    await saveChanges({ text: 'Local' }, null);
    const [liveBook] = await selectRecords(database, 'book', 'WHERE NOT deleted AND title = ?', [
      book.title,
    ]);
    expect(await listLiveQuotes()).toContainEqual(
      expect.objectContaining({ text: 'Local', bookId: liveBook?.id }),
    );
  });
});

it('follows a book that was merged into another', async () => {
  const keptBook = buildBook();
  await seedRecords(database, [
    keptBook,
    { ...markDeleted(book, 'merge'), mergedIntoId: keptBook.id },
  ]);
  await saveChanges({ text: 'Local' }, null);
  expect(await listLiveQuotes()).toContainEqual(
    expect.objectContaining({ text: 'Local', bookId: keptBook.id }),
  );
});
