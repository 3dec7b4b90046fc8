import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QuoteSlip } from '@/components/annotations/QuoteSlip';
import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';
import { formatLocation } from '@/domain/locations';
import { SPACING } from '@/themes/tokens';

import type { QuoteCapture } from '../../hooks/useQuoteCapture';

interface PassagePreviewProps {
  capture: QuoteCapture;
  /** A taller passage scrolls, and shows its end, where the reader is adding lines. */
  maxHeight?: number;
}

export function PassagePreview({ capture, maxHeight }: PassagePreviewProps): ReactElement {
  const { passage, hasPartialSentences, isTrimmedToSentences, toggleSentenceTrimming } = capture;
  const scrollViewRef = useRef<ScrollView>(null);
  const trimButton = hasPartialSentences && (
    <Button
      variant="text"
      label={isTrimmedToSentences ? 'Keep whole lines' : 'Trim to sentences'}
      onPress={toggleSentenceTrimming}
    />
  );

  return (
    <Section title="Preview" action={trimButton}>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        style={[styles.scrollView, { maxHeight }]}
        contentContainerStyle={styles.content}
      >
        <QuoteSlip text={passage.text}>
          {passage.location !== '' && (
            <Text variant="caption" color="onQuoteSurfaceVariant">
              {formatLocation(passage.location)}
            </Text>
          )}
        </QuoteSlip>
      </ScrollView>
    </Section>
  );
}

// The scroll view is larger than the slip, so that it does not clip the shadow.
const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.sm, marginBottom: -SPACING.sm },
  content: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
