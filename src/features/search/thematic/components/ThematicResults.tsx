import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';

import { IndexingProgress } from './IndexingProgress';
import { GroupedResults } from '../../components/GroupedResults';
import { NoMatchesState } from '../../components/NoMatchesState';
import { useDebouncedQuery } from '../hooks/useDebouncedQuery';
import { useThematicSearch } from '../hooks/useThematicSearch';

interface ThematicResultsProps {
  query: string;
  /** Limits the search to the notes and quotes of this book. */
  bookId?: string;
  onOpenResult?: () => void;
  onUseKeyword: () => void;
}

/** Stays mounted while `query` is empty, so that the first keystroke is debounced too. */
export function ThematicResults({
  query,
  ...listProps
}: ThematicResultsProps): ReactElement | null {
  const debouncedQuery = useDebouncedQuery(query);
  return query === '' ? null : <ResultList query={debouncedQuery} {...listProps} />;
}

function ResultList({
  query,
  bookId,
  onOpenResult,
  onUseKeyword,
}: ThematicResultsProps): ReactElement {
  const search = useThematicSearch(query, bookId);
  const keywordButton = (
    <Button variant="outlined" label="Search by keyword" onPress={onUseKeyword} />
  );

  const emptyState = (
    <QueryFallback query={search}>
      {search.data === null ? (
        <EmptyState
          isCompact
          illustration="search"
          title="Thematic search works in English"
          message="Check the spelling. For names and other languages, search by keyword."
        >
          {keywordButton}
        </EmptyState>
      ) : (
        <NoMatchesState message="Try another word for the idea, or a short phrase.">
          {keywordButton}
        </NoMatchesState>
      )}
    </QueryFallback>
  );

  return (
    <GroupedResults
      query={query}
      groups={search.isSuccess ? (search.data ?? []) : undefined}
      header={<IndexingProgress />}
      emptyState={emptyState}
      onOpenResult={onOpenResult}
    />
  );
}
