import { useState } from 'react';

import { useDatabase } from '@/hooks/useDatabase';
import { useLongAction, type LongAction } from '@/hooks/useLongAction';
import { useServices } from '@/services/useServices';

import { commitImport, type ImportRequest, type ImportResult } from '../commit/commitImport';

const MESSAGES = {
  failureMessage: 'The import could not be saved, so nothing was added. Try again.',
  cancellationMessage: 'Import cancelled. Nothing was added.',
};

interface ImportCommit extends LongAction<[ImportRequest]> {
  result: ImportResult | null;
}

export function useImportCommit(): ImportCommit {
  const database = useDatabase();
  const { haptics } = useServices();
  const [result, setResult] = useState<ImportResult | null>(null);

  const action = useLongAction(async (task, request: ImportRequest) => {
    setResult(
      await database.runTransaction((transaction) => commitImport(transaction, request, task)),
    );
    haptics.signalSuccess();
  }, MESSAGES);

  return { ...action, result };
}
