import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BookCover } from '@/components/books/BookCover';
import { RatingStars } from '@/components/books/Rating';
import { StatusBadge } from '@/components/books/StatusBadge';
import { Card } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { formatAuthors, formatBookTitle } from '@/domain/formatting';
import { SPACING } from '@/themes/tokens';

import { BookButton, type CollectionRowProps } from './BookButton';

/** A row of the list layout, which holds one book. */
export function BookCardRow({ books: [book], selection }: CollectionRowProps): ReactElement | null {
  if (!book) return null;
  return (
    <BookButton book={book} selection={selection}>
      <Card style={styles.card}>
        <BookCover book={book} width={60} />
        <Stack gap="xs" style={styles.details}>
          <Text variant="heading" numberOfLines={2}>
            {formatBookTitle(book)}
          </Text>
          {book.authors.length > 0 && (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
              {formatAuthors(book.authors)}
            </Text>
          )}
          <Row style={styles.statusRow}>
            <StatusBadge status={book.status} />
            {book.rating ? <RatingStars rating={book.rating} /> : null}
          </Row>
        </Stack>
      </Card>
    </BookButton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.md },
  details: { flex: 1 },
  statusRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
