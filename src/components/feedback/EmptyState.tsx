import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/themes/layout';
import { SPACING } from '@/themes/tokens';

import { Stack } from '../layout/Stack';
import { Text } from '../Text';
import { Illustration, type IllustrationName } from './Illustration';

const BASE_WIDTH = 296;
/** Below this screen height, a full-size illustration pushes the buttons out of view. */
const SHORT_SCREEN_HEIGHT = 660;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Smaller, for a state that shares its screen with other content. */
  isCompact?: boolean;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const { fontScale, height } = useLayout();
  const maxWidth = BASE_WIDTH * Math.max(1, fontScale);
  const isHeightLimited = isCompact || height < SHORT_SCREEN_HEIGHT;
  return (
    <View style={[styles.container, isHeightLimited && styles.compactContainer, { maxWidth }]}>
      <Illustration name={illustration} width={isHeightLimited ? 120 : 200} />
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
        {title}
      </Text>
      <Text variant={isCompact ? 'caption' : 'body'} color="onSurfaceVariant" align="center">
        {message}
      </Text>
      {children && (
        <Stack gap="md" style={styles.actions}>
          {children}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  compactContainer: { paddingVertical: SPACING.md },
  actions: { alignSelf: 'stretch', marginTop: SPACING.lg },
});
