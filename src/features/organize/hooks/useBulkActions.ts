import { formatCount, STATUS_NAMES } from '@/domain/formatting';
import type { Book, ReadingStatus } from '@/domain/records';
import { useDeleteBooks } from '@/features/library/hooks/useDeleteBooks';
import { useUndoableChanges } from '@/hooks/useUndoableChanges';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { showToast } from '@/stores/toasts';

import { planLabelAdditions, planStatusChanges } from '../bulkChanges';

interface BulkActions {
  isRunning: boolean;
  setStatus: (status: ReadingStatus) => void;
  addLabels: (labels: Pick<Book, 'tags' | 'themes'>) => void;
  openMerge: () => void;
  deleteBooks: () => void;
}

export function useBulkActions(bookIds: readonly string[], onFinished: () => void): BulkActions {
  const navigation = useAppNavigation();
  const changeBooks = useUndoableChanges(onFinished);
  const deleteBooks = useDeleteBooks(onFinished);
  const subject = formatCount(bookIds.length, 'book');

  return {
    isRunning: changeBooks.isRunning || deleteBooks.isRunning,
    setStatus: (status) =>
      changeBooks.run(
        (transaction) => planStatusChanges(transaction, bookIds, status),
        `${subject} marked “${STATUS_NAMES[status]}”`,
      ),
    addLabels: (labels) =>
      changeBooks.run(
        (transaction) => planLabelAdditions(transaction, bookIds, labels),
        `Added to ${subject}`,
      ),
    deleteBooks: () => deleteBooks.run(bookIds),

    openMerge() {
      const [bookId, otherBookId, ...extraIds] = bookIds;
      if (!bookId || !otherBookId || extraIds.length > 0) {
        showToast({ message: 'Select exactly two books to merge.', tone: 'info' });
        return;
      }
      onFinished();
      navigation.navigate('MergeBooks', { bookId, otherBookId });
    },
  };
}
