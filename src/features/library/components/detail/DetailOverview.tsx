import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '@/components/controls/Chip';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { HorizontalScroller } from '@/components/layout/HorizontalScroller';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { formatNumber, joinDetails } from '@/domain/formatting';
import { ResearchRow } from '@/features/research/components/ResearchRow';
import { PendingLookupCard } from '@/features/scanner/components/PendingLookupCard';
import { SPACING } from '@/themes/tokens';

import { BookHero } from './BookHero';
import { DETAIL_TABS, type BookDetail, type DetailTab } from '../../hooks/useBookDetail';
import { useShowBooksWithLabel } from '../../hooks/useShowBooksWithLabel';

const TAB_NAMES: Record<DetailTab, string> = {
  note: 'Notes',
  quote: 'Quotes',
  crossRef: 'Cross-refs',
};
/** More labels than this scroll in one row, so that they do not push the notes off the screen. */
const MAX_WRAPPED_LABELS = 8;

function BookLabels({ book }: Pick<BookDetail, 'book'>): ReactElement | null {
  const showBooksWithLabel = useShowBooksWithLabel();
  const labelCount = book.tags.length + book.themes.length;
  if (labelCount === 0) return null;

  const Container = labelCount > MAX_WRAPPED_LABELS ? HorizontalScroller : ChipGroup;
  return (
    <Container>
      {book.tags.map((tag) => (
        <Chip
          key={tag}
          label={tag}
          accessibilityLabel={`Books tagged ${tag}`}
          icon={Tag01Icon}
          onPress={() => showBooksWithLabel('tag', tag)}
        />
      ))}
      {book.themes.map((theme) => (
        <Chip
          key={theme}
          label={theme}
          accessibilityLabel={`Books on the theme ${theme}`}
          tone="accent"
          onPress={() => showBooksWithLabel('theme', theme)}
        />
      ))}
    </Container>
  );
}

interface DetailOverviewProps {
  detail: BookDetail;
  tab: DetailTab;
  onChangeTab: (tab: DetailTab) => void;
}

/** Everything above the list of notes, quotes or cross-references. */
export function DetailOverview({
  detail: { book, counts },
  tab,
  onChangeTab,
}: DetailOverviewProps): ReactElement {
  const facts = joinDetails([book.publisher, book.isbn13 && `ISBN\u00A0${book.isbn13}`]);
  const tabOptions = DETAIL_TABS.map((value) => ({
    value,
    label:
      counts[value] > 0 ? `${TAB_NAMES[value]} ${formatNumber(counts[value])}` : TAB_NAMES[value],
  }));

  return (
    <Stack style={styles.overview}>
      <BookHero book={book} />
      <PendingLookupCard book={book} />
      <BookLabels book={book} />
      {facts !== '' && (
        <Text variant="caption" color="onSurfaceVariant" selectable>
          {facts}
        </Text>
      )}
      <ResearchRow book={book} />
      <SegmentedControl options={tabOptions} value={tab} onChange={onChangeTab} />
    </Stack>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: SPACING.lg } });
