import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookCover, type CoverSubject } from '@/components/books/BookCover';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { formatAuthors, formatBookTitle, formatNumber, formatYear } from '@/domain/formatting';
import { useLayout } from '@/themes/layout';
import { FONTS } from '@/themes/typography';

import type { SharedBook } from '../link/sharedItem';

const COVER_WIDTH = 180;
const COMPACT_COVER_WIDTH = 120;

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="heading" align="center" style={styles.figureValue}>
        {value}
      </Text>
      <Text variant="label" color="onSurfaceVariant" align="center">
        {label}
      </Text>
    </View>
  );
}

interface SharedBookPreviewProps {
  book: SharedBook;
  cover: CoverSubject;
}

export function SharedBookPreview({ book, cover }: SharedBookPreviewProps): ReactElement {
  const { isNarrow, isLargeText } = useLayout();
  const { authors, year, pages, publisher, isbn13 } = book;
  const editionLines = [publisher, isbn13 && `ISBN ${isbn13}`].filter(Boolean);

  return (
    <Stack gap="xl" style={styles.preview}>
      <View style={styles.cover}>
        <BookCover
          book={cover}
          width={isNarrow || isLargeText ? COMPACT_COVER_WIDTH : COVER_WIDTH}
        />
      </View>
      <Stack gap="xs">
        <Text role="heading" variant="title" align="center">
          {formatBookTitle(book)}
        </Text>
        {authors.length > 0 && <Text align="center">{formatAuthors(authors)}</Text>}
      </Stack>
      {(year !== null || pages !== null) && (
        <Row gap="xxl" style={styles.figures}>
          {year !== null && <Figure label="Published" value={formatYear(year)} />}
          {pages !== null && <Figure label="Pages" value={formatNumber(pages)} />}
        </Row>
      )}
      {editionLines.length > 0 && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {editionLines.join('\n')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, justifyContent: 'center' },
  cover: { alignItems: 'center' },
  figures: { flexWrap: 'wrap', justifyContent: 'center' },
  figureValue: { fontFamily: FONTS.semibold },
});
