import { listCoverTasks } from '@/database/lookupRepository';
import { selectRecords } from '@/database/readRecords';
import type { RecordContent } from '@/domain/records';
import { buildBook, buildQuote } from '@test/builders';
import { createInMemoryDatabase, seedRecords } from '@test/fakes/inMemoryDatabase';
import fixtures from '@test/fixtures/sharing/v1-links.json';

import { createSharedItem } from './link/createSharedItem';
import type { SharedItem } from './link/sharedItem';
import { saveSharedItem } from './saveSharedItem';

const { item } = fixtures.quote;

async function saveItems(items: SharedItem[], records: RecordContent[] = []) {
  const database = await createInMemoryDatabase();
  await seedRecords(database, records);
  for (const sharedItem of items) {
    await database.runTransaction((transaction) => saveSharedItem(transaction, sharedItem));
  }
  return {
    database,
    books: await selectRecords(database, 'book', 'WHERE deleted = 0'),
    quotes: await selectRecords(database, 'quote', 'WHERE deleted = 0'),
  };
}

it('creates the missing book of a quote', async () => {
  const { books, quotes } = await saveItems([item]);
  expect(books).toMatchObject([{ ...item.book, id: quotes[0]?.bookId, status: 'want' }]);
});

it('saves a quote with origin "share"', async () => {
  const { quotes } = await saveItems([item]);
  expect(quotes).toMatchObject([{ text: item.quote.text, location: '42', origin: 'share' }]);
});

it('makes one quote when it is saved twice', async () => {
  expect((await saveItems([item, item])).quotes).toHaveLength(1);
});

it('makes one quote when a truncated one is saved twice', async () => {
  const truncatedItem = fixtures.shortenedQuote.item;
  expect((await saveItems([truncatedItem, truncatedItem])).quotes).toHaveLength(1);
});

it('adds the quote to a book that matches by title and surname', async () => {
  const book = buildBook({ title: 'the lamplighters almanac', authors: ['O. Marchetti'] });
  expect((await saveItems([item], [book])).quotes).toMatchObject([{ bookId: book.id }]);
});

it('does not add a truncated copy of a stored quote', async () => {
  const book = buildBook();
  const quote = buildQuote({ bookId: book.id, text: 'word '.repeat(300) });
  const { quotes } = await saveItems([createSharedItem(book, quote)], [book, quote]);
  expect(quotes).toMatchObject([{ id: quote.id }]);
});

it('adds a book again after its copy was deleted', async () => {
  const deletedBook = buildBook({ ...item.book, deleted: true, deletionReason: 'user' });
  expect((await saveItems([fixtures.book.item], [deletedBook])).books).toHaveLength(1);
});

it('queues no cover request for an added book', async () => {
  const { database } = await saveItems([item]);
  expect(await listCoverTasks(database, [], 1)).toEqual([]);
});
