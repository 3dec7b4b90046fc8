import { buildBook, buildCrossRef, buildNote, buildQuote } from '@test/builders';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';

import { deleteBooks, restoreBooks } from './bookDeletion';
import { getRecord } from './readRecords';

const book = buildBook();
const otherBook = buildBook();
const crossRef = buildCrossRef({ fromBookId: otherBook.id, toBookId: book.id });
const dependents = [buildNote({ bookId: book.id }), buildQuote({ bookId: book.id }), crossRef];
const deletedNote = buildNote({ bookId: book.id, deleted: true, deletionReason: 'user' });

async function createDatabaseAfterDeleting(bookIds: string[]) {
  const database = await createSeededDatabase([book, otherBook, deletedNote, ...dependents]);
  await database.runTransaction((transaction) => deleteBooks(transaction, bookIds));
  return database;
}

it.each(dependents)("deletes a book's $type with it", async ({ type, id }) => {
  const database = await createDatabaseAfterDeleting([book.id]);

  expect(await getRecord(database, type, id)).toMatchObject({
    deleted: true,
    deletionReason: 'cascade',
  });
});

it.each(dependents)("restores a book's $type with it", async ({ type, id }) => {
  const database = await createDatabaseAfterDeleting([book.id]);

  await database.runTransaction((transaction) => restoreBooks(transaction, [book.id]));

  expect(await getRecord(database, type, id)).toMatchObject({ deleted: false });
});

it('does not restore a note that was deleted before its book', async () => {
  const database = await createDatabaseAfterDeleting([book.id]);

  await database.runTransaction((transaction) => restoreBooks(transaction, [book.id]));

  expect(await getRecord(database, 'note', deletedNote.id)).toMatchObject({ deleted: true });
});

it('does not restore a cross-reference whose other book is still deleted', async () => {
  const database = await createDatabaseAfterDeleting([book.id, otherBook.id]);

  await database.runTransaction((transaction) => restoreBooks(transaction, [book.id]));

  expect(await getRecord(database, 'crossRef', crossRef.id)).toMatchObject({ deleted: true });
});

it('omits a book that was deleted already from the ids that Undo restores', async () => {
  const database = await createDatabaseAfterDeleting([otherBook.id]);

  const deletedIds = await database.runTransaction((transaction) =>
    deleteBooks(transaction, [book.id, otherBook.id]),
  );

  expect(deletedIds).toEqual([book.id]);
});
