import { selectRecords } from '@/database/readRecords';
import { storeRecords } from '@/database/writeRecords';
import type { Book } from '@/domain/records';
import { buildBook } from '@test/builders';
import { createInMemoryDatabase } from '@test/fakes/inMemoryDatabase';

import { updateBook } from './saveBookForm';

/** Saves `changes` from a form that opened before `storedChanges`. Returns every stored book. */
async function saveAfterChanges(
  storedChanges: Partial<Book>,
  changes: Partial<Book>,
  otherBooks: Book[] = [],
) {
  const openedBook = buildBook({ title: 'Opened', status: 'reading', year: 1931 });
  const storedBooks = [{ ...openedBook, ...storedChanges }, ...otherBooks];
  const database = await createInMemoryDatabase({ installId: 'device-a' });
  await database.runTransaction(async (transaction) => {
    await storeRecords(transaction, storedBooks, { isPending: false });
    await updateBook(transaction, { ...openedBook, coverPath: null }, changes);
  });
  return selectRecords(database, 'book', 'ORDER BY rowId');
}

describe('updateBook', () => {
  it('keeps a copy of a title that another device saved meanwhile', async () => {
    const books = await saveAfterChanges(
      { title: 'Theirs', updatedBy: 'device-b' },
      { title: 'Mine' },
    );

    expect(books).toMatchObject([
      { title: 'Mine' },
      { title: 'Theirs', deletionReason: 'conflict' },
    ]);
  });

  it('keeps no copy of a title that a lookup on this device filled in', async () => {
    const books = await saveAfterChanges({ title: 'Looked up' }, { title: 'Mine' });

    expect(books).toMatchObject([{ title: 'Mine' }]);
  });

  it('keeps no copy when another device changed a different field', async () => {
    const books = await saveAfterChanges(
      { tags: ['sea'], updatedBy: 'device-b' },
      { title: 'Mine' },
    );

    expect(books).toMatchObject([{ title: 'Mine', tags: ['sea'] }]);
  });

  it('changes the surviving book after a merge', async () => {
    const survivor = buildBook();

    const books = await saveAfterChanges(
      { deleted: true, deletionReason: 'merge', mergedIntoId: survivor.id },
      { rating: 4 },
      [survivor],
    );

    expect(books).toMatchObject([{ deleted: true }, { id: survivor.id, rating: 4 }]);
  });

  it('adds the book again after a purge', async () => {
    const books = await saveAfterChanges(
      { deleted: true, deletionReason: 'user', purged: true, title: '', year: null },
      { rating: 4 },
    );

    expect(books).toMatchObject([
      { purged: true },
      { deleted: false, title: 'Opened', year: 1931, rating: 4 },
    ]);
  });

  it('records the date when a book that was being read is finished', async () => {
    const books = await saveAfterChanges({}, { status: 'read' });

    expect(books).toMatchObject([{ finishedAt: expect.any(Number) }]);
  });
});
