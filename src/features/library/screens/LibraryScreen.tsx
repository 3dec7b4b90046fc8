import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { ICON_BUTTON_INSET } from '@/components/layout/ScreenHeader';
import { formatNumber } from '@/domain/formatting';
import { SelectionBar } from '@/features/organize/components/SelectionBar';

import { BookCollection } from '../components/list/BookCollection';
import { CollectionSkeleton } from '../components/list/CollectionSkeleton';
import { LibraryActions } from '../components/list/LibraryActions';
import { NoBooksState } from '../components/list/NoBooksState';
import { StatusTabs } from '../components/list/StatusTabs';
import { useLibrary } from '../hooks/useLibrary';

export function LibraryScreen(): ReactElement {
  const library = useLibrary();
  const { filter, isGrid, selection } = library;
  const facets = library.facets.data;

  if (!facets?.hasBooks) {
    return (
      <Screen kind="tab" title="Library">
        <QueryFallback query={library.facets} skeleton={<CollectionSkeleton isGrid={isGrid} />}>
          <NoBooksState />
        </QueryFallback>
      </Screen>
    );
  }

  const screenProps: Omit<ComponentProps<typeof Screen>, 'children'> = selection.bookIds
    ? {
        kind: 'form',
        title: `${formatNumber(selection.bookIds.size)} selected`,
        onBack: selection.endSelection,
        actions: (
          <Button
            variant="text"
            label="Select all"
            onPress={selection.selectAll}
            style={styles.selectAllButton}
          />
        ),
        footer: (
          <SelectionBar bookIds={[...selection.bookIds]} onFinished={selection.endSelection} />
        ),
      }
    : {
        kind: 'tab',
        title: 'Library',
        actions: <LibraryActions library={library} facets={facets} />,
      };

  return (
    <Screen isScrollable={false} {...screenProps}>
      <StatusTabs
        facets={facets}
        status={filter.status}
        onChange={(status) => library.setFilter({ ...filter, status })}
      />
      <BookCollection library={library} facets={facets} />
    </Screen>
  );
}

const styles = StyleSheet.create({ selectAllButton: { marginRight: ICON_BUTTON_INSET } });
