import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { formatNumber } from '@/domain/formatting';
import { SPACING } from '@/themes/tokens';

import { useThematicStatus } from '../hooks/useThematicEngine';

const TITLE = 'Preparing thematic search';

/** Renders nothing unless records are waiting for their embeddings. */
export function IndexingProgress(): ReactElement | null {
  const progress = useThematicStatus('progress');
  if (!progress) return null;

  const { embeddedCount, totalCount } = progress;
  return (
    <Stack gap="sm" style={styles.container}>
      <Text variant="captionStrong">{TITLE}</Text>
      <ProgressBar label={TITLE} progress={embeddedCount / totalCount} />
      <Text variant="caption" color="onSurfaceVariant">
        {`${formatNumber(embeddedCount)} of ${formatNumber(totalCount)} ready. More results may appear.`}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { marginBottom: SPACING.lg } });
