import { buildBook, buildCrossRef } from '@test/builders';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';

import { linkBooks, listLinkedBooks } from './crossRefRepository';

async function linkAgain(comment: string) {
  const books = [buildBook(), buildBook()];
  const bookIds = { fromBookId: books[0].id, toBookId: books[1].id };
  const database = await createSeededDatabase([
    ...books,
    buildCrossRef({ ...bookIds, comment: 'Same coast' }),
  ]);
  await database.runTransaction((transaction) => linkBooks(transaction, { ...bookIds, comment }));
  return (await listLinkedBooks(database, bookIds.fromBookId)).map(
    ({ crossRef }) => crossRef.comment,
  );
}

it('appends a new comment to an existing link', async () => {
  expect(await linkAgain('Same year')).toEqual(['Same coast\nSame year']);
});

it('does not repeat a comment that the link already has', async () => {
  expect(await linkAgain('Same coast')).toEqual(['Same coast']);
});
