import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SearchField } from '@/components/fields/SearchField';
import { Screen } from '@/components/layout/Screen';

import { SearchContent } from '../components/SearchContent';
import { useSearch } from '../hooks/useSearch';
import { ThematicUnavailableNotice } from '../thematic/components/ThematicUnavailableNotice';

export function SearchScreen(): ReactElement {
  const search = useSearch();

  const toolbar = (
    <>
      <SearchField
        label="Search books, notes and quotes"
        placeholder="Books, notes and quotes"
        value={search.text}
        onChangeText={search.setText}
        onFocus={search.markFieldFocused}
        onSubmitEditing={search.saveSearch}
      />
      <SegmentedControl
        options={[
          { value: 'keyword', label: 'Keyword' },
          { value: 'thematic', label: 'Thematic', disabled: !search.isThematicAvailable },
        ]}
        value={search.mode}
        onChange={search.setMode}
      />
      <ThematicUnavailableNotice />
    </>
  );

  return (
    <Screen kind="tab" title="Search" isScrollable={false} toolbar={toolbar}>
      <SearchContent search={search} />
    </Screen>
  );
}
