import type { UseQueryResult } from '@tanstack/react-query';

import { listBooks, type BookFilter, type BookSort } from '@/database/bookRepository';
import type { BookSummary } from '@/domain/records';
import { useBookSelection, type BookSelection } from '@/features/organize/hooks/useBookSelection';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { usePersistedStore } from '@/stores/persistedStore';
import { useLayout } from '@/themes/layout';

import { readLibraryFacets, type LibraryFacets } from '../libraryFilters';
import { libraryViewStore } from '../libraryViewStore';
import { useRevealAddedBook } from './useRevealAddedBook';

export interface Library {
  facets: UseQueryResult<LibraryFacets>;
  books: PagedQuery<BookSummary>;
  selection: BookSelection;
  filter: BookFilter;
  sort: BookSort;
  isGrid: boolean;
  /** False at large text sizes, where only the list fits. */
  canShowGrid: boolean;
  setFilter: (filter: BookFilter) => void;
  setSort: (sort: BookSort) => void;
  toggleLayout: () => void;
}

export function useLibrary(): Library {
  const [{ layout, sort, filter }, updateView] = usePersistedStore(libraryViewStore);
  const canShowGrid = !useLayout().isLargeText;
  const facets = useDatabaseQuery(
    ['libraryFacets', filter],
    (database) => readLibraryFacets(database, filter),
    { keepsPreviousData: true },
  );
  useRevealAddedBook();

  return {
    facets,
    selection: useBookSelection(filter, facets.data?.hasBooks ?? false),
    books: usePagedQuery(['books', filter, sort], (database, page) =>
      listBooks(database, filter, sort, page),
    ),
    filter,
    sort,
    isGrid: layout === 'grid' && canShowGrid,
    canShowGrid,
    setFilter: (nextFilter) => updateView({ filter: nextFilter }),
    setSort: (nextSort) => updateView({ sort: nextSort }),
    toggleLayout: () => updateView({ layout: layout === 'grid' ? 'list' : 'grid' }),
  };
}
