import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/navigation/routes';

import { PassageFilters } from '../components/browse/PassageFilters';
import { PassageResults } from '../components/browse/PassageResults';
import { usePassageBrowser } from '../hooks/usePassageBrowser';
import { usePassageCounts } from '../hooks/usePassageCounts';
import { PASSAGE_COLLECTIONS } from '../passageCollections';

/** All quotes, All notes or Favourites, narrowed by keywords, a book and tags. */
export function PassagesScreen({ navigation, route }: ScreenProps<'Passages'>): ReactElement {
  const collection = PASSAGE_COLLECTIONS[route.params.collection];
  const browser = usePassageBrowser(route.params);
  const isCollectionEmpty = usePassageCounts(collection.filter).data?.passageCount === 0;
  const { query, filter, clearFilters } = browser;

  if (isCollectionEmpty) {
    return (
      <Screen title={collection.title}>
        <EmptyState {...collection.emptyState}>
          <Button
            variant="outlined"
            label="Go to your library"
            onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
          />
        </EmptyState>
      </Screen>
    );
  }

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

  return (
    <Screen title={collection.title} isScrollable={false} toolbar={toolbar}>
      <PassageResults query={query} filter={filter} clearFilters={clearFilters} />
    </Screen>
  );
}
