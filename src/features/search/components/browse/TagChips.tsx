import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';

import { Chip } from '@/components/controls/Chip';

import type { TagOption } from '../../hooks/useTagOptions';

export interface TagChipsProps {
  options: TagOption[];
  onToggle: (tag: string) => void;
}

export function TagChips({ options, onToggle }: TagChipsProps): ReactElement[] {
  return options.map(({ name, isSelected }) => (
    <Chip
      key={name}
      role="checkbox"
      label={name}
      accessibilityLabel={`${name}, tag`}
      icon={isSelected ? Tick02Icon : undefined}
      isSelected={isSelected}
      onPress={() => onToggle(name)}
    />
  ));
}
