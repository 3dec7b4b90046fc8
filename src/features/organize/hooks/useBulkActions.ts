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
  const changeBooks = useUndoableChanges();
  const deleteBooks = useDeleteBooks(onFinished);
  const subject = formatCount(bookIds.length, 'book');

  return {
    isRunning: changeBooks.isRunning || deleteBooks.isRunning,
    setStatus: (status) =>
      changeBooks.run({
        planChanges: (transaction) => planStatusChanges(transaction, bookIds, status),
        message: `${subject} marked “${STATUS_NAMES[status]}”`,
        onApplied: onFinished,
      }),
    addLabels: (labels) =>
      changeBooks.run({
        planChanges: (transaction) => planLabelAdditions(transaction, bookIds, labels),
        message: `Added to ${subject}`,
        onApplied: onFinished,
      }),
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
