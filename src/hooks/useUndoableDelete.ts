import { editRecord } from '@/database/writeRecords';
import type { RecordType } from '@/domain/records';
import { showUndoToast } from '@/stores/toasts';

import type { Action } from './useAction';
import { useWriteAction } from './useWriteAction';

/** Deletes the record with the given id and offers Undo. Books cascade: see useDeleteBooks. */
export function useUndoableDelete(
  type: Exclude<RecordType, 'book'>,
  message: string,
  onDeleted?: () => void,
): Action<[id: string]> {
  const restoreRecord = useWriteAction((transaction, id: string) =>
    editRecord(transaction, type, id, { deleted: false, deletionReason: null }),
  );
  return useWriteAction(
    async (transaction, id: string) => {
      await editRecord(transaction, type, id, { deleted: true, deletionReason: 'user' });
      return id;
    },
    (id) => {
      onDeleted?.();
      showUndoToast(message, () => restoreRecord.run(id));
    },
  );
}
