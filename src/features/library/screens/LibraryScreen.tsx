import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import FilterHorizontalIcon from '@hugeicons/core-free-icons/FilterHorizontalIcon';
import GridViewIcon from '@hugeicons/core-free-icons/GridViewIcon';
import LeftToRightListBulletIcon from '@hugeicons/core-free-icons/LeftToRightListBulletIcon';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { useDisclosure } from '@/hooks/useDisclosure';

import { AddSheet } from '../components/list/AddSheet';
import { BookCollection } from '../components/list/BookCollection';
import { CollectionSkeleton } from '../components/list/CollectionSkeleton';
import { FilterSheet } from '../components/list/FilterSheet';
import { NoBooksState } from '../components/list/NoBooksState';
import { StatusTabs } from '../components/list/StatusTabs';
import { useLibrary } from '../hooks/useLibrary';

export function LibraryScreen(): ReactElement {
  const library = useLibrary();
  const addSheet = useDisclosure();
  const filterSheet = useDisclosure();
  const { filter, isGrid } = library;
  const facets = library.facets.data;

  if (!facets || facets.bookCount === 0) {
    return (
      <Screen kind="tab" title="Library">
        <QueryFallback query={library.facets} skeleton={<CollectionSkeleton isGrid={isGrid} />}>
          <NoBooksState />
        </QueryFallback>
      </Screen>
    );
  }

  const labelFilterCount = filter.tags.length + filter.themes.length;
  const actions = (
    <>
      <IconButton
        icon={FilterHorizontalIcon}
        label={
          labelFilterCount > 0 ? `Sort and filter, ${labelFilterCount} selected` : 'Sort and filter'
        }
        badgeCount={labelFilterCount}
        onPress={filterSheet.open}
      />
      {library.canShowGrid && (
        <IconButton
          icon={isGrid ? LeftToRightListBulletIcon : GridViewIcon}
          label={isGrid ? 'Show as list' : 'Show as grid'}
          onPress={library.toggleLayout}
        />
      )}
      <IconButton
        variant="filled"
        icon={Add01Icon}
        label="Add to your library"
        onPress={addSheet.open}
      />
    </>
  );

  return (
    <Screen kind="tab" title="Library" actions={actions} isScrollable={false}>
      <StatusTabs
        facets={facets}
        status={filter.status}
        onChange={(status) => library.setFilter({ ...filter, status })}
      />
      <BookCollection library={library} facets={facets} />
      <AddSheet isOpen={addSheet.isOpen} onClose={addSheet.close} />
      <FilterSheet
        library={library}
        facets={facets}
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
      />
    </Screen>
  );
}
