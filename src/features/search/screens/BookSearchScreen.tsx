import { useDeferredValue, useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { RecordFallbackScreen } from '@/components/layout/RecordFallbackScreen';
import { Screen } from '@/components/layout/Screen';
import { formatBookTitle } from '@/domain/formatting';
import { useBookSummary } from '@/hooks/useBookSummary';
import type { ScreenProps } from '@/navigation/routes';

import { GroupedResults } from '../components/GroupedResults';
import { KeywordResults } from '../components/KeywordResults';
import { NoMatchesState } from '../components/NoMatchesState';

const PROMPT = (
  <EmptyState
    isCompact
    illustration="search"
    title="Search this book"
    message="Type a word from one of its notes, quotes, comments or tags."
  />
);

export function BookSearchScreen({ route }: ScreenProps<'BookSearch'>): ReactElement {
  const { bookId } = route.params;
  const bookQuery = useBookSummary(bookId);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  if (!bookQuery.data) return <RecordFallbackScreen query={bookQuery} recordName="book" />;

  return (
    <Screen
      title={formatBookTitle(bookQuery.data)}
      isScrollable={false}
      toolbar={
        <SearchField
          autoFocus
          label="Search this book’s notes and quotes"
          placeholder="Notes and quotes"
          value={text}
          onChangeText={setText}
        />
      }
    >
      {query === '' ? (
        <GroupedResults query={query} groups={undefined} emptyState={PROMPT} />
      ) : (
        <KeywordResults query={query} bookId={bookId} noMatchesState={<NoMatchesState />} />
      )}
    </Screen>
  );
}
