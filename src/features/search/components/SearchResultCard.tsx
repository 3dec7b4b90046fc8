import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { BookCover } from '@/components/books/BookCover';
import { Touchable } from '@/components/controls/Touchable';
import { Card } from '@/components/layout/Card';
import { Stack } from '@/components/layout/Stack';
import { formatQuoteText } from '@/domain/formatting';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useLayout } from '@/themes/layout';
import { SPACING } from '@/themes/tokens';

import { HighlightedText } from './HighlightedText';
import {
  createPlainText,
  hasHighlight,
  joinTexts,
  shiftRanges,
  type TextWithHighlights,
} from '../highlights';
import type { MatchedField, SearchResult } from '../searchResults';

const COVER_WIDTH = 40;
const CARD_PADDING = 14;
const EXCERPT_VARIANTS = {
  book: 'bodyMedium',
  crossRef: 'body',
  note: 'body',
  quote: 'quote',
} as const;
const FIELD_NAMES = {
  tag: 'Tag',
  theme: 'Theme',
  comment: 'Comment',
  isbn: 'ISBN',
  author: 'Author',
};

function formatExcerpt({ type, excerpt }: SearchResult): TextWithHighlights {
  if (type !== 'quote') return excerpt;
  const text = formatQuoteText(excerpt.text);
  return { text, ranges: shiftRanges(excerpt.ranges, text.indexOf(excerpt.text)) };
}

function formatMatchedField({ kind, content }: MatchedField): TextWithHighlights {
  return joinTexts([createPlainText(FIELD_NAMES[kind]), content], ': ');
}

function describeResult({ excerpt, caption, matchedFields }: SearchResult): string {
  const parts = [excerpt, caption, ...matchedFields.map(formatMatchedField)];
  return parts
    .map(({ text }) => text)
    .filter(Boolean)
    .join(', ');
}

interface SearchResultCardProps {
  result: SearchResult;
  /** Called before the card opens its record. */
  onOpen?: () => void;
  /** Controls under the result. They sit outside its button, where a screen reader can reach them. */
  footer?: ReactNode;
}

export function SearchResultCard({ result, onOpen, footer }: SearchResultCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useLayout();
  const { id, book, caption, matchedFields } = result;

  function openResult(): void {
    // The second tap of a double tap must not push a second screen.
    if (!navigation.isFocused()) return;
    onOpen?.();
    Keyboard.dismiss();
    if (result.type === 'book') {
      navigation.push('BookDetail', { bookId: id });
    } else if (result.type === 'crossRef') {
      const { otherBookId } = result;
      navigation.push('CrossRefEditor', { bookId: book.id, otherBookId, crossRefId: id });
    } else {
      navigation.push('AnnotationDetail', { type: result.type, annotationId: id });
    }
  }

  return (
    <Card style={styles.card}>
      <Touchable label={describeResult(result)} onPress={openResult} style={styles.button}>
        {!isLargeText && <BookCover book={book} width={COVER_WIDTH} />}
        <Stack gap="xs" style={styles.text}>
          <HighlightedText
            variant={EXCERPT_VARIANTS[result.type]}
            content={formatExcerpt(result)}
          />
          {caption.text !== '' && (
            <HighlightedText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={hasHighlight(caption) ? undefined : 2}
              content={caption}
            />
          )}
          {matchedFields.map((field) => (
            <HighlightedText
              key={field.kind}
              variant="caption"
              color="onSurfaceVariant"
              content={formatMatchedField(field)}
            />
          ))}
        </Stack>
      </Touchable>
      {footer ? (
        <View style={styles.footer}>
          <Divider bold />
          {footer}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  button: { flexDirection: 'row', gap: SPACING.md, padding: CARD_PADDING },
  footer: { marginHorizontal: CARD_PADDING },
  text: { flex: 1, justifyContent: 'center' },
});
