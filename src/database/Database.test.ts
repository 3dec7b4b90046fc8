import { createInMemoryDatabase } from '@test/fakes/inMemoryDatabase';

import type { Transaction } from './Database';
import { readMetadata, writeMetadata } from './metadata';

async function writeThenFail(transaction: Transaction) {
  await writeMetadata(transaction, 'failed', 'value');
  transaction.markChanged('library');
  throw new Error('disk is full');
}

it('rolls back a transaction whose work rejects', async () => {
  const database = await createInMemoryDatabase();

  await expect(database.runTransaction(writeThenFail)).rejects.toThrow('disk is full');

  expect(await readMetadata(database, 'failed')).toBeNull();
});

it('keeps a write that was requested during a transaction that rolls back', async () => {
  const database = await createInMemoryDatabase();

  await Promise.allSettled([
    database.runTransaction(writeThenFail),
    database.runTransaction((transaction) => writeMetadata(transaction, 'other', 'value')),
  ]);

  expect(await readMetadata(database, 'other')).toBe('value');
});

it('notifies a subscriber of the topics of a commit', async () => {
  const database = await createInMemoryDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.runTransaction(async (transaction) => transaction.markChanged('library'));

  expect(listener.mock.calls).toEqual([[new Set(['library'])]]);
});

it('notifies no subscriber of a rollback', async () => {
  const database = await createInMemoryDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await Promise.allSettled([database.runTransaction(writeThenFail)]);

  expect(listener).not.toHaveBeenCalled();
});
