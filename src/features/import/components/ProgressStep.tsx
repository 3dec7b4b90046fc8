import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ProgressState } from '@/components/feedback/ProgressState';
import { Screen } from '@/components/layout/Screen';

interface ProgressStepProps {
  fileName: string;
  progress: number;
  onCancel: () => void;
}

export function ProgressStep({ fileName, progress, onCancel }: ProgressStepProps): ReactElement {
  return (
    <Screen
      title="Import"
      footer={<Button variant="outlined" label="Cancel import" onPress={onCancel} />}
    >
      <ProgressState title="Importing" message={fileName} progress={progress} />
    </Screen>
  );
}
