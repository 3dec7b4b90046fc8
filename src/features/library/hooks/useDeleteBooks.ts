import { deleteBooks, restoreBooks } from '@/database/bookDeletion';
import { formatCount } from '@/domain/formatting';
import type { Action } from '@/hooks/useAction';
import { useWriteAction } from '@/hooks/useWriteAction';
import { showUndoToast } from '@/stores/toasts';

/** Deletes books with everything attached to them, and offers Undo. */
export function useDeleteBooks(onDeleted: () => void): Action<[bookIds: readonly string[]]> {
  const undoDeletion = useWriteAction(restoreBooks);
  return useWriteAction(
    async (transaction, bookIds: readonly string[]) => {
      await deleteBooks(transaction, bookIds);
      return bookIds;
    },
    (bookIds) => {
      onDeleted();
      const subject = bookIds.length === 1 ? 'Book' : formatCount(bookIds.length, 'book');
      showUndoToast(`${subject} deleted`, () => undoDeletion.run(bookIds));
    },
  );
}
