import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING } from '@/themes/tokens';

interface ProgressBarProps {
  label: string;
  /** Between 0 and 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.full,
    backgroundColor: colors.outlineVariant,
  },
  fill: { height: '100%', borderRadius: RADII.full, backgroundColor: colors.accent },
}));
