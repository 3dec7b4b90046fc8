import { useState, type ReactElement, type ReactNode } from 'react';

import { BookRow } from '@/components/books/BookRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { SearchField } from '@/components/fields/SearchField';
import { ListCard } from '@/components/layout/Card';
import { RowDivider } from '@/components/layout/RowDivider';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { listPickableBooks } from '@/database/bookPickerRepository';
import { formatAuthors, joinDetails, STATUS_NAMES } from '@/domain/formatting';
import type { BookSummary } from '@/domain/records';
import { usePagedQuery } from '@/hooks/usePagedQuery';

interface BookPickerProps {
  title: string;
  onPick: (book: BookSummary) => void;
  /** Shown when the library has no book to offer. */
  emptyState: ReactNode;
  excludedBookIds?: readonly string[];
  /** Books to offer above the list until the reader searches. */
  suggestions?: { title: string; books: BookSummary[] };
}

/** A whole screen that searches the library for one book, with those being read first. */
export function BookPicker({
  title,
  onPick,
  emptyState,
  excludedBookIds = [],
  suggestions,
}: BookPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const filter = { query, excludedBookIds };
  const books = usePagedQuery(['pickableBooks', filter], (database, page) =>
    listPickableBooks(database, filter, page),
  );

  return (
    <Screen
      kind="form"
      title={title}
      isScrollable={false}
      toolbar={
        <SearchField
          label="Search your library"
          placeholder="Title or author"
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <ScreenList
        data={books.items}
        keyExtractor={(book) => book.id}
        renderItem={({ item: book }) => (
          <BookRow
            book={book}
            caption={joinDetails([
              formatAuthors(book.authors),
              book.status === 'reading' && STATUS_NAMES.reading,
            ])}
            onPress={() => onPick(book)}
          />
        )}
        ListHeaderComponent={
          query === '' && suggestions && suggestions.books.length > 0 ? (
            <Stack gap="xl">
              <Section title={suggestions.title}>
                <ListCard>
                  {suggestions.books.map((book) => (
                    <BookRow key={book.id} book={book} onPress={() => onPick(book)} />
                  ))}
                </ListCard>
              </Section>
              <Section title="All books" />
            </Stack>
          ) : null
        }
        ItemSeparatorComponent={RowDivider}
        onEndReached={books.loadNextPage}
        ListEmptyComponent={
          <QueryFallback query={books}>
            {query === '' ? (
              emptyState
            ) : (
              <EmptyState
                illustration="search"
                title="No matches"
                message="Try another word from the title or the author’s name."
              />
            )}
          </QueryFallback>
        }
      />
    </Screen>
  );
}
