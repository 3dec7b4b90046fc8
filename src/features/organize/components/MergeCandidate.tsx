import type { ReactElement } from 'react';

import { BookCover } from '@/components/books/BookCover';
import { CheckMark } from '@/components/controls/CheckMark';
import { Touchable } from '@/components/controls/Touchable';
import { Card } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import {
  formatAuthors,
  formatBookTitle,
  formatRecordCounts,
  formatYear,
  joinDetails,
  STATUS_NAMES,
} from '@/domain/formatting';
import type { BookDetail } from '@/features/library/hooks/useBookDetail';
import { useLayout } from '@/themes/layout';
import { createThemedStyles } from '@/themes/theme';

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
  const { isLargeText } = useLayout();
  const contents = formatRecordCounts(counts) || 'No notes or quotes';
  const title = formatBookTitle(book);
  const description = [
    formatAuthors(book.authors),
    joinDetails([
      book.publisher,
      book.year !== null && formatYear(book.year),
      STATUS_NAMES[book.status],
    ]),
    book.isbn13,
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <Touchable
      role="radio"
      label={`${title}, ${description}, ${contents}`}
      aria-checked={isSelected}
      onPress={onSelect}
    >
      <Card style={isSelected && styles.selectedCard}>
        <Row gap="lg" style={styles.row}>
          {!isLargeText && <BookCover book={book} width={60} />}
          <Stack gap="xs" style={styles.details}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {description}
            </Text>
          </Stack>
          <CheckMark isChecked={isSelected} shape="round" />
        </Row>
        <Text variant="caption">{contents}</Text>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-start' },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.primaryContainer },
  details: { flex: 1 },
}));
