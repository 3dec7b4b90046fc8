import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import CheckmarkSquare02Icon from '@hugeicons/core-free-icons/CheckmarkSquare02Icon';
import FilterHorizontalIcon from '@hugeicons/core-free-icons/FilterHorizontalIcon';
import GridViewIcon from '@hugeicons/core-free-icons/GridViewIcon';
import LeftToRightListBulletIcon from '@hugeicons/core-free-icons/LeftToRightListBulletIcon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { useDisclosure } from '@/hooks/useDisclosure';

import { AddSheet } from './AddSheet';
import { FilterSheet } from './FilterSheet';
import type { Library } from '../../hooks/useLibrary';
import type { LibraryFacets } from '../../libraryFilters';

interface LibraryActionsProps {
  library: Library;
  facets: LibraryFacets;
}

/** The header buttons of the Library, with the sheets that they open. */
export function LibraryActions({ library, facets }: LibraryActionsProps): ReactElement {
  const addSheet = useDisclosure();
  const filterSheet = useDisclosure();
  const { filter, isGrid, selection } = library;
  const labelFilterCount = filter.tags.length + filter.themes.length;

  return (
    <View style={styles.buttons}>
      <IconButton
        icon={CheckmarkSquare02Icon}
        label="Select books"
        onPress={selection.startSelection}
      />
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
      <AddSheet isOpen={addSheet.isOpen} onClose={addSheet.close} />
      <FilterSheet
        library={library}
        facets={facets}
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
