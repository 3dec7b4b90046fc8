import { useRef, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/services/useServices';
import { showToast } from '@/stores/toasts';

import { commitImport, type ImportRequest, type ImportResult } from '../commit/commitImport';
import { ImportCancelledError } from '../ImportTask';

interface ImportCommit {
  startImport: (request: ImportRequest) => void;
  cancelImport: () => void;
  isRunning: boolean;
  /** Between 0 and 1. */
  progress: number;
  result: ImportResult | null;
}

export function useImportCommit(): ImportCommit {
  const database = useDatabase();
  const { haptics } = useServices();
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState<ImportResult | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  const importAction = useAction(async (request: ImportRequest) => {
    abortControllerRef.current = new AbortController();
    const task = { signal: abortControllerRef.current.signal, onProgress: setProgress };
    setProgress(0);
    try {
      setResult(
        await database.runTransaction((transaction) => commitImport(transaction, request, task)),
      );
      haptics.signalSuccess();
    } catch (error) {
      if (!(error instanceof ImportCancelledError)) throw error;
      showToast({ message: 'Import cancelled. Nothing was added.', tone: 'info' });
    }
  }, 'The import could not be saved, so nothing was added. Try again.');

  return {
    startImport: importAction.run,
    cancelImport: () => abortControllerRef.current?.abort(),
    isRunning: importAction.isRunning,
    progress,
    result,
  };
}
