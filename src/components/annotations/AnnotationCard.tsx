import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, joinDetails } from '@/domain/formatting';
import { formatLocation } from '@/domain/locations';
import type { Annotation } from '@/domain/records';
import { SPACING } from '@/themes/tokens';

import { Touchable } from '../controls/Touchable';
import { Card } from '../layout/Card';
import { Text } from '../Text';
import { FavoriteButton } from './FavoriteButton';
import { QuoteSlip } from './QuoteSlip';

const PREVIEW_LINE_COUNT = 6;

function formatDefaultCaption({ location, createdAt }: Annotation): string {
  return joinDetails([location && formatLocation(location), formatDate(createdAt)]);
}

interface AnnotationCardProps {
  annotation: Annotation;
  /** Defaults to the location and date. */
  caption?: string;
  /** With it the card is a button that shows the start of the text; without, it shows all. */
  onPress?: () => void;
}

/** A quote on its slip, or a note on an ordinary card. */
export function AnnotationCard({
  annotation,
  caption = formatDefaultCaption(annotation),
  onPress,
}: AnnotationCardProps): ReactElement {
  const numberOfLines = onPress ? PREVIEW_LINE_COUNT : undefined;
  const card =
    annotation.type === 'quote' ? (
      <QuoteSlip text={annotation.text} comment={annotation.comment} numberOfLines={numberOfLines}>
        <Text
          variant="caption"
          color="onQuoteSurfaceVariant"
          numberOfLines={2}
          style={styles.quoteCaption}
        >
          {caption}
        </Text>
      </QuoteSlip>
    ) : (
      <Card>
        <Text numberOfLines={numberOfLines} selectable={!onPress}>
          {annotation.text}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {caption}
        </Text>
      </Card>
    );

  // The heart is a sibling of the card, because a screen reader cannot reach a nested button.
  return (
    <View>
      {onPress ? (
        <Touchable label={`${annotation.text}, ${caption}`} onPress={onPress}>
          {card}
        </Touchable>
      ) : (
        card
      )}
      {annotation.type === 'quote' && (
        <FavoriteButton quote={annotation} style={styles.favoriteButton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quoteCaption: { marginRight: SPACING.xxl },
  favoriteButton: { position: 'absolute', right: 2, bottom: 2 },
});
