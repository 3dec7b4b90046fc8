import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';

import { IdleContent } from './idle/IdleContent';
import { KeywordResults } from './KeywordResults';
import { NoMatchesState } from './NoMatchesState';
import type { Search } from '../hooks/useSearch';

function NoKeywordMatches({ search }: { search: Search }): ReactElement {
  if (!search.isThematicAvailable) return <NoMatchesState />;
  return (
    <NoMatchesState message="Try fewer words, or look for the idea instead.">
      <Button
        variant="outlined"
        label="Try thematic search"
        onPress={() => search.setMode('thematic')}
      />
    </NoMatchesState>
  );
}

/** The body of the Search tab. Each view scrolls by itself. */
export function SearchContent({ search }: { search: Search }): ReactElement {
  const { view } = search;
  switch (view.kind) {
    case 'idle':
      return <IdleContent search={search} />;
    case 'keyword':
    case 'thematic':
      return (
        <KeywordResults
          query={view.query}
          noMatchesState={<NoKeywordMatches search={search} />}
          onOpenResult={search.saveSearch}
        />
      );
  }
}
