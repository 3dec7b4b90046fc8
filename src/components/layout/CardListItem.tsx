import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING } from '@/themes/tokens';

export interface CardEdges {
  isFirst: boolean;
  isLast: boolean;
}

export function getCardEdges(index: number, itemCount: number): CardEdges {
  return { isFirst: index === 0, isLast: index === itemCount - 1 };
}

/** One row of a virtualized list that looks like a single ListCard. */
export function CardListItem({
  isFirst,
  isLast,
  children,
}: CardEdges & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider bold />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
