import { createInMemoryDatabase } from '@test/fakes/inMemoryDatabase';

import { listSimilarBookIdPairs } from './organizeRepository';

it('searches the title index for the titles that extend another', async () => {
  const database = await createInMemoryDatabase();

  const queryPlan = await listSimilarBookIdPairs({
    query: (sql) => database.query(`EXPLAIN QUERY PLAN ${sql}`),
  });

  expect(JSON.stringify(queryPlan)).toContain('SEARCH second USING INDEX books_titleOrder');
});
