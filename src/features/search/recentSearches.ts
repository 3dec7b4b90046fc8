import { z } from 'zod';

import { MAX_QUERY_LENGTH } from '@/domain/searchText';
import { collapseWhitespace, foldText } from '@/domain/text';
import { findSharePayload } from '@/features/sharing/link/shareUrl';
import { definePersistedStore } from '@/stores/persistedStore';

export const MAX_RECENT_SEARCH_COUNT = 6;

const recentSearchSchema = z.object({ query: z.string(), mode: z.enum(['keyword', 'thematic']) });

export type RecentSearch = z.infer<typeof recentSearchSchema>;
export type SearchMode = RecentSearch['mode'];

export const recentSearchesStore = definePersistedStore(
  'recentSearches',
  z.object({ searches: z.array(recentSearchSchema) }),
  { searches: [] },
);

/** Puts `search` first, replacing an earlier one that differs only in case, accents or mode. */
export function addRecentSearch(searches: RecentSearch[], search: RecentSearch): RecentSearch[] {
  const query = collapseWhitespace(search.query);
  if (query === '' || query.length > MAX_QUERY_LENGTH) return searches;
  if (findSharePayload(query) !== null) return searches;
  const otherSearches = searches.filter((other) => foldText(other.query) !== foldText(query));
  return [{ ...search, query }, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}
