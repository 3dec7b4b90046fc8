import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { formatQuoteText } from '@/domain/formatting';
import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING } from '@/themes/tokens';

import { Text } from '../Text';

interface QuoteSlipProps {
  text: string;
  comment?: string | null;
  /** Limits the text and the comment, each. */
  numberOfLines?: number;
  /** The footer. Its text must use the onQuoteSurface colours. */
  children?: ReactNode;
}

/** A quotation on light paper, in both appearances. */
export function QuoteSlip({
  text,
  comment,
  numberOfLines,
  children,
}: QuoteSlipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.slip}>
      <Text variant="quote" color="onQuoteSurface" numberOfLines={numberOfLines}>
        {formatQuoteText(text)}
      </Text>
      {comment ? (
        <View style={styles.comment}>
          <Text variant="caption" color="onQuoteSurface" numberOfLines={numberOfLines}>
            {comment}
          </Text>
        </View>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slip: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.cover,
    backgroundColor: colors.quoteSurface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  comment: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.quoteDivider },
}));
