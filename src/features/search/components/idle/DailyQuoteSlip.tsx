import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfToday } from 'date-fns/startOfToday';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavoriteButton } from '@/components/annotations/FavoriteButton';
import { QuoteSlip } from '@/components/annotations/QuoteSlip';
import { BookCover } from '@/components/books/BookCover';
import { Touchable } from '@/components/controls/Touchable';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { formatBookTitle } from '@/domain/formatting';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/themes/tokens';

import type { DailyQuote } from '../../dailyQuote';

const MAX_LINE_COUNT = 8;
const COVER_WIDTH = 28;

function formatAge(createdAt: number): string {
  const today = startOfToday();
  const dayCount = differenceInCalendarDays(today, createdAt);
  if (dayCount <= 0) return 'Saved today';
  if (dayCount === 1) return 'Saved yesterday';
  return `Saved ${formatDistanceStrict(today, startOfDay(createdAt))} ago`;
}

export function DailyQuoteSlip({ annotation: quote, book }: DailyQuote): ReactElement {
  const navigation = useAppNavigation();
  const title = formatBookTitle(book);
  const age = formatAge(quote.createdAt);

  return (
    <View>
      <Touchable
        label={[quote.text, title, age].join(', ')}
        onPress={() =>
          navigation.navigate('AnnotationDetail', { type: 'quote', annotationId: quote.id })
        }
      >
        <QuoteSlip text={quote.text} comment={quote.comment} numberOfLines={MAX_LINE_COUNT}>
          <Row gap="md" style={styles.source}>
            <BookCover book={book} width={COVER_WIDTH} />
            <View style={styles.sourceText}>
              <Text variant="captionStrong" color="onQuoteSurfaceVariant" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="caption" color="onQuoteSurfaceVariant">
                {age}
              </Text>
            </View>
          </Row>
        </QuoteSlip>
      </Touchable>
      <FavoriteButton quote={quote} style={styles.favoriteButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  source: { marginRight: SPACING.xxl },
  sourceText: { flex: 1 },
  favoriteButton: { position: 'absolute', right: SPACING.xs, bottom: SPACING.md },
});
