import { memo, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { PastedLinkResult } from '@/features/sharing/components/PastedLinkResult';
import { findSharePayload } from '@/features/sharing/link/shareUrl';

import { KeywordResults } from './KeywordResults';
import { NoMatchesState } from './NoMatchesState';
import { ScrollBody } from './ScrollBody';
import { useRecentSearches } from '../hooks/useRecentSearches';
import type { Search } from '../hooks/useSearch';
import { ThematicResults } from '../thematic/components/ThematicResults';
import { useIsThematicAvailable } from '../thematic/hooks/useThematicEngine';

function NoKeywordMatches({ onUseThematic }: { onUseThematic: () => void }): ReactElement {
  if (!useIsThematicAvailable()) return <NoMatchesState />;
  return (
    <NoMatchesState message="Try fewer words, or look for the idea instead.">
      <Button variant="outlined" label="Try thematic search" onPress={onUseThematic} />
    </NoMatchesState>
  );
}

interface QueryResultsProps extends Pick<Search, 'query' | 'mode' | 'setMode' | 'setText'> {
  bookId?: string;
}

/** Memoized, so that a keystroke renders the field without waiting for the results. */
export const QueryResults = memo(function QueryResults({
  query,
  mode,
  setMode,
  setText,
  bookId,
}: QueryResultsProps): ReactElement | null {
  const { addSearch } = useRecentSearches();
  const resultProps = { query, bookId, onOpenResult: () => addSearch({ query, mode }) };
  const sharePayload = findSharePayload(query);

  if (sharePayload !== null) {
    return (
      <ScrollBody>
        <PastedLinkResult payload={sharePayload} onOpened={() => setText('')} />
      </ScrollBody>
    );
  }
  if (mode === 'thematic') {
    return <ThematicResults {...resultProps} onUseKeyword={() => setMode('keyword')} />;
  }
  if (query === '') return null;
  return (
    <KeywordResults
      {...resultProps}
      noMatchesState={<NoKeywordMatches onUseThematic={() => setMode('thematic')} />}
    />
  );
});
