import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatNumber } from '@/domain/formatting';
import { useLayout } from '@/themes/layout';
import { createThemedStyles } from '@/themes/theme';
import { SPACING } from '@/themes/tokens';
import { FONTS } from '@/themes/typography';

import { Text } from '../Text';
import { Card } from './Card';

interface Figure {
  count: number;
  /** In the singular; the plural adds an s. */
  name: string;
}

/** A row of large counts, each over its name. */
export function FiguresCard({ figures }: { figures: readonly Figure[] }): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return (
    <Card style={!isLargeText && styles.columns}>
      {figures.map(({ count, name }, index) => {
        const label = count === 1 ? name : `${name}s`;
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${formatNumber(count)} ${label.toLowerCase()}`}
            style={isLargeText ? styles.row : [styles.column, index > 0 && styles.dividedColumn]}
          >
            <Text variant="display" style={styles.figure}>
              {formatNumber(count)}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" align="center">
              {label}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  column: { flex: 1, alignItems: 'center' },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.outlineVariant },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
  // The heading font has old-style numerals, which do not line up.
  figure: { fontFamily: FONTS.semibold },
}));
