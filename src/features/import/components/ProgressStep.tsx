import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ProgressStepProps {
  fileName: string;
  progress: number;
  onCancel: () => void;
}

export function ProgressStep({ fileName, progress, onCancel }: ProgressStepProps): ReactElement {
  useAnnouncement(`Importing ${fileName}`);
  return (
    <Screen
      title="Import"
      footer={<Button variant="outlined" label="Cancel import" onPress={onCancel} />}
    >
      <EmptyState illustration="shelf" title="Importing" message={fileName}>
        <ProgressBar label="Import progress" progress={progress} />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {`${Math.round(progress * 100)}% · Keep Endleaf open`}
        </Text>
      </EmptyState>
    </Screen>
  );
}
