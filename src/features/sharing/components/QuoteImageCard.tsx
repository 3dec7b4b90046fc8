import type { ReactElement, Ref } from 'react';
import { Text, View, type TextStyle, type ViewStyle } from 'react-native';

import { formatAuthors, formatBookTitle, joinDetails } from '@/domain/formatting';
import { formatLocation } from '@/domain/locations';
import type { BookSummary } from '@/domain/records';
import { applyOpacity } from '@/themes/colors';
import { FONTS } from '@/themes/typography';

import { chooseQuoteFontSize, type CardPalette } from '../cardDesign';

/** The dimensions in this file are for a card of this width, and scale with it. */
const DESIGN_WIDTH = 360;
const MAX_CENTERED_TEXT_LENGTH = 420;

interface QuoteImageCardProps {
  ref: Ref<View>;
  text: string;
  location: string | null;
  book: BookSummary;
  palette: CardPalette;
  width: number;
}

type CardStyles = Record<'card' | 'outerFrame' | 'innerFrame' | 'content' | 'rule', ViewStyle> &
  Record<'mark' | 'quote' | 'title' | 'details' | 'wordmark', TextStyle>;

function createCardStyles(text: string, palette: CardPalette, width: number): CardStyles {
  const scale = width / DESIGN_WIDTH;
  const frame = { flexGrow: 1, borderWidth: 1 };
  const createTextStyle = (fontFamily: string, size: number, color: string): TextStyle => ({
    fontFamily,
    fontSize: size * scale,
    lineHeight: size * scale * 1.45,
    color,
    textAlign: 'center',
    writingDirection: 'auto',
  });

  return {
    card: {
      width,
      minHeight: Math.round(450 * scale),
      padding: 14 * scale,
      backgroundColor: palette.background,
    },
    outerFrame: { ...frame, padding: 3 * scale, borderColor: applyOpacity(palette.ornament, 0.7) },
    innerFrame: {
      ...frame,
      paddingHorizontal: 26 * scale,
      paddingVertical: 16 * scale,
      borderColor: applyOpacity(palette.ornament, 0.3),
    },
    content: { flexGrow: 1, justifyContent: 'center', paddingBottom: 24 * scale },
    rule: {
      alignSelf: 'center',
      width: 36 * scale,
      height: 1,
      marginVertical: 20 * scale,
      backgroundColor: palette.ornament,
    },
    // The glyph occupies only the upper part of its line.
    mark: { ...createTextStyle(FONTS.heading, 60, palette.ornament), marginBottom: -28 * scale },
    quote: {
      ...createTextStyle(FONTS.italic, chooseQuoteFontSize(text), palette.text),
      textAlign: text.length > MAX_CENTERED_TEXT_LENGTH ? 'auto' : 'center',
    },
    title: createTextStyle(FONTS.heading, 17, palette.text),
    details: createTextStyle(FONTS.regular, 13, palette.secondaryText),
    wordmark: {
      ...createTextStyle(FONTS.medium, 9, palette.secondaryText),
      letterSpacing: 2.5 * scale,
    },
  };
}

/** The view that is captured. It is a picture, so it ignores the theme and the text size setting. */
export function QuoteImageCard({
  ref,
  text,
  location,
  book,
  palette,
  width,
}: QuoteImageCardProps): ReactElement {
  const styles = createCardStyles(text, palette, width);
  const title = formatBookTitle(book);
  const details = joinDetails([formatAuthors(book.authors), location && formatLocation(location)]);

  return (
    // Android cannot capture a view that it has collapsed into its parent.
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={`Quote card: ${joinDetails([text, title, details])}`}
      style={styles.card}
    >
      <View style={styles.outerFrame}>
        <View style={styles.innerFrame}>
          <View style={styles.content}>
            <Text allowFontScaling={false} style={styles.mark}>
              “
            </Text>
            <Text allowFontScaling={false} style={styles.quote}>
              {text}
            </Text>
            <View style={styles.rule} />
            <Text allowFontScaling={false} numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <Text allowFontScaling={false} numberOfLines={3} style={styles.details}>
              {details}
            </Text>
          </View>
          <Text allowFontScaling={false} style={styles.wordmark}>
            ENDLEAF
          </Text>
        </View>
      </View>
    </View>
  );
}
