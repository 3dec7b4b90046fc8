import { useState } from 'react';
import { z } from 'zod';

import { formatCount } from '@/domain/formatting';
import type { LongTask } from '@/domain/longTask';
import { useLongAction, type LongAction } from '@/hooks/useLongAction';
import { useServices } from '@/services/useServices';
import { definePersistedStore, usePersistedStore } from '@/stores/persistedStore';

import { useBackupContext } from './useBackupContext';
import { BackupRejectedError } from '../backup/backupFormat';
import { createBackup } from '../backup/createBackup';
import { SIZE_LIMIT_TEXT } from '../exportMessages';

const TOO_LARGE_MESSAGE = `No backup was made, because your notebook is larger than the ${SIZE_LIMIT_TEXT} that one can hold. You can still export it as CSV or Markdown.`;

const backupHistoryStore = definePersistedStore(
  'backupHistory',
  z.object({ lastBackupAt: z.int().nullable() }),
  { lastBackupAt: null },
);

export interface BackupCreation extends LongAction {
  /** When a file was last offered. The share sheet does not report whether it was saved. */
  lastBackupAt: number | null;
  /** What the last attempt left out, for the reader. */
  warning: string | null;
}

function describeOmittedCovers(coverCount: number): string {
  return `This backup has everything except ${formatCount(coverCount, 'cover')}. A cover is left out if it is not on this phone yet, or if the backup reaches ${SIZE_LIMIT_TEXT}.`;
}

export function useBackupCreation(): BackupCreation {
  const context = useBackupContext();
  const { shareSheet } = useServices();
  const [{ lastBackupAt }, setHistory] = usePersistedStore(backupHistoryStore);
  const [warning, setWarning] = useState<string | null>(null);

  async function shareBackup(task: LongTask): Promise<void> {
    setWarning(null);
    try {
      const { file, omittedCoverCount } = await createBackup(context, task);
      await shareSheet.shareFile(file);
      setHistory({ lastBackupAt: Date.now() });
      if (omittedCoverCount > 0) setWarning(describeOmittedCovers(omittedCoverCount));
    } catch (error) {
      if (!(error instanceof BackupRejectedError)) throw error;
      setWarning(TOO_LARGE_MESSAGE);
    }
  }

  const action = useLongAction(shareBackup, {
    failureMessage:
      'The backup could not be made. Check that your phone has free space, and try again.',
    cancellationMessage: 'Backup cancelled.',
  });
  return { ...action, lastBackupAt, warning };
}
