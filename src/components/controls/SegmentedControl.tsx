import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/themes/layout';
import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING } from '@/themes/tokens';

import { Text } from '../Text';
import { SlidingTabs, type TabOption } from './SlidingTabs';

/** Below this width per segment, labels use the caption size. */
const COMPACT_SEGMENT_WIDTH = 105;

interface SegmentedControlProps<Value extends string> {
  options: readonly TabOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isCompact = useLayout().contentWidth / options.length < COMPACT_SEGMENT_WIDTH;
  const variant = isCompact ? 'caption' : 'body';

  return (
    <View style={styles.track}>
      <SlidingTabs
        options={options}
        value={value}
        onChange={onChange}
        style={styles.segments}
        tabStyle={styles.segment}
        indicatorStyle={styles.thumb}
        renderTab={({ label }, isSelected) => (
          <Text
            variant={isSelected ? `${variant}Strong` : variant}
            color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
            maxScale={1.7}
          >
            {label}
          </Text>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: 2,
    borderRadius: RADII.control + 2,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  segments: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  thumb: {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
