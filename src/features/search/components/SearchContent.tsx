import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { PastedLinkResult } from '@/features/sharing/components/PastedLinkResult';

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

interface ActiveViewProps {
  search: Search;
  /** Limits the search to the notes and quotes of this book. */
  bookId?: string;
}

/** Each view scrolls by itself. */
function ActiveView({ search, bookId }: ActiveViewProps): ReactElement | null {
  const { view } = search;
  switch (view.kind) {
    case 'idle':
      return null;
    case 'shareLink':
      return (
        <ScrollBody>
          <PastedLinkResult payload={view.payload} onOpened={() => search.setText('')} />
        </ScrollBody>
      );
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

interface SearchContentProps extends ActiveViewProps {
  idleContent: ReactElement;
}

/** `idleContent` stays mounted during a search, so clearing the field shows it without a reload. */
export function SearchContent({ search, bookId, idleContent }: SearchContentProps): ReactElement {
  return (
    <>
      <ScrollBody isHidden={search.view.kind !== 'idle'} shouldShowTop={search.hasFocusedField}>
        {idleContent}
      </ScrollBody>
      <ActiveView search={search} bookId={bookId} />
    </>
  );
}
