import BookmarkAdd02Icon from '@hugeicons/core-free-icons/BookmarkAdd02Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@/components/books/BookCover';
import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { formatAuthors, formatYear, joinDetails } from '@/domain/formatting';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useLayout } from '@/themes/layout';
import { SPACING } from '@/themes/tokens';

import { useAddSuggestion } from '../hooks/useAddSuggestion';
import type { Suggestion } from '../hooks/useRecommendations';

export function SuggestionCard({ book, addedBookId }: Suggestion): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useLayout();
  const addSuggestion = useAddSuggestion();

  return (
    <Card style={styles.card}>
      {!isLargeText && <BookCover book={book} width={60} />}
      <View style={styles.details}>
        <Text role="heading" variant="heading" numberOfLines={4}>
          {book.title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails([formatAuthors(book.authors), book.year !== null && formatYear(book.year)])}
        </Text>
        {addedBookId === null ? (
          <Button
            variant="text"
            icon={isLargeText ? undefined : BookmarkAdd02Icon}
            label="Add to want-to-read"
            accessibilityLabel={`Add to want-to-read: ${book.title}`}
            onPress={() => addSuggestion.run(book)}
            style={styles.addButton}
          />
        ) : (
          <Row>
            <Icon source={CheckmarkCircle02Icon} size={20} color="success" isInline />
            <Text variant="captionStrong" color="success" style={styles.addedText}>
              Added
            </Text>
            <Button
              variant="text"
              label="Open"
              accessibilityLabel={`Open ${book.title}`}
              onPress={() => navigation.navigate('BookDetail', { bookId: addedBookId })}
            />
          </Row>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.lg },
  // The button's touch target extends into the card's padding.
  details: { flex: 1, marginBottom: -SPACING.md },
  addButton: { alignSelf: 'flex-start' },
  addedText: { flex: 1 },
});
