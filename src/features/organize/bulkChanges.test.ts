import { buildBook } from '@test/builders';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';

import { planLabelAdditions } from './bulkChanges';

it('plans no change for a book that already has the labels', async () => {
  const book = buildBook({ tags: ['Sea'], themes: ['exile'] });
  const database = await createSeededDatabase([book]);

  const changes = await database.runTransaction((transaction) =>
    planLabelAdditions(transaction, [book.id], { tags: ['sea'], themes: ['exile'] }),
  );

  expect(changes).toEqual([]);
});
