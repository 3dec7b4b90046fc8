import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';

import { KeywordResults } from './KeywordResults';
import { NoMatchesState } from './NoMatchesState';
import { ScrollBody } from './ScrollBody';
import type { Search } from '../hooks/useSearch';
import { ThematicResults } from '../thematic/components/ThematicResults';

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

interface SearchContentProps {
  search: Search;
  /** Limits the search to the notes and quotes of this book. */
  bookId?: string;
  idleContent: ReactElement;
}

/** What lies under the SearchToolbar. Each view scrolls by itself. */
export function SearchContent({ search, bookId, idleContent }: SearchContentProps): ReactElement {
  const { view } = search;
  switch (view.kind) {
    case 'idle':
      return <ScrollBody>{idleContent}</ScrollBody>;
    case 'keyword':
      return (
        <KeywordResults
          query={view.query}
          bookId={bookId}
          noMatchesState={<NoKeywordMatches search={search} />}
          onOpenResult={search.saveSearch}
        />
      );
    case 'thematic':
      return (
        <ThematicResults
          query={view.query}
          bookId={bookId}
          onOpenResult={search.saveSearch}
          onUseKeyword={() => search.setMode('keyword')}
        />
      );
  }
}
