import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@/components/books/BookCover';
import { RatingInput } from '@/components/books/Rating';
import { STATUS_ICONS } from '@/components/books/StatusBadge';
import { StatusSheet } from '@/components/books/StatusSheet';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { Text } from '@/components/Text';
import {
  formatAuthors,
  formatBookTitle,
  formatCount,
  formatYear,
  joinDetails,
  STATUS_NAMES,
} from '@/domain/formatting';
import { useDisclosure } from '@/hooks/useDisclosure';
import { MAX_CONTENT_WIDTH, useLayout } from '@/themes/layout';
import { SPACING } from '@/themes/tokens';
import { FONTS } from '@/themes/typography';

import { FinishDate } from './FinishDate';
import { useBookActions } from '../../hooks/useBookActions';
import type { BookDetail } from '../../hooks/useBookDetail';

const MAX_COVER_WIDTH = 140;
const COVER_WIDTH_FRACTION = 0.35;
const LONG_TITLE_LENGTH = 40;
/** On a phone, a title longer than this goes under the cover, where it has the full width. */
const STACKED_TITLE_LENGTH = 90;

export function BookHero({ book }: Pick<BookDetail, 'book'>): ReactElement {
  const { contentWidth, isLargeText } = useLayout();
  const { setFinishedAt, setRating, setStatus } = useBookActions(book);
  const statusSheet = useDisclosure();
  const title = formatBookTitle(book);
  const isPhoneWidth = contentWidth < MAX_CONTENT_WIDTH;
  const isStacked = isLargeText || (isPhoneWidth && title.length > STACKED_TITLE_LENGTH);
  const edition = joinDetails([
    book.year !== null && formatYear(book.year),
    book.pages !== null && formatCount(book.pages, 'page'),
  ]);

  return (
    <View style={[styles.hero, !isStacked && styles.sideBySide]}>
      <BookCover
        book={book}
        width={Math.min(MAX_COVER_WIDTH, contentWidth * COVER_WIDTH_FRACTION)}
      />
      <View style={[styles.details, !isStacked && styles.detailsBesideCover]}>
        <Text
          role="heading"
          variant={book.title === '' || title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
          selectable
          style={book.title === '' && styles.isbnTitle}
        >
          {title}
        </Text>
        {book.authors.length > 0 && <Text numberOfLines={3}>{formatAuthors(book.authors)}</Text>}
        {edition !== '' && (
          <Text variant="caption" color="onSurfaceVariant">
            {edition}
          </Text>
        )}
        <RatingInput rating={book.rating} onChange={setRating} />
        <ChipGroup>
          <Chip
            label={STATUS_NAMES[book.status]}
            accessibilityLabel={`Status: ${STATUS_NAMES[book.status]}`}
            icon={STATUS_ICONS[book.status]}
            trailingIcon={ArrowDown01Icon}
            onPress={statusSheet.open}
          />
          {(book.status === 'read' || book.finishedAt !== null) && (
            <FinishDate finishedAt={book.finishedAt} onChange={setFinishedAt} />
          )}
        </ChipGroup>
      </View>
      <StatusSheet
        title="Status"
        status={book.status}
        onChange={setStatus}
        isOpen={statusSheet.isOpen}
        onClose={statusSheet.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.lg },
  sideBySide: { flexDirection: 'row' },
  details: { gap: 2 },
  detailsBesideCover: { flex: 1, justifyContent: 'flex-end' },
  // The heading font has old-style numerals, whose zero looks like the letter o.
  isbnTitle: { fontFamily: FONTS.semibold },
});
