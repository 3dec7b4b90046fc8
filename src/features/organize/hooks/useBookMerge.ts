import type { AnnotationType } from '@/domain/records';
import { useAnnotationDraft } from '@/features/annotations/hooks/useAnnotationDraft';
import { useUndoableChanges } from '@/hooks/useUndoableChanges';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { planBookMerge } from '../mergeChanges';

interface BookMerge {
  /** The type of an unsaved draft on the duplicate. No screen could open it after the merge. */
  draftType: AnnotationType | null;
  isRunning: boolean;
  mergeBooks: () => void;
}

export function useBookMerge(survivorId: string, duplicateId: string): BookMerge {
  const navigation = useAppNavigation();
  const changeBooks = useUndoableChanges();
  const noteDraft = useAnnotationDraft({ type: 'note', bookId: duplicateId }).draft;
  const quoteDraft = useAnnotationDraft({ type: 'quote', bookId: duplicateId }).draft;

  return {
    draftType: (noteDraft && 'note') ?? (quoteDraft && 'quote'),
    isRunning: changeBooks.isRunning,
    mergeBooks() {
      // The screen still takes taps during its exit transition.
      if (!navigation.isFocused()) return;
      changeBooks.run({
        planChanges: (transaction) => planBookMerge(transaction, survivorId, duplicateId),
        message: 'Books merged',
        onApplied: navigation.goBack,
      });
    },
  };
}
