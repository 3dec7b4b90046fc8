import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import Book02Icon from '@hugeicons/core-free-icons/Book02Icon';
import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { HorizontalScroller } from '@/components/layout/HorizontalScroller';
import { formatBookTitle } from '@/domain/formatting';
import { useBookSummary } from '@/hooks/useBookSummary';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useLayout } from '@/themes/layout';
import { SPACING } from '@/themes/tokens';

import { BookFilterSheet } from './BookFilterSheet';
import { TagChips } from './TagChips';
import { TagFilterSheet } from './TagFilterSheet';
import type { PassageBrowser } from '../../hooks/usePassageBrowser';
import { useTagOptions } from '../../hooks/useTagOptions';

const MAX_INLINE_TAG_COUNT = 8;
/** From this count on, the tags overflow a phone's width, so a sheet offers them too. */
const MIN_SHEET_TAG_COUNT = 3;
const MAX_BOOK_CHIP_WIDTH_FRACTION = 0.7;
const BOOK_CHIP_ICONS = { icon: Book02Icon, trailingIcon: ArrowDown01Icon };

interface SelectedBookChipProps {
  bookId: string;
  onPress: () => void;
}

function SelectedBookChip({ bookId, onPress }: SelectedBookChipProps): ReactElement {
  const { data: book } = useBookSummary(bookId);
  const { contentWidth, isLargeText } = useLayout();
  const maxWidth = isLargeText ? contentWidth : contentWidth * MAX_BOOK_CHIP_WIDTH_FRACTION;
  const title = book ? formatBookTitle(book) : 'One book';
  return (
    <View hitSlop={SPACING.sm} style={{ maxWidth }}>
      <Chip
        isSelected
        label={title}
        accessibilityLabel={`Filter by book, ${title}`}
        onPress={onPress}
        {...BOOK_CHIP_ICONS}
      />
    </View>
  );
}

export function PassageFilters({ browser }: { browser: PassageBrowser }): ReactElement {
  const { filter, selectBook, toggleTag } = browser;
  const bookSheet = useDisclosure();
  const tagSheet = useDisclosure();
  const tagOptions = useTagOptions(filter);

  return (
    <View>
      {/* The key returns the row to its start, where a newly selected tag has moved. */}
      <HorizontalScroller key={filter.tags?.length}>
        {filter.bookId === undefined ? (
          <Chip
            label="All books"
            accessibilityLabel="Filter by book, All books"
            onPress={bookSheet.open}
            {...BOOK_CHIP_ICONS}
          />
        ) : (
          <SelectedBookChip bookId={filter.bookId} onPress={bookSheet.open} />
        )}
        {tagOptions.length >= MIN_SHEET_TAG_COUNT && (
          <Chip
            label="Tags"
            accessibilityLabel="Filter by tags"
            icon={Tag01Icon}
            trailingIcon={ArrowDown01Icon}
            onPress={tagSheet.open}
          />
        )}
        <TagChips options={tagOptions.slice(0, MAX_INLINE_TAG_COUNT)} onToggle={toggleTag} />
      </HorizontalScroller>
      <BookFilterSheet
        filter={filter}
        onSelect={selectBook}
        isOpen={bookSheet.isOpen}
        onClose={bookSheet.close}
      />
      <TagFilterSheet
        options={tagOptions}
        onToggle={toggleTag}
        isOpen={tagSheet.isOpen}
        onClose={tagSheet.close}
      />
    </View>
  );
}
