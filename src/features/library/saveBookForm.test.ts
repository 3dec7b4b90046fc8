import { selectRecords } from '@/database/readRecords';
import { storeRecords } from '@/database/writeRecords';
import type { Book } from '@/domain/records';
import { buildBook } from '@test/builders';
import { createInMemoryDatabase } from '@test/fakes/inMemoryDatabase';

import { updateBook } from './saveBookForm';

/** Saves `changes` from a form that opened before `storedChanges`. Returns every stored book. */
async function saveAfterChanges(storedChanges: Partial<Book>, changes: Partial<Book>) {
  const openedBook = buildBook({ status: 'reading' });
  const database = await createInMemoryDatabase({ installId: 'device-a' });
  await database.runTransaction(async (transaction) => {
    await storeRecords(transaction, [{ ...openedBook, ...storedChanges }], { isPending: false });
    await updateBook(transaction, openedBook, changes);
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

  it('records the date when a book that was being read is finished', async () => {
    const books = await saveAfterChanges({}, { status: 'read' });

    expect(books).toMatchObject([{ finishedAt: expect.any(Number) }]);
  });
});
