import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BookRow } from '@/components/books/BookRow';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { listBooksToLabel } from '@/database/recommendationRepository';
import type { BookSummary } from '@/domain/records';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { MIN_LABELLED_BOOK_COUNT } from '../portrait/buildPortrait';

const LISTED_BOOK_COUNT = 8;

const TOO_FEW_BOOKS_TEXT = {
  title: 'Tag a few more books',
  message: `Recommendations come from your tags and themes. Your reading portrait appears once ${MIN_LABELLED_BOOK_COUNT} books are tagged.`,
};

const NO_DESCRIPTOR_TEXT = {
  title: 'Say what your books are about',
  message:
    'None of your tags matches a genre, subject or theme yet. Add a few that do, such as history or grief.',
};

function TaggingProgress({ bookCount }: { bookCount: number }): ReactElement {
  return (
    <Stack gap="xs" style={styles.progress}>
      <Row>
        {Array.from({ length: MIN_LABELLED_BOOK_COUNT }, (_, index) => (
          <Icon
            key={index}
            source={Tag01Icon}
            color={index < bookCount ? 'accent' : 'outline'}
            isFilled={index < bookCount}
          />
        ))}
      </Row>
      <Text variant="captionStrong">{`${bookCount} of ${MIN_LABELLED_BOOK_COUNT} books tagged`}</Text>
    </Stack>
  );
}

interface TaggingPromptProps {
  labelledBookCount: number;
  onSelectBook: (book: BookSummary) => void;
}

/** Shown while too few books have labels, or no label maps to a descriptor. */
export function TaggingPrompt({
  labelledBookCount,
  onSelectBook,
}: TaggingPromptProps): ReactElement {
  const navigation = useAppNavigation();
  const booksQuery = useDatabaseQuery(['booksToLabel'], (database) =>
    listBooksToLabel(database, LISTED_BOOK_COUNT),
  );
  const books = booksQuery.data;
  if (!books) return <QueryFallback query={booksQuery} />;

  const explanation =
    labelledBookCount < MIN_LABELLED_BOOK_COUNT ? (
      <EmptyState illustration="shelf" isCompact={books.length > 0} {...TOO_FEW_BOOKS_TEXT}>
        <TaggingProgress bookCount={labelledBookCount} />
        {books.length < MIN_LABELLED_BOOK_COUNT && (
          <Button
            label="Add books in Library"
            onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
          />
        )}
      </EmptyState>
    ) : (
      <EmptyState illustration="page" isCompact {...NO_DESCRIPTOR_TEXT} />
    );
  if (books.length === 0) return explanation;

  return (
    <Stack gap="lg">
      {explanation}
      <Section title="Choose a book to tag">
        <ListCard>
          {books.map((book) => (
            <BookRow
              key={book.id}
              book={book}
              trailing={<Icon source={Tag01Icon} color="accent" />}
              onPress={() => onSelectBook(book)}
            />
          ))}
        </ListCard>
      </Section>
    </Stack>
  );
}

const styles = StyleSheet.create({ progress: { alignItems: 'center' } });
