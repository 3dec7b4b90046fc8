import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { BookRow } from '@/components/books/BookRow';
import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { formatAuthors, formatBookTitle, formatCount, STATUS_NAMES } from '@/domain/formatting';
import type { BookSummary } from '@/domain/records';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBookSummary } from '@/hooks/useBookSummary';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useTheme } from '@/themes/theme';
import { SPACING } from '@/themes/tokens';

import type { BatchScan } from '../hooks/useBatchScan';
import type { ScannedBook } from '../lookup/lookupWrites';

function LookupRow({ isbn13 }: { isbn13: string }): ReactElement {
  return (
    <BookRow
      book={{ title: '', authors: [], isbn13 }}
      caption="Looking up…"
      numberOfLines={1}
      trailing={<ActivityIndicator aria-hidden size={20} color={useTheme().colors.accent} />}
    />
  );
}

function describeBook(book: BookSummary, isDuplicate: boolean): string {
  if (isDuplicate) return 'Already in your library';
  if (book.status === 'pendingLookup') return STATUS_NAMES.pendingLookup;
  return book.title === '' ? 'Not found. Tap to add its title' : formatAuthors(book.authors);
}

interface ScannedBookRowProps extends ScannedBook {
  isbn13: string;
  isLatest: boolean;
  onUndo: (bookId: string) => void;
}

function ScannedBookRow({
  isbn13,
  bookId,
  isDuplicate,
  isLatest,
  onUndo,
}: ScannedBookRowProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: book } = useBookSummary(bookId);
  useAnnouncement(
    book && isLatest ? `${formatBookTitle(book)}, ${describeBook(book, isDuplicate)}` : null,
  );

  if (book === undefined) return <LookupRow isbn13={isbn13} />;
  if (book === null) return null;
  return (
    <Row gap="md">
      <View style={styles.book}>
        <BookRow
          book={book}
          caption={describeBook(book, isDuplicate)}
          trailing={isDuplicate ? undefined : null}
          onPress={() => navigation.push(book.title === '' ? 'BookForm' : 'BookDetail', { bookId })}
        />
      </View>
      {!isDuplicate && (
        <Button
          variant="text"
          label="Undo"
          accessibilityLabel={`Undo adding ${formatBookTitle(book)}`}
          onPress={() => onUndo(bookId)}
        />
      )}
    </Row>
  );
}

/** The running list of Keep scanning. */
export function BatchList({ batch }: { batch: BatchScan }): ReactElement {
  const navigation = useAppNavigation();
  const addedCount = batch.entries.filter(({ book }) => book && !book.isDuplicate).length;

  return (
    <View style={styles.list}>
      <Section
        title={`${formatCount(addedCount, 'book')} added`}
        action={<Button variant="text" label="Done" onPress={navigation.goBack} />}
      />
      <FlatList
        data={batch.entries}
        keyExtractor={(entry) => entry.isbn13}
        renderItem={({ item: { isbn13, book }, index }) =>
          book ? (
            <ScannedBookRow
              isbn13={isbn13}
              isLatest={index === 0}
              onUndo={batch.undoScan}
              {...book}
            />
          ) : (
            <LookupRow isbn13={isbn13} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: SPACING.xs, paddingTop: SPACING.sm },
  book: { flex: 1 },
});
