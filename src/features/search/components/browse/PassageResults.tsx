import { memo, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';

import { PassageList } from './PassageList';
import type { PassageBrowser } from '../../hooks/usePassageBrowser';
import { createPassageMatchQuery } from '../../keywordSearch';
import { MatchList } from '../MatchList';
import { NoMatchesState } from '../NoMatchesState';

/** Memoized, so that a keystroke renders the field without waiting for the list. */
export const PassageResults = memo(function PassageResults({
  query,
  filter,
  clearFilters,
}: Pick<PassageBrowser, 'query' | 'filter' | 'clearFilters'>): ReactElement {
  const { bookId, tags = [] } = filter;
  const filteredState =
    bookId !== undefined || tags.length > 0 ? (
      <NoMatchesState message="Nothing here fits these filters.">
        <Button variant="outlined" label="Clear filters" onPress={clearFilters} />
      </NoMatchesState>
    ) : null;

  if (query === '') return <PassageList filter={filter} emptyState={filteredState} />;
  return (
    <MatchList
      query={createPassageMatchQuery(filter, query)}
      noMatchesState={filteredState ?? <NoMatchesState />}
    />
  );
});
