import { createAuthorMatchQuery } from '@/database/authorMatchQuery';
import { createPassageScope, type PassageFilter } from '@/database/passageRepository';
import {
  findMatches,
  VISIBLE_CROSS_REF_SCOPE,
  type MatchPage,
  type MatchQuery,
  type SearchableType,
} from '@/database/searchRepository';
import type { PageRange } from '@/database/sql';
import { parseIsbn } from '@/domain/isbn';
import { parseSearchQuery } from '@/domain/searchText';
import type { SqlReader } from '@/services/SqlDatabase';

import type { RangeFinder } from './highlights';
import { findMatchRanges } from './matchRanges';
import { PREVIEW_RESULT_COUNT } from './resultGroups';
import {
  addMatchedAuthors,
  readSearchResults,
  type SearchGroup,
  type SearchResult,
} from './searchResults';

const GROUP_ORDER = ['book', 'crossRef', 'note', 'quote'] as const;
const BOOK_GROUP_ORDER = ['note', 'quote'] as const;

/** The last group hides no other below it, so it shows more than PREVIEW_RESULT_COUNT. */
export const LAST_GROUP_RESULT_COUNT = 20;

export function createPassageMatchQuery(filter: PassageFilter, query: string): MatchQuery {
  return {
    type: filter.type,
    terms: parseSearchQuery(query),
    scopes: [createPassageScope(filter)],
  };
}

export function createMatchQuery(type: SearchableType, query: string): MatchQuery {
  switch (type) {
    case 'book':
      // The index holds the ISBN-13 without hyphens.
      return { type, terms: parseSearchQuery(parseIsbn(query)?.isbn13 ?? query), scopes: [] };
    case 'crossRef':
      return { type, terms: parseSearchQuery(query), scopes: [VISIBLE_CROSS_REF_SCOPE] };
    case 'note':
    case 'quote':
      return createPassageMatchQuery({ type }, query);
  }
}

interface KeywordMatches extends MatchPage {
  query: MatchQuery;
  /** True when some of the terms matched the author of each passage's book. */
  isByAuthor: boolean;
}

/** When no passage contains every term, the terms that name an author select the books instead. */
async function findKeywordMatches(
  reader: SqlReader,
  query: MatchQuery,
  page: PageRange,
): Promise<KeywordMatches> {
  const matches = await findMatches(reader, query, page);
  const authorQuery = matches.totalCount === 0 ? await createAuthorMatchQuery(reader, query) : null;
  if (!authorQuery) return { ...matches, query, isByAuthor: false };
  return { ...(await findMatches(reader, authorQuery, page)), query, isByAuthor: true };
}

async function readHighlightedResults(
  reader: SqlReader,
  { query, rowIds, isByAuthor }: KeywordMatches,
): Promise<SearchResult[]> {
  const findRanges: RangeFinder = (text) => findMatchRanges(text, query.terms);
  const results = await readSearchResults(reader, query.type, rowIds, findRanges);
  return isByAuthor ? results.map((result) => addMatchedAuthors(result, findRanges)) : results;
}

async function readGroup(
  reader: SqlReader,
  matches: KeywordMatches,
  resultCount: number,
): Promise<SearchGroup> {
  const rowIds = matches.rowIds.slice(0, resultCount);
  const results = await readHighlightedResults(reader, { ...matches, rowIds });
  return { type: matches.query.type, totalCount: matches.totalCount, results };
}

async function searchGroups(reader: SqlReader, queries: MatchQuery[]): Promise<SearchGroup[]> {
  const page = { offset: 0, limit: LAST_GROUP_RESULT_COUNT };
  const allMatches = await Promise.all(
    queries.map((query) => findKeywordMatches(reader, query, page)),
  );
  const nonEmptyMatches = allMatches.filter((matches) => matches.totalCount > 0);
  return Promise.all(
    nonEmptyMatches.map((matches) => {
      const isLast = matches === nonEmptyMatches.at(-1);
      return readGroup(reader, matches, isLast ? LAST_GROUP_RESULT_COUNT : PREVIEW_RESULT_COUNT);
    }),
  );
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
  return readHighlightedResults(reader, await findKeywordMatches(reader, query, page));
}

export async function countKeywordMatches(reader: SqlReader, query: MatchQuery): Promise<number> {
  return (await findKeywordMatches(reader, query, { offset: 0, limit: 0 })).totalCount;
}
