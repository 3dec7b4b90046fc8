import { deleteBooks, restoreBooks } from '@/database/bookDeletion';
import { formatCount } from '@/domain/formatting';
import type { Action } from '@/hooks/useAction';
import { useWriteAction } from '@/hooks/useWriteAction';
import { showUndoToast } from '@/stores/toasts';

export const RESTORE_HINT = 'You can restore a book from Recently deleted.';

/** Deletes books with everything attached to them, and offers Undo. */
export function useDeleteBooks(onDeleted: () => void): Action<[bookIds: readonly string[]]> {
  const undoDeletion = useWriteAction(restoreBooks);
  return useWriteAction(deleteBooks, (deletedIds) => {
    onDeleted();
    const subject = deletedIds.length === 1 ? 'Book' : formatCount(deletedIds.length, 'book');
    showUndoToast(`${subject} deleted`, () => undoDeletion.run(deletedIds));
  });
}
