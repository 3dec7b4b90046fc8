import type { Transaction } from '@/database/Database';
import { applyChanges, revertChanges, type RecordChange } from '@/database/undoableChanges';
import { showUndoToast } from '@/stores/toasts';

import type { Action } from './useAction';
import { useWriteAction } from './useWriteAction';

type PlanChanges = (transaction: Transaction) => Promise<RecordChange[]>;

/** Applies the changes that `planChanges` returns, then shows `message` with Undo. */
export function useUndoableChanges(
  onCommitted?: () => void,
): Action<[planChanges: PlanChanges, message: string]> {
  const undoChanges = useWriteAction(revertChanges);
  return useWriteAction(
    async (transaction, planChanges: PlanChanges, message: string) => {
      const changes = await planChanges(transaction);
      await applyChanges(transaction, changes);
      return { changes, message };
    },
    ({ changes, message }) => {
      onCommitted?.();
      showUndoToast(message, () => undoChanges.run(changes));
    },
  );
}
