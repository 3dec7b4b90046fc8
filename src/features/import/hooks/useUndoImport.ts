import { useState } from 'react';

import { formatCount } from '@/domain/formatting';
import type { ImportJob } from '@/domain/importJob';
import { useDisclosure, type Disclosure } from '@/hooks/useDisclosure';
import { useWriteAction } from '@/hooks/useWriteAction';
import { showToast } from '@/stores/toasts';

import { undoImport, type UndoResult } from '../commit/undoImport';

interface ImportUndo {
  dialog: Disclosure;
  /** Opens `dialog` for `job`. */
  requestUndo: (job: ImportJob) => void;
  confirmUndo: () => void;
  /** The job that is being undone now. */
  runningJobId: string | null;
}

function showUndoResult({ keptCount }: UndoResult): void {
  const keptMessage = ` Kept ${formatCount(keptCount, 'item')} that you have changed or added to.`;
  showToast({ message: `Import undone.${keptCount > 0 ? keptMessage : ''}` });
}

export function useUndoImport(): ImportUndo {
  const dialog = useDisclosure();
  const [job, setJob] = useState<ImportJob | null>(null);
  const undoAction = useWriteAction(undoImport, showUndoResult);

  return {
    dialog,
    requestUndo(requestedJob) {
      setJob(requestedJob);
      dialog.open();
    },
    confirmUndo() {
      if (job) undoAction.run(job);
    },
    runningJobId: undoAction.isRunning && job ? job.id : null,
  };
}
