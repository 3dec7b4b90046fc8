import { useState } from 'react';

import { createSubtask, type LongTask } from '@/domain/longTask';
import { useAction } from '@/hooks/useAction';
import { useLongAction, type LongAction } from '@/hooks/useLongAction';
import type { PickedDocument } from '@/services/DocumentPicker';
import { useServices } from '@/services/useServices';
import { coverRevisionStore } from '@/stores/coverRevisionStore';

import { useBackupContext } from './useBackupContext';
import { BackupRejectedError, type RejectionReason } from '../backup/backupFormat';
import { planRestore, type RestorePlan } from '../backup/planRestore';
import { readBackup, type Backup } from '../backup/readBackup';
import { restoreBackup, type RestoreOptions, type RestoreResult } from '../backup/restoreBackup';

const READ_PROGRESS_FRACTION = 0.8;
const OPEN_FAILURE_MESSAGE = 'That file could not be opened. Try again.';

type RestoreStep =
  | { name: 'rejected'; document: PickedDocument; reason: RejectionReason }
  | { name: 'preview'; document: PickedDocument; backup: Backup; plan: RestorePlan }
  | { name: 'result'; result: RestoreResult };

interface Restore {
  /** Null until a file has been checked. */
  step: RestoreStep | null;
  clearStep: () => void;
  /** Opens the document picker. Cancelling it keeps the current step. */
  pickFile: () => void;
  checkAction: LongAction<[PickedDocument]>;
  commitAction: LongAction<[Backup, RestoreOptions]>;
}

export function useRestore(): Restore {
  const context = useBackupContext();
  const { documentPicker, haptics } = useServices();
  const [step, setStep] = useState<RestoreStep | null>(null);

  async function checkFile(task: LongTask, document: PickedDocument): Promise<void> {
    setStep(null);
    try {
      const backup = await readBackup(
        context,
        document,
        createSubtask(task, 0, READ_PROGRESS_FRACTION),
      );
      const planTask = createSubtask(task, READ_PROGRESS_FRACTION, 1);
      const plan = await planRestore(context.database, backup.records, planTask);
      setStep({ name: 'preview', document, backup, plan });
    } catch (error) {
      if (!(error instanceof BackupRejectedError)) throw error;
      setStep({ name: 'rejected', document, reason: error.reason });
    }
  }

  async function commitBackup(
    task: LongTask,
    backup: Backup,
    options: RestoreOptions,
  ): Promise<void> {
    const result = await restoreBackup(context, backup, options, task);
    if (result.coverCount > 0) coverRevisionStore.setState((revision) => revision + 1);
    setStep({ name: 'result', result });
    haptics.signalSuccess();
  }

  const checkAction = useLongAction(checkFile, {
    failureMessage: OPEN_FAILURE_MESSAGE,
    cancellationMessage: 'Cancelled. Nothing has changed.',
  });
  const commitAction = useLongAction(commitBackup, {
    failureMessage: 'The backup could not be restored, so nothing has changed. Try again.',
    cancellationMessage: 'Restore cancelled. Nothing has changed.',
  });
  const pickAction = useAction(async () => {
    const document = await documentPicker.pickDocument();
    if (document) checkAction.run(document);
  }, OPEN_FAILURE_MESSAGE);

  return {
    step,
    clearStep: () => setStep(null),
    pickFile: pickAction.run,
    checkAction,
    commitAction,
  };
}
