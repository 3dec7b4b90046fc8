import type { Transaction } from '@/database/Database';
import { applyChanges, revertChanges, type RecordChange } from '@/database/undoableChanges';
import { showUndoToast } from '@/stores/toasts';

import { useAction, type Action } from './useAction';
import { useDatabase } from './useDatabase';

interface UndoableOperation {
  planChanges: (transaction: Transaction) => Promise<RecordChange[]>;
  message: string;
  onApplied: () => void;
  onReverted?: () => void;
}

/** Applies the changes that `planChanges` returns, then shows `message` with Undo. */
export function useUndoableChanges(): Action<[operation: UndoableOperation]> {
  const database = useDatabase();
  const undoChanges = useAction(async (changes: RecordChange[], onReverted?: () => void) => {
    await database.runTransaction((transaction) => revertChanges(transaction, changes));
    onReverted?.();
  });

  return useAction(async ({ planChanges, message, onApplied, onReverted }: UndoableOperation) => {
    const appliedChanges = await database.runTransaction(async (transaction) => {
      const changes = await planChanges(transaction);
      await applyChanges(transaction, changes);
      return changes;
    });
    onApplied();
    showUndoToast(message, () => undoChanges.run(appliedChanges, onReverted));
  });
}
