import type { ReactElement } from 'react';

import { CheckMark } from '@/components/controls/CheckMark';
import { Touchable } from '@/components/controls/Touchable';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/themes/theme';
import { SPACING, TOUCH_TARGET_SIZE } from '@/themes/tokens';

import type { ScannedPage } from '../../capture/lineSelection';

const ACCESSIBILITY_ACTIONS = [{ name: 'selectRange', label: 'Select up to this line' }];

interface LineListProps {
  page: ScannedPage;
  onToggle: (lineIndex: number) => void;
  onSelectRange: (lineIndex: number) => void;
}

export function LineList({ page, onToggle, onSelectRange }: LineListProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {page.lines.map(({ text, breakBefore }, index) => {
        const isSelected = page.selectedIndexes.includes(index);
        const hasDivider = index > 0 && breakBefore === 'paragraph';
        return (
          <Touchable
            key={index}
            role="checkbox"
            label={text}
            aria-checked={isSelected}
            onPress={() => onToggle(index)}
            onLongPress={() => onSelectRange(index)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => onSelectRange(index)}
            style={[styles.row, hasDivider && styles.dividedRow, isSelected && styles.selectedRow]}
          >
            <CheckMark isChecked={isSelected} />
            <Text
              variant="caption"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              style={styles.text}
            >
              {text}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  selectedRow: { backgroundColor: colors.primaryContainer },
  text: { flex: 1 },
}));
