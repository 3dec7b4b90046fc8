import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { RecordFallbackScreen } from '@/components/layout/RecordFallbackScreen';
import { Screen } from '@/components/layout/Screen';
import { formatBookTitle } from '@/domain/formatting';
import { useBookSummary } from '@/hooks/useBookSummary';
import type { ScreenProps } from '@/navigation/routes';

import { SearchContent } from '../components/SearchContent';
import { SearchToolbar } from '../components/SearchToolbar';
import { useSearch } from '../hooks/useSearch';

const PROMPT = (
  <EmptyState
    isCompact
    illustration="search"
    title="Search this book"
    message="Find a word or an idea in the notes and quotes that you kept from it."
  />
);

export function BookSearchScreen({ route }: ScreenProps<'BookSearch'>): ReactElement {
  const { bookId } = route.params;
  const bookQuery = useBookSummary(bookId);
  const search = useSearch();
  if (!bookQuery.data) return <RecordFallbackScreen query={bookQuery} recordName="book" />;

  const toolbar = (
    <SearchToolbar
      autoFocus
      search={search}
      label="Search this book’s notes and quotes"
      placeholder="Notes and quotes"
    />
  );

  return (
    <Screen title={formatBookTitle(bookQuery.data)} isScrollable={false} toolbar={toolbar}>
      <SearchContent search={search} bookId={bookId} idleContent={PROMPT} />
    </Screen>
  );
}
