import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ChipGroup } from '@/components/controls/Chip';
import { Notice } from '@/components/feedback/Notice';
import { SearchField } from '@/components/fields/SearchField';
import type { OverlayProps } from '@/components/overlays/Overlay';
import { Sheet } from '@/components/overlays/Sheet';
import { formatCount } from '@/domain/formatting';
import { filterByName } from '@/domain/text';

import { TagChips, type TagChipsProps } from './TagChips';

const MAX_VISIBLE_TAG_COUNT = 40;

function TagChoices({ options, onToggle }: TagChipsProps): ReactElement {
  const [text, setText] = useState('');
  const matchingOptions = filterByName(options, text);

  return (
    <>
      <SearchField
        label="Find a tag"
        placeholder={`Find among ${formatCount(options.length, 'tag')}`}
        value={text}
        onChangeText={setText}
      />
      {matchingOptions.length === 0 ? (
        <Notice message="No matches" />
      ) : (
        <ChipGroup>
          <TagChips options={matchingOptions.slice(0, MAX_VISIBLE_TAG_COUNT)} onToggle={onToggle} />
        </ChipGroup>
      )}
    </>
  );
}

export function TagFilterSheet({
  isOpen,
  onClose,
  options,
  onToggle,
}: OverlayProps & TagChipsProps): ReactElement {
  return (
    <Sheet
      title="Filter by tag"
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <TagChoices options={options} onToggle={onToggle} />
    </Sheet>
  );
}
