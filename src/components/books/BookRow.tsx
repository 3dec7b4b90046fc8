import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAuthors, formatBookTitle } from '@/domain/formatting';
import type { BookSummary } from '@/domain/records';
import { useLayout } from '@/themes/layout';

import { BookCover, type CoverSubject } from './BookCover';
import { ListRow, type ListRowProps } from '../layout/ListRow';

interface BookRowProps extends Omit<ListRowProps, 'title' | 'icon' | 'leading'> {
  book: CoverSubject & Pick<BookSummary, 'isbn13'>;
}

/** A ListRow with a small cover. The caption defaults to the authors. */
export function BookRow({ book, ...rowProps }: BookRowProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <ListRow
      title={formatBookTitle(book)}
      caption={formatAuthors(book.authors)}
      numberOfLines={isLargeText ? 4 : 2}
      leading={
        <View style={styles.cover}>
          <BookCover book={book} width={38} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ cover: { paddingVertical: 10 } });
