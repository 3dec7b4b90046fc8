import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ProgressState } from '@/components/feedback/ProgressState';
import { Screen } from '@/components/layout/Screen';

import { BackupOverview } from '../components/BackupOverview';
import { RestorePreview } from '../components/RestorePreview';
import { RestoreRejection } from '../components/RestoreRejection';
import { RestoreSummary } from '../components/RestoreSummary';
import { useBackupCreation } from '../hooks/useBackupCreation';
import { useRestore } from '../hooks/useRestore';

export function BackupScreen(): ReactElement {
  const creation = useBackupCreation();
  const { step, clearStep, pickFile, checkAction, commitAction } = useRestore();
  const runningTask = [
    { action: creation, title: 'Backing up', message: 'Next, you choose where to save it.' },
    {
      action: checkAction,
      title: 'Checking the backup',
      message: 'Nothing changes until you confirm.',
    },
    { action: commitAction, title: 'Restoring', message: 'If you cancel, nothing changes.' },
  ].find(({ action }) => action.isRunning);

  // Going back cancels a running task, or returns from a chosen file to the overview.
  const hasChosenFile = step !== null && step.name !== 'result';
  usePreventRemove(
    runningTask !== undefined || hasChosenFile,
    runningTask?.action.cancel ?? clearStep,
  );

  if (runningTask) {
    const { action, title, message } = runningTask;
    return (
      <Screen
        title={action === creation ? 'Back up' : 'Restore'}
        footer={<Button variant="outlined" label="Cancel" onPress={action.cancel} />}
      >
        <ProgressState title={title} message={message} progress={action.progress} />
      </Screen>
    );
  }

  if (!step) return <BackupOverview creation={creation} onPickFile={pickFile} />;
  switch (step.name) {
    case 'rejected':
      return <RestoreRejection {...step} onChangeFile={pickFile} />;
    case 'preview':
      return <RestorePreview {...step} onChangeFile={pickFile} onRestore={commitAction.run} />;
    case 'result':
      return <RestoreSummary result={step.result} />;
  }
}
