import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SearchField } from '@/components/fields/SearchField';
import { useLayout } from '@/themes/layout';

import type { Search } from '../hooks/useSearch';

interface SearchToolbarProps {
  search: Search;
  label: string;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchToolbar({
  search,
  placeholder,
  ...fieldProps
}: SearchToolbarProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <>
      <SearchField
        placeholder={isLargeText ? 'Word or idea' : placeholder}
        value={search.text}
        onChangeText={search.setText}
        onFocus={search.markFieldFocused}
        onSubmitEditing={search.saveSearch}
        {...fieldProps}
      />
      <SegmentedControl
        options={[
          { value: 'keyword', label: 'Keyword' },
          { value: 'thematic', label: 'Thematic', disabled: !search.isThematicAvailable },
        ]}
        value={search.mode}
        onChange={search.setMode}
      />
    </>
  );
}
