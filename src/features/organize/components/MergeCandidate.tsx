import type { ReactElement } from 'react';

import { BookCover } from '@/components/books/BookCover';
import { CheckMark } from '@/components/controls/CheckMark';
import { Touchable } from '@/components/controls/Touchable';
import { Card } from '@/components/layout/Card';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import {
  formatAuthors,
  formatBookTitle,
  formatYear,
  joinDetails,
  STATUS_NAMES,
} from '@/domain/formatting';
import { listContentCounts } from '@/features/library/contentCounts';
import type { BookDetail } from '@/features/library/hooks/useBookDetail';
import { createThemedStyles } from '@/themes/theme';
import { SPACING } from '@/themes/tokens';

interface MergeCandidateProps {
  detail: BookDetail;
  isSelected: boolean;
  onSelect: () => void;
}

export function MergeCandidate({
  detail: { book, counts },
  isSelected,
  onSelect,
}: MergeCandidateProps): ReactElement {
  const styles = useStyles();
  const title = formatBookTitle(book);
  const description = [
    formatAuthors(book.authors),
    joinDetails([
      book.publisher,
      book.year !== null && formatYear(book.year),
      STATUS_NAMES[book.status],
    ]),
    book.isbn13,
    listContentCounts(counts).join(', '),
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <Touchable
      role="radio"
      label={`${title}, ${description}`}
      aria-checked={isSelected}
      onPress={onSelect}
    >
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <BookCover book={book} width={60} />
        <Stack gap="xs" style={styles.details}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {description}
          </Text>
        </Stack>
        <CheckMark isChecked={isSelected} shape="round" />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', gap: SPACING.lg },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.primaryContainer },
  details: { flex: 1 },
}));
