import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HorizontalScroller } from '@/components/layout/HorizontalScroller';
import { SPACING } from '@/themes/tokens';

import { LabelFilterChips } from './LabelFilterChips';
import type { Library } from '../../hooks/useLibrary';
import { listLabelOptions, type LibraryFacets } from '../../libraryFilters';

const MAX_LABELS_PER_KIND = 8;

interface QuickFiltersProps {
  library: Library;
  facets: LibraryFacets;
}

/** The selected labels, then the most used tags and themes. */
export function QuickFilters({ library, facets }: QuickFiltersProps): ReactElement {
  const optionsByKind = [
    listLabelOptions('tag', facets, library.filter),
    listLabelOptions('theme', facets, library.filter),
  ];
  const selectedOptions = optionsByKind.flat().filter((option) => option.isSelected);
  const otherOptions = optionsByKind
    .flatMap((options) => options.slice(0, MAX_LABELS_PER_KIND))
    .filter((option) => !option.isSelected);
  const options = [...selectedOptions, ...otherOptions];

  return (
    <View style={options.length > 0 ? styles.chips : styles.spacer}>
      {/* The key returns the row to its start, where a newly selected chip has moved. */}
      <HorizontalScroller key={selectedOptions.length}>
        <LabelFilterChips library={library} options={options} />
      </HorizontalScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  spacer: { paddingBottom: SPACING.md },
});
