import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING } from '@/themes/tokens';

import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';

const PULSE_TIMING = { duration: 700 };

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

/** The shape of one line of text or one cover. */
export function SkeletonBlock({ width = '100%', height = 12 }: SkeletonBlockProps): ReactElement {
  return <View style={[useStyles().block, { width, height }]} />;
}

/** Pulses the blocks inside it, and reads as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0.65);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(1, PULSE_TIMING), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Placeholder for a list of cards that each have a cover and three lines. */
export function SkeletonCards({ count = 4 }: { count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="lg">
            <SkeletonBlock width={44} height={66} />
            <Stack gap="md" style={styles.lines}>
              <SkeletonBlock />
              <SkeletonBlock width="80%" />
              <SkeletonBlock width="45%" />
            </Stack>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { borderRadius: RADII.cover, backgroundColor: colors.outlineVariant },
  group: { gap: SPACING.md },
  lines: { flex: 1 },
}));
