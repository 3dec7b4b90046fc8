import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from '../Text';
import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';

interface ProgressStateProps {
  title: string;
  message: string;
  /** Between 0 and 1. */
  progress: number;
}

/** Fills a screen while a long task runs. */
export function ProgressState({ title, message, progress }: ProgressStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState illustration="shelf" title={title} message={message}>
      <ProgressBar label={title} progress={progress} />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {`${Math.round(progress * 100)}% · Keep Endleaf open`}
      </Text>
    </EmptyState>
  );
}
