import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BookCover } from '@/components/books/BookCover';
import { COVER_ASPECT_RATIO } from '@/components/books/coverDesign';
import { StatusBadge } from '@/components/books/StatusBadge';
import { Text } from '@/components/Text';
import { formatAuthors, formatBookTitle } from '@/domain/formatting';
import { createThemedStyles } from '@/themes/theme';
import { SPACING } from '@/themes/tokens';

import { BookButton, type CollectionRowProps } from './BookButton';
import { GRID_GAP, useGridMetrics } from '../../hooks/useGridMetrics';

/** One row of covers standing on a shelf, with their captions under it. */
export function BookGridRow({ books, selection }: CollectionRowProps): ReactElement {
  const styles = useStyles();
  const { tileWidth } = useGridMetrics();

  return (
    <View style={styles.row}>
      <View style={[styles.shelf, { top: tileWidth / COVER_ASPECT_RATIO }]} />
      {/* Keyed by column, so that the list can recycle the tiles with the row. */}
      {books.map((book, columnIndex) => (
        <BookButton
          key={columnIndex}
          book={book}
          selection={selection}
          style={{ width: tileWidth }}
        >
          <BookCover book={book} width={tileWidth} />
          <View style={styles.caption}>
            <Text variant="captionStrong" numberOfLines={2}>
              {formatBookTitle(book)}
            </Text>
            {book.authors.length > 0 && (
              <Text variant="small" color="onSurfaceVariant" numberOfLines={1}>
                {formatAuthors(book.authors)}
              </Text>
            )}
            <StatusBadge status={book.status} />
          </View>
        </BookButton>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: GRID_GAP, paddingBottom: SPACING.xs },
  shelf: {
    position: 'absolute',
    left: -10,
    right: -10,
    height: 7,
    borderRadius: 2,
    backgroundColor: colors.gridRowDivider,
    boxShadow: `0 3px 5px ${colors.shadow}`,
  },
  caption: { gap: 1, marginTop: 14 },
}));
