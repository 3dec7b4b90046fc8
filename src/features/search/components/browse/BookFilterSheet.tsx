import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { BookRow } from '@/components/books/BookRow';
import { Notice } from '@/components/feedback/Notice';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { SearchField } from '@/components/fields/SearchField';
import { ListRow } from '@/components/layout/ListRow';
import { Stack } from '@/components/layout/Stack';
import type { OverlayProps } from '@/components/overlays/Overlay';
import { Sheet } from '@/components/overlays/Sheet';
import { listPassageBooks, type PassageFilter } from '@/database/passageRepository';
import { formatAuthors, formatCount, joinDetails } from '@/domain/formatting';
import { parseSearchQuery } from '@/domain/searchText';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const MAX_VISIBLE_BOOK_COUNT = 20;

interface BookChoicesProps {
  filter: PassageFilter;
  /** Receives undefined for "All books". */
  onSelect: (bookId: string | undefined) => void;
}

function BookChoices({ filter: { bookId, ...filter }, onSelect }: BookChoicesProps): ReactElement {
  const [text, setText] = useState('');
  const terms = parseSearchQuery(text);
  // The extra row tells whether there are more books than the sheet shows.
  const query = useDatabaseQuery(
    ['passageBooks', filter, terms],
    (database) => listPassageBooks(database, filter, terms, MAX_VISIBLE_BOOK_COUNT + 1),
    { keepsPreviousData: true },
  );
  const choices = query.data ?? [];

  return (
    <Stack gap="sm">
      <SearchField
        label="Find a book"
        placeholder="Title or author"
        value={text}
        onChangeText={setText}
      />
      <View role="radiogroup">
        <ListRow
          title="All books"
          isSelected={bookId === undefined}
          onPress={() => onSelect(undefined)}
        />
        {choices.slice(0, MAX_VISIBLE_BOOK_COUNT).map(({ book, passageCount }) => (
          <Fragment key={book.id}>
            <Divider bold />
            <BookRow
              book={book}
              caption={joinDetails([
                formatCount(passageCount, filter.type),
                formatAuthors(book.authors),
              ])}
              isSelected={book.id === bookId}
              onPress={() => onSelect(book.id)}
            />
          </Fragment>
        ))}
      </View>
      {choices.length > MAX_VISIBLE_BOOK_COUNT && (
        <Notice message="Type a title or an author to find your other books." />
      )}
      {choices.length === 0 && (
        <QueryFallback query={query}>
          <Notice message="No matches" />
        </QueryFallback>
      )}
    </Stack>
  );
}

export function BookFilterSheet({
  isOpen,
  onClose,
  filter,
  onSelect,
}: OverlayProps & BookChoicesProps): ReactElement {
  function selectBook(bookId: string | undefined): void {
    onSelect(bookId);
    onClose();
  }

  return (
    <Sheet title="Filter by book" isOpen={isOpen} onClose={onClose}>
      <BookChoices filter={filter} onSelect={selectBook} />
    </Sheet>
  );
}
