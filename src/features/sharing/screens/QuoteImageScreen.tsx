import Share03Icon from '@hugeicons/core-free-icons/Share03Icon';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Notice } from '@/components/feedback/Notice';
import { RecordFallbackScreen } from '@/components/layout/RecordFallbackScreen';
import { Screen } from '@/components/layout/Screen';
import { useAnnotation } from '@/features/annotations/hooks/useAnnotation';
import type { ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/themes/layout';
import { createThemedStyles } from '@/themes/theme';

import { CARD_STYLES, getCardPalette, type CardStyle } from '../cardDesign';
import { QuoteImageCard } from '../components/QuoteImageCard';
import { useShareImage } from '../hooks/useShareImage';
import { MAX_QUOTE_LENGTH } from '../link/sharedItem';
import { truncateText } from '../link/truncateText';

const MAX_CARD_WIDTH = 540;

export function QuoteImageScreen({ route }: ScreenProps<'QuoteImage'>): ReactElement {
  const styles = useStyles();
  const { contentWidth } = useLayout();
  const query = useAnnotation('quote', route.params.quoteId);
  const [cardStyle, setCardStyle] = useState<CardStyle>('paper');
  const cardRef = useRef<View>(null);
  const shareImage = useShareImage(cardRef);
  if (!query.data) return <RecordFallbackScreen query={query} recordName="quote" />;

  const { annotation: quote, book } = query.data;
  const text = truncateText(quote.text, MAX_QUOTE_LENGTH);

  return (
    <Screen
      kind="form"
      title="Share as image"
      toolbar={<SegmentedControl options={CARD_STYLES} value={cardStyle} onChange={setCardStyle} />}
      footer={
        <Button
          label="Share image"
          icon={Share03Icon}
          isBusy={shareImage.isRunning}
          onPress={shareImage.run}
        />
      }
    >
      {text !== quote.text && <Notice message="This quote was shortened to fit on the card." />}
      <View style={styles.preview}>
        <View style={styles.shadow}>
          <QuoteImageCard
            ref={cardRef}
            text={text}
            location={quote.location}
            book={book}
            palette={getCardPalette(cardStyle, book.title)}
            width={Math.min(contentWidth, MAX_CARD_WIDTH)}
          />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  shadow: { boxShadow: `0 6px 20px ${colors.shadow}` },
}));
