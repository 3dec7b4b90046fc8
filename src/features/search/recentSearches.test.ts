import { MAX_QUERY_LENGTH } from '@/domain/searchText';

import { addRecentSearch, MAX_RECENT_SEARCH_COUNT, type RecentSearch } from './recentSearches';

function addQueries(queries: string[]) {
  const searches = queries.map((query): RecentSearch => ({ query, mode: 'keyword' }));
  return searches.reduce<RecentSearch[]>(addRecentSearch, []).map((search) => search.query);
}

describe('addRecentSearch', () => {
  it('moves a repeated query to the front, in its latest spelling', () => {
    expect(addQueries(['cafe', 'tide', ' Café '])).toEqual(['Café', 'tide']);
  });

  it('keeps at most MAX_RECENT_SEARCH_COUNT searches', () => {
    expect(addQueries([...'abcdefghij'])).toHaveLength(MAX_RECENT_SEARCH_COUNT);
  });

  it('ignores a blank query', () => {
    expect(addQueries(['  '])).toEqual([]);
  });

  it('ignores a share link', () => {
    expect(addQueries(['endleaf://share#1.abc'])).toEqual([]);
  });

  it('ignores a query longer than MAX_QUERY_LENGTH', () => {
    expect(addQueries(['a'.repeat(MAX_QUERY_LENGTH + 1)])).toEqual([]);
  });
});
