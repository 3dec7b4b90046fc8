import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';

import { Chip } from '@/components/controls/Chip';

import type { Library } from '../../hooks/useLibrary';
import { toggleFilterLabel, type LabelOption } from '../../libraryFilters';

interface LabelFilterChipsProps {
  library: Library;
  options: LabelOption[];
}

export function LabelFilterChips({ library, options }: LabelFilterChipsProps): ReactElement[] {
  return options.map(({ kind, name, isSelected }) => (
    <Chip
      key={`${kind}:${name}`}
      role="checkbox"
      label={name}
      accessibilityLabel={`${name}, ${kind}`}
      tone={kind === 'theme' ? 'accent' : 'neutral'}
      icon={isSelected ? Tick02Icon : undefined}
      isSelected={isSelected}
      onPress={() => library.setFilter(toggleFilterLabel(library.filter, kind, name))}
    />
  ));
}
