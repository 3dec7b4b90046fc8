import { createPassageCondition, type PassageFilter } from '@/database/passageRepository';
import { findMatches, type MatchQuery, type SearchableType } from '@/database/searchRepository';
import type { PageRange } from '@/database/sql';
import { parseIsbn } from '@/domain/isbn';
import { parseSearchQuery } from '@/domain/searchText';
import type { SqlReader } from '@/services/SqlDatabase';

import { findMatchRanges } from './matchRanges';
import { PREVIEW_RESULT_COUNT } from './resultGroups';
import { readSearchResults, type SearchGroup, type SearchResult } from './searchResults';

const GROUP_ORDER = ['book', 'crossRef', 'note', 'quote'] as const;
const BOOK_GROUP_ORDER = ['note', 'quote'] as const;

/** The last group hides no other below it, so it shows more than PREVIEW_RESULT_COUNT. */
export const LAST_GROUP_RESULT_COUNT = 20;

export function createMatchQuery(type: SearchableType, query: string): MatchQuery {
  // The index holds the ISBN-13 without hyphens.
  const isbn = type === 'book' ? parseIsbn(query) : null;
  return { type, terms: parseSearchQuery(isbn?.isbn13 ?? query) };
}

export function createPassageMatchQuery(filter: PassageFilter, query: string): MatchQuery {
  return { ...createMatchQuery(filter.type, query), scope: createPassageCondition(filter) };
}

function readHighlightedResults(
  reader: SqlReader,
  { type, terms }: MatchQuery,
  rowIds: readonly number[],
): Promise<SearchResult[]> {
  return readSearchResults(reader, type, rowIds, (text) => findMatchRanges(text, terms));
}

async function searchGroups(reader: SqlReader, queries: MatchQuery[]): Promise<SearchGroup[]> {
  const firstPage = { offset: 0, limit: LAST_GROUP_RESULT_COUNT };
  const matches = await Promise.all(
    queries.map(async (query) => ({ query, ...(await findMatches(reader, query, firstPage)) })),
  );
  const nonEmptyMatches = matches.filter(({ totalCount }) => totalCount > 0);

  const groups = await Promise.all(
    nonEmptyMatches.map(async ({ query, totalCount, rowIds }, index) => {
      const isLast = index === nonEmptyMatches.length - 1;
      const shownRowIds = isLast ? rowIds : rowIds.slice(0, PREVIEW_RESULT_COUNT);
      const results = await readHighlightedResults(reader, query, shownRowIds);
      // A match whose book has not arrived by sync yet has no result.
      const hiddenCount = shownRowIds.length - results.length;
      return { type: query.type, totalCount: totalCount - hiddenCount, results };
    }),
  );
  return groups.filter((group) => group.totalCount > 0);
}

/** Returns the groups that have matches, each with its count and its best results. */
export function searchLibrary(reader: SqlReader, query: string): Promise<SearchGroup[]> {
  return searchGroups(
    reader,
    GROUP_ORDER.map((type) => createMatchQuery(type, query)),
  );
}

export function searchBook(
  reader: SqlReader,
  bookId: string,
  query: string,
): Promise<SearchGroup[]> {
  return searchGroups(
    reader,
    BOOK_GROUP_ORDER.map((type) => createPassageMatchQuery({ type, bookId }, query)),
  );
}

export async function listKeywordResults(
  reader: SqlReader,
  query: MatchQuery,
  page: PageRange,
): Promise<SearchResult[]> {
  const { rowIds } = await findMatches(reader, query, page);
  return readHighlightedResults(reader, query, rowIds);
}
