import type { Book } from '@/domain/records';
import { buildBook } from '@test/builders';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';

import { getRecord } from './readRecords';
import { applyChanges, createReaderChange, revertChanges } from './undoableChanges';
import { editRecord } from './writeRecords';

async function revertStatusChangeAfter(laterEdit: Partial<Book>) {
  const book = buildBook({ status: 'want' });
  const changes = [createReaderChange(book, { status: 'read' })];
  const database = await createSeededDatabase([book]);
  await database.runTransaction(async (transaction) => {
    await applyChanges(transaction, changes);
    await editRecord(transaction, 'book', book.id, laterEdit);
    await revertChanges(transaction, changes);
  });
  return getRecord(database, 'book', book.id);
}

it('reverts the changed field and keeps a later edit of another', async () => {
  expect(await revertStatusChangeAfter({ rating: 5 })).toMatchObject({ status: 'want', rating: 5 });
});

it('keeps a later edit of the changed field', async () => {
  expect(await revertStatusChangeAfter({ status: 'abandoned' })).toMatchObject({
    status: 'abandoned',
  });
});
