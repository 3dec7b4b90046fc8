import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { SearchField } from '@/components/fields/SearchField';
import { Section } from '@/components/layout/Section';
import type { OverlayProps } from '@/components/overlays/Overlay';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { BOOK_SORTS, type BookSort } from '@/database/bookRepository';
import { formatCount } from '@/domain/formatting';
import type { LabelKind } from '@/domain/labels';
import { filterByName } from '@/domain/text';

import { LabelFilterChips } from './LabelFilterChips';
import type { Library } from '../../hooks/useLibrary';
import { listLabelOptions, type LibraryFacets } from '../../libraryFilters';
import { NO_FILTER } from '../../libraryViewStore';

const SORT_NAMES: Record<BookSort, string> = {
  dateAdded: 'Date added',
  title: 'Title',
  author: 'Author',
};
const MAX_VISIBLE_LABELS = 24;

interface FilterProps {
  library: Library;
  facets: LibraryFacets;
}

function LabelSection({ kind, library, facets }: FilterProps & { kind: LabelKind }): ReactElement {
  const [query, setQuery] = useState('');
  const options = listLabelOptions(kind, facets, library.filter);
  const visibleOptions = filterByName(options, query).filter(
    (option, index) => index < MAX_VISIBLE_LABELS || option.isSelected,
  );

  return (
    <Section title={kind === 'tag' ? 'Tags' : 'Themes'}>
      {options.length > MAX_VISIBLE_LABELS && (
        <SearchField
          label={`Find a ${kind}`}
          placeholder={`Find among ${formatCount(options.length, kind)}`}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ChipGroup>
        <LabelFilterChips library={library} options={visibleOptions} />
        {visibleOptions.length === 0 && (
          <Text variant="caption" color="onSurfaceVariant">
            {options.length === 0 ? `Edit a book to give it ${kind}s.` : 'No matches'}
          </Text>
        )}
      </ChipGroup>
    </Section>
  );
}

export function FilterSheet({
  library,
  facets,
  isOpen,
  onClose,
}: FilterProps & OverlayProps): ReactElement {
  const footer = (
    <ButtonRow>
      <Button
        variant="outlined"
        label="Clear filters"
        onPress={() => library.setFilter(NO_FILTER)}
      />
      <Button label="Done" onPress={onClose} />
    </ButtonRow>
  );

  return (
    <Sheet title="Sort and filter" isOpen={isOpen} onClose={onClose} footer={footer}>
      <Section title="Sort by">
        <ChipGroup>
          {BOOK_SORTS.map((sort) => (
            <Chip
              key={sort}
              role="radio"
              label={SORT_NAMES[sort]}
              icon={sort === library.sort ? Tick02Icon : undefined}
              isSelected={sort === library.sort}
              onPress={() => library.setSort(sort)}
            />
          ))}
        </ChipGroup>
      </Section>
      <LabelSection kind="tag" library={library} facets={facets} />
      <LabelSection kind="theme" library={library} facets={facets} />
    </Sheet>
  );
}
