import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/navigation/routes';

import { PassageFilters } from '../components/browse/PassageFilters';
import { PassageList } from '../components/browse/PassageList';
import { MatchList } from '../components/MatchList';
import { NoMatchesState } from '../components/NoMatchesState';
import { usePassageBrowser } from '../hooks/usePassageBrowser';
import { usePassageCounts } from '../hooks/usePassageCounts';
import { createPassageMatchQuery } from '../keywordSearch';
import { PASSAGE_COLLECTIONS } from '../passageCollections';

/** All quotes, All notes or Favourites, narrowed by keywords, a book and tags. */
export function PassagesScreen({ navigation, route }: ScreenProps<'Passages'>): ReactElement {
  const collection = PASSAGE_COLLECTIONS[route.params.collection];
  const browser = usePassageBrowser(route.params);
  const isCollectionEmpty = usePassageCounts(collection.filter).data?.passageCount === 0;
  const { query, filter } = browser;

  const toolbar = (
    <>
      <SearchField
        label={collection.searchLabel}
        placeholder={collection.searchLabel}
        value={browser.text}
        onChangeText={browser.setText}
      />
      <PassageFilters browser={browser} />
    </>
  );
  const emptyState = (
    <EmptyState {...collection.emptyState}>
      <Button
        variant="outlined"
        label="Go to your library"
        onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
      />
    </EmptyState>
  );
  const noMatchesState = browser.isFiltered ? (
    <NoMatchesState message="Nothing here fits these filters.">
      <Button variant="outlined" label="Clear filters" onPress={browser.clearFilters} />
    </NoMatchesState>
  ) : (
    <NoMatchesState />
  );

  return (
    <Screen title={collection.title} isScrollable={false} toolbar={!isCollectionEmpty && toolbar}>
      {query === '' || isCollectionEmpty ? (
        <PassageList
          filter={filter}
          emptyState={browser.isFiltered && !isCollectionEmpty ? noMatchesState : emptyState}
        />
      ) : (
        <MatchList query={createPassageMatchQuery(filter, query)} noMatchesState={noMatchesState} />
      )}
    </Screen>
  );
}
