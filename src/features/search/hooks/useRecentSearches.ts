import { usePersistedStore } from '@/stores/persistedStore';

import { addRecentSearch, recentSearchesStore, type RecentSearch } from '../recentSearches';

interface RecentSearchHistory {
  searches: RecentSearch[];
  addSearch: (search: RecentSearch) => void;
  removeSearch: (search: RecentSearch) => void;
  clearSearches: () => void;
}

export function useRecentSearches(): RecentSearchHistory {
  const [{ searches }, setState] = usePersistedStore(recentSearchesStore);
  return {
    searches,
    addSearch: (search) => setState({ searches: addRecentSearch(searches, search) }),
    removeSearch: (search) => setState({ searches: searches.filter((other) => other !== search) }),
    clearSearches: () => setState({ searches: [] }),
  };
}
