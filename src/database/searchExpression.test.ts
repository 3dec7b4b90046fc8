import fc from 'fast-check';

import { parseSearchQuery } from '@/domain/searchText';
import { buildNote } from '@test/builders';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';
import { multilingualQuery, multilingualText, queryWithSyntax } from '@test/searchArbitraries';

import type { Database } from './Database';
import { createMatchExpression, createRankingExpression } from './searchExpression';

let database: Database;

beforeAll(async () => {
  const texts = fc.sample(multilingualText, 200);
  database = await createSeededDatabase(texts.map((text) => buildNote({ bookId: 'book', text })));
});

function selectRows(expression: string) {
  return database.query('SELECT rowid FROM notesSearch(?) ORDER BY rowid', [expression]);
}

function generateTerms(queries: fc.Arbitrary<string>) {
  return queries.map(parseSearchQuery).filter((terms) => terms.length > 0);
}

describe('createMatchExpression', () => {
  it('quotes every term and marks the prefixes', () => {
    expect(createMatchExpression(parseSearchQuery(`don't NOT "C++ code"`))).toBe(
      '"don t"* "not"* "c code"',
    );
  });

  it('is valid FTS5 for any query', async () => {
    await fc.assert(
      fc.asyncProperty(generateTerms(queryWithSyntax), async (terms) => {
        await expect(selectRows(createMatchExpression(terms))).resolves.toBeDefined();
      }),
      { numRuns: 500 },
    );
  });
});

describe('createRankingExpression', () => {
  it('matches the same rows as createMatchExpression', async () => {
    const queries = fc.oneof(multilingualQuery, queryWithSyntax);
    await fc.assert(
      fc.asyncProperty(generateTerms(queries), async (terms) => {
        const expectedRows = await selectRows(createMatchExpression(terms));
        expect(await selectRows(createRankingExpression(terms))).toEqual(expectedRows);
      }),
      { numRuns: 500 },
    );
  });
});
