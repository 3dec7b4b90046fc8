import type { LabelKind } from '@/domain/labels';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { usePersistedStore } from '@/stores/persistedStore';

import { toggleFilterLabel } from '../libraryFilters';
import { libraryViewStore, NO_FILTER } from '../libraryViewStore';

/** Returns a function that opens the Library filtered by one tag or theme. */
export function useShowBooksWithLabel(): (kind: LabelKind, name: string) => void {
  const navigation = useAppNavigation();
  const [, updateLibraryView] = usePersistedStore(libraryViewStore);
  return (kind, name) => {
    updateLibraryView({ filter: toggleFilterLabel(NO_FILTER, kind, name) });
    navigation.popTo('Tabs', { screen: 'Library' });
  };
}
