import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';

import { IdleContent } from '../components/idle/IdleContent';
import { SearchContent } from '../components/SearchContent';
import { SearchToolbar } from '../components/SearchToolbar';
import { useSearch } from '../hooks/useSearch';

export function SearchScreen(): ReactElement {
  const search = useSearch();
  const toolbar = (
    <SearchToolbar
      search={search}
      label="Search books, notes and quotes"
      placeholder="Books, notes and quotes"
    />
  );
  const idleContent = (
    <IdleContent
      mode={search.mode}
      hasFocusedField={search.hasFocusedField}
      repeatSearch={search.repeatSearch}
    />
  );

  return (
    <Screen kind="tab" title="Search" isScrollable={false} toolbar={toolbar}>
      <SearchContent search={search} idleContent={idleContent} />
    </Screen>
  );
}
